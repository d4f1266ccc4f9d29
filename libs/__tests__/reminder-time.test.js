import * as fc from 'fast-check';

import { DATE_STYLE } from '@/test/data';
import { travelTo } from '@/test/time-zone';

import { atHour, createDates, toLocalDate, toLocalTime } from '../dates';
import { postponed } from '../deadline';
import { describeReminder } from '../reminder-outlook';
import { decideReminderTime, reminderTimeAfterWrite } from '../reminder-time';

// March 2027: the 1st is a Monday, and New York's clocks go forward on the 14th.
const at = (text) => new Date(`2027-03-${text.replace(' ', 'T')}`).getTime();
const iso = (text) => new Date(at(text)).toISOString();
const shown = (time) => `${toLocalDate(time).slice(8)} ${toLocalTime(time)}`;

test.each([
  ['01 10:00', '04 23:59', 1440, '03 09:00'],
  ['01 10:00', '02 23:59', 1440, '01 18:00'],
  ['01 10:00', '01 23:59', 1440, '01 18:00'],
  ['01 10:00', '01 17:00', 1440, '01 16:00'],
  ['01 10:00', '01 10:30', 1440, '01 10:30'],
  ['01 10:00', '03 15:00', 4320, '02 15:00'],
  ['01 17:55', '02 23:59', 1440, '02 09:00'],
  ['01 20:00', '02 23:59', 1440, '02 09:00'],
  ['01 20:00', '01 23:59', 1440, '01 22:59'],
  // The edges of two hours, and the last time that is ahead.
  ['01 15:59', '02 23:59', 1440, '01 18:00'],
  ['01 16:00', '02 23:59', 1440, '02 09:00'],
  ['01 08:00', '01 23:59', 1440, '01 18:00'],
  ['01 17:55', '01 23:59', 1440, '01 18:00'],
  // An exact time by day stands, however near.
  ['01 10:00', '02 10:05', 1440, '01 10:05'],
  ['01 10:00', '02 10:00', 1440, '02 09:00'],
  // The edges of night.
  ['01 10:00', '04 21:59', 1440, '03 21:59'],
  ['01 10:00', '04 22:00', 1440, '03 09:00'],
  ['01 10:00', '04 06:59', 1440, '02 09:00'],
  ['01 10:00', '04 07:00', 1440, '03 07:00'],
  ['01 10:00', '02 07:30', 1440, '01 18:00'],
  ['10 10:00', '15 23:59', 1440, '14 09:00'],
  ['01 10:00', '05 23:59', 4320, '02 09:00'],
  ['01 10:00', '03 23:59', 4320, '02 09:00'],
  // The short offsets stay exact at night.
  ['01 10:00', '05 23:59', 60, '05 22:59'],
  ['01 10:00', '05 23:59', 0, '05 23:59'],
  ['01 10:00', '01 10:30', 60, '01 10:30'],
  // A deadline that has passed stores the exact time.
  ['03 10:00', '02 23:59', 1440, '01 23:59'],
  ['03 10:00', '03 10:00', 60, '03 09:00'],
])('saved %s for %s with %s minutes, it rings %s', (saved, due, reminderOffsetMin, expected) => {
  const time = decideReminderTime({ deadline: iso(due), reminderOffsetMin }, at(saved));
  expect(shown(time)).toBe(expected);
});

test('None has no time', () => {
  expect(decideReminderTime({ deadline: iso('04 23:59'), reminderOffsetMin: null }, 0)).toBeNull();
});

test.each(['America/New_York', 'Europe/London', 'Asia/Kolkata'])(
  'in %s, a day or three ring in time, and at night only if the day has no time left',
  (zone) => {
    travelTo(zone);
    const hourOf = (time) => new Date(time).getHours();
    const minutes = (most) => fc.noBias(fc.integer({ min: 1, max: most })).map((n) => n * 60_000);
    const leads = fc.oneof(minutes(15 * 60), minutes(5 * 1440));
    let nights = 0;
    const rings = (start, lead, reminderOffsetMin) => {
      const now = at('10 00:00') + start;
      const deadline = new Date(now + lead).toISOString();
      const time = decideReminderTime({ deadline, reminderOffsetMin }, now);
      if (time <= now || time > now + lead) return false;
      if (hourOf(time) >= 7 && hourOf(time) < 22) return true;
      nights++;
      const isEvening = hourOf(now) >= 18;
      return (isEvening || hourOf(now) < 7) && now + lead < atHour(now, 8, isEvening ? 1 : 0);
    };
    fc.assert(fc.property(minutes(20 * 1440), leads, fc.constantFrom(1440, 4320), rings), {
      seed: 15,
      numRuns: 5000,
    });
    expect(nights).toBeGreaterThan(100);
  },
);

describe('a reminder stored for Wednesday 09:00, whose exact time is 23:59,', () => {
  const open = { deadline: iso('04 23:59'), reminderOffsetMin: 1440, remindAt: at('03 09:00') };

  describe.each(['completedAt', 'deletedAt'])('when %s is cleared,', (field) => {
    test.each([
      ['is decided again if it went by in silence', '02 10:00', '03 10:00', '03 18:00'],
      ['stays if it had rung', '03 09:30', '03 10:00', '03 09:00'],
      ['stays while it is ahead', '02 10:00', '03 08:30', '03 09:00'],
      ['stays once its exact time has passed', '02 10:00', '04 08:00', '03 09:00'],
    ])('%s', (_, closed, now, expected) => {
      const before = { ...open, [field]: iso(closed) };
      expect(shown(reminderTimeAfterWrite(before, open, at(now)))).toBe(expected);
      expect(reminderTimeAfterWrite(before, before, at(now))).toBe(open.remindAt);
    });
  });

  const linesAt = (time, silence, fields) =>
    describeReminder(
      { ...open, ...fields },
      silence,
      time,
      createDates(time, DATE_STYLE),
    ).lines.map(({ tone, text }) => `${tone}: ${text}`);

  test.each([null, 'unanswered', 'off'])('has simply passed at 10:00 (silence: %s)', (silence) => {
    expect(linesAt(at('03 10:00'), silence)).toEqual(['note: Reminder time has passed']);
  });

  test('is told as it is stored after a trip, with no word of the night', () => {
    const now = at('01 10:00');
    travelTo('Asia/Tokyo');
    expect(linesAt(now, null)).toEqual(['note: Reminds you Wed, Mar 3, 23:00']);
  });

  test('tells that its chip is too late only while it is being chosen', () => {
    const later = { remindAt: at('04 18:00') };
    expect(linesAt(at('04 10:00'), null, later)).toEqual(['note: Reminds you Thu, Mar 4, 18:00']);
    expect(linesAt(at('04 10:00'), null, { ...later, isUnsaved: true })).toEqual([
      'warning: Reminder time has passed',
      'note: Reminds you Thu, Mar 4, 18:00 instead.',
    ]);
  });
});

test.each([
  ['01 10:00', '04 17:00', 1, '05 17:00'],
  ['01 10:00', '10 17:00', 7, '17 17:00'],
  ['01 10:00', '13 23:59', 1, '14 23:59'],
  ['01 10:00', '13 02:30', 1, '14 03:30'],
  ['09 10:00', '09 08:00', 1, '10 08:00'],
  ['16 10:00', '02 23:59', 7, '23 23:59'],
])('on %s, %s postponed by %s days is %s', (now, due, days, expected) => {
  expect(shown(postponed(iso(due), days, at(now)))).toBe(expected);
});
