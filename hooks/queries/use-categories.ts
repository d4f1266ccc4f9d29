import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { readCategories } from '@/db/categories';
import { sortByName } from '@/libs/category';

import { useServices } from '../services';
import { dateStyleAtom } from '../state/date-style';
import { STORED } from './query-client';

export function useCategories() {
  const { database } = useServices();
  const { locale } = useAtomValue(dateStyleAtom);
  const { data } = useQuery({
    queryKey: [STORED, 'categories'],
    queryFn: () => readCategories(database),
  });
  return useMemo(() => data && sortByName(data, locale), [data, locale]);
}
