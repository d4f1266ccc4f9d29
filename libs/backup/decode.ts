import * as z from 'zod/mini';

import { categoryKey } from '../category';
import { inBatches, type OnProgress } from '../progress';
import { Refusal } from '../refusal';
import {
  categoryRecord,
  FORMAT,
  MOST_BYTES,
  MOST_MEGABYTES,
  projectRecord,
  settingsRecord,
  VERSION,
  type Backup,
  type CategoryRecord,
  type ProjectRecord,
} from './format';

const BATCH_SIZE = 100;

const NOT_A_BACKUP = 'This file is not a Deadlines backup.';
const DAMAGED = 'This file is cut short or damaged.';

const marked = z.object({ format: z.literal(FORMAT) });
const versioned = z.object({ version: z.int().check(z.positive()) });
const list = z.custom<unknown[]>(Array.isArray);
const sections = z.object({ settings: z.optional(z.unknown()), categories: list, projects: list });

/** Call before reading a file, to spare the memory. */
export function refuseIfTooLarge(bytes: number): void {
  if (bytes > MOST_BYTES) {
    throw new Refusal(`This file is over ${MOST_MEGABYTES} MB, too large to be a backup.`);
  }
}

function decodeText(bytes: Uint8Array): string {
  try {
    // As a stream, so that a file cut inside a character is found to be cut short.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch (cause) {
    throw new Refusal(`${NOT_A_BACKUP} It is not UTF-8 text.`, { cause });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const opensAsJsonObject = /^\s*($|\{\s*("|$))/.test(text);
    throw new Refusal(opensAsJsonObject ? DAMAGED : NOT_A_BACKUP, { cause });
  }
}

function readSections(json: unknown) {
  if (!marked.safeParse(json).success) throw new Refusal(NOT_A_BACKUP);
  const version = versioned.safeParse(json).data?.version;
  if (version === undefined) throw new Refusal(DAMAGED);
  if (version > VERSION) {
    throw new Refusal('This backup comes from a newer version of the app. Update the app first.');
  }
  const { data } = sections.safeParse(json);
  if (!data) throw new Refusal('This backup lacks its list of projects or of categories.');
  return data;
}

/** Checks each record against `rules`, against those before it, and then with `findFault`. */
async function checkRecords<Checked extends { id: string }>(
  kind: string,
  records: unknown[],
  rules: z.ZodMiniType<Checked>,
  findFault: (record: Checked) => string | null,
  onProgress?: OnProgress,
): Promise<Checked[]> {
  const byId = new Map<string, Checked>();
  const refuse = (fault?: string) =>
    new Refusal(`${kind} ${byId.size + 1} in this file cannot be restored. ${fault}.`);

  await inBatches(records, BATCH_SIZE, onProgress, (batch) => {
    for (const record of batch) {
      const { data, error } = z.safeParse(rules, record);
      if (error) throw refuse(error.issues[0]?.message);
      const fault = byId.has(data.id) ? 'Its id is repeated' : findFault(data);
      if (fault) throw refuse(fault);
      byId.set(data.id, data);
    }
  });
  return [...byId.values()];
}

function checkCategories(records: unknown[], onProgress?: OnProgress) {
  const seen = new Set<string>();
  function findFault({ name }: CategoryRecord) {
    const key = categoryKey(name);
    if (seen.has(key)) return 'Its name is repeated';
    seen.add(key);
    return null;
  }
  return checkRecords('Category', records, categoryRecord, findFault, onProgress);
}

function checkProjects(records: unknown[], categories: CategoryRecord[], onProgress?: OnProgress) {
  const ids = new Set(categories.map(({ id }) => id));
  const findFault = ({ categoryId }: ProjectRecord) =>
    categoryId === null || ids.has(categoryId) ? null : 'Its category is not in the file';
  return checkRecords('Project', records, projectRecord, findFault, onProgress);
}

function checkSettings(record: unknown) {
  const { data, error } = settingsRecord.safeParse(record ?? {});
  if (data) return data;
  throw new Refusal(`The settings in this file cannot be restored. ${error.issues[0]?.message}.`);
}

/** The records of a backup file, cleaned as the editor would; or a refusal that names the cause. */
export async function decodeBackup(bytes: Uint8Array, onProgress?: OnProgress): Promise<Backup> {
  refuseIfTooLarge(bytes.length);
  const records = readSections(parseJson(decodeText(bytes)));
  const settings = checkSettings(records.settings);
  const categories = await checkCategories(records.categories, () => onProgress?.(0));
  const projects = await checkProjects(records.projects, categories, onProgress);
  return { settings, categories, projects };
}
