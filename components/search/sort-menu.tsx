import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceDialog } from '@/components/ui/dialog';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useListOrder } from '@/hooks/queries/use-list-order';
import { phraseAtom, pickedOrderAtom } from '@/hooks/state/list';
import { SORTS, type Order } from '@/libs/project';

const ORDER_LABELS: Record<Order, string> = {
  best: 'Best match',
  deadline: 'Deadline',
  priority: 'Priority',
  updated: 'Recently updated',
};

export function SortMenu() {
  const order = useListOrder();
  const setOrder = useSetAtom(pickedOrderAtom);
  const orders: readonly Order[] = useAtomValue(phraseAtom) ? ['best', ...SORTS] : SORTS;
  const [isOpen, setOpen] = useState(false);
  if (!order) return null;

  return (
    <>
      <Touchable
        testID="sort-menu"
        aria-label={`Sort: ${ORDER_LABELS[order]}`}
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Icon name="sliders" color="accent" size={16} />
        <Text color="accent" style={styles.label}>
          {ORDER_LABELS[order]}
        </Text>
      </Touchable>
      {isOpen && (
        <ChoiceDialog
          title="Sort by"
          choices={orders.map((value) => ({ value, label: ORDER_LABELS[value] }))}
          selected={order}
          onSelect={setOrder}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 2 },
  label: { flexShrink: 1 },
});
