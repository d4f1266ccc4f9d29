import * as fc from 'fast-check';

import { narrow } from '../candidates';
import { beginningsOneSlipAway, wordsOneSlipAway, wordsTwoSlipsAway } from '../slips';
import { toSearchText } from '../spacing';
import { WordList } from '../word-list';
import { readWords } from '../words';

/** Each text is a name, and after a colon its notes. */
function listOf(texts, budgets) {
  const list = new WordList(budgets);
  texts.forEach((text, revision) => {
    const [prominent, notes = ''] = text.split(':').map(toSearchText);
    list.add(revision, { prominent, notes });
  });
  return list;
}

const candidatesFor = (list, phrase) => narrow(list, readWords(phrase)).candidates?.toSorted();

test('candidates are the revisions that hold some meaning of every word', () => {
  const list = listOf(['Case study', 'Showcase studies', 'Case notes', 'Study, study']);
  expect(candidatesFor(list, 'the case studies')).toEqual([0, 1]);
  expect(candidatesFor(list, 'study')).toEqual([0, 3]);
  expect(candidatesFor(list, 's %')).toBeUndefined();
});

test('notes past their budget crowd out no name, and are not ruled out', () => {
  const texts = ['Tax: annual return', 'Menu: invoice', 'Invoice'];
  const list = listOf(texts, { prominent: Infinity, notes: 1 });
  expect([list.holdersOf('annual'), list.holdersOf('invoice')]).toEqual([[0], [2]]);
  expect(candidatesFor(list, 'invoice')).toEqual([1, 2]);
});

test('names have a budget too', () => {
  const list = listOf(['Annual tax return', 'Tax invoice'], { prominent: 1, notes: Infinity });
  expect([list.holdersOf('tax'), list.wordsWith('invoice')]).toEqual([[0], []]);
  expect(candidatesFor(list, 'invoice')).toEqual([1]);
});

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

test('a word is found from any two slips that lie apart', () => {
  const list = listOf(['wxyzstuv']);
  const typos = [...slipsOf('wxyz')].flatMap((head) =>
    [...slipsOf('stuv')].map((tail) => head + tail),
  );
  const missed = typos.filter((typed) => wordsTwoSlipsAway(list, typed).length === 0);
  expect([typos.length > 1000, missed]).toEqual([true, []]);
});
