import { atom, useStore, type Atom } from 'jotai';
import { useCallback, useSyncExternalStore } from 'react';

import type { DraftKeeper } from '@/hooks/runtime/use-draft-keeper';
import { nowAtom } from '@/hooks/state/now';
import {
  checkForm,
  fillForm,
  type FilledForm,
  type FormChanges,
  type FormErrors,
} from '@/libs/form';
import type { Project } from '@/libs/project';

export type FormSource = {
  project: Project | undefined;
  defaultOffsetMin: number | null;
  keeper: DraftKeeper;
};

type FormState = FilledForm & { project: Project | undefined; errors: FormErrors };

/** What a field needs of its form. */
export type Form = { stateAtom: Atom<FormState>; change: (fields: FormChanges) => void };

/** One plain value of the form, so that a key draws only its own field again. */
export function useFormValue<Value>(
  { stateAtom }: Form,
  select: (state: FormState) => Value,
): Value {
  const store = useStore();
  return useSyncExternalStore(
    useCallback((onChange) => store.sub(stateAtom, onChange), [store, stateAtom]),
    () => select(store.get(stateAtom)),
  );
}

export function createFormAtoms({ keeper, ...base }: FormSource) {
  const baseAtom = atom(base);
  const changesAtom = atom(keeper.draft.changes);
  const showsErrorsAtom = atom(false);
  const stateAtom = atom((get): FormState => {
    get(nowAtom); // After a trip, the stored deadline reads as another hour.
    const filled = fillForm(get(baseAtom), get(changesAtom));
    const errors = get(showsErrorsAtom) ? checkForm(filled).errors : {};
    return { ...filled, project: get(baseAtom).project, errors };
  });
  return { baseAtom, changesAtom, showsErrorsAtom, stateAtom };
}
