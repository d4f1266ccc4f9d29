import { useRef, useState } from 'react';

import { useWrites } from '@/hooks/queries/use-writes';
import {
  blankDraft,
  checkDraft,
  draftOf,
  hasChanges,
  type Draft,
  type DraftErrors,
} from '@/libs/draft';
import type { Project } from '@/libs/project';
import { describeWriteFailure } from '@/libs/refusal';

export function useProjectForm(project: Project | undefined, defaultOffsetMin: number | null) {
  const { createProject, updateProject } = useWrites();
  const [initial] = useState(() => (project ? draftOf(project) : blankDraft(defaultOffsetMin)));
  const [draft, setDraft] = useState(initial);
  const [showsErrors, setShowsErrors] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  // A ref, since a second tap can land before the next render. It stays set after a success.
  const isSaving = useRef(false);

  async function save(onSaved: () => void, onInvalid: (errors: DraftErrors) => void) {
    if (isSaving.current) return;
    const { input, errors } = checkDraft(draft, project?.deadline);
    setShowsErrors(true);
    setFailure(null);
    if (!input) return onInvalid(errors);
    isSaving.current = true;
    try {
      await (project ? updateProject(project.id, input) : createProject(input));
    } catch (error) {
      isSaving.current = false;
      return setFailure(describeWriteFailure(error));
    }
    onSaved();
  }

  return {
    draft,
    change: (change: Partial<Draft>) => setDraft((current) => ({ ...current, ...change })),
    hasChanges: hasChanges(draft, initial),
    errors: showsErrors ? checkDraft(draft, project?.deadline).errors : {},
    failure,
    save,
  };
}
