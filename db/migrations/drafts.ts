import type { RunSql } from '../connection/statements';

type Row = [id: number, projectId: string | null, changes: string];

/** Format 3: leaves each project one draft. In a field that several changed, the latest wins. */
export async function mergeDrafts(run: RunSql): Promise<void> {
  const rows = (await run('select id, project_id, changes from drafts order by id', [])) as Row[];
  const merged = new Map<string | number, Row>();
  for (const [id, projectId, changes] of rows) {
    const earlier = merged.get(projectId ?? id)?.[2] ?? '{}';
    // Not SQLite's `json_patch`, which drops a null: here that is a reminder of None.
    const both = JSON.stringify({ ...JSON.parse(earlier), ...JSON.parse(changes) });
    merged.set(projectId ?? id, [id, projectId, both]);
  }
  if (merged.size === rows.length) return;

  // Emptying the table then zeroes its pages, so no copy outlives a draft that is discarded later.
  await run('pragma secure_delete = on', []);
  await run('delete from drafts', []);
  for (const row of merged.values()) {
    await run('insert into drafts (id, project_id, changes) values (?, ?, ?)', row);
  }
}
