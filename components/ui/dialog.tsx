import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';

import { TextButton } from './button';
import { cardStyles } from './card';
import { Icon } from './icon';
import { Heading, Text } from './text';
import { Touchable } from './touchable';

type DialogProps = { title: string; onCancel: () => void; children: ReactNode };

function Dialog({ title, onCancel, children }: DialogProps) {
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <View style={[cardStyles.surface, styles.panel]}>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <Heading level={2} variant="section">
              {title}
            </Heading>
            {children}
          </ScrollView>
        </View>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onCancel} />
      </View>
    </Modal>
  );
}

type ConfirmProps = Omit<DialogProps, 'children'> & {
  message: string;
  acceptLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onAccept: () => void;
};

export function ConfirmDialog(props: ConfirmProps) {
  const { title, message, acceptLabel, cancelLabel = 'Cancel', isDestructive = true } = props;
  return (
    <Dialog title={title} onCancel={props.onCancel}>
      <Text color="secondary">{message}</Text>
      <View style={styles.actions}>
        <TextButton testID="confirm-cancel" label={cancelLabel} onPress={props.onCancel} />
        <TextButton
          testID="confirm-accept"
          label={acceptLabel}
          color={isDestructive ? 'danger' : 'accent'}
          isBold
          onPress={props.onAccept}
        />
      </View>
    </Dialog>
  );
}

type ChoiceProps<Value> = {
  title: string;
  choices: readonly { value: Value; label: string }[];
  selected: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export function ChoiceDialog<Value>({
  title,
  choices,
  selected,
  onSelect,
  onClose,
}: ChoiceProps<Value>) {
  return (
    <Dialog title={title} onCancel={onClose}>
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ value, label }) => (
          <Touchable
            key={label}
            role="radio"
            aria-checked={value === selected}
            style={cardStyles.row}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          >
            <Text>{label}</Text>
            {value === selected && <Icon name="check" color="accent" />}
          </Touchable>
        ))}
      </View>
      <View style={styles.actions}>
        <TextButton label="Cancel" onPress={onClose} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
    padding: spacing.xl,
  },
  panel: { zIndex: 1, width: '100%', maxWidth: sizes.column - 120, maxHeight: '90%' },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
  },
});
