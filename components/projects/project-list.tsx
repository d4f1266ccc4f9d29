import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/ui/paged-list';
import { Heading } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { LoadedList } from '@/hooks/queries/use-project-list';
import type { ListedProject } from '@/libs/listing';

import { NoMatches } from '@/components/search/no-matches';
import { NoProjects } from './no-projects';
import { ProjectRow } from './project-row';
import { useProjectActions } from './use-project-actions';

type GroupHeading = { id: string; heading: string };
type Item = ListedProject | GroupHeading;

const COMPLETED: GroupHeading = { id: 'completed', heading: 'Completed' };

function toItems({ view, rows }: LoadedList): Item[] {
  const isGrouped =
    view.filter === 'all' && (view.order === 'deadline' || view.order === 'priority');
  const start = isGrouped ? rows.findIndex((row) => row.status === 'completed') : -1;
  return start < 0 ? rows : [...rows.slice(0, start), COMPLETED, ...rows.slice(start)];
}

const itemType = (item: Item) => ('heading' in item ? 'heading' : 'project');

export function ProjectList({ list, loadMore }: { list: LoadedList; loadMore: () => void }) {
  const listRef = useRef<FlashListRef<Item>>(null);
  const actions = useProjectActions();
  const items = useMemo(() => toItems(list), [list]);
  const { view, countInAll, total } = list;

  useLayoutEffect(
    () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
    [list.key],
  );

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<Item>) =>
      'heading' in item ? (
        <Heading level={2} variant="section" style={styles.heading}>
          {item.heading}
        </Heading>
      ) : (
        <ProjectRow project={item} actions={actions} />
      ),
    [actions],
  );

  const hasNoProjects = countInAll === 0 && view.phrase === '';
  const emptyState = hasNoProjects ? (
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
      onEndReached={loadMore}
      ListHeaderComponent={total === 0 ? emptyState : null}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
