import { EmptyTrashButton } from '@/components/trash/empty-trash-button';
import { TrashList } from '@/components/trash/trash-list';
import { TabScreen } from '@/components/ui/screen';
import { useTrash } from '@/hooks/queries/use-trash';

export default function TrashScreen() {
  const { loaded, onScrolledTo } = useTrash();
  return (
    <TabScreen
      title="Trash"
      action={loaded && loaded.total > 0 && <EmptyTrashButton total={loaded.total} />}
    >
      {loaded && <TrashList list={loaded} onScrolledTo={onScrolledTo} />}
    </TabScreen>
  );
}
