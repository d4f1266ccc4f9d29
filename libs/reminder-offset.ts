/** Minutes before the deadline; null is no reminder. */
export const REMINDER_CHOICES = [
  { value: null, label: 'None' },
  { value: 0, label: 'At deadline' },
  { value: 60, label: '1 hour before' },
  { value: 1440, label: '1 day before' },
  { value: 4320, label: '3 days before' },
] as const;

export function describeOffset(offsetMin: number | null): string {
  return REMINDER_CHOICES.find(({ value }) => value === offsetMin)?.label ?? '';
}
