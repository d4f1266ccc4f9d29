import { skipToken, useQuery } from '@tanstack/react-query';

import { readProject } from '@/db/projects';

import { STORED } from './query-client';
import { useServices } from '../services';

/** Undefined while loading or without an id; null when there is no such project. */
export function useProject(id: string | undefined) {
  const { database } = useServices();
  return useQuery({
    queryKey: [STORED, 'project', id],
    queryFn: id ? () => readProject(database, id) : skipToken,
  }).data;
}
