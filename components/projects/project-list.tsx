import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';

import { NoMatches } from '@/components/search/no-matches';
import { PagedList, type PagedItem } from '@/components/ui/paged-list';
import type { LoadedList } from '@/hooks/queries/use-project-list';
import { todayAtom } from '@/hooks/state/now';
import { sectionStarts } from '@/libs/list-sections';
import type { ListedProject } from '@/libs/listing';

import { NoProjects } from './no-projects';
import { ProjectRow } from './project-row';
import { SectionHeading } from './section-heading';
import { useProjectActions } from './use-project-actions';

type Props = { list: LoadedList; onScrolledTo: (position: number) => void };

export function ProjectList({ list, onScrolledTo }: Props) {
  const { key, view, rows, offset, reading, countInAll } = list;
  const listRef = useRef<FlashListRef<PagedItem<ListedProject>>>(null);
  const actions = useProjectActions();
  const today = useAtomValue(todayAtom);
  const starts = useMemo(
    () => sectionStarts(rows, offset, view, today),
    [rows, offset, view, today],
  );

  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [key]);
  useScrollToTop(listRef);

  const renderRow = useCallback(
    (project: ListedProject) => {
      const section = starts.get(project.id);
      return (
        <>
          {section && <SectionHeading section={section} reading={reading} />}
          <ProjectRow project={project} actions={actions} />
        </>
      );
    },
    [starts, reading, actions],
  );

  const emptyState =
    countInAll === 0 && view.phrase === '' ? (
      <NoProjects title="No projects" />
    ) : (
      <NoMatches countInAll={countInAll} />
    );

  return (
    <PagedList
      ref={listRef}
      testID="project-list"
      list={list}
      renderRow={renderRow}
      onScrolledTo={onScrolledTo}
      ifEmpty={emptyState}
    />
  );
}
