import * as fc from 'fast-check';

import { findCandidates } from '../candidates';
import { beginningsOneSlipAway, wordsOneSlipAway } from '../slips';
import { toSearchText } from '../spacing';
import { WordList } from '../word-list';

function listOf(texts, capacity) {
  const list = new WordList(capacity);
  texts.forEach((text, revision) => list.add(revision, toSearchText(text)));
  return list;
}

test('candidates are the revisions that hold every word or its singular', () => {
  const list = listOf(['Case study', 'Showcase studies', 'Case notes', 'Study, study']);
  expect(findCandidates(list, ['case', 'studies']).toSorted()).toEqual([0, 1]);
  expect(findCandidates(list, ['study'])).toEqual([0, 3]);
  expect(findCandidates(list, ['s', '%'])).toBeNull();
});

test.each([
  { words: 3, holders: Infinity },
  { words: Infinity, holders: 3 },
])(
  'a list that is full at %o stops growing, and rules out nothing that it left out',
  (capacity) => {
    const list = listOf(['Annual tax return', 'Tax invoice'], capacity);
    expect([list.holdersOf('tax'), list.wordsWith('invoice')]).toEqual([[0], []]);
    expect(findCandidates(list, ['invoice'])).toEqual([1]);
  },
);

const LETTERS = [...'abcd'];

function slipsOf(word) {
  const slips = [...word, ''].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [
      before + after,
      before + after.charAt(0) + letter + after.slice(1),
      ...LETTERS.flatMap((other) => [before + other + after, before + other + letter + after]),
    ];
  });
  return new Set(slips.filter((slip) => slip !== word));
}

test('the words and beginnings one slip away are exactly those that a slip can make', async () => {
  const word = (minLength, maxLength) =>
    fc.string({ unit: fc.constantFrom(...LETTERS), minLength, maxLength });
  const words = await fc.sample(word(3, 7), { seed: 4, numRuns: 1500 });
  const list = listOf(words);
  await fc.assert(
    fc.property(word(3, 6), (typed) => {
      const slips = [...slipsOf(typed)].sort();
      expect(wordsOneSlipAway(list, typed).sort()).toEqual(
        slips.filter((slip) => words.includes(slip)),
      );
      const begins = (slip) =>
        typed.length > 3 && slip.length > 3 && words.some((one) => one.startsWith(slip));
      expect(beginningsOneSlipAway(list, typed).sort()).toEqual(
        slips.filter((slip) => words.includes(slip) || begins(slip)),
      );
    }),
    { seed: 4, numRuns: 200 },
  );
});
