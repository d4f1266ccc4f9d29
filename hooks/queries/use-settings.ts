import { useQuery } from '@tanstack/react-query';

import { readSettings } from '@/db/settings';

import { STORED } from './query-client';
import { useServices } from '../runtime/services';

export const SETTINGS_KEY = [STORED, 'settings'];

export function useSettings() {
  const { database } = useServices();
  return useQuery({ queryKey: SETTINGS_KEY, queryFn: () => readSettings(database) }).data;
}
