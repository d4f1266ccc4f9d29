import { useAtom, useSetAtom } from 'jotai';

import { Button, TextButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { categoryAtom, filterAtom, showFilterAtom } from '@/hooks/state/list';

export function NoMatches({ countInAll }: { countInAll: number }) {
  const showFilter = useSetAtom(showFilterAtom);
  const [filter, setFilter] = useAtom(filterAtom);
  const [category, setCategory] = useAtom(categoryAtom);
  const where =
    category === 'all' ? 'in All' : filter === 'all' ? 'in all categories' : 'without filters';

  function widen() {
    setFilter('all');
    setCategory('all');
  }

  return (
    <EmptyState title="No matches">
      <Button label="Clear" tone="neutral" onPress={() => showFilter('all')} />
      {countInAll > 0 && <TextButton label={`Show ${countInAll} ${where}`} onPress={widen} />}
    </EmptyState>
  );
}
