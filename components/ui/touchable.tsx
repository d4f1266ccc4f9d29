import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/constants/theme';

import { guardLastTap, isSecondTap } from './double-tap';

type Props = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress: () => void;
  /** Its press puts another control under the finger. Screens and dialogs guard by themselves. */
  isGuarded?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = 'button', isGuarded, style, onPress, ...props }: Props) {
  // In a browser Pressable answers Space only for buttons; radios and checkboxes need it too.
  const pressOnSpace: Props['onKeyDown'] = (event) => {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...props}
      role={role}
      onPress={(event) => {
        if (isSecondTap(event)) return;
        if (isGuarded) guardLastTap();
        onPress();
      }}
      onKeyDown={Platform.OS === 'web' && role !== 'button' ? pressOnSpace : undefined}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
});
