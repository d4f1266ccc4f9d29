import { useQuery } from '@tanstack/react-query';

import { readDashboard } from '@/db/dashboard';

import { STORED } from './query-client';
import { useServices } from '../runtime/services';

export function useDashboard() {
  const { database } = useServices();
  return useQuery({ queryKey: [STORED, 'dashboard'], queryFn: () => readDashboard(database) }).data;
}
