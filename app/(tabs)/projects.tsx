import { AddButton } from '@/components/projects/add-button';
import { ProjectList } from '@/components/projects/project-list';
import { FilterBar } from '@/components/search/filter-bar';
import { ResultCount } from '@/components/search/result-count';
import { SearchField } from '@/components/search/search-field';
import { SearchProgress } from '@/components/search/search-progress';
import { SortMenu } from '@/components/search/sort-menu';
import { TabScreen } from '@/components/ui/screen';
import { useProjectList } from '@/hooks/queries/use-project-list';

export default function ProjectsScreen() {
  const { list, isWaiting, onScrolledTo } = useProjectList();
  return (
    <TabScreen title="Projects" action={<SortMenu />}>
      <SearchField />
      <FilterBar counts={list?.counts} isWaiting={isWaiting} />
      <ResultCount list={list} />
      <SearchProgress isWaiting={isWaiting}>
        {list && <ProjectList list={list} onScrolledTo={onScrolledTo} />}
      </SearchProgress>
      <AddButton />
    </TabScreen>
  );
}
