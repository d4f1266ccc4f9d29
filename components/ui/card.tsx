import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '@/constants/theme';

import { Heading } from './text';

/** Rows on one card, ruled off from each other. */
export function Card({ children }: { children: ReactNode }) {
  return (
    <View style={[cardStyles.surface, styles.card]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Heading level={2} variant="label" color="secondary">
        {title}
      </Heading>
      {children}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  surface: { backgroundColor: colors.card, borderRadius: radius.card },
  /** A label and its value, which drops below the label when they do not fit side by side. */
  row: {
    minHeight: sizes.touch + spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    paddingVertical: spacing.md,
  },
  paragraph: { paddingVertical: spacing.lg },
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  rule: { height: StyleSheet.hairlineWidth, backgroundColor: colors.separator },
  section: { gap: spacing.sm },
});
