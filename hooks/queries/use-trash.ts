import { readTrash } from '@/db/trash';

import { useServices } from '../services';
import { usePagedQuery } from './use-paged-query';

export function useTrash() {
  const { database } = useServices();
  return usePagedQuery('trash', (page) => readTrash(database, page));
}
