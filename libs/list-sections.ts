import { endOfDate, endOfNext7Days } from './dates';
import type { ListedProject, ListView, ResultGroup } from './listing';

type DueSection = 'overdue' | 'today' | 'week' | 'later' | 'completed';
export type Section = DueSection | Exclude<ResultGroup, 'match'>;

type SectionStart = { id: string; section: Section };
export type ListItem = ListedProject | SectionStart;

type SectionRule = (project: ListedProject) => Section | null;

const byGroup: SectionRule = ({ group }) => (group === 'match' ? null : group);
const byCompletion: SectionRule = ({ status }) => (status === 'completed' ? status : null);

function byDueDay(now: number): SectionRule {
  // Stored times sort as text, which spares parsing thousands of them.
  const [tomorrow, later] = [endOfDate(now), endOfNext7Days(now)];
  return ({ status, deadline }) => {
    if (status !== 'active') return status;
    if (deadline < tomorrow) return 'today';
    return deadline < later ? 'week' : 'later';
  };
}

function ruleFor({ phrase, filter, order }: ListView, now: number): SectionRule | null {
  if (phrase !== '') return byGroup;
  if (filter !== 'all') return null;
  if (order === 'deadline') return byDueDay(now);
  return order === 'priority' ? byCompletion : null;
}

/** `rows`, with a mark before the first row of each section that has a heading. */
export function withSections(rows: ListedProject[], view: ListView, now: number): ListItem[] {
  const sectionOf = ruleFor(view, now);
  if (!sectionOf) return rows;
  const started = new Set<Section>();
  return rows.flatMap<ListItem>((row) => {
    const section = sectionOf(row);
    if (section === null || started.has(section)) return row;
    started.add(section);
    return [{ id: `section ${section}`, section }, row];
  });
}
