import { useState } from 'react';

import { MenuChip } from '@/components/ui/chip';
import { useChosenCategory } from '@/hooks/queries/use-chosen-category';

import { BROAD_CHOICE_LABELS, CategoryDialog } from './category-dialog';

export function CategoryFilter() {
  const { choice, name, choose } = useChosenCategory();
  const [isOpen, setOpen] = useState(false);
  const label = typeof choice === 'string' ? BROAD_CHOICE_LABELS[choice] : (name ?? '…');

  return (
    <>
      <MenuChip
        testID="category-filter"
        purpose="Filter by category"
        label={label}
        isSelected={choice !== 'all'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <CategoryDialog selected={choice} onSelect={choose} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
