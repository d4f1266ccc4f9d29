import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { watchTouch } from '@/components/ui/double-tap';
import { colors, sizes } from '@/constants/theme';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    card: colors.card,
    primary: colors.accent,
  },
};

/** The dark page, with the app as a phone-wide column in a wide browser window. */
export function Frame({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.page}>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <View role="main" style={styles.column} onStartShouldSetResponderCapture={watchTouch}>
            {/* expo-router's own provider reports no insets in a browser. */}
            <SafeAreaProvider>{children}</SafeAreaProvider>
          </View>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    flex: 1,
    width: '100%',
    alignSelf: 'center',
    ...Platform.select({ web: { maxWidth: sizes.column } }),
  },
});
