import { useProjectActions } from '@/components/projects/use-project-actions';
import { confirm } from '@/components/ui/confirm';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { showWriteFailure, withdrawUndos } from '@/components/ui/snackbar';
import type { TrashedProject } from '@/db/trash';
import type { Paged } from '@/hooks/queries/use-paged-query';
import { useWrites } from '@/hooks/queries/use-writes';

import { TrashRow } from './trash-row';

type Props = {
  list: Paged<{ rows: TrashedProject[]; total: number }>;
  onScrolledTo: (position: number) => void;
};

export function TrashList(props: Props) {
  const { deleteForever } = useWrites();
  const { takeOutOfTrash } = useProjectActions();

  async function askAndDelete({ id, name }: TrashedProject) {
    const isAccepted = await confirm({
      title: 'Delete forever?',
      message: `“${name}” will be deleted. This cannot be undone.`,
      acceptLabel: 'Delete forever',
    });
    if (isAccepted) await deleteForever(id).then(withdrawUndos, showWriteFailure);
  }

  return (
    <PagedList
      testID="trash-list"
      {...props}
      renderRow={(item) => (
        <TrashRow
          project={item}
          onTakeOut={() => void takeOutOfTrash(item)}
          onDelete={() => void askAndDelete(item)}
        />
      )}
      ifEmpty={
        <EmptyState
          icon="trash-2"
          title="Trash is empty"
          message="Projects you move here stay until you restore or delete them."
        />
      }
    />
  );
}
