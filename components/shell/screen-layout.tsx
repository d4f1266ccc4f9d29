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

/** Only beneath a transparent screen does the browser's stack keep the layout. */
export const stackPresentation = Platform.select({ web: 'transparentModal' as const });

type Routes = readonly { key: string; name: string }[];

/** A tapped reminder can open Detail above the editor's sheet, where a card would go behind it. */
export function detailPresentation(routes: Routes, key: string | undefined) {
  const place = routes.findIndex((route) => route.key === key);
  const beneath = place < 0 ? routes : routes.slice(0, place);
  return stackPresentation ?? (beneath.some(({ name }) => name === 'editor') ? 'modal' : 'card');
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { visibility: 'hidden' },
});
