import { useSegments } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';

import { ADD_BUTTON_CLEARANCE, colors, radius, sizes, spacing } from '@/constants/theme';
import { describeWriteFailure } from '@/libs/refusal';

import { TextButton } from './button';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const DURATION_MS = 5000;

type Action = { label: string; onPress: () => void };

function Snackbar({ message, action }: { message: string; action?: Action }) {
  useAnnouncement(message);
  return (
    <View testID="snackbar" style={styles.bar}>
      <Text variant="detail" role="alert" numberOfLines={3} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton {...action} color="text" isBold />}
    </View>
  );
}

/**
 * Replaces the snackbar of the same kind and restarts its time.
 * Kinds are apart so that news of a reminder never takes away an Undo.
 */
export function showSnackbar(message: string, action?: Action, kind = 'action'): void {
  const once = action && {
    ...action,
    onPress() {
      toast.dismiss(kind);
      action.onPress();
    },
  };
  toast.custom(<Snackbar message={message} action={once} />, { id: kind, duration: DURATION_MS });
}

export function showWriteFailure(error: unknown): void {
  showSnackbar(describeWriteFailure(error));
}

export function SnackbarHost() {
  const { bottom } = useSafeAreaInsets();
  const clearance =
    useSegments()[0] === '(tabs)' ? sizes.tabBar + ADD_BUTTON_CLEARANCE : spacing.lg;
  return <Toaster position="bottom-center" offset={bottom + clearance} />;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.touch + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    backgroundColor: colors.input,
    borderColor: colors.separator,
    borderRadius: radius.input,
    borderWidth: 1,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  message: { flex: 1, fontSize: 15, marginVertical: spacing.sm },
});
