import { failSql, inDays, inMinutes, stored } from '../data';
import { phone } from '../fakes/phone';
import * as app from './driver';

const THURSDAY_NIGHT = inMinutes(1440 + 839);

function openDetail(fields) {
  const project = { name: 'Logo', deadline: THURSDAY_NIGHT, reminderOffsetMin: 1440, ...fields };
  return app.launch([project], (ids) => `/project/${ids.Logo}`);
}

async function postpone(step) {
  await app.press('Postpone');
  await app.tap(`postpone-${step}`);
}

describe('with permission,', () => {
  beforeEach(() => void (phone.permission = 'granted'));

  test('Postpone offers each date, and tells the new deadline and its reminder', async () => {
    await openDetail();
    await app.press('Postpone');
    expect(app.screen.getByTestId('postpone-day')).toHaveTextContent(/^A dayFri, Mar 5, 23:59/);
    expect(app.screen.getByTestId('postpone-week')).toHaveTextContent(/^A weekThu, Mar 11, 23:59/);
    await app.tap('postpone-week');
    const promise = 'Reminds you Wed, Mar 10, 09:00';
    expect(app.snackbars()).toEqual([`Postponed to Thu, Mar 11, 23:59. ${promise}`]);
    expect([app.sees(promise), phone.armedTitles]).toEqual([true, ['Logo']]);
  });

  test('Undo brings back the stored time, so a reminder that has rung stays rung', async () => {
    await openDetail();
    jest.setSystemTime(Date.parse(inMinutes(479)));
    await app.passMinutes(1);
    const [{ deadline, remind_at, updated_at }] = stored();
    await postpone('day');
    await app.press('Undo');
    expect(stored()).toMatchObject([{ deadline, remind_at, updated_at }]);
    expect([phone.rung.length, phone.armedTitles]).toEqual([1, []]);
  });

  test('an overdue project is postponed from today', async () => {
    await openDetail({ deadline: inDays(-9), reminderOffsetMin: null });
    await postpone('day');
    expect(app.snackbars()).toEqual(['Postponed to Thu, Mar 4, 10:00. It has no reminder']);
    expect(app.screen.getByTestId('status-badge')).toHaveTextContent('Active');
  });

  test('a failed Postpone says so, and a completed project offers none', async () => {
    await openDetail();
    const mend = failSql(/^update "projects"/);
    await postpone('day');
    expect([app.snackbars(), stored()[0].deadline]).toEqual([
      ['Could not save; try again'],
      THURSDAY_NIGHT,
    ]);
    mend();
    await app.press('Mark complete');
    expect(app.sees('Postpone')).toBe(false);
  });
});

test('Postpone asks for permission as Save does, and tells what came of it', async () => {
  await openDetail({ deadline: inDays(-1) });
  await postpone('week');
  expect([phone.prompts, phone.armedTitles]).toEqual([1, ['Logo']]);
  expect(app.snackbars()).toEqual([
    'Postponed to Wed, Mar 10, 10:00. Reminds you Tue, Mar 9, 10:00',
  ]);
});
