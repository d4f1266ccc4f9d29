import { AddButton } from '@/components/projects/add-button';
import { FilteredProjects } from '@/components/projects/filtered-projects';
import { SearchField } from '@/components/search/search-field';
import { SortMenu } from '@/components/search/sort-menu';
import { TabScreen } from '@/components/ui/screen';

export default function ProjectsScreen() {
  return (
    <TabScreen title="Projects" action={<SortMenu />}>
      <SearchField />
      <FilteredProjects />
      <AddButton />
    </TabScreen>
  );
}
