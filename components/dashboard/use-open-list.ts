import { router } from 'expo-router';
import { useSetAtom } from 'jotai';

import { openFilterAtom, revealProjectAtom } from '@/hooks/state/list';
import type { Filter } from '@/libs/project';

export function useOpenList() {
  const showFilter = useSetAtom(openFilterAtom);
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
