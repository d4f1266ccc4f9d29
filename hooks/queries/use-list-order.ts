import { useAtom, useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { updateSettings } from '@/db/settings';
import { reportError } from '@/libs/errors';
import type { Order } from '@/libs/project';

import { pickedOrderAtom, unsavedSortAtom } from '../state/list';
import { useSettings } from './use-settings';
import { useWrite } from './use-writes';

/** The order just picked, or else the stored sort. Undefined until that has been read. */
export function useListOrder(): Order | undefined {
  const storedSort = useSettings()?.sort;
  return useAtomValue(pickedOrderAtom) ?? storedSort;
}

/** Stores a picked sort after its rows are shown, so that they never wait for the write. */
export function useSortSaving(areRowsShown: boolean): void {
  const [sort, setUnsavedSort] = useAtom(unsavedSortAtom);
  const storedSort = useSettings()?.sort;
  const saveSettings = useWrite(updateSettings);

  useEffect(() => {
    // If this fails, the sort still holds until the app is closed.
    if (areRowsShown && sort && sort !== storedSort) saveSettings({ sort }).catch(reportError);
  }, [sort, storedSort, areRowsShown, saveSettings]);

  useEffect(() => {
    setUnsavedSort((unsaved) => (unsaved === storedSort ? null : unsaved));
  }, [storedSort, setUnsavedSort]);
}
