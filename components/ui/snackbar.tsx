import { Fragment, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { ADD_BUTTON_CLEARANCE, colors, radius, sizes, spacing } from '@/constants/theme';
import { describeWriteFailure } from '@/libs/refusal';

import { TextButton } from './button';
import {
  addSnackbar,
  removeSnackbars,
  useSnackbars,
  type ShownSnackbar,
  type SnackbarAction,
} from './snackbar-store';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useKeyboardHeight } from './use-keyboard-height';

const DURATION_MS = 5000;

/** Replaces the snackbar with the same key, and never an Undo. */
export function showSnackbar(message: string, action?: SnackbarAction, key = 'general'): void {
  addSnackbar({ kind: 'notice', key, message, action });
}

export function showWriteFailure(error: unknown): void {
  showSnackbar(describeWriteFailure(error));
}

/** `subject` is the id of what `undo` would change. */
export function showUndo(subject: string, message: string, undo: () => void): void {
  addSnackbar({ kind: 'undo', subject, message, action: { label: 'Undo', onPress: undo } });
}

/** Takes away the Undos of these subjects, or every Undo. */
export function withdrawUndos(subjects?: readonly string[]): void {
  removeSnackbars((one) => one.kind === 'undo' && (subjects?.includes(one.subject) ?? true));
}

function Snackbar({ snackbar: { id, kind, message, action } }: { snackbar: ShownSnackbar }) {
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => removeSnackbars((one) => one.id === id), DURATION_MS);
    return () => clearTimeout(timer);
  }, [id]);

  function act() {
    removeSnackbars((one) => one.id === id);
    action?.onPress();
  }

  return (
    <View testID="snackbar" style={styles.bar}>
      <Text
        variant="callout"
        role="alert"
        numberOfLines={kind === 'undo' ? 2 : undefined}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextButton label={action.label} color="text" isBold onPress={act} />}
    </View>
  );
}

/**
 * The stack has one place on every screen and never slides, so it cannot cross a tab or "+". The
 * oldest is on top, so that none moves from under a finger when another expires.
 *
 * Not sonner-native: its toasts slide across both and ignore the keyboard, and its hooks make
 * Reanimated warn on phones.
 */
export function SnackbarHost() {
  const snackbars = useSnackbars();
  const { bottom: homeBar, left, right } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  if (snackbars.length === 0) return null;

  const bottom = Math.max(
    homeBar + sizes.tabBar + ADD_BUTTON_CLEARANCE,
    keyboardHeight + spacing.sm,
  );
  const stack = (
    <View testID="snackbars" style={[styles.stack, { bottom, left, right }]}>
      {snackbars.map((snackbar, index) => (
        <Fragment key={snackbar.id}>
          {index > 0 && <View style={styles.rule} />}
          <Snackbar snackbar={snackbar} />
        </Fragment>
      ))}
    </View>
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
  stack: {
    position: 'absolute',
    marginHorizontal: spacing.lg,
    backgroundColor: colors.raised,
    borderRadius: radius.input,
    boxShadow: `0 2px 12px ${colors.scrim}`,
  },
  bar: {
    minHeight: sizes.snackbar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  rule: { height: 1, backgroundColor: colors.card },
  message: { flex: 1, marginVertical: spacing.sm },
});
