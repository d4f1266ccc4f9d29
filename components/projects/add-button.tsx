import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, sizes, spacing } from '@/constants/theme';

import { openNewProject } from './navigation';

export function AddButton() {
  return (
    <Touchable aria-label="New project" onPress={openNewProject} style={styles.button}>
      <Icon name="plus" color="onAccent" size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    backgroundColor: colors.accent,
    borderRadius: radius.pill,
  },
});
