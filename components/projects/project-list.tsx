import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';

import { NoMatches } from '@/components/search/no-matches';
import { PagedList } from '@/components/ui/paged-list';
import type { LoadedList } from '@/hooks/queries/use-project-list';
import { todayAtom } from '@/hooks/state/now';
import { withSections, type ListItem } from '@/libs/list-sections';

import { NoProjects } from './no-projects';
import { ProjectRow } from './project-row';
import { SectionHeading } from './section-heading';
import { useProjectActions } from './use-project-actions';
import { useScrollToProject } from './use-scroll-to-project';

const itemType = (item: ListItem) => ('section' in item ? 'heading' : 'project');

type Props = { list: LoadedList; revealedId: string | null; loadMore: () => void };

export function ProjectList({ list, revealedId, loadMore }: Props) {
  const { key, view, rows, reading, countInAll, total } = list;
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const actions = useProjectActions();
  const today = useAtomValue(todayAtom);
  const items = useMemo(() => withSections(rows, view, today), [rows, view, today]);

  useLayoutEffect(() => listRef.current?.scrollToTop({ animated: false }), [key]);
  useScrollToTop(listRef);
  const onLoad = useScrollToProject(listRef, items, revealedId);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<ListItem>) =>
      'section' in item ? (
        <SectionHeading section={item.section} reading={reading} />
      ) : (
        <ProjectRow project={item} actions={actions} />
      ),
    [reading, actions],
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
      data={items}
      renderItem={renderItem}
      getItemType={itemType}
      onLoad={onLoad}
      onEndReached={loadMore}
      ListHeaderComponent={total === 0 ? emptyState : null}
    />
  );
}
