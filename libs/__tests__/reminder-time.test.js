import { DATE_STYLE } from '@/test/data';
import { travelTo } from '@/test/time-zone';

import { createDates, toLocalDate, toLocalTime } from '../dates';
import { newDraft } from '../draft';
import { describeReminder } from '../reminder-notice';
import { decideReminderTime } from '../reminder-time';

// March 2027: the 1st is a Monday, and New York's clocks go forward on the 14th.
const fields = (text) => ({ date: `2027-03-${text.slice(0, 2)}`, time: text.slice(3) });

function enter(entered, due, defaultOffsetMin, picked = {}) {
  const now = new Date(Object.values(fields(entered)).join('T')).getTime();
  const { draft, ...rest } = newDraft({ ...fields(due), ...picked }, defaultOffsetMin, now);
  const time = decideReminderTime({ ...draft, ...rest }, now);
  return [draft.reminderOffsetMin, time && `${toLocalDate(time).slice(8)} ${toLocalTime(time)}`];
}

test.each([
  ['01 10:00', '04 23:59', 1440, '03 09:00'],
  ['01 10:00', '02 23:59', 1440, '01 18:00'],
  ['01 09:00', '02 23:59', 1440, '01 18:00'],
  ['01 18:00', '02 23:59', 1440, '01 23:59'],
  ['01 10:00', '04 21:59', 1440, '03 21:59'],
  ['01 10:00', '04 22:00', 1440, '03 09:00'],
  ['01 10:00', '04 06:59', 1440, '02 09:00'],
  ['01 10:00', '04 07:00', 1440, '03 07:00'],
  ['10 10:00', '15 23:59', 1440, '14 09:00'],
  ['01 10:00', '01 17:00', 60, '01 16:00'],
  ['01 10:00', '02 09:00', 60, '02 08:00'],
  ['01 10:00', '02 10:00', 60, '02 09:00'],
  ['01 10:00', '01 23:59', 60, '01 18:00'],
  ['01 08:00', '01 23:59', 60, '01 18:00'],
  ['01 10:00', '02 07:30', 60, '01 18:00'],
  ['01 19:00', '01 23:59', 60, '01 22:59'],
  ['01 10:00', '01 10:30', 0, '01 10:30'],
  ['03 10:00', '03 09:00', 1440, '02 09:00'],
])(
  'entered %s for %s, the default becomes %s minutes and rings %s',
  (entered, due, ...expected) => {
    expect(enter(entered, due, 1440)).toEqual(expected);
  },
);

test('a default of three days gives way to one day, and both move by day', () => {
  expect(enter('01 10:00', '05 23:59', 4320)).toEqual([4320, '02 09:00']);
  expect(enter('01 10:00', '03 23:59', 4320)).toEqual([1440, '02 09:00']);
});

test('None stays None, a picked chip stays picked, and the short offsets stay exact', () => {
  expect(enter('01 10:00', '01 17:00', null)).toEqual([null, null]);
  expect(enter('02 10:00', '02 17:00', 1440, { reminderOffsetMin: 1440 })).toEqual([
    1440,
    '01 17:00',
  ]);
  expect(enter('01 10:00', '01 23:59', 1440, { reminderOffsetMin: 60 })).toEqual([60, '01 22:59']);
  expect(enter('01 10:00', '05 23:59', 60)).toEqual([60, '05 22:59']);
  expect(enter('01 10:00', '05 23:59', 0)).toEqual([0, '05 23:59']);
});

describe('a reminder moved from Thursday 23:59 to 09:00', () => {
  const reminder = {
    deadline: '2027-03-06T04:59:00.000Z',
    reminderOffsetMin: 1440,
    remindAt: Date.parse('2027-03-04T14:00Z'),
  };
  const describeAt = (time, silence) =>
    describeReminder(
      reminder,
      silence,
      Date.parse(time),
      createDates(Date.parse(time), DATE_STYLE),
    );

  test('is said to ring later, if its time went by for want of permission', () => {
    expect(describeAt('2027-03-04T15:00Z', 'unanswered').text).toMatch('Rings Thu, Mar 4, 18:00');
  });

  test('is not said to avoid the night in a zone where it does not', () => {
    travelTo('Asia/Tokyo');
    expect(describeAt('2027-03-03T15:00Z', null)).toEqual({
      state: 'ahead',
      tone: 'note',
      text: 'Reminds you Thu, Mar 4, 23:00',
    });
  });
});
