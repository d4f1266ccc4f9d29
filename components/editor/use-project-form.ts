import { atom, useStore, type Atom } from 'jotai';
import { useCallback, useEffect, useMemo, useRef, useState, useSyncExternalStore } from 'react';

import { useWrites } from '@/hooks/queries/use-writes';
import type { DraftKeeper } from '@/hooks/runtime/use-draft-keeper';
import { nowAtom } from '@/hooks/state/now';
import {
  changedFields,
  changesTo,
  checkForm,
  fillForm,
  type FilledForm,
  type FormChanges,
  type FormErrors,
} from '@/libs/form';
import type { Project, ProjectInput } from '@/libs/project';
import { describeWriteFailure } from '@/libs/refusal';

export type FormSource = {
  project: Project | undefined;
  defaultOffsetMin: number | null;
  keeper: DraftKeeper;
};

type FormState = FilledForm & { errors: FormErrors };

/** What a field needs of its form. */
export type Form = { stateAtom: Atom<FormState>; change: (fields: FormChanges) => void };

/** One plain value of the form, so that a key draws only its own field again. */
export function useFormValue<Value>(
  { stateAtom }: Pick<Form, 'stateAtom'>,
  select: (state: FormState) => Value,
): Value {
  const store = useStore();
  return useSyncExternalStore(
    useCallback((onChange) => store.sub(stateAtom, onChange), [store, stateAtom]),
    () => select(store.get(stateAtom)),
  );
}

/** The form holds only what the person has set, so Save can undo nothing that happened elsewhere. */
export function useProjectForm({ project, defaultOffsetMin, keeper }: FormSource) {
  const { createProject, updateProject } = useWrites();
  const store = useStore();
  const [changesAtom] = useState(() => atom(keeper.draft.changes));
  const [showsErrors, setShowsErrors] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [savedId, setSavedId] = useState<string | null>(null);
  // A ref, since a second tap can land before the next render. It stays set after a success.
  const isSaving = useRef(false);

  const stateAtom = useMemo(
    () =>
      atom((get): FormState => {
        get(nowAtom); // After a trip, the stored deadline reads as another hour.
        const form = fillForm({ project, defaultOffsetMin }, get(changesAtom));
        return { ...form, errors: showsErrors ? checkForm(form).errors : {} };
      }),
    [changesAtom, project, defaultOffsetMin, showsErrors],
  );

  useEffect(() => {
    function keep() {
      if (isSaving.current) return;
      keeper.follow(store.get(stateAtom).hasChanges ? store.get(changesAtom) : {});
    }
    keep();
    return store.sub(changesAtom, keep);
  }, [store, keeper, changesAtom, stateAtom]);

  function change(fields: FormChanges) {
    if (isSaving.current) return;
    const base = { project, defaultOffsetMin };
    store.set(changesAtom, (set) => changesTo(base, { ...set, ...fields }));
  }

  function discard() {
    store.set(changesAtom, {});
    keeper.discard();
    setShowsErrors(false);
  }

  async function write(input: ProjectInput, hasChanges: boolean): Promise<string> {
    const draftId = keeper.storedId;
    keeper.hold();
    if (!project) return createProject(input, { draftId });
    const changed = changedFields(input, store.get(changesAtom));
    if (hasChanges) await updateProject(project.id, changed, { draftId });
    else keeper.discard();
    return project.id;
  }

  async function save(onInvalid: (errors: FormErrors) => void) {
    if (isSaving.current) return;
    const state = store.get(stateAtom);
    const { input, errors } = checkForm(state);
    setShowsErrors(!input);
    setFailure(null);
    if (!input) return onInvalid(errors);
    isSaving.current = true;
    try {
      setSavedId(await write(input, state.hasChanges));
    } catch (error) {
      isSaving.current = false;
      keeper.follow(store.get(changesAtom));
      setFailure(describeWriteFailure(error));
    }
  }

  return {
    stateAtom,
    change,
    discard,
    hasChanges: useFormValue({ stateAtom }, ({ hasChanges }) => hasChanges) && savedId === null,
    failure,
    clearFailure: () => setFailure(null),
    save,
    isSaving: () => isSaving.current,
    savedId,
  };
}
