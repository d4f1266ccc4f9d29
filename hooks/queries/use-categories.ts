import { useQuery } from '@tanstack/react-query';

import { readCategories } from '@/db/categories';

import { STORED } from './query-client';
import { useServices } from '../services';

export function useCategories() {
  const { database } = useServices();
  return useQuery({ queryKey: [STORED, 'categories'], queryFn: () => readCategories(database) })
    .data;
}
