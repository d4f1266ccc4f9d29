import { trackQuestion } from './open-questions';
import { showQuestion } from './question';
import type { Question } from './question.types';

export { cancelQuestions } from './open-questions';

/** Asks, and resolves to whether the person accepted. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const untrack = trackQuestion(() => answer(false));
    const hide = showQuestion({ cancelLabel: 'Cancel', isDestructive: true, ...question }, answer);

    function answer(isAccepted: boolean) {
      untrack();
      hide();
      resolve(isAccepted);
    }
  });
}
