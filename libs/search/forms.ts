const ENDINGS = ['ing', 'ed', 'ion', 'ment', 'ement', 'e'];
const ROOT = /^[a-z]{3,}$/;
const DOUBLES_ITS_END = /[^aeiou][aeiou][bdglmnprt]$/;

function rootsOf(word: string): string[] {
  return ENDINGS.filter((ending) => word.endsWith(ending))
    .map((ending) => word.slice(0, -ending.length))
    .filter((root) => ROOT.test(root));
}

function withEndings(root: string): string[] {
  const forms = ENDINGS.map((ending) => root + ending);
  if (DOUBLES_ITS_END.test(root)) forms.push(`${root}${root.at(-1)}ing`, `${root}${root.at(-1)}ed`);
  if (root.endsWith('y')) forms.push(`${root.slice(0, -1)}ied`);
  return forms;
}

/**
 * `word` with -ing, -ed, -ion or -ment stripped, added or swapped. A form that is no real word simply
 * finds nothing. A stemmer would need stored stems, and makes "ad" of "added" and "new" of "news".
 */
export function otherFormsOf(word: string): string[] {
  if (!ROOT.test(word)) return [];
  const roots = rootsOf(word);
  const forms = new Set(roots.concat(withEndings(word), ...roots.map(withEndings)));
  const respelled = word.replace(/(.)\1(ing|ed)$/, '$1').replace(/ied$/, 'y'); // "plan", "copy"
  if (ROOT.test(respelled)) forms.add(respelled);
  // A final -e stands in for an ending, but is not one to strip or add: "note" is not "not".
  for (const same of [word, `${word}e`, word.replace(/e$/, '')]) forms.delete(same);
  return [...forms];
}
