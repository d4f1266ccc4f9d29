import { AddButton } from '@/components/projects/add-button';
import { FilterChips } from '@/components/projects/filter-chips';
import { ProjectList } from '@/components/projects/project-list';
import { ResultCount } from '@/components/projects/result-count';
import { SearchField } from '@/components/projects/search-field';
import { SortMenu } from '@/components/projects/sort-menu';
import { TabScreen } from '@/components/ui/screen';
import { useProjectList } from '@/hooks/use-project-list';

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
