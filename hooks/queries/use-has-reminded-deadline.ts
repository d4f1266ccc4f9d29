import { useQuery } from '@tanstack/react-query';

import { hasRemindedDeadline } from '@/db/reminders';

import { useServices } from '../services';
import { STORED } from './query-client';

export function useHasRemindedDeadline(): boolean {
  const { database } = useServices();
  const { data = false } = useQuery({
    queryKey: [STORED, 'has reminded deadline'],
    queryFn: () => hasRemindedDeadline(database),
  });
  return data;
}
