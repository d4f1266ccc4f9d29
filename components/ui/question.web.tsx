import { atom, getDefaultStore, useAtomValue } from 'jotai';
import type { ComponentProps } from 'react';

import { ConfirmDialog } from './dialog';
import type { ShowQuestion } from './question.types';

const store = getDefaultStore();
const questionsAtom = atom<ComponentProps<typeof ConfirmDialog>[]>([]);

// `Alert` does nothing in a browser.
export const showQuestion: ShowQuestion = (question, answer) => {
  const shown = { ...question, onAccept: () => answer(true), onCancel: () => answer(false) };
  store.set(questionsAtom, (others) => [...others, shown]);
  return () => store.set(questionsAtom, (all) => all.filter((one) => one !== shown));
};

export function QuestionHost() {
  const [question] = useAtomValue(questionsAtom, { store });
  return question ? <ConfirmDialog {...question} /> : null;
}
