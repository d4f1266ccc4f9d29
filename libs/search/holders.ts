/** Distinct revisions of projects. One that has since been edited or deleted leads to no row. */
export type Holders = readonly number[];

const NONE: Holders = [];

export function inAny(lists: Holders[]): Holders {
  const filled = [...new Set(lists)].filter(({ length }) => length > 0);
  return filled.length > 1 ? [...new Set(NONE.concat(...filled))] : (filled[0] ?? NONE);
}

export function inEvery(lists: Holders[]): Holders {
  const [shortest = [], ...others] = [...lists].sort((a, b) => a.length - b.length);
  return others.reduce((common, list) => {
    const isCommon = new Set(common);
    return common.length > 0 ? list.filter(isCommon.has, isCommon) : common;
  }, shortest);
}

export function except(holders: Holders, unwanted: Holders): Holders {
  if (unwanted.length === 0) return holders;
  if (unwanted === holders) return [];
  const isUnwanted = new Set(unwanted);
  return holders.filter((revision) => !isUnwanted.has(revision));
}
