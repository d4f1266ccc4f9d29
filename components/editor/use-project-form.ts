import { useStore } from 'jotai';
import { useEffect, useMemo, useRef, useState } from 'react';

import { useWrites } from '@/hooks/queries/use-writes';
import { changedFields, changesTo, checkForm, type FormErrors } from '@/libs/form';
import type { ProjectInput } from '@/libs/project';
import { describeWriteFailure } from '@/libs/refusal';

import { createFormAtoms, useFormValue, type Form, type FormSource } from './form-state';

/** The form holds only what the person has set, so Save can undo nothing that happened elsewhere. */
export function useProjectForm(source: FormSource) {
  const { project, defaultOffsetMin, keeper } = source;
  const { createProject, updateProject } = useWrites();
  const store = useStore();
  const [{ baseAtom, changesAtom, showsErrorsAtom, stateAtom }] = useState(() =>
    createFormAtoms(source),
  );
  const [failure, setFailure] = useState<string | null>(null);
  const [savedId, setSavedId] = useState<string | null>(null);
  // A ref, since a second tap can land before the next render. It stays set after a success.
  const isSaving = useRef(false);

  useEffect(
    () => store.set(baseAtom, { project, defaultOffsetMin }),
    [store, baseAtom, project, defaultOffsetMin],
  );

  useEffect(() => {
    function keep() {
      if (isSaving.current) return;
      keeper.follow(store.get(stateAtom).hasChanges ? store.get(changesAtom) : {});
    }
    keep();
    return store.sub(changesAtom, keep);
  }, [store, keeper, changesAtom, stateAtom]);

  const form = useMemo<Form>(
    () => ({
      stateAtom,
      change(fields) {
        if (isSaving.current) return;
        store.set(changesAtom, (set) => changesTo(store.get(baseAtom), { ...set, ...fields }));
      },
    }),
    [store, baseAtom, changesAtom, stateAtom],
  );

  function discard() {
    store.set(changesAtom, {});
    keeper.discard();
    store.set(showsErrorsAtom, false);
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
    store.set(showsErrorsAtom, !input);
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
    form,
    discard,
    hasChanges: useFormValue(form, ({ hasChanges }) => hasChanges) && savedId === null,
    failure,
    clearFailure: () => setFailure(null),
    save,
    isSaving: () => isSaving.current,
    savedId,
  };
}
