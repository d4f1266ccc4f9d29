import * as fc from 'fast-check';

import { fixTheClock } from '@/test/data';

import { Ledger } from '../ledger';
import { Pass } from '../pass';
import { World } from './world';

fixTheClock();

const WEIGHTS = {
  create: 7,
  move: 2,
  rename: 2,
  completeOrReopen: 3,
  trash: 2,
  restore: 1,
  delete: 1,
  toggle: 2,
  toggleSummary: 1,
  setClockBack: 2,
  trip: 2,
  permission: 1,
  exactAlarms: 1,
  wait: 5,
  waitForNext: 5,
  relaunch: 2,
  forceStop: 1,
  reboot: 1,
  swipeTrayAway: 1,
};

const fault = fc.record({
  kind: fc.constantFrom('failure', 'killBefore', 'killAfter'),
  atCall: fc.nat(14),
});
const step = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([kind, weight]) => Array(weight).fill(kind)),
  ),
  target: fc.nat(9),
  minutes: fc.constantFrom(-1, 1, 1, 2, 3, 6, 300, 490, 490, 839, 839, 1200, 1330, 2279),
  offset: fc.constantFrom(0, 0, 0, 60, 1440, null),
  isOnlyADate: fc.boolean(),
  flag: fc.constantFrom(true, true, false),
  fault: fc.oneof(fc.constant(undefined), fc.constant(undefined), fault),
});

const steps = fc.array(step, { minLength: 8, maxLength: 20 });
// One sequence in five starts with an upgrade.
const version1Projects = fc.oneof(
  { weight: 4, arbitrary: fc.constant(undefined) },
  { weight: 1, arbitrary: fc.array(step, { minLength: 1, maxLength: 4 }) },
);

async function runSequences(numRuns) {
  const seen = {};
  await fc.assert(
    fc.asyncProperty(version1Projects, steps, async (projects, steps) => {
      const world = await World.begin(projects);
      for (const one of steps) await world.perform(one);
      for (const [event, count] of Object.entries(world.seen))
        seen[event] = (seen[event] ?? 0) + count;
    }),
    { seed: 4, numRuns, unbiased: true, endOnFailure: true },
  );
  return seen;
}

test('over 500 random sequences, the phone holds and rings just what it should', async () => {
  const seen = await runSequences(500);
  // Each must have happened often enough for its rules to have been put to the test.
  expect(Object.keys(seen).filter((event) => seen[event] < 30)).toEqual([]);
}, 600_000);

describe('the model notices a reconciler that', () => {
  afterEach(() => jest.restoreAllMocks());

  const brokenRule = () =>
    runSequences(300).then(
      () => 'none',
      (error) => error.cause.message,
    );

  test('forgets late reminders at launch', async () => {
    jest.spyOn(Pass.prototype, 'showOwed').mockResolvedValue();
    expect(await brokenRule()).toBe('Nothing is lost');
  });

  test('never decides a lapsed time again', async () => {
    jest.spyOn(Pass.prototype, 'decideLapsed').mockResolvedValue(false);
    expect(await brokenRule()).toMatch('What is pending');
  });

  test('forgets which dates have had their summary', async () => {
    jest.spyOn(Ledger.prototype, 'spentSummaries', 'get').mockImplementation(() => ({}));
    expect(await brokenRule()).toMatch('What is pending');
  });

  test('leaves the tray as it is', async () => {
    jest.spyOn(Pass.prototype, 'clearTray').mockResolvedValue();
    expect(await brokenRule()).toBe('The tray holds no finished work');
  });
});
