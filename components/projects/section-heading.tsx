import { StyleSheet, Text } from 'react-native';

import { Heading } from '@/components/ui/text';
import { colors, fonts, spacing } from '@/constants/theme';
import type { Section } from '@/libs/list-sections';
import type { Reading } from '@/libs/listing';

const TITLES: Record<Exclude<Section, 'guess'>, string> = {
  overdue: 'Overdue',
  today: 'Today',
  week: 'Next 7 days',
  later: 'Later',
  completed: 'Completed',
  close: 'Close matches',
};

type Props = { section: Section; reading: Reading | null };

export function SectionHeading({ section, reading }: Props) {
  if (section === 'guess') {
    return (
      <Heading level={2} color="secondary" style={styles.heading}>
        Showing results for <Text style={styles.reading}>“{reading?.text}”</Text>
        {reading?.leftOut && `, without “${reading.leftOut}”`}
      </Heading>
    );
  }
  return (
    <Heading level={2} variant="section" style={styles.heading}>
      {TITLES[section]}
    </Heading>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  reading: { color: colors.text, fontFamily: fonts.semibold },
});
