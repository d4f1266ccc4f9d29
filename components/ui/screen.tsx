import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

import { IconButton } from './button';
import { Heading } from './text';

/** A page opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

type ScreenProps = { title: string; action?: ReactNode; children?: ReactNode };

export function TabScreen({ title, action, children }: ScreenProps) {
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={[styles.header, styles.tabHeader]}>
        <Heading level={1} variant="pageTitle" maxFontSizeMultiplier={1.3}>
          {title}
        </Heading>
        {action}
      </View>
      {children}
    </SafeAreaView>
  );
}

/** A screen above the tabs. `leading` replaces its Back button. */
export function StackScreen({
  title,
  leading,
  action,
  children,
}: ScreenProps & { leading?: ReactNode }) {
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.header}>
        <View style={styles.leading}>
          <View style={styles.side}>
            {leading ?? (
              <View style={styles.back}>
                <IconButton label="Back" icon="chevron-left" size={28} onPress={goBack} />
              </View>
            )}
          </View>
        </View>
        <Heading level={1} variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Heading>
        <View style={styles.trailing}>
          <View style={[styles.side, styles.end]}>{action}</View>
        </View>
      </View>
      {children}
    </SafeAreaView>
  );
}

/** A whole screen that holds one message. */
export function MessageScreen({ children }: { children: ReactNode }) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.message}>{children}</ScrollView>
    </SafeAreaView>
  );
}

export const screenStyles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    minHeight: sizes.touch + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  tabHeader: { flexWrap: 'wrap', justifyContent: 'space-between', paddingVertical: spacing.sm },
  // Equal sides centre the title, until large text needs the room.
  leading: { flexGrow: 1, alignItems: 'flex-start' },
  trailing: { flexGrow: 1, alignItems: 'flex-end' },
  side: { minWidth: 56, alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  title: { flexShrink: 1, textAlign: 'center' },
  back: { marginStart: -spacing.md },
  message: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.xl },
});
