export const PRIORITIES = ['normal', 'high', 'urgent'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const PRIORITY_LABELS: Record<Priority, string> = {
  normal: 'Normal',
  high: 'High',
  urgent: 'Urgent',
};

export type Status = 'active' | 'overdue' | 'completed';

export const FILTERS = ['all', 'completed', 'urgent', 'overdue'] as const;
export type Filter = (typeof FILTERS)[number];
export type Counts = Record<Filter, number>;

export function byFilter<Value>(valueOf: (filter: Filter) => Value): Record<Filter, Value> {
  const entries = FILTERS.map((filter) => [filter, valueOf(filter)]);
  return Object.fromEntries(entries) as Record<Filter, Value>;
}

export const FILTER_LABELS: Record<Filter, string> = {
  all: 'All',
  completed: 'Completed',
  urgent: 'Urgent',
  overdue: 'Overdue',
};

export const SORTS = ['deadline', 'priority', 'updated'] as const;
export type Sort = (typeof SORTS)[number];
/** Best match exists only during a search. */
export type Order = Sort | 'best';

/** What a person enters about a project, cleaned and checked. */
export type ProjectInput = {
  name: string;
  clientName: string | null;
  categoryName: string | null;
  priority: Priority;
  deadline: string;
  notes: string;
  reminderOffsetMin: number | null;
};

export type Project = ProjectInput & {
  id: string;
  status: Status;
  /** When the reminder rings, in epoch milliseconds. */
  remindAt: number | null;
  completedAt: string | null;
  deletedAt: string | null;
  createdAt: string;
  updatedAt: string;
};

/** The part of a project that a list row shows. */
export type ProjectBasics = Pick<
  Project,
  'id' | 'name' | 'clientName' | 'categoryName' | 'priority' | 'deadline' | 'status'
>;
