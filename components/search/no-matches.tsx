import { useSetAtom } from 'jotai';

import { Button, TextButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { categoryAtom, filterAtom, showFilterAtom } from '@/hooks/state/list';

export function NoMatches({ countInAll }: { countInAll: number }) {
  const showFilter = useSetAtom(showFilterAtom);
  const setFilter = useSetAtom(filterAtom);
  const setCategory = useSetAtom(categoryAtom);

  function widen() {
    setFilter('all');
    setCategory('all');
  }

  return (
    <EmptyState title="No matches">
      <Button label="Clear" tone="neutral" onPress={() => showFilter('all')} />
      {countInAll > 0 && <TextButton label={`Show ${countInAll} in All`} onPress={widen} />}
    </EmptyState>
  );
}
