import { otherFormsOf } from '../forms';

test.each([
  ['print', 'printing', 'printed'],
  ['translate', 'translating', 'translated', 'translation'],
  ['manage', 'managing', 'management'],
  ['pay', 'paying', 'payment'],
  ['plan', 'planning'],
  ['copy', 'copied'],
])('"%s" and its forms lead to each other', (...forms) => {
  for (const form of forms) {
    expect(otherFormsOf(form)).toEqual(expect.arrayContaining(forms.filter((one) => one !== form)));
  }
});

test.each([
  ['note', 'not'],
  ['not', 'note'],
  ['added', 'ad'],
  ['news', 'new'],
  ['being', 'be'],
  ['planning', 'plane'],
])('"%s" is not "%s"', (word, other) => {
  expect(otherFormsOf(word)).not.toContain(other);
});
