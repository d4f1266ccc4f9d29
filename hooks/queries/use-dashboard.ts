import { useQuery } from '@tanstack/react-query';

import { readDashboard } from '@/db/dashboard';

import { useServices } from '../services';
import { STORED } from './query-client';

export function useDashboard() {
  const { database } = useServices();
  return useQuery({ queryKey: [STORED, 'dashboard'], queryFn: () => readDashboard(database) }).data;
}
