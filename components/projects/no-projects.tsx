import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

import { openNewProject } from './navigation';

export function NoProjects({ title }: { title: string }) {
  return (
    <EmptyState
      icon="calendar"
      title={title}
      message="Add one with its deadline, and be reminded in time."
    >
      <Button label="Create" onPress={openNewProject} />
    </EmptyState>
  );
}
