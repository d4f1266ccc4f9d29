import { AddButton } from '@/components/projects/add-button';
import { FilterChips } from '@/components/search/filter-chips';
import { ProjectList } from '@/components/projects/project-list';
import { ResultCount } from '@/components/search/result-count';
import { SearchField } from '@/components/search/search-field';
import { SortMenu } from '@/components/search/sort-menu';
import { TabScreen } from '@/components/ui/screen';
import { useProjectList } from '@/hooks/queries/use-project-list';

export default function ProjectsScreen() {
  const { loaded, loadMore } = useProjectList();
  return (
    <TabScreen title="Projects" action={<SortMenu />}>
      <SearchField />
      <FilterChips counts={loaded?.counts} />
      <ResultCount list={loaded} />
      {loaded && <ProjectList list={loaded} loadMore={loadMore} />}
      <AddButton />
    </TabScreen>
  );
}
