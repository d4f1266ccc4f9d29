import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { colors, spacing } from '@/constants/theme';
import { phraseAtom } from '@/hooks/state/list';

import { useLongWait } from './use-long-wait';

function Waiting() {
  const text = useAtomValue(phraseAtom) ? 'Searching…' : 'Loading…';
  useAnnouncement(text);
  return (
    <View role="status" style={styles.waiting}>
      <ActivityIndicator aria-hidden color={colors.secondary} />
      <Text color="secondary">{text}</Text>
    </View>
  );
}

type Props = {
  /** The rows on screen are not those that the controls ask for. */
  isWaiting: boolean;
  children: ReactNode;
};

/** Hides the old rows during a long wait. They stay mounted, so the new ones can reuse their views. */
export function SearchProgress({ isWaiting, children }: Props) {
  const isLong = useLongWait(isWaiting);
  return (
    <View style={styles.fill}>
      <View aria-hidden={isLong} style={[styles.fill, isLong && styles.hidden]}>
        {children}
      </View>
      {isLong && <Waiting />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
  waiting: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
