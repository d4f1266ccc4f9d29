import { useQuery } from '@tanstack/react-query';

import { readDashboard } from '@/db/lists';

import { STORED } from './query-client';
import { useServices } from './services';

export function useDashboard() {
  const { database } = useServices();
  return useQuery({ queryKey: [STORED, 'dashboard'], queryFn: () => readDashboard(database) }).data;
}
