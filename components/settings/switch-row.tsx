import { Platform, StyleSheet, Switch, View } from 'react-native';

import { cardStyles } from '@/components/ui/card';
import { isStrayPress } from '@/components/ui/double-tap';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';

// The browser's switch is small unless sized, and colours its thumb by a prop of its own.
const WEB_SWITCH = Platform.select({
  web: { activeThumbColor: colors.text, style: { width: 52, height: 28 } },
});

type Props = { label: string; value: boolean; onValueChange: (isOn: boolean) => void };

export function SwitchRow({ label, value, onValueChange }: Props) {
  return (
    <View style={[cardStyles.row, styles.row]}>
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        style={styles.label}
        onPress={() => onValueChange(!value)}
      >
        <Text>{label}</Text>
      </Touchable>
      <Switch
        accessible
        accessibilityLabel={label}
        trackColor={{ true: colors.success, false: colors.separator }}
        thumbColor={colors.text}
        {...WEB_SWITCH}
        value={value}
        onValueChange={(isOn) => {
          if (!isStrayPress()) onValueChange(isOn);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  // The switch alone is too small for a thumb.
  label: { flexGrow: 1, flexShrink: 1 },
});
