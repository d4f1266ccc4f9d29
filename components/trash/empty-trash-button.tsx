import { useState } from 'react';

import { TextButton } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/dialog';
import { showWriteFailure } from '@/components/ui/snackbar';
import { useWrites } from '@/hooks/use-writes';
import { pluralize } from '@/libs/text';

export function EmptyTrashButton({ count }: { count: number }) {
  const { emptyTrash } = useWrites();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <TextButton label="Empty Trash" color="danger" onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title="Empty Trash?"
          message={`${pluralize(count, 'project')} will be deleted. This cannot be undone.`}
          acceptLabel="Empty Trash"
          onCancel={() => setAsking(false)}
          onAccept={() => {
            setAsking(false);
            emptyTrash().catch(showWriteFailure);
          }}
        />
      )}
    </>
  );
}
