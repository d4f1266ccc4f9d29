import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Card, cardStyles } from '@/components/ui/card';
import { List } from '@/components/ui/list';
import { Heading, Text } from '@/components/ui/text';
import { colors, radius, sizes, SNACKBAR_CLEARANCE, spacing } from '@/constants/theme';
import type { Category } from '@/db/categories';

import { CategoryRow } from './category-row';

/** Room for a rename's error line and its buttons. */
const KEYBOARD_CLEARANCE = sizes.touch * 2.5;
/** Rows this light can be drawn just before they are seen. */
const DRAW_AHEAD = sizes.touch * 3;

const Scroller = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />
);

type Props = { categories: Category[]; above: ReactNode; below: ReactNode };

/** The other sections scroll inside this list, so that it can draw only the rows in view. */
export function CategorySettings({ categories, above, below }: Props) {
  // Kept here, since a row that scrolls away is gone. By name, so that a rename ends its edit.
  const [newNames, setNewNames] = useState<ReadonlyMap<string, string | null>>(new Map());

  return (
    <List
      data={categories}
      keyExtractor={({ id }) => id}
      drawDistance={DRAW_AHEAD}
      renderScrollComponent={Scroller}
      keyboardDismissMode="none"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.above}>
          {above}
          <Heading level={2} variant="label" color="secondary">
            Categories
          </Heading>
        </View>
      }
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.cell,
            index === 0 && styles.first,
            index === categories.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <View style={styles.rule} />}
          <CategoryRow
            key={item.id}
            category={item}
            newName={newNames.get(item.name) ?? null}
            onNewName={(name) => setNewNames((names) => new Map(names).set(item.name, name))}
          />
        </View>
      )}
      ListEmptyComponent={
        <Card>
          <Text color="secondary" style={cardStyles.paragraph}>
            No categories yet. Type one when you add or edit a project.
          </Text>
        </Card>
      }
      ListFooterComponent={<View style={styles.below}>{below}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: sizes.tabBar + SNACKBAR_CLEARANCE },
  above: { gap: spacing.lg, paddingVertical: spacing.sm },
  below: { paddingVertical: spacing.lg },
  cell: { backgroundColor: colors.card, paddingHorizontal: spacing.lg },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  rule: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
});
