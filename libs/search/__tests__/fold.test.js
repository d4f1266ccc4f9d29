import * as fc from 'fast-check';

import { fold } from '../fold';

test.each([
  ['ремонт', 'Ремонт офиса'],
  ['lumiere', 'Lumière'],
  ['LUMIÈRE', 'Lumie\u0300re'],
  ['STRASSE', 'Straße'],
  ['straße', 'STRAẞE'],
  ['o’brien', "O'Brien"],
  ['o´brien', 'O‘Brien'],
  ['"final"', 'The “final” cut'],
  ['京', '東京デザイン'],
  ['デザ', 'ﾃﾞｻﾞｲﾝ'],
  ['acme 50', 'ＡＣＭＥ\u3000５０'],
  ['lodz', 'Łódź'],
  ['acerykl', 'Ⱥȼɇɍɏꝁƚ'],
  ['1/2', '½ day'],
  ['soren', 'Søren'],
  ['da nang', 'Đà Nẵng'],
  ['istanbul', 'İSTANBUL'],
  ['οδος', 'ΟΔΌΣΤΡΩΜΑ'],
  ['  logo   redesign ', 'Logo\u00a0\n\tredesign'],
  ['2026-27', 'Budget 2026–27'],
  ['office', 'Oﬃce'],
  ['redesign', 're\u00addesign'],
  ['محمد', 'مُحَمَّد'],
  ['تصميم', 'تصـــميم'],
  ['שלום', 'שָׁלוֹם'],
  ['でざいん', 'デザイン'],
  ['ｺﾞﾊﾝ', 'ごはん'],
  ['2027', '٢٠٢٧'],
  ['۱۹', '१९'],
  ['๐๙', '09'],
  ['учеба', 'УЧЁБА'],
  ['ёлка', 'Елка'],
  ['한글', '한글'.normalize('NFD')],
])('%s finds %s', (query, text) => {
  expect(fold(text)).toContain(fold(query));
});

test.each([
  ['パス', 'バス'],
  ['ハ', 'パス'],
  ['мои', 'мой'],
  ['はす', 'パス'],
  ['سال', 'سأل'],
  ['कल', 'काल'],
])('%s does not find %s', (query, text) => {
  expect(fold(text)).not.toContain(fold(query));
});

test('folded text holds no control character, and ignores composition', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(fold(text)).not.toMatch(/\p{Cc}|^ | $| {2}/u);
      expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
