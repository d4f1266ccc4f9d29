import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { readLastChanceToRing } from '@/db/reminders';

import { useServices } from '../services';
import { nowAtom } from '../state/now';
import { STORED } from './query-client';

export function useHasReminderAhead(): boolean {
  const { database } = useServices();
  const { data: lastChance } = useQuery({
    queryKey: [STORED, 'last chance to ring'],
    queryFn: () => readLastChanceToRing(database),
  });
  return useAtomValue(nowAtom) < (lastChance ?? -Infinity);
}
