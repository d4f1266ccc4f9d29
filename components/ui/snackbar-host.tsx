import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { ADD_BUTTON_CLEARANCE, colors, radius, sizes, spacing } from '@/constants/theme';

import { TextButton } from './button';
import { footerHeightAtom } from './footer';
import { removeSnackbars, useSnackbars, type ShownSnackbar } from './snackbar-store';
import { Swipeable } from './swipeable';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useKeyboardHeight } from './use-keyboard-height';

const DURATION_MS = 5000;

const dismiss = (id: number) => removeSnackbars((one) => one.id === id);

function Snackbar({ snackbar: { id, subject, message, action } }: { snackbar: ShownSnackbar }) {
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => dismiss(id), DURATION_MS);
    return () => clearTimeout(timer);
  }, [id]);

  function act() {
    dismiss(id);
    action?.onPress();
  }

  return (
    <Swipeable id={`snackbar-${subject}`} onSwipe={() => dismiss(id)}>
      <View testID="snackbar" style={styles.bar}>
        <Text variant="callout" role="alert" style={styles.message}>
          {message}
        </Text>
        {action && <TextButton label={action.label} color="text" isBold isGuarded onPress={act} />}
      </View>
    </Swipeable>
  );
}

/**
 * The stack has one place on every screen and does not slide in, so it cannot cross a tab or "+". The
 * oldest is on top, so that none moves from under a finger when another expires.
 *
 * Not sonner-native: its toasts slide across both and ignore the keyboard, and its hooks make
 * Reanimated warn on phones.
 */
export function SnackbarHost() {
  const snackbars = useSnackbars();
  const { bottom: homeBar, left, right } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const footerHeight = useAtomValue(footerHeightAtom);
  if (snackbars.length === 0) return null;

  const bottom = Math.max(
    homeBar + sizes.tabBar + ADD_BUTTON_CLEARANCE,
    homeBar + footerHeight + spacing.xs,
    keyboardHeight + spacing.sm,
  );
  const stack = (
    <GestureHandlerRootView testID="snackbars" style={[styles.stack, { bottom, left, right }]}>
      {snackbars.map((snackbar) => (
        <Snackbar key={snackbar.id} snackbar={snackbar} />
      ))}
    </GestureHandlerRootView>
  );
  if (Platform.OS !== 'ios') return stack;
  // Only an overlay is drawn above a sheet. By default it would keep VoiceOver inside itself.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {stack}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  stack: { position: 'absolute', gap: spacing.xs, marginHorizontal: spacing.lg },
  bar: {
    backgroundColor: colors.raised,
    borderRadius: radius.input,
    boxShadow: `0 2px 12px ${colors.scrim}`,
    minHeight: sizes.snackbar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1, marginVertical: spacing.sm },
});
