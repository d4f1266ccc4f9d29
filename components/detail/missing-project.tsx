import { EmptyState } from '@/components/ui/empty-state';

export function MissingProject() {
  return (
    <EmptyState
      icon="file"
      title="This project no longer exists"
      message="It was deleted forever."
    />
  );
}
