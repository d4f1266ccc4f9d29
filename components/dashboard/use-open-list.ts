import { router } from 'expo-router';
import { useSetAtom } from 'jotai';

import { revealProjectAtom, showFilterAtom } from '@/hooks/state/list';
import type { Filter } from '@/libs/project';

export function useOpenList() {
  const showFilter = useSetAtom(showFilterAtom);
  const revealProject = useSetAtom(revealProjectAtom);
  return {
    openFilter(filter: Filter) {
      showFilter(filter);
      router.navigate('/projects');
    },
    openFromDeadline(projectId: string) {
      revealProject(projectId, 'deadline');
      router.navigate('/projects');
    },
  };
}
