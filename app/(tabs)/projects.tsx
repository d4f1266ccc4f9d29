import { AddButton } from '@/components/projects/add-button';
import { ProjectList } from '@/components/projects/project-list';
import { FilterBar } from '@/components/search/filter-bar';
import { ResultCount } from '@/components/search/result-count';
import { SearchField } from '@/components/search/search-field';
import { SortMenu } from '@/components/search/sort-menu';
import { TabScreen } from '@/components/ui/screen';
import { useProjectList } from '@/hooks/queries/use-project-list';

export default function ProjectsScreen() {
  const { list, revealedId, loadMore } = useProjectList();
  return (
    <TabScreen title="Projects" action={<SortMenu />}>
      <SearchField />
      <FilterBar counts={list?.counts} />
      <ResultCount list={list} />
      {list && <ProjectList list={list} revealedId={revealedId} loadMore={loadMore} />}
      <AddButton />
    </TabScreen>
  );
}
