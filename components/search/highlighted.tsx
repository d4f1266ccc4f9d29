import { StyleSheet, Text } from 'react-native';

import { colors, fonts } from '@/constants/theme';
import { highlight } from '@/libs/search/highlight';
import type { Term } from '@/libs/search/term';

/** Goes inside a `Text`, whose style it keeps unless it is what a search found. */
export function Marked({ text, isFound }: { text: string; isFound?: boolean }) {
  if (!isFound) return text;
  return (
    <Text testID="highlight" style={styles.match}>
      {text}
    </Text>
  );
}

export function Highlighted({ text, terms }: { text: string; terms: readonly Term[] }) {
  return highlight(text, terms).map((segment, index) =>
    segment.matched ? <Marked key={index} text={segment.text} isFound /> : segment.text,
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: colors.highlight, color: colors.text, fontFamily: fonts.bold },
});
