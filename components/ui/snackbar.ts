import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

import { reportError } from '@/libs/errors';
import { describeWriteFailure } from '@/libs/refusal';

import { addSnackbar, removeSnackbars, type SnackbarAction } from './snackbar-store';

export function showSnackbar(message: string, action?: SnackbarAction, subject = 'general'): void {
  addSnackbar({ kind: 'plain', subject, message, action });
}

export function showWriteFailure(error: unknown): void {
  showSnackbar(describeWriteFailure(error));
}

export function showSaved(projectId: string, message: string): void {
  addSnackbar({ kind: 'saved', subject: projectId, message });
}

export function clearSaved(): void {
  removeSnackbars(({ kind }) => kind === 'saved');
}

/** `subject` is the id of what `undo` would change. */
export function showUndo(subject: string, message: string, undo: () => Promise<void>): void {
  // A browser would buzz the whole phone, or log an error if it may not.
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Light).catch(reportError);
  const action = { label: 'Undo', onPress: () => void undo().catch(showWriteFailure) };
  addSnackbar({ kind: 'undo', subject, message, action });
}

/** Takes away the Undos of these subjects, or every Undo. */
export function withdrawUndos(subjects?: readonly string[]): void {
  removeSnackbars(({ kind, subject }) => kind === 'undo' && (subjects?.includes(subject) ?? true));
}
