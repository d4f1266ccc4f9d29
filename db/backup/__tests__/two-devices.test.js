import * as fc from 'fast-check';

import { describePlan } from '@/libs/backup/describe';
import { PRIORITIES } from '@/libs/project';
import { backUp, restore } from '@/test/backups';
import { fixTheClock, NOW, projectInput } from '@/test/data';
import { closeConnections } from '@/test/node/sqlite';

import { openDatabase } from '../../open';
import { createProject, setCompleted, updateProject } from '../../projects';
import { emptyTrash, moveToTrash, takeOutOfTrash } from '../../trash';

fixTheClock();

const projectsOf = async (device) => (await backUp(device)).projects;
const rowsOf = (device) =>
  Promise.all(
    ['projects', 'categories', 'settings'].map((table) =>
      device.read(({ run }) => run(`select * from ${table}`, [])),
    ),
  );

/** Does `change` to one of the device's projects, if it has any on that side of Trash. */
const toOne = (isTrashed, change) => async (device, step) => {
  const choices = (await projectsOf(device)).filter((one) => Boolean(one.deletedAt) === isTrashed);
  if (choices.length > 0) await change(device, choices[step.pick % choices.length], step);
};
const edit = (changes) =>
  toOne(false, (device, project, step) =>
    updateProject(device, project.id, changes(step, project)),
  );

const ACTIONS = {
  create: (device, { name, text }) => createProject(device, projectInput({ name, notes: text })),
  append: edit(({ text }, { notes }) => ({ notes: notes + text })),
  rewrite: edit(({ text }) => ({ notes: text })),
  rename: edit(({ name, pick }) => ({ name, categoryName: `Category ${pick}` })),
  prioritise: edit(({ pick }) => ({ priority: PRIORITIES[pick] })),
  complete: toOne(false, (device, { id, completedAt }) => setCompleted(device, id, !completedAt)),
  trash: toOne(false, (device, { id }) => moveToTrash(device, id)),
  takeOut: toOne(true, (device, { id }) => takeOutOfTrash(device, id)),
  emptyTrash: (device) => emptyTrash(device),
};

const step = fc.record({
  device: fc.nat(1),
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  pick: fc.nat(2),
  name: fc.constantFrom('Logo', '😀'.repeat(100), '👩‍👩‍👧'.repeat(20)),
  text: fc.string({ unit: fc.constantFrom(...'abcdefgh', ' ', '\n', '\r\n', 'e\u0301', '😀') }),
  minutesLater: fc.nat(2),
});
const round = fc.record({ steps: fc.array(step, { minLength: 1 }), firstToRestore: fc.nat(1) });

/** Returns how many copies went to Trash. */
async function restoreAndCheck(device, file) {
  const before = await projectsOf(device);
  await restore(device, file);
  const after = await projectsOf(device);
  const known = new Set([...before, ...file.projects].map(({ id }) => id));
  const copies = after.filter(({ id }) => !known.has(id));
  expect(after).toHaveLength(known.size + copies.length);

  const overwritten = [];
  for (const old of before) {
    const [now, inFile] = [after, file.projects].map((all) => all.find(({ id }) => id === old.id));
    const winner = inFile?.updatedAt > old.updatedAt ? inFile : old;
    expect(now).toEqual({ ...winner, categoryId: now.categoryId, deletedAt: old.deletedAt });
    if (!now.notes.includes(old.notes)) overwritten.push(old.notes);
  }
  expect(copies.map(({ notes }) => notes).sort()).toEqual(overwritten.sort());
  expect(copies.filter(({ deletedAt }) => !deletedAt)).toEqual([]);

  const rows = await rowsOf(device);
  expect([describePlan(await restore(device, file)), await rowsOf(device)]).toEqual([null, rows]);
  return copies.length;
}

test('between two devices, no restore loses notes, and a second one changes nothing', async () => {
  let files = 0;
  let copies = 0;
  const clockError = fc.constantFrom(0, 0, -3, 600);
  const rounds = fc.array(round, { minLength: 1, maxLength: 4 });

  const property = fc.asyncProperty(rounds, clockError, async (story, errorMinutes) => {
    let minutes = 0;
    const setClock = (device) =>
      jest.setSystemTime(NOW + (minutes + device * errorMinutes) * 60_000);
    setClock(0);
    const devices = [await openDatabase(`${files++}.db`), await openDatabase(`${files++}.db`)];
    await createProject(devices[0], projectInput({ notes: 'The brief.' }));
    await restore(devices[1], await backUp(devices[0]));

    for (const { steps, firstToRestore } of story) {
      for (const one of steps) {
        minutes += one.minutesLater;
        setClock(one.device);
        await ACTIONS[one.action](devices[one.device], one);
      }
      for (const device of [firstToRestore, 1 - firstToRestore]) {
        setClock(device);
        copies += await restoreAndCheck(devices[device], await backUp(devices[1 - device]));
      }
    }
    closeConnections();
  });
  await fc.assert(property, { seed: 17, numRuns: 30 });
  expect(copies).toBeGreaterThan(10);
});
