import { useFocusEffect } from 'expo-router';
import { atom, useSetAtom } from 'jotai';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';

/** That of the screen in view. */
export const footerHeightAtom = atom(0);

/** A screen's actions, at its foot. Snackbars stay above it, however large its text. */
export function Footer({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  const publish = useSetAtom(footerHeightAtom);

  useFocusEffect(
    useCallback(() => {
      publish(height);
      return () => publish(0);
    }, [publish, height]),
  );

  return (
    <View style={styles.footer} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    borderTopColor: colors.separator,
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
