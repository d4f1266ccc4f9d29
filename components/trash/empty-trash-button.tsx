import { TextButton } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { showWriteFailure } from '@/components/ui/snackbar';
import { useWrites } from '@/hooks/queries/use-writes';
import { pluralize } from '@/libs/text';

export function EmptyTrashButton({ count }: { count: number }) {
  const { emptyTrash } = useWrites();

  async function askAndEmpty() {
    const isAccepted = await confirm({
      title: 'Empty Trash?',
      message: `${pluralize(count, 'project')} will be deleted. This cannot be undone.`,
      acceptLabel: 'Empty Trash',
    });
    if (isAccepted) await emptyTrash().catch(showWriteFailure);
  }

  return <TextButton label="Empty Trash" color="danger" onPress={() => void askAndEmpty()} />;
}
