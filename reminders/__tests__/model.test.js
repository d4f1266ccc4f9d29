import * as fc from 'fast-check';

import { fixTheClock } from '@/test/data';
import { phone } from '@/test/fakes/phone';

import { Planner } from '../planning/planner';
import { Reconciler } from '../reconciling/reconciler';
import { hasCome, slotOf } from '../slots';
import { World } from './world';

fixTheClock();

const WEIGHTS = {
  create: 7,
  move: 2,
  postpone: 1,
  rename: 2,
  completeOrReopen: 3,
  trash: 2,
  takeOutOfTrash: 1,
  delete: 1,
  toggle: 2,
  toggleSummary: 1,
  setClockBack: 3,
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
  kind: fc.constantFrom('failure', 'failedReads', 'killBefore', 'killAfter'),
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

// Chance alone seldom keeps a project closed over its reminder's time, and no longer.
const absence = fc
  .tuple(
    step,
    fc.constantFrom(['completeOrReopen', 'completeOrReopen'], ['trash', 'takeOutOfTrash']),
  )
  .map(([one, [close, open]]) => [close, 'waitForNext', open].map((kind) => ({ ...one, kind })));
const steps = fc
  .array(fc.oneof({ weight: 15, arbitrary: step }, absence), { minLength: 8, maxLength: 18 })
  .map((some) => some.flat());
// One sequence in five starts with an upgrade.
const version1Projects = fc.oneof(
  { weight: 4, arbitrary: fc.constant(undefined) },
  { weight: 1, arbitrary: fc.array(step, { minLength: 1, maxLength: 4 }) },
);

async function runSequences() {
  const seen = {};
  await fc.assert(
    fc.asyncProperty(version1Projects, steps, async (projects, steps) => {
      const world = await World.begin(projects);
      for (const one of steps) await world.perform(one);
      for (const [event, count] of Object.entries(world.seen))
        seen[event] = (seen[event] ?? 0) + count;
    }),
    // Each preset takes its own half of the sequences.
    { seed: phone.isAndroid ? 5 : 4, numRuns: 250, unbiased: true, endOnFailure: true },
  );
  return seen;
}

test('over 250 random sequences, the phone holds and rings just what it should', async () => {
  const seen = await runSequences();
  // Each must have happened often enough for its rules to have been put to the test.
  expect(Object.keys(seen).filter((event) => seen[event] < 15)).toEqual([]);
}, 600_000);

describe('the model catches a reconciler that', () => {
  afterEach(() => jest.restoreAllMocks());

  const brokenRule = () =>
    runSequences().then(
      () => 'none',
      (error) => error.cause.message,
    );

  const { upcoming } = Planner.prototype;
  function ignoringTheCap(now) {
    return upcoming.call(this, now, 60);
  }

  const { dismissOutdated } = Reconciler.prototype;
  function keepingWhatHasRung(tray, ...rest) {
    const fromTheFuture = tray.filter((id) => !hasCome(slotOf(id)));
    return dismissOutdated.call(this, fromTheFuture, ...rest);
  }

  test.each([
    ['forgets late reminders', Planner, 'late', async () => [], 'Nothing is lost'],
    ['ignores the cap', Planner, 'upcoming', ignoringTheCap, 'What is pending'],
    ['cancels nothing', Reconciler, 'cancelOutdated', () => {}, /What is pending|still wanted/],
    [
      'leaves the tray',
      Reconciler,
      'dismissOutdated',
      keepingWhatHasRung,
      'The tray holds no finished work',
    ],
  ])('%s', async (_, { prototype }, method, broken, rule) => {
    jest.spyOn(prototype, method).mockImplementation(broken);
    expect(await brokenRule()).toMatch(rule);
  });
});
