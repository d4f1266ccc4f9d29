import { Alert } from 'react-native';

import type { ShowQuestion } from './question.types';

// The system's alert, since on iOS a drawn dialog above the editor's sheet can freeze it.
export const showQuestion: ShowQuestion = (question, answer) => {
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
  return () => undefined; // No code can close a system alert.
};

/** Only the browser draws its own questions. */
export const QuestionHost = () => null;
