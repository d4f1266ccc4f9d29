import type { ListedProject, Reading } from '../listing';
import { PROMINENT_FIELDS } from './fields';
import { fold } from './fold';
import { spellAsIn } from './highlight';
import { indexOfTerm, type Term } from './term';

const REST_OF_WORD = /^[\p{L}\p{N}\p{M}]*/u;

/** `term`, to the end of the word that it begins in `text`. */
function complete(term: Term, text: string): string {
  const folded = fold(text);
  const at = indexOfTerm(folded, term);
  return at < 0 ? term.text : term.text + REST_OF_WORD.exec(folded.slice(at + term.text.length));
}

/** What a guessed row takes the phrase for, in the row's own spelling. */
export function readingOf(row: ListedProject): Reading {
  const text = [...PROMINENT_FIELDS.map((field) => row[field]), row.matchedNotes?.text].join(' ');
  const words = row.terms.map((term) =>
    spellAsIn(text, term.fit === 'wordStart' ? complete(term, text) : term.text),
  );
  return { text: words.join(' '), leftOut: row.leftOut };
}
