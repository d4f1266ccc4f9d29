import { categoryKey } from './category';
import { fold } from './search/fold';
import { isFarLongerThan } from './text';

const LONGEST_NAME = 100;

export type KnownName = { name: string; foldedName: string };

/** Up to `most` of the `known` names for a field that holds `typed`, and the one that it names. */
export function suggest(known: readonly KnownName[], typed: string, most: number) {
  if (isFarLongerThan(typed, LONGEST_NAME)) return { offered: [], chosen: undefined };
  const folded = fold(typed);
  const holding = known.filter(({ foldedName }) => foldedName.includes(folded));
  const chosen = holding.find(
    ({ name, foldedName }) => foldedName === folded && categoryKey(name) === categoryKey(typed),
  );
  if (!chosen) return { offered: holding.slice(0, most), chosen };
  // With one chosen the others come back, in their usual order, so that a change takes one tap.
  const likeliest = new Set([chosen, ...holding.slice(0, most), ...known.slice(0, most)]);
  const offered = new Set([...likeliest].slice(0, most));
  return { offered: known.filter((one) => offered.has(one)), chosen };
}
