import { EmptyTrashButton } from '@/components/trash/empty-trash-button';
import { TrashList } from '@/components/trash/trash-list';
import { TabScreen } from '@/components/ui/screen';
import { useTrash } from '@/hooks/queries/use-trash';

export default function TrashScreen() {
  const { loaded, loadMore } = useTrash();
  return (
    <TabScreen
      title="Trash"
      action={loaded && loaded.total > 0 && <EmptyTrashButton {...loaded} />}
    >
      {loaded && <TrashList rows={loaded.rows} loadMore={loadMore} />}
    </TabScreen>
  );
}
