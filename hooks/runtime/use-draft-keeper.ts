import { useEffect, useState } from 'react';

import type { Database } from '@/db/connection/database';
import { discardDraft, keepDraft, readDrafts, type KeptDraft } from '@/db/drafts';
import type { DraftChanges } from '@/libs/draft';
import { reportError } from '@/libs/errors';

import { useServices } from '../services';
import { useAppState } from './use-app-state';

const WRITE_DELAY_MS = 800;

/** Two editors can be open on one project, and each has a draft of its own. */
const openIds = new Set<number>();

/** Keeps one editor's changes in the database, so that they outlive the app. */
export class DraftKeeper {
  private unwritten: (() => Promise<void>) | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly database: Database,
    /** As it was when the editor opened. */
    readonly draft: KeptDraft,
    private mayBeStored: boolean,
  ) {}

  /** What a Save must remove. */
  get storedId(): number | undefined {
    return this.mayBeStored ? this.draft.id : undefined;
  }

  /** Writes `changes` soon, even if typing never pauses. With null, there is nothing to keep. */
  follow(changes: DraftChanges | null): void {
    this.unwritten = async () => {
      if (changes) {
        this.mayBeStored = true;
        await keepDraft(this.database, { ...this.draft, changes });
      } else if (this.mayBeStored) {
        await discardDraft(this.database, this.draft.id);
      }
    };
    this.timer ??= setTimeout(() => this.flush(), WRITE_DELAY_MS);
  }

  flush(): void {
    this.unwritten?.().catch(reportError);
    this.hold();
  }

  /** Drops what is not yet written. A Save removes the draft, and nothing may bring it back. */
  hold(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.unwritten = undefined;
  }

  discard(): void {
    this.follow(null);
    this.flush();
  }
}

// Ids rise with time. The random part keeps them apart under a clock that was set back.
const newDraftId = () => Date.now() * 1000 + Math.floor(Math.random() * 1000);

/** Takes up a waiting draft of that project, or starts one. Undefined while loading. */
export function useDraftKeeper(projectId: string | null): DraftKeeper | undefined {
  const { database } = useServices();
  const [keeper, setKeeper] = useState<DraftKeeper>();

  useEffect(() => {
    let opened: DraftKeeper | undefined;
    let isClosed = false;
    async function open() {
      const drafts = await readDrafts(database).catch(reportError);
      if (isClosed) return;
      const waiting = drafts?.find((one) => one.projectId === projectId && !openIds.has(one.id));
      const draft = waiting ?? { id: newDraftId(), projectId, changes: {} };
      openIds.add(draft.id);
      setKeeper((opened = new DraftKeeper(database, draft, waiting !== undefined)));
    }
    void open();
    return () => {
      isClosed = true;
      if (!opened) return;
      opened.flush(); // An editor that crashes gets its text back on Retry.
      openIds.delete(opened.draft.id);
    };
  }, [database, projectId]);

  useAppState((isActive) => {
    if (!isActive) keeper?.flush();
  });

  return keeper;
}
