import { travelTo } from '@/test/time-zone';

import { checkForm, deadlineOf, fillForm, isTimeSkipped } from '../form';

function check(fields) {
  const changes = { name: 'Logo', date: '2027-03-06', ...fields };
  return checkForm(fillForm({ defaultOffsetMin: null }, changes));
}

test('a deadline without a time is 23:59 local, stored as UTC', () => {
  expect(check({ time: '' }).input.deadline).toBe('2027-03-07T04:59:00.000Z');
});

test('text is tidied, and blank optional fields become null', () => {
  const fields = {
    name: '  Logo\r\n  v2\0',
    clientName: ' \u200b ',
    categoryName: ' design ',
    notes: 'a\r\n\tb\0c \n',
  };
  expect(check(fields).input).toMatchObject({
    name: 'Logo v2',
    clientName: null,
    categoryName: 'design',
    notes: 'a\n\tb c',
  });
});

test.each([
  ['name', 'Name', 100],
  ['clientName', 'Client', 100],
  ['categoryName', 'Category', 40],
  ['notes', 'Notes', 5000],
])('%s is accepted at its limit and refused past it', (field, label, limit) => {
  for (const character of ['x', '😀', 'e\u0301']) {
    expect(check({ [field]: character.repeat(limit) }).input[field]).toBe(character.repeat(limit));
    expect(check({ [field]: character.repeat(limit + 1) }).errors).toEqual({
      [field]: `${label} can be at most ${limit} characters; this is ${limit + 1}`,
    });
  }
});

test('all errors are reported together', () => {
  expect(check({ name: '\u200b', date: '' }).errors).toEqual({
    name: 'Name is required',
    deadline: 'Deadline is required',
  });
});

test.each(['0027-03-06', '20277-03-06', '3000-01-01'])('the date %s is refused', (date) => {
  expect(check({ date }).errors).toEqual({ deadline: 'Deadline must be a date from 1970 to 2999' });
});

test('an untouched deadline keeps its instant in the hour that happens twice', () => {
  const deadline = '2027-11-07T06:30:00.000Z'; // The second 01:30 of that night.
  const project = { ...check({}).input, deadline };
  expect(fillForm({ project }, { notes: 'Blue' }).deadline).toBe(deadline);
});

test.each([
  ['America/New_York', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z', true],
  ['America/Nuuk', '2027-03-27', '23:59', '2027-03-28T00:59:00.000Z', true],
  ['America/Nuuk', '2027-03-27', '', '2027-03-28T00:59:00.000Z', true],
  ['America/Havana', '2027-03-14', '00:00', '2027-03-14T05:00:00.000Z', true],
  ['America/Nuuk', '2027-03-28', '23:59', '2027-03-29T00:59:00.000Z', false],
])('in %s, %s at “%s” stays on that day', (zone, date, time, expected, isSkipped) => {
  travelTo(zone);
  expect(deadlineOf({ date, time })).toBe(expected);
  expect(isTimeSkipped(time, expected)).toBe(isSkipped);
});
