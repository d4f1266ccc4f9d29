import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { showWriteFailure } from '@/components/ui/snackbar';
import type { TrashedProject } from '@/db/trash';
import { useWrites } from '@/hooks/use-writes';

import { TrashRow } from './trash-row';

export function TrashList({ rows, loadMore }: { rows: TrashedProject[]; loadMore: () => void }) {
  const { restoreProject, deleteForever } = useWrites();
  const [toDelete, setToDelete] = useState<TrashedProject | null>(null);

  return (
    <>
      <PagedList
        testID="trash-list"
        data={rows}
        onEndReached={loadMore}
        renderItem={({ item }) => (
          <TrashRow
            project={item}
            onRestore={() => void restoreProject(item.id).catch(showWriteFailure)}
            onDelete={() => setToDelete(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="trash-2"
            title="Trash is empty"
            message="Projects you move here stay until you restore or delete them."
          />
        }
      />
      {toDelete && (
        <ConfirmDialog
          title="Delete forever?"
          message={`“${toDelete.name}” will be deleted. This cannot be undone.`}
          acceptLabel="Delete forever"
          onCancel={() => setToDelete(null)}
          onAccept={() => {
            setToDelete(null);
            deleteForever(toDelete.id).catch(showWriteFailure);
          }}
        />
      )}
    </>
  );
}
