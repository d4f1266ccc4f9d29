import type { ProjectInput } from '@/libs/project';
import { fold } from '@/libs/search/fold';
import { markWordStarts } from '@/libs/search/query';
import { signatureOf } from '@/libs/search/signature';

import type { Session } from '../connection/database';
import { bySignaturePart } from '../schema';

type SearchedText = Pick<ProjectInput, 'name' | 'clientName' | 'categoryName' | 'notes'>;

/** Adds the columns that search reads. Every write of a project's text stores what this returns. */
export async function withSearchColumns<Row extends SearchedText>(_: Session, rows: Row[]) {
  return rows.map((row) => {
    const foldedName = fold(row.name);
    const folded = {
      foldedClient: fold(row.clientName ?? ''),
      foldedCategory: fold(row.categoryName ?? ''),
      foldedNotes: fold(row.notes),
    };
    const signature = signatureOf([foldedName, ...Object.values(folded)]);
    return {
      ...row,
      ...folded,
      ...bySignaturePart((part) => signature[part] ?? 0),
      markedName: markWordStarts(foldedName),
    };
  });
}
