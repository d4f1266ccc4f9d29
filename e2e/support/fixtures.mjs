import { test as base, expect } from '@playwright/test';

import { buildDatabase, installDatabase } from '../../test/browser/database-file.mjs';
import { Finger } from './phone.mjs';

/** Wednesday 3 March 2027, 10:00 in New York. */
const NOW = new Date('2027-03-03T15:00:00Z');

export const inMinutes = (minutes) => new Date(NOW.getTime() + minutes * 60_000).toISOString();
export const inDays = (days) => inMinutes(days * 1440);

/** Projects that are due a minute apart, in the order of their numbers. */
export const numbered = (count, fields = () => ({})) =>
  Array.from({ length: count }, (_, index) => ({
    name: `Project ${index}`,
    deadline: inMinutes(60 + index),
    ...fields(index),
  }));

export const bottomOf = (locator) => locator.boundingBox().then(({ y, height }) => y + height);

// The system's notification centre is out of a test's reach: this keeps what the page hands it.
function recordNotifications() {
  window.shownNotifications = [];
  window.Notification = class extends Notification {
    constructor(...args) {
      super(...args);
      window.shownNotifications.push(this);
    }
  };
}

// The fake clock would stamp each touch as the page reads it, and lose the finger's own timing.
function saveEventTimes() {
  window.realTimeStamp = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
}

function restoreEventTimes() {
  Reflect.defineProperty(Event.prototype, 'timeStamp', window.realTimeStamp);
}

function trackWorkerRequests() {
  window.openRequests = new Set();
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', ({ data }) => window.openRequests.delete(data.id));
    }
    postMessage(message) {
      if ('id' in message) window.openRequests.add(message.id);
      super.postMessage(message);
    }
  };
}

/** The steps that a person takes in the app. */
class App {
  constructor(page) {
    this.page = page;
    this.list = page.getByTestId('project-list');
    this.rows = page.getByTestId('project-row');
    this.search = page.getByLabel('Search projects');
    this.snackbar = page.getByTestId('snackbar');
  }

  button = (name) => this.page.getByRole('button', { name, exact: true });
  field = (name) => this.page.getByLabel(name, { exact: true });
  text = (text) => this.page.getByText(text, { exact: true }).filter({ visible: true });
  tap = (testId) => this.page.getByTestId(testId).click();
  scrollTop = () => this.list.evaluate((element) => element.scrollTop);
  scrollTo = (top) => this.list.evaluate((element, y) => (element.scrollTop = y), top);
  tick = (name) => this.page.getByRole('checkbox', { name: `Complete ${name}`, exact: true });
  row = (name) => this.rows.filter({ has: this.tick(name) });

  /** As a person does before a tap in the same place, which would otherwise be a double tap. */
  pause = () => this.page.waitForTimeout(850);

  async open(path = '/', projects = [], sql = undefined) {
    if (projects.length > 0 || sql) {
      const dated = projects.map((project) => ({ deadline: inDays(3), ...project }));
      await installDatabase(this.page, await buildDatabase(dated, sql));
    }
    await this.page.goto(path);
  }

  async create({ name, client, category, priority, date = '2027-03-06', time, reminder, notes }) {
    await this.button('New project').click();
    await this.field('Name').fill(name);
    if (client) await this.field('Client').fill(client);
    if (category) await this.field('Category').fill(category);
    if (priority) await this.tap(`priority-${priority}`);
    await this.field('Deadline date').fill(date);
    if (time) await this.field('Deadline time').fill(time);
    if (reminder !== undefined) await this.tap(`reminder-${reminder}`);
    if (notes) await this.field('Notes').fill(notes);
    await this.button('Save').click();
    await expect(this.page).toHaveURL('/projects');
  }

  /** Outlasts work that no screen shows, such as a reminder pass: it waits on the database throughout. */
  async settle() {
    await expect.poll(() => this.page.evaluate(() => window.openRequests.size)).toBe(0);
  }

  async expectCounts(counts) {
    await this.tap('tab-dashboard');
    for (const [tile, count] of Object.entries(counts)) {
      await expect(this.page.getByTestId(`tile-${tile}`)).toHaveAccessibleName(
        new RegExp(` ${count}$`),
      );
    }
  }

  /** Rows are recycled, so their order on screen is not their order in the page. */
  async expectRows(names) {
    const read = (rows) =>
      rows
        .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => row.querySelector('[role=checkbox]').ariaLabel.replace('Complete ', ''));
    await expect.poll(() => this.rows.evaluateAll(read)).toEqual(names);
  }

  async drag(row, right, down = 0) {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    const start = { x: x + width / 2, y: y + height / 2 };
    await this.page.mouse.move(start.x, start.y);
    await this.page.mouse.down();
    await this.page.mouse.move(start.x + right, start.y + down, { steps: 12 });
    await this.page.mouse.up();
  }

  /** Lets the page answer the last input, before a test checks that nothing came of it. */
  nextFrames() {
    return this.page.evaluate(async () => {
      for (let frame = 0; frame < 5; frame++) await new Promise(requestAnimationFrame);
    });
  }

  notifications() {
    return this.page.evaluate(() =>
      window.shownNotifications.map(({ title, body }) => ({ title, body })),
    );
  }
}

export const test = base.extend({
  /** Fails any test in which a page logs an error or reaches for another origin. */
  faults: [
    async ({ context, baseURL }, use) => {
      const faults = [];
      context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
      context.on('weberror', (event) => faults.push(String(event.error())));
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== baseURL) faults.push(`Request to ${url}`);
      });
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  app: async ({ context, page, hasTouch, timezoneId }, use) => {
    process.env.TZ = timezoneId; // Seeding decides reminder times, here and not in the page.
    if (hasTouch) await context.addInitScript(saveEventTimes);
    await page.clock.install({ time: NOW });
    if (hasTouch) await context.addInitScript(restoreEventTimes);
    await page.addInitScript(recordNotifications);
    await page.addInitScript(trackWorkerRequests);
    await use(new App(page));
  },

  finger: async ({ context, page }, use) => use(new Finger(await context.newCDPSession(page))),
});

export { expect };
