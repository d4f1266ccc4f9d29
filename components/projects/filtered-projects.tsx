import { FilterBar } from '@/components/search/filter-bar';
import { ResultCount } from '@/components/search/result-count';
import { SearchProgress } from '@/components/search/search-progress';
import { useProjectList } from '@/hooks/queries/use-project-list';

import { ProjectList } from './project-list';

/** All of the Projects screen that a read changes. */
export function FilteredProjects() {
  const { list, isWaiting, onScrolledTo } = useProjectList();
  return (
    <>
      <FilterBar counts={list?.counts} isWaiting={isWaiting} />
      <ResultCount list={list} />
      <SearchProgress isWaiting={isWaiting}>
        {list && <ProjectList list={list} onScrolledTo={onScrolledTo} />}
      </SearchProgress>
    </>
  );
}
