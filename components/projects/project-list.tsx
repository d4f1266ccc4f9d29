import { useAtomValue } from 'jotai';

import { NoMatches } from '@/components/search/no-matches';
import { PagedList } from '@/components/ui/paged-list';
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
  const { view, rows, offset, reading, countInAll } = list;
  const actions = useProjectActions();
  const starts = sectionStarts(rows, offset, view, useAtomValue(todayAtom));

  function renderRow(project: ListedProject) {
    const section = starts.get(project.id);
    return (
      <>
        {section && <SectionHeading section={section} reading={reading} />}
        <ProjectRow project={project} actions={actions} />
      </>
    );
  }

  const emptyState =
    countInAll === 0 && view.phrase === '' ? (
      <NoProjects title="No projects" />
    ) : (
      <NoMatches countInAll={countInAll} />
    );

  return (
    <PagedList
      testID="project-list"
      list={list}
      renderRow={renderRow}
      onScrolledTo={onScrolledTo}
      ifEmpty={emptyState}
    />
  );
}
