import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, sizes, spacing } from '@/constants/theme';

const TABS = [
  { name: 'index', title: 'Dashboard', icon: 'grid' },
  { name: 'projects', title: 'Projects', icon: 'list' },
  { name: 'trash', title: 'Trash', icon: 'trash-2' },
] as const;

// VoiceOver knows a tab only as a button in a tab bar.
const IS_IOS = Platform.OS === 'ios';

type FaceProps = { title: string; icon: IconName; color: 'accent' | 'secondary' };

function Face({ title, icon, color }: FaceProps) {
  return (
    <>
      <Icon name={icon} color={color} size={22} />
      <Text variant="tab" color={color} allowFontScaling={false}>
        {title}
      </Text>
    </>
  );
}

/**
 * The router's own bar is drawn again at each step of any navigation, and costs as much as two rows
 * of the list. It also cannot tell the second half of a double tap.
 */
export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps) {
  return (
    <View
      accessibilityRole={IS_IOS ? 'tabbar' : 'tablist'}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ name, title, icon }) => {
        const route = state.routes.find((one) => one.name === name);
        if (!route) return null;
        const isSelected = route === state.routes[state.index];
        return (
          <Touchable
            key={name}
            testID={`tab-${title.toLowerCase()}`}
            role={IS_IOS ? 'button' : 'tab'}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            style={styles.tab}
            onPress={() => {
              // A list scrolls to its top on this.
              emitter.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!isSelected) navigateToTab(route.key);
            }}
          >
            <Face title={title} icon={icon} color={isSelected ? 'accent' : 'secondary'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', backgroundColor: colors.card },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', gap: spacing.xs },
});
