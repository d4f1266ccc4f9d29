import * as fc from 'fast-check';

import { fixTheClock } from '@/test/data';

import * as plan from '../plan';
import { Reconciler } from '../reconciler';
import { World } from './world';

fixTheClock();

const WEIGHTS = {
  create: 7,
  move: 2,
  rename: 2,
  completeOrReopen: 2,
  trash: 2,
  restore: 1,
  delete: 1,
  toggle: 1,
  permission: 1,
  exactAlarms: 1,
  wait: 6,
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
  minutes: fc.constantFrom(-1, 1, 1, 2, 2, 3, 4, 6, 9),
  offset: fc.constantFrom(0, 0, 0, 60, 1440, null),
  flag: fc.constantFrom(true, true, false),
  fault: fc.oneof(fc.constant(undefined), fc.constant(undefined), fault),
});

async function runSequences(numRuns) {
  let rings = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 20 }), async (steps) => {
      const world = await World.begin();
      for (const one of steps) await world.perform(one);
      rings += world.ringsChecked;
    }),
    { seed: 4, numRuns, unbiased: true, endOnFailure: true },
  );
  return rings;
}

test('over 1,000 random sequences, the phone holds and rings just what it should', async () => {
  // Enough must have rung for the rules about ringing to have been put to the test.
  expect(await runSequences(1000)).toBeGreaterThan(500);
}, 600_000);

describe('the model notices a reconciler that', () => {
  afterEach(() => jest.restoreAllMocks());

  const brokenRule = () =>
    runSequences(300).then(
      () => 'none',
      (error) => error.cause.message,
    );

  test('forgets late reminders at launch', async () => {
    jest.spyOn(Reconciler.prototype, 'showOwed').mockResolvedValue();
    expect(await brokenRule()).toBe('Nothing is lost');
  });

  test('takes every project to be unfinished', async () => {
    jest.spyOn(plan, 'filterStillTrue').mockImplementation(async (_, ids) => ids);
    expect(await brokenRule()).toMatch(/finished work|still wanted/);
  });
});
