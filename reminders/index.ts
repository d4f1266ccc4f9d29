import type { Database } from '@/db/connection/database';
import type { DateStyle } from '@/libs/dates';

import { createContentLookup } from './content';
import { createReminderPlatform } from './platform';
import { ReminderService } from './service';

export type { ReminderService };

export function createReminderService(database: Database, dateStyle: () => DateStyle) {
  const platform = createReminderPlatform(createContentLookup(database, dateStyle));
  return new ReminderService(database, platform, dateStyle);
}
