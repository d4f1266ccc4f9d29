import { lightFormat } from 'date-fns/lightFormat';

import { Refusal } from '../refusal';
import { FORMAT, MOST_BYTES, MOST_MEGABYTES, VERSION, type SettingsRecord } from './format';

const encode = (text: string) => new TextEncoder().encode(text);

export function backupFileName(now: Date): string {
  return `${FORMAT}-${lightFormat(now, 'yyyy-MM-dd')}.json`;
}

/** Encodes a run of records that are already JSON, one to a line. */
export function encodeRecords(records: string[]): Uint8Array {
  return encode(records.join(',\n'));
}

function list(key: string, runs: Uint8Array[]): Uint8Array[] {
  const separated = runs.flatMap((run, index) => [encode(index === 0 ? '\n' : ',\n'), run]);
  return [encode(`,\n"${key}":[`), ...separated, encode('\n]')];
}

type Contents = { settings: SettingsRecord; categories: Uint8Array[]; projects: Uint8Array[] };

/** The whole file, from the runs of `encodeRecords`. */
export function encodeBackup({ settings, categories, projects }: Contents, now: Date) {
  const parts = [
    encode(`{"format":"${FORMAT}","version":${VERSION},"createdAt":"${now.toISOString()}"`),
    encode(`,\n"settings":${JSON.stringify(settings)}`),
    ...list('categories', categories),
    ...list('projects', projects),
    encode('}\n'),
  ];
  const size = parts.reduce((sum, part) => sum + part.length, 0);
  if (size > MOST_BYTES) {
    throw new Refusal(
      `The backup would be over ${MOST_MEGABYTES} MB, too large to restore. Delete some projects forever first.`,
    );
  }
  const file = new Uint8Array(size);
  let offset = 0;
  for (const part of parts) {
    file.set(part, offset);
    offset += part.length;
  }
  return file;
}
