import { TextButton } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { showWriteFailure, withdrawUndos } from '@/components/ui/snackbar';
import type { TrashedProject } from '@/db/trash';
import { useWrites } from '@/hooks/queries/use-writes';
import { pluralize } from '@/libs/text';

export function EmptyTrashButton({ rows, total }: { rows: TrashedProject[]; total: number }) {
  const { emptyTrash } = useWrites();

  async function askAndEmpty() {
    const isAccepted = await confirm({
      title: 'Empty Trash?',
      message: `${pluralize(total, 'project')} will be deleted. This cannot be undone.`,
      acceptLabel: 'Empty Trash',
    });
    if (!isAccepted) return;
    // Trash is newest first, so a project that still has an Undo is among the loaded rows.
    await emptyTrash().then(() => withdrawUndos(rows.map(({ id }) => id)), showWriteFailure);
  }

  return <TextButton label="Empty Trash" color="danger" onPress={() => void askAndEmpty()} />;
}
