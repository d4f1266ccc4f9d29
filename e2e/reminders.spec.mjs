import { expect, inDays, inMinutes, test } from './support/fixtures.mjs';
import { TOUCH_SCREEN } from './support/phone.mjs';

const PITCH = { name: 'Pitch', deadline: inMinutes(120), reminderOffsetMin: 0 };

/** As in sleep, the clock moves and timers do not. */
async function wakeAt(app, time) {
  await app.settle();
  await app.page.clock.setSystemTime(time);
  await app.page.clock.runFor(5000);
}

const expectTitles = (app, titles) =>
  expect.poll(async () => (await app.notifications()).map(({ title }) => title)).toEqual(titles);

async function visitSettings(app) {
  await app.tap('tab-dashboard');
  await app.button('Settings').click();
}

test('with no setting touched, an invoice is told before, on and after its day', async ({
  app,
  page,
}) => {
  await app.open();
  await app.create({ name: 'Invoice', category: 'Admin', date: '2027-03-05' });
  await expect(app.snackbar).toHaveText(/^Saved. Reminds you Thu, Mar 4, 9:00\sAM$/);
  await visitSettings(app);

  await wakeAt(app, '2027-03-04T09:00-05:00');
  await expectTitles(app, ['Invoice']);
  await wakeAt(app, '2027-03-05T08:00-05:00');
  await expectTitles(app, ['Invoice', '1 due today']);
  await wakeAt(app, '2027-03-06T08:00-05:00');
  await expectTitles(app, ['Invoice', '1 due today', '1 overdue']);

  await page.clock.runFor(60_000);
  await page.evaluate(() => window.shownNotifications.at(-1).dispatchEvent(new Event('click')));
  await expect(page.getByTestId('overdue-row')).toHaveText(/Invoiceyesterday· Admin/);
  await expect(page).toHaveURL('/');
});

test.describe('a job that is entered for today and moved by touch', () => {
  test.use(TOUCH_SCREEN);
  test.beforeEach(async ({ app, page, finger }) => {
    await app.open('/', [], 'update settings set summary_enabled = false');
    await finger.tap(app.button('New project'));
    await app.field('Name').fill('Flyer');
    await finger.tap(page.getByTestId('deadline-today'));
    await finger.tap(app.button('Save'));
    await expect(app.snackbar).toHaveText(/^Saved. Reminds you Wed, Mar 3, 6:00\sPM$/);
    await finger.tap(app.row('Flyer'));
  });

  async function expectOneRingAt(app, time) {
    await wakeAt(app, Date.parse(time) - 60_000);
    expect(await app.notifications()).toEqual([]);
    await wakeAt(app, time);
    await expectTitles(app, ['Flyer']);
  }

  test('to Friday by Edit rings on Thursday at 09:00', async ({ app, finger }) => {
    await finger.tap(app.button('Edit'));
    await app.field('Deadline date').fill('2027-03-05');
    await expect(app.snackbar).toHaveCount(0, { timeout: 500 });
    await finger.tap(app.button('Save'));
    await expect(app.snackbar).toHaveText(/^Saved. Reminds you Thu, Mar 4, 9:00\sAM$/);
    await expectOneRingAt(app, '2027-03-04T09:00-05:00');
  });

  test('by a week with Postpone rings next Tuesday at 09:00', async ({ app, page, finger }) => {
    await finger.tap(app.button('Postpone'));
    await finger.tap(page.getByTestId('postpone-week'));
    await expect(app.snackbar).toHaveText(
      /^Postponed to Wed, Mar 10, .* Reminds you Tue, Mar 9, 9:00/,
    );
    await expectOneRingAt(app, '2027-03-09T09:00-05:00');
  });
});

test('waking after days shows one summary, and it is true', async ({ app }) => {
  await app.open('/', [{ ...PITCH, deadline: inDays(1) }]);
  await visitSettings(app);
  await wakeAt(app, inDays(3));
  await expectTitles(app, ['Pitch', '1 overdue']);
});

test('a reminder months away does not ring early, and rings on waking from sleep', async ({
  app,
  page,
}) => {
  const thesis = { name: 'Thesis', deadline: inDays(90), reminderOffsetMin: 0 };
  await app.open('/', [thesis], 'update settings set summary_enabled = false');
  await visitSettings(app);
  await page.clock.pauseAt(inDays(89));
  await page.clock.runFor(20_000);
  expect(await app.notifications()).toEqual([]);
  await wakeAt(app, inDays(91));
  await expectTitles(app, ['Thesis']);
});

test('a reminder that rang under a clock set ahead rings again at the real time', async ({
  app,
}) => {
  await app.open('/', [PITCH]);
  await visitSettings(app);
  await wakeAt(app, inMinutes(121));
  await expectTitles(app, ['Pitch']);
  await wakeAt(app, inMinutes(5));
  await wakeAt(app, inMinutes(120));
  await expectTitles(app, ['Pitch', 'Pitch']);
});

test.describe('when notifications are refused', () => {
  test.use({ permissions: [] });

  test('the Dashboard says so, and reminders come back once they are allowed', async ({
    app,
    page,
    context,
  }) => {
    await app.open();
    await app.create({ name: 'Logo' });
    await expect(app.snackbar).toContainText('Will not ring');
    await app.tap('tab-dashboard');
    await app.tap('reminders-silent');
    await expect(app.text('Notifications are not allowed')).toBeVisible();
    const reminders = page.getByRole('switch', { name: 'Reminders' });
    await expect(reminders).not.toBeChecked();
    await context.grantPermissions(['notifications']);
    await expect(reminders).toBeChecked();
  });
});

const BROKEN_BROWSERS = {
  'has no Notification': () => delete window.Notification,
  'throws on every Notification': () => {
    window.Notification = new Proxy(Notification, {
      construct() {
        throw new TypeError('Illegal constructor');
      },
    });
  },
};

for (const [fault, breakBrowser] of Object.entries(BROKEN_BROWSERS)) {
  test(`a browser that ${fault} is said to be unable, not asked to allow`, async ({
    app,
    page,
  }) => {
    await page.addInitScript(breakBrowser);
    await app.open('/', [PITCH]);
    await app.button('Reminders will not ring: this browser cannot show notifications').click();
    await expect(app.text('This browser cannot show notifications')).toBeVisible();
    await expect(page.getByText(/Allow notifications/)).toHaveCount(0);
  });
}
