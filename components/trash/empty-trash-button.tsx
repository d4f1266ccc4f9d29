import { TextButton } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { showWriteFailure, withdrawUndos } from '@/components/ui/snackbar';
import { useWrites } from '@/hooks/queries/use-writes';
import { pluralize } from '@/libs/text';

export function EmptyTrashButton({ total }: { total: number }) {
  const { emptyTrash } = useWrites();

  async function askAndEmpty() {
    const isAccepted = await confirm({
      title: 'Empty Trash?',
      message: `${pluralize(total, 'project')} will be deleted. This cannot be undone.`,
      acceptLabel: 'Empty Trash',
    });
    if (isAccepted) await emptyTrash().then(withdrawUndos, showWriteFailure);
  }

  return <TextButton label="Empty Trash" color="danger" onPress={() => void askAndEmpty()} />;
}
