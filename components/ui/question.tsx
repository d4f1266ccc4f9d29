import { Alert } from 'react-native';

import { onceInForeground } from '@/hooks/runtime/foreground';

import type { ShowQuestion } from './question.types';

/**
 * The system's alert, since on iOS a drawn dialog above the editor's sheet can freeze it. It waits
 * for the foreground, since Android drops one that is raised while the app is paused. Once it is
 * shown, no code can close it.
 */
export const showQuestion: ShowQuestion = (question, answer) =>
  onceInForeground(() => {
    const style = question.isDestructive ? 'destructive' : 'default';
    Alert.alert(
      question.title,
      question.message,
      [
        { text: question.cancelLabel, style: 'cancel', onPress: () => answer(false) },
        { text: question.acceptLabel, style, onPress: () => answer(true) },
      ],
      { cancelable: true, onDismiss: () => answer(false), userInterfaceStyle: 'dark' },
    );
  });

/** Only the browser draws its own questions. */
export const QuestionHost = () => null;
