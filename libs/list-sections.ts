import { endOfDate, endOfNext7Days } from './dates';
import type { ListedProject, ListView, ResultGroup } from './listing';

type DueSection = 'overdue' | 'today' | 'week' | 'later' | 'completed';
export type Section = DueSection | Exclude<ResultGroup, 'match'>;

type SectionRule = (project: ListedProject) => Section | null;

const undivided: SectionRule = () => null;
const byGroup: SectionRule = ({ group }) => (group === 'match' ? null : group);
const byCompletion: SectionRule = ({ status }) => (status === 'completed' ? status : null);

function byDueDay(now: number): SectionRule {
  // Stored times sort as text.
  const [tomorrow, later] = [endOfDate(now), endOfNext7Days(now)];
  return ({ status, deadline }) => {
    if (status !== 'active') return status;
    if (deadline < tomorrow) return 'today';
    return deadline < later ? 'week' : 'later';
  };
}

function ruleFor({ phrase, filter, order }: ListView, now: number): SectionRule {
  if (phrase !== '') return byGroup;
  if (filter !== 'all') return undivided;
  if (order === 'deadline') return byDueDay(now);
  return order === 'priority' ? byCompletion : undivided;
}

/** The sections that begin among the rows from `offset` on, by the id of their first row. */
export function sectionStarts(rows: ListedProject[], offset: number, view: ListView, now: number) {
  const sections = rows.map(ruleFor(view, now));
  const starts = new Map<string, Section>();
  for (const [index, { id }] of rows.entries()) {
    const section = sections[index];
    const isStart = index === 0 ? offset === 0 : section !== sections[index - 1];
    if (section && isStart) starts.set(id, section);
  }
  return starts;
}
