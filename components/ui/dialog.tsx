import { useNavigation } from 'expo-router';
import { useEffect, useLayoutEffect, type ComponentProps, type ReactNode } from 'react';
import { FlatList, Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/constants/theme';

import { TextButton } from './button';
import { cardStyles } from './card';
import { guardLastTap, isSecondTap } from './double-tap';
import { Icon } from './icon';
import { trackQuestion } from './open-questions';
import { Heading, Text } from './text';
import { Touchable } from './touchable';
import { useKeyboardHeight } from './use-keyboard-height';

type DialogProps = { title: string; onCancel: () => void; isTall?: boolean; children: ReactNode };

function Dialog({ title, onCancel, isTall = false, children }: DialogProps) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const clearance = {
    paddingTop: insets.top + spacing.xl,
    paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.xl,
  };

  // Opening and closing both put something else under the finger.
  useLayoutEffect(() => {
    guardLastTap();
    return guardLastTap;
  }, []);
  // While a field has focus, a scroll view around this would spend the first tap on blurring it.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={[styles.scrim, clearance]} onAccessibilityEscape={onCancel}>
        <View style={[cardStyles.surface, styles.panel, isTall && styles.tall]}>
          <Heading level={2} variant="section" maxFontSizeMultiplier={1.5} style={styles.inset}>
            {title}
          </Heading>
          {children}
        </View>
        <Pressable
          testID="dialog-backdrop"
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={(event) => {
            if (!isSecondTap(event)) onCancel();
          }}
        />
      </View>
    </Modal>
  );
}

type ConfirmProps = Pick<DialogProps, 'title' | 'onCancel'> & {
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
      <ScrollView alwaysBounceVertical={false}>
        <Text color="secondary" style={styles.inset}>
          {message}
        </Text>
      </ScrollView>
      <View style={[styles.inset, styles.actions]}>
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

type MenuProps = Omit<DialogProps, 'onCancel'> & { onClose: () => void };

/** A dialog of rows, which belongs to the screen that draws it. */
export function MenuDialog({ onClose, children, ...dialog }: MenuProps) {
  const navigation = useNavigation();
  useEffect(() => trackQuestion(onClose), [onClose]);
  // iOS takes a `Modal` away when a screen is pushed, yet React Native would count it as shown.
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);

  return (
    <Dialog {...dialog} onCancel={onClose}>
      {children}
      <View style={[styles.inset, styles.actions]}>
        <TextButton label="Cancel" onPress={onClose} />
      </View>
    </Dialog>
  );
}

export function MenuRow(props: ComponentProps<typeof Touchable>) {
  return <Touchable {...props} style={[cardStyles.row, styles.inset]} />;
}

export type Choice<Value> = { value: Value; label: string };

type ChoiceProps<Value> = {
  title: string;
  /** Only those in view are drawn, so there may be thousands. */
  choices: readonly Choice<Value>[];
  selected: Value | undefined;
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** A field that narrows the choices. With one, the dialog keeps its full height as they go. */
  finder?: ReactNode;
  choiceTestID?: string;
};

export function ChoiceDialog<Value>(props: ChoiceProps<Value>) {
  const { title, choices, selected, onSelect, onClose, finder, choiceTestID } = props;
  return (
    <MenuDialog title={title} onClose={onClose} isTall={Boolean(finder)}>
      {finder && <View style={styles.inset}>{finder}</View>}
      <FlatList
        role="radiogroup"
        aria-label={title}
        style={finder ? styles.ruled : undefined}
        data={choices}
        initialNumToRender={16}
        windowSize={5}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: { value, label } }) => (
          <MenuRow
            testID={choiceTestID}
            role="radio"
            aria-label={label}
            aria-checked={value === selected}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          >
            <Text style={styles.choice}>{label}</Text>
            {value === selected && <Icon name="check" color="accent" />}
          </MenuRow>
        )}
      />
    </MenuDialog>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
    paddingHorizontal: spacing.xl,
  },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  tall: { flexGrow: 1 },
  inset: { paddingHorizontal: spacing.xl },
  ruled: {
    borderColor: colors.separator,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  choice: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
  },
});
