import type { ListedProject } from '@/libs/listing';
import type { Fact } from '@/libs/search/facts';
import { atWordStart, type Term } from '@/libs/search/term';
import type { Word } from '@/libs/search/words';

import type { HeldMeanings, WordGroup } from './word-scores';

/** What a row was found by, and the first term that only its notes hold. */
export type Finding = {
  marks: Pick<ListedProject, 'group' | 'terms' | 'facts' | 'leftOut'>;
  inNotes?: Term;
};

/** A close match shows every meaning that it holds, and a guess the likeliest of each word. */
export function findingOf(group: WordGroup, words: Word[], held: HeldMeanings): Finding {
  const all = words.flatMap(({ meanings }) => meanings);
  const isProminent = new Map(held.map(([index, prominence]) => [all[index]!, prominence === 1]));
  const marks = { group, terms: [] as Term[], facts: [] as Fact['field'][] };
  const finding: Finding = { marks };
  for (const { text, isSmall, meanings } of words) {
    const own = meanings.filter((meaning) => isProminent.has(meaning));
    const shown = group === 'guess' ? own.slice(0, 1) : own;
    for (const { terms, fact } of shown) {
      marks.terms.push(...(isSmall ? [atWordStart(text)] : terms));
      if (fact && !marks.facts.includes(fact.field)) marks.facts.push(fact.field);
    }
    if (shown.length === 0 && !isSmall) finding.marks.leftOut = text;
    if (!shown.some((meaning) => isProminent.get(meaning))) finding.inNotes ??= shown[0]?.terms[0];
  }
  return finding;
}
