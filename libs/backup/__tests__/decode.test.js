import { BROCHURE, copies, fileOf, FIXTURE, LOGO, MENU, toBytes } from '@/test/backups';

import { decodeBackup } from '../decode';
import { encodeBackup } from '../encode';

const { categories, projects } = FIXTURE;
const [DESIGN] = categories;

const decode = (content) => decodeBackup(toBytes(content));
const indented = JSON.stringify(FIXTURE, null, '\t');
const reverseKeys = (_, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
const escape = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

test.each([
  ['a byte-order mark', `\uFEFF${indented}`],
  ['CRLF', `${indented}\n`.replaceAll('\n', '\r\n')],
  ['keys in another order', JSON.stringify(FIXTURE, reverseKeys)],
  ['escaped letters', indented.replace(/[^\0-~]/g, escape)],
  ['keys of its own', fileOf({ ...LOGO, notificationId: 'x', seq: 9 }, MENU, BROCHURE)],
  ['a local time', fileOf({ ...LOGO, deadline: '2027-03-06T23:59:00-05:00' }, MENU, BROCHURE)],
  ['a space for the T', indented.replace(/(\d)T/g, '$1 ')],
  ['an id in capitals', fileOf({ ...LOGO, id: LOGO.id.toUpperCase() }, MENU, BROCHURE)],
  ['untidy text', fileOf({ ...LOGO, name: ' Logo\0\nredesign ' }, MENU, BROCHURE)],
])('a file saved again with %s reads the same', async (_, content) => {
  expect(await decode(content)).toEqual({ settings: expect.anything(), categories, projects });
});

test('a file cut at any byte is refused as cut short', async () => {
  const bytes = toBytes(FIXTURE);
  const messages = new Set();
  for (let length = 0; length < bytes.length; length++) {
    messages.add(await decodeBackup(bytes.subarray(0, length)).catch(({ message }) => message));
  }
  expect([...messages]).toEqual(['This file is cut short or damaged.']);
});

test.each([
  ['a spreadsheet', toBytes('name,deadline\nLogo,2027-03-06'), 'not a Deadlines backup'],
  [
    'rich text',
    toBytes(`{\\rtf1\\ansi ${indented.replace(/[{}]/g, '\\$&')}}`),
    'not a Deadlines backup',
  ],
  ['other JSON', toBytes({ version: 1, categories, projects }), 'not a Deadlines backup'],
  ['a bare null', toBytes('null'), 'not a Deadlines backup'],
  ['a picture', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 'not a Deadlines backup'],
  ['another encoding', Buffer.from(indented, 'latin1'), 'not UTF-8'],
  ['the next version', toBytes({ format: FIXTURE.format, version: 2 }), 'newer version'],
  ['a version in quotes', toBytes({ ...FIXTURE, version: '1' }), 'damaged'],
  [
    'an unknown sort',
    toBytes({ ...FIXTURE, settings: { sort: 'name' } }),
    'The settings in this file cannot be restored. Sort must be',
  ],
  [
    'an unknown reminder',
    toBytes({ ...FIXTURE, settings: { defaultReminderOffsetMin: 5 } }),
    'Reminder must be',
  ],
  ['no list', toBytes({ ...FIXTURE, projects: {} }), 'lacks its list'],
  ['a huge file', { length: 100_000_001 }, 'over 100 MB'],
])('%s is refused', async (_, bytes, cause) => {
  await expect(decodeBackup(bytes)).rejects.toThrow(cause);
});

test.each([
  [{ name: ' \u200B' }, 'Name is required'],
  [{ name: undefined }, 'Name must be text'],
  [{ clientName: 'x'.repeat(101) }, 'Client can be at most 100 characters; this is 101'],
  [{ notes: 'x'.repeat(5001) }, 'Notes can be at most 5000 characters; this is 5001'],
  [{ priority: 'low' }, 'Priority must be normal, high or urgent'],
  [{ reminderOffsetMin: 5 }, 'Reminder must be one of the times'],
  [{ deadline: '2027-02-30T12:00:00Z' }, 'Its deadline must be a date'],
  [{ deadline: '2027-03-06T12:00:00' }, 'Its deadline must be a date and time with a zone'],
  [{ deadline: '3000-06-01T12:00:00Z' }, 'Deadline must be a date from 1970 to 2999'],
  [{ deadline: '1969-06-01T12:00:00Z' }, 'Deadline must be a date from 1970 to 2999'],
  [{ updatedAt: '9999-12-31T23:59:59-05:00' }, 'Its updatedAt must be a date'],
  [{ deletedAt: undefined }, 'Its deletedAt must be a date'],
  [{ completedAt: true }, 'Its completedAt must be a date'],
  [{ id: '../settings' }, 'Its id must be a UUID'],
  [{ id: LOGO.id }, 'Its id is repeated'],
  [{ categoryId: 'gone' }, 'Its category is not in the file'],
])('bad project %# is named, with its fault', async (fields, fault) => {
  await expect(decode(fileOf(LOGO, ...copies(150), { ...MENU, ...fields }))).rejects.toThrow(
    `Project 152 in this file cannot be restored. ${fault}`,
  );
});

test.each([
  [null, 'It is not a record'],
  [{ ...DESIGN, name: 'Art' }, 'Its id is repeated'],
  [{ ...DESIGN, id: 'other', name: ' DESIGN' }, 'Its name is repeated'],
  [{ ...DESIGN, id: 'other', name: '' }, 'Category is required'],
])('bad category %# is named, with its fault', async (category, fault) => {
  await expect(decode({ ...FIXTURE, categories: [...categories, category] })).rejects.toThrow(
    `Category 4 in this file cannot be restored. ${fault}.`,
  );
});

test.each([
  ['the first deadline in Kiritimati', { deadline: '1969-12-31T10:00:00.000Z' }],
  ['the last deadline in Pago Pago', { deadline: '3000-01-01T10:59:00.000Z' }],
  ['a name that search now ignores', { name: '\u0640\u0640', clientName: '\u05B8' }],
  ['times from a clock that was wrong', { updatedAt: '1970-01-01T00:00:00.000Z' }],
])('%s, which the app could store, is accepted', async (_, fields) => {
  expect((await decode(fileOf({ ...LOGO, ...fields }))).projects).toMatchObject([fields]);
});

test('no backup is written that would be too large to restore', () => {
  const runs = Array(100).fill(new Uint8Array(1_000_000));
  expect(() => encodeBackup({ settings: {}, categories: [], projects: runs }, new Date())).toThrow(
    'over 100 MB',
  );
});
