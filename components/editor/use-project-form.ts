import { useAtomValue } from 'jotai';
import { useEffect, useRef, useState } from 'react';

import { useWrites } from '@/hooks/queries/use-writes';
import type { DraftKeeper } from '@/hooks/runtime/use-draft-keeper';
import { nowAtom } from '@/hooks/state/now';
import { difference, isEmpty } from '@/libs/difference';
import {
  blankDraft,
  changedFields,
  changesTo,
  checkDraft,
  draftOf,
  editedDraft,
  newDraft,
  type DraftChanges,
  type DraftErrors,
} from '@/libs/draft';
import type { Project, ProjectInput } from '@/libs/project';
import { describeWriteFailure } from '@/libs/refusal';
import type { Reminded } from '@/libs/reminder-outlook';
import { decideReminderTime, isRetimed } from '@/libs/reminder-time';

export type FormSource = {
  project: Project | undefined;
  defaultOffsetMin: number | null;
  keeper: DraftKeeper;
};

/** The form holds only what the person has set, so Save can undo nothing that happened elsewhere. */
export function useProjectForm({ project, defaultOffsetMin, keeper }: FormSource) {
  const { createProject, updateProject } = useWrites();
  const now = useAtomValue(nowAtom);
  const [changes, setChanges] = useState(keeper.draft.changes);
  const [showsErrors, setShowsErrors] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [savedId, setSavedId] = useState<string | null>(null);
  // A ref, since a second tap can land before the next render. It stays set after a success.
  const isSaving = useRef(false);

  const base = project ? draftOf(project) : blankDraft(defaultOffsetMin);
  const hasChanges = savedId === null && !isEmpty(difference(changes, base));
  const { draft, deadline } = project
    ? editedDraft(changes, project)
    : newDraft(changes, defaultOffsetMin);

  useEffect(() => {
    if (!isSaving.current) keeper.follow(hasChanges ? changes : null);
  }, [keeper, changes, hasChanges]);

  function change(fields: DraftChanges) {
    if (isSaving.current) return;
    setChanges((set) => (project ? changesTo(base, { ...set, ...fields }) : { ...set, ...fields }));
  }

  function discard() {
    keeper.discard();
    setChanges({});
    setShowsErrors(false);
  }

  function planReminder(): Reminded {
    const { reminderOffsetMin } = draft;
    if (deadline === null) return { ...project, deadline, reminderOffsetMin, remindAt: null };
    const timing = { deadline, reminderOffsetMin };
    if (project && !isRetimed(project, timing)) return project;
    return { ...project, ...timing, remindAt: decideReminderTime(timing, now), isUnsaved: true };
  }

  async function write(input: ProjectInput): Promise<string> {
    const draftId = keeper.storedId;
    keeper.hold();
    if (!project) return createProject(input, { draftId });
    if (hasChanges) await updateProject(project.id, changedFields(input, changes), { draftId });
    else keeper.discard();
    return project.id;
  }

  async function save(onInvalid: (errors: DraftErrors) => void) {
    if (isSaving.current) return;
    const { input, errors } = checkDraft(draft, deadline);
    setShowsErrors(true);
    setFailure(null);
    if (!input) return onInvalid(errors);
    isSaving.current = true;
    try {
      setSavedId(await write(input));
    } catch (error) {
      isSaving.current = false;
      keeper.follow(changes);
      setFailure(describeWriteFailure(error));
    }
  }

  return {
    draft,
    deadline,
    reminder: planReminder(),
    change,
    discard,
    hasChanges,
    errors: showsErrors ? checkDraft(draft, deadline).errors : {},
    failure,
    save,
    isSaving: () => isSaving.current,
    savedId,
  };
}
