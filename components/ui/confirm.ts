import { showQuestion } from './question';
import type { Question } from './question.types';

const openQuestions = new Set<() => void>();

/** Asks, and resolves to whether the person accepted. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const cancel = () => answer(false);
    const hide = showQuestion({ cancelLabel: 'Cancel', isDestructive: true, ...question }, answer);
    openQuestions.add(cancel);

    function answer(isAccepted: boolean) {
      openQuestions.delete(cancel);
      hide();
      resolve(isAccepted);
    }
  });
}

/** Answers every open question with Cancel. A later tap on one counts for nothing. */
export function cancelQuestions(): void {
  openQuestions.forEach((cancel) => cancel());
}
