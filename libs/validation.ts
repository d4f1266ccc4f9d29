import * as z from 'zod/mini';

import { PRIORITIES } from './project';
import { Refusal } from './refusal';
import { REMINDER_CHOICES } from './reminder-offset';
import { cleanLine, cleanParagraphs, countCharacters, isFarLongerThan, isVisible } from './text';

export const DEADLINE_YEARS = { first: 1970, last: 2999 };
export const DEADLINE_OUT_OF_RANGE = `Deadline must be a date from ${DEADLINE_YEARS.first} to ${DEADLINE_YEARS.last}`;

function limitedText(label: string, limit: number, clean: (text: string) => string) {
  return z.string(`${label} must be text`).check(
    z.overwrite(clean),
    z.superRefine((text, context) => {
      const length = isFarLongerThan(text, limit) ? null : countCharacters(text);
      if (length !== null && length <= limit) return;
      context.addIssue(
        `${label} can be at most ${limit} characters; this is ${length ?? 'far more'}`,
      );
    }),
  );
}

function required(label: string, text: z.ZodMiniString<string>) {
  return text.check(z.refine(isVisible, `${label} is required`));
}

function optional(text: z.ZodMiniString<string>) {
  return z.pipe(
    z.nullable(text),
    z.transform((value) => (value !== null && isVisible(value) ? value : null)),
  );
}

const categoryText = limitedText('Category', 40, cleanLine);

export const categoryNameRules = required('Category', categoryText);

export const projectRules = z.object({
  name: required('Name', limitedText('Name', 100, cleanLine)),
  clientName: optional(limitedText('Client', 100, cleanLine)),
  categoryName: optional(categoryText),
  priority: z.enum(PRIORITIES, 'Priority must be normal, high or urgent'),
  deadline: z.string('Deadline is required').check(
    z.refine((deadline) => {
      const year = new Date(deadline).getFullYear();
      return year >= DEADLINE_YEARS.first && year <= DEADLINE_YEARS.last;
    }, DEADLINE_OUT_OF_RANGE),
    // One spelling for every instant, since SQL compares deadlines as text.
    z.overwrite((deadline) => new Date(deadline).toJSON() ?? deadline),
  ),
  notes: limitedText('Notes', 5000, cleanParagraphs),
  reminderOffsetMin: z.literal(
    REMINDER_CHOICES.map(({ value }) => value),
    'Reminder must be one of the times that the app offers',
  ),
});

/** Returns `value` cleaned, or refuses with the first rule that it breaks. */
export function enforce<Clean>(rules: z.ZodMiniType<Clean>, value: unknown): Clean {
  const result = z.safeParse(rules, value);
  if (!result.success) throw new Refusal(result.error.issues[0]?.message);
  return result.data;
}
