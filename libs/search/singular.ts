const IRREGULAR = new Map([
  ['children', 'child'],
  ['criteria', 'criterion'],
  ['curricula', 'curriculum'],
  ['feet', 'foot'],
  ['geese', 'goose'],
  ['mice', 'mouse'],
  ['people', 'person'],
  ['teeth', 'tooth'],
]);

const ENDINGS: [plural: RegExp, singular: string][] = [
  [/([a-rt-z\d])s$/, '$1'],
  [/([sxzo]|[cs]h)es$/, '$1'],
  [/zzes$/, 'z'],
  [/ies$/, 'y'],
  [/([aelor])ves$/, '$1f'],
  [/(kni|li|wi)ves$/, '$1fe'],
  [/(ly|the|cri|gno|nop)ses$/, '$1sis'],
  [/(ind|vert)ices$/, '$1ex'],
  [/(append|matr)ices$/, '$1ix'],
  [/men$/, 'man'],
];

const NOT_PLURALS = new Set(['news', 'has', 'his', 'its', 'ios', 'yes', 'does']);
const SHORTEST_PLURAL = 3;

/** What `word` may be the English plural of. A form that is no real word simply finds nothing. */
export function singularsOf(word: string): string[] {
  const irregular = IRREGULAR.get(word);
  if (irregular) return [irregular];
  const mayBePlural = word.endsWith('s') || word.endsWith('men');
  if (!mayBePlural || word.length < SHORTEST_PLURAL || NOT_PLURALS.has(word)) return [];
  return ENDINGS.filter(([plural]) => plural.test(word)).map(([plural, singular]) =>
    word.replace(plural, singular),
  );
}
