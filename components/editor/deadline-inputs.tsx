import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { fieldStyles } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { colors, spacing } from '@/constants/theme';
import { useDates } from '@/hooks/state/use-dates';
import { toLocalDate } from '@/libs/dates';
import { deadlineOf, END_OF_DAY } from '@/libs/form';

import type { DeadlineInputsProps } from './deadline-inputs.types';

type Mode = 'date' | 'time';

// After a trip, the pickers use the new zone before `Date` does. So they are kept out of it: they
// work in UTC, on instants whose UTC fields are the wall-clock date and time.
const timeZoneName = 'UTC';

export function DeadlineInputs({ date, time, isInvalid, onChange }: DeadlineInputsProps) {
  const dates = useDates();
  const [expanded, setExpanded] = useState<Mode | null>(null);
  const day = date || toLocalDate(dates.now);
  const value = new Date(`${day}T${time || END_OF_DAY}:00Z`);
  const deadline = deadlineOf({ date: day, time }) ?? dates.now;

  // Each picker sets its own half, so changing the date keeps the time.
  const pick = (mode: Mode) => (_: unknown, picked: Date) => {
    const [date = '', time = ''] = picked.toISOString().split('T');
    onChange(mode === 'date' ? { date } : { time: time.slice(0, END_OF_DAY.length) });
  };

  function open(mode: Mode) {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      const is24Hour = dates.uses24Hours ?? undefined;
      return DateTimePickerAndroid.open({
        mode,
        value,
        timeZoneName,
        is24Hour,
        onValueChange: pick(mode),
      });
    }
    // The calendar opens with today selected, and reports no tap on the selected day.
    if (mode === 'date' && !date) onChange({ date: day });
    setExpanded(expanded === mode ? null : mode);
  }

  const dateText = date ? dates.dayWithYear(deadline) : 'Choose a date';
  const timeText = dates.time(deadline);

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label="Deadline date"
          aria-valuetext={dateText}
          style={[fieldStyles.box, styles.input, styles.date, isInvalid && fieldStyles.invalid]}
          onPress={() => open('date')}
        >
          <Icon name="calendar" color="secondary" size={18} />
          <Text color={date ? 'text' : 'placeholder'} style={styles.text}>
            {dateText}
          </Text>
        </Touchable>
        <Touchable
          aria-label="Deadline time"
          aria-valuetext={timeText}
          style={[fieldStyles.box, styles.input]}
          onPress={() => open('time')}
        >
          <Icon name="clock" color="secondary" size={18} />
          <Text>{timeText}</Text>
        </Touchable>
      </View>
      {expanded && (
        <DateTimePicker
          key={expanded}
          testID="deadline-picker"
          mode={expanded}
          display={expanded === 'date' ? 'inline' : 'spinner'}
          themeVariant="dark"
          accentColor={colors.accent}
          value={value}
          timeZoneName={timeZoneName}
          onValueChange={pick(expanded)}
          style={styles.picker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
  date: { flexGrow: 1, flexShrink: 1 },
  text: { flexShrink: 1 },
  picker: { alignSelf: 'center' },
});
