import * as fc from 'fast-check';

import { fold } from '../fold';
import { excerpt, highlight } from '../highlight';
import { anywhere, asWholeWord, atWordStart } from '../term';

const marked = (text, terms) =>
  highlight(text, terms)
    .map((segment) => (segment.matched ? `[${segment.text}]` : segment.text))
    .join('');

test.each([
  ['Große Straße 5', ['strasse'], 'Große [Straße] 5'],
  ['Straße', ['stras'], '[Straß]e'],
  ['Cafe\u0301 Lumie\u0300re', ['lumie'], 'Cafe\u0301 [Lumie\u0300]re'],
  ['Oﬃce  fit   out', ['fit out'], 'Oﬃce  [fit   out]'],
  ['😀 ﾃﾞｻﾞｲﾝ案', ['ザイ'], '😀 ﾃﾞ[ｻﾞｲ]ﾝ案'],
  ['Acme and ACME', ['acme'], '[Acme] and [ACME]'],
  ['Redesign', ['rede', 'design'], '[Redesign]'],
  ['a.c (abc)', ['a.c'], '[a.c] (abc)'],
])('in %s, %j marks %s', (text, queries, expected) => {
  expect(marked(text, queries.map(fold).map(anywhere))).toBe(expected);
});

test.each([
  [anywhere('ad'), 'Tr[ad]e [ad]-hoc [ad]s 𠮷[ad] ([Ad])'],
  [atWordStart('ad'), 'Trade [ad]-hoc [ad]s 𠮷ad ([Ad])'],
  [asWholeWord('ad'), 'Trade [ad]-hoc ads 𠮷ad ([Ad])'],
])('%j is marked only where it fits', (term, expected) => {
  expect(marked('Trade ad-hoc ads 𠮷ad (Ad)', [term])).toBe(expected);
});

test('an excerpt opens at the whole word, wherever the words that contain it fall', () => {
  for (let shift = 0; shift < 20; shift++) {
    const notes = `${'x'.repeat(shift)} ${'Deadline ahead, add '.repeat(20)}then run just one ad.`;
    expect(excerpt(notes, asWholeWord('ad'))).toBe('…run just one ad.');
  }
});

test('an excerpt is one line that opens just before the match', () => {
  const notes = `${'Große Straße. '.repeat(200)}Then\nask if the Acme work can be shown. ${'x'.repeat(500)}`;
  expect(excerpt(notes, anywhere('acme'))).toMatch(
    /^…(Then )?ask if the Acme work can be shown\. x+…$/,
  );
  expect(excerpt('Call Acme', anywhere('acme'))).toBe('Call Acme');
});

test('whatever matches is highlighted, in the text and in its excerpt', async () => {
  const unit = fc.constantFrom(
    ...'aB ßﬃİΣςй京😀\n’…¨',
    'e\u0301',
    'ﾊﾟ',
    '\u200b',
    '\u1112\u1161',
    '  ',
  );
  await fc.assert(
    fc.property(
      fc.string({ unit, minLength: 1, maxLength: 600, size: 'max' }),
      fc.nat(),
      fc.nat(12),
      (text, from, length) => {
        const letters = [...fold(text)];
        const term = letters
          .slice(from % letters.length)
          .slice(0, length + 1)
          .join('')
          .trim();
        fc.pre(term !== '');
        for (const shown of [text, excerpt(text, anywhere(term))]) {
          const segments = highlight(shown, [anywhere(term)]);
          expect(segments.map((segment) => segment.text).join('')).toBe(shown);
          expect(fold(segments.find((segment) => segment.matched).text)).toContain(term);
        }
      },
    ),
    { seed: 2, numRuns: 500 },
  );
});
