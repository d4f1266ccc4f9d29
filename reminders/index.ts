import type { Database } from '@/db/connection/database';
import type { DateStyle } from '@/libs/dates';

import { createReminderDevice } from './devices/device';
import { ReminderService } from './service';

export type { ReminderService };

export function createReminderService(database: Database, dateStyle: () => DateStyle) {
  return new ReminderService(database, createReminderDevice(), dateStyle);
}
