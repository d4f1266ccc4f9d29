import { skipToken, useQuery } from '@tanstack/react-query';
import { useAtom } from 'jotai';
import { useEffect } from 'react';

import { readCategoryName } from '@/db/categories';

import { useServices } from '../services';
import { categoryAtom } from '../state/list';
import { STORED } from './query-client';

/** The list's category, and its name if it is a single one. Deleting that category resets it. */
export function useChosenCategory() {
  const { database } = useServices();
  const [choice, choose] = useAtom(categoryAtom);
  const id = typeof choice === 'object' ? choice.id : null;
  const { data: name } = useQuery({
    queryKey: [STORED, 'category name', id],
    queryFn: id === null ? skipToken : () => readCategoryName(database, id),
  });

  useEffect(() => {
    if (name === null) choose('all');
  }, [name, choose]);

  return { choice, name, choose };
}
