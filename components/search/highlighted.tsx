import { StyleSheet, Text } from 'react-native';

import { colors, fonts } from '@/constants/theme';
import { highlight } from '@/libs/search/highlight';
import type { Term } from '@/libs/search/term';

/** Goes inside a `Text`, whose style the unmatched parts keep. */
export function Highlighted({ text, terms }: { text: string; terms: readonly Term[] }) {
  return highlight(text, terms).map((segment, index) =>
    segment.matched ? (
      <Text key={index} testID="highlight" style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: colors.highlight, color: colors.text, fontFamily: fonts.bold },
});
