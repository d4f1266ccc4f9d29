import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Database } from '@/db/connection/database';
import { discardDraft, keepDraft, readDrafts, type Draft } from '@/db/drafts';
import { isEmpty } from '@/libs/difference';
import { reportError } from '@/libs/errors';
import type { FormChanges } from '@/libs/form';

import { useServices } from '../services';
import { useAppState } from './use-app-state';

const WRITE_DELAY_MS = 800;

/** Keeps one project's unsaved changes in the database, so that they outlive the app. */
export class DraftKeeper {
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly database: Database,
    public draft: Draft,
    private mayBeStored: boolean,
  ) {}

  /** What a Save must remove. */
  get storedId(): number | undefined {
    return this.mayBeStored ? this.draft.id : undefined;
  }

  /** Writes `changes` soon, even if typing never pauses. */
  follow(changes: FormChanges): void {
    this.draft = { ...this.draft, changes };
    this.timer ??= setTimeout(() => this.flush(), WRITE_DELAY_MS);
  }

  flush(): void {
    if (this.timer === undefined) return;
    this.hold();
    this.write().catch(reportError);
  }

  /** Drops what is not yet written. A Save removes the draft, and nothing may bring it back. */
  hold(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  discard(): void {
    this.follow({});
    this.flush();
  }

  private async write(): Promise<void> {
    if (!isEmpty(this.draft.changes)) {
      this.mayBeStored = true;
      await keepDraft(this.database, this.draft);
    } else if (this.mayBeStored) {
      await discardDraft(this.database, this.draft.id);
    }
  }
}

// Ids rise with time. The random part keeps them apart under a clock that was set back.
const newDraftId = () => Date.now() * 1000 + Math.floor(Math.random() * 1000);

async function openDraft(database: Database, projectId: string | null): Promise<DraftKeeper> {
  const waiting = (await readDrafts(database)).find((draft) => draft.projectId === projectId);
  const draft = waiting ?? { id: newDraftId(), projectId, changes: {} };
  return new DraftKeeper(database, draft, waiting !== undefined);
}

/**
 * Takes up that project's draft, or starts one. Undefined while loading. It is a query, so that an
 * editor which takes over from another gets the same keeper, with what is not yet written.
 */
export function useDraftKeeper(projectId: string | null): DraftKeeper | undefined {
  const { database } = useServices();
  const { data: keeper } = useQuery({
    queryKey: ['draft', projectId],
    queryFn: () => openDraft(database, projectId),
  });

  // An editor that crashes gets its text back on Retry.
  useEffect(() => () => keeper?.flush(), [keeper]);
  useAppState((isActive) => {
    if (!isActive) keeper?.flush();
  });

  return keeper;
}

/** Returns a reader of the projects that have a draft, null for a new one, as their editors stack. */
export function useDraftedProjects() {
  const { database } = useServices();
  return async () => [...new Set((await readDrafts(database)).map(({ projectId }) => projectId))];
}
