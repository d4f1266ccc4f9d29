/** Distinct revisions of projects. One that has since been edited or deleted leads to no row. */
export type Holders = readonly number[];

export function inAny(lists: Holders[]): Holders {
  const [first = [], ...others] = [...new Set(lists)].filter(({ length }) => length > 0);
  return others.length > 0 ? [...new Set(first.concat(...others))] : first;
}

export function inEvery(lists: Holders[]): Holders {
  const [shortest = [], ...others] = [...lists].sort((a, b) => a.length - b.length);
  return others.reduce((common, list) => {
    const isCommon = new Set(common);
    return common.length > 0 ? list.filter((revision) => isCommon.has(revision)) : common;
  }, shortest);
}

export function except(holders: Holders, unwanted: Holders): Holders {
  if (unwanted.length === 0) return holders;
  if (unwanted === holders) return [];
  const isUnwanted = new Set(unwanted);
  return holders.filter((revision) => !isUnwanted.has(revision));
}
