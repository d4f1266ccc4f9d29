import { categoryKey } from '../category';

test.each([
  ['Design', 'DESIGN'],
  ['Straße', 'STRASSE'],
  ['οδός', 'ΟΔΌΣ'],
  ['İş', 'iş'],
  ['ᾳ', 'ᾼ'],
  ['Web design', ' Web \u00a0 design '],
  ['Café', 'Cafe\u0301'],
  ['Acme', 'Ａｃｍｅ'],
  ['Bob\'s "art"', 'Bob’s “art”'],
  ['Redesign', 'Re\u00adde\u200bsign'],
])('%s and %s are one category', (a, b) => {
  expect(categoryKey(a)).toBe(categoryKey(b));
});

test.each([
  ['Får', 'Far'],
  ['Bàn', 'Bán'],
  ['Учёба', 'Учеба'],
  ['Søl', 'Sol'],
  ['Kır', 'Kir'],
  ['ᾳ', 'αι'],
  ['я\u0345\u200b\u0301', 'я\u0301\u0345'], // Format 1 could hold both.
  ['かみ', 'カミ'],
  ['2027', '٢٠٢٧'],
  ['عَلَم', 'عِلْم'],
  ['A-Z', 'A–Z'],
  ['Web design', 'Webdesign'],
])('%s and %s are two', (a, b) => {
  expect(categoryKey(a)).not.toBe(categoryKey(b));
});
