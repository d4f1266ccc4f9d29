import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

function HiddenWhenCovered({ children }: { children: ReactNode }) {
  return <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>;
}

/**
 * In a browser, a covered screen keeps its layout, so that a list keeps its place. This takes it
 * out of reach of the Tab key. Phones do both by themselves.
 */
export const screenLayout = Platform.select({
  web: ({ children }: { children: ReactElement }) => (
    <HiddenWhenCovered>{children}</HiddenWhenCovered>
  ),
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { visibility: 'hidden' },
});
