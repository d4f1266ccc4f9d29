import { useQuery } from '@tanstack/react-query';

import { readClients } from '@/db/clients';

import { useServices } from '../services';

/** Read when an editor opens. Its Save does not wait to read them again. */
export function useClients() {
  const { database } = useServices();
  return useQuery({ queryKey: ['clients'], queryFn: () => readClients(database) }).data;
}
