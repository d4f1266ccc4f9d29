import { useQuery } from '@tanstack/react-query';

import { readClients } from '@/db/clients';

import { useServices } from '../runtime/services';
import { STORED } from './query-client';

export function useClients() {
  const { database } = useServices();
  return useQuery({ queryKey: [STORED, 'clients'], queryFn: () => readClients(database) }).data;
}
