import { singularsOf } from '../singular';

test.each([
  ['logos', 'logo'],
  ['studies', 'study'],
  ['movies', 'movie'],
  ['taxes', 'tax'],
  ['pitches', 'pitch'],
  ['classes', 'class'],
  ['heroes', 'hero'],
  ['quizzes', 'quiz'],
  ['shelves', 'shelf'],
  ['knives', 'knife'],
  ['theses', 'thesis'],
  ['appendices', 'appendix'],
  ['women', 'woman'],
  ['children', 'child'],
  ['e-mails', 'e-mail'],
])('%s may be the plural of %s', (plural, singular) => {
  expect(singularsOf(plural)).toContain(singular);
});

test.each(['logo', 'class', 'news', 'as', "acme's", 'constructor'])('%s is no plural', (word) => {
  expect(singularsOf(word)).toEqual([]);
});

test('"planes" is not the plural of "plan"', () => {
  expect(singularsOf('planes')).toEqual(['plane']);
});
