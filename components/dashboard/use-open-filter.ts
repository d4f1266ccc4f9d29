import { router } from 'expo-router';
import { useSetAtom } from 'jotai';

import { showFilterAtom } from '@/hooks/state/list';
import type { Filter } from '@/libs/project';

export function useOpenFilter() {
  const showFilter = useSetAtom(showFilterAtom);
  return (filter: Filter) => {
    showFilter(filter);
    router.navigate('/projects');
  };
}
