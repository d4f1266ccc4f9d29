import { useQuery } from '@tanstack/react-query';

import { readSettings } from '@/db/settings';

import { STORED } from './query-client';
import { useServices } from '../services';

export function useSettings() {
  const { database } = useServices();
  return useQuery({ queryKey: [STORED, 'settings'], queryFn: () => readSettings(database) }).data;
}
