import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { readDashboard } from '@/db/dashboard';

import { useServices } from '../services';
import { todayAtom } from '../state/now';
import { STORED } from './query-client';

export function useDashboard() {
  const { database } = useServices();
  const today = useAtomValue(todayAtom);
  return useQuery({
    queryKey: [STORED, 'dashboard', today],
    queryFn: () => readDashboard(database, today),
    placeholderData: keepPreviousData,
  }).data;
}
