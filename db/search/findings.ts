import type { ListedProject } from '@/libs/listing';
import type { Fact } from '@/libs/search/facts';
import { atWordStart, type Term } from '@/libs/search/term';
import type { Word } from '@/libs/search/words';

import type { HeldMeanings, WordGroup } from './word-scores';

/** What a row was found by, and the first term that only its notes hold. */
export type Finding = Pick<ListedProject, 'terms' | 'facts' | 'leftOut'> & { inNotes?: Term };

/** A close match shows every meaning that it holds, and a guess the likeliest of each word. */
export function findingOf(group: WordGroup, words: Word[], held: HeldMeanings): Finding {
  const all = words.flatMap(({ meanings }) => meanings);
  const isProminent = new Map(held.map(([index, prominence]) => [all[index]!, prominence === 1]));
  const terms: Term[] = [];
  const facts = new Set<Fact['field']>();
  let leftOut, inNotes;
  for (const { text, isSmall, meanings } of words) {
    const own = meanings.filter((meaning) => isProminent.has(meaning));
    const shown = group === 'guess' ? own.slice(0, 1) : own;
    for (const meaning of shown) {
      terms.push(...(isSmall ? [atWordStart(text)] : meaning.terms));
      if (meaning.fact) facts.add(meaning.fact.field);
    }
    if (shown.length === 0 && !isSmall) leftOut = text;
    if (!shown.some((meaning) => isProminent.get(meaning))) inNotes ??= shown[0]?.terms[0];
  }
  return { terms, facts: [...facts], leftOut, inNotes };
}
