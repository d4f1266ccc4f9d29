import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, radius, spacing } from '@/constants/theme';
import { PRIORITIES, PRIORITY_LABELS } from '@/libs/project';

import { useFormValue, type Form } from './form-state';

export function PriorityControl({ form }: { form: Form }) {
  const value = useFormValue(form, ({ priority }) => priority);
  return (
    <View role="radiogroup" aria-label="Priority" style={styles.track}>
      {PRIORITIES.map((priority) => (
        <Touchable
          key={priority}
          testID={`priority-${priority}`}
          role="radio"
          aria-checked={priority === value}
          style={[styles.segment, priority === value && styles.selected]}
          onPress={() => form.change({ priority })}
        >
          <Text variant="title" color={priority === value ? 'onAccent' : 'text'}>
            {PRIORITY_LABELS[priority]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.input,
    borderRadius: radius.input,
    padding: 2,
  },
  segment: {
    flexGrow: 1,
    minWidth: '33%',
    alignItems: 'center',
    borderRadius: radius.input - 2,
    paddingHorizontal: spacing.sm,
  },
  selected: { backgroundColor: colors.accent },
});
