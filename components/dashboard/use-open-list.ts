import { router } from 'expo-router';
import { useSetAtom } from 'jotai';

import { showFilterAtom, showFromDeadlineAtom } from '@/hooks/state/list';
import type { Filter } from '@/libs/project';

export function useOpenList() {
  const showFilter = useSetAtom(showFilterAtom);
  const showFromDeadline = useSetAtom(showFromDeadlineAtom);
  return {
    openFilter(filter: Filter) {
      showFilter(filter);
      router.navigate('/projects');
    },
    openFromDeadline(projectId: string) {
      showFromDeadline(projectId);
      router.navigate('/projects');
    },
  };
}
