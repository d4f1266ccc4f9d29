import { createContext, use } from 'react';

import type { Database } from '@/db/connection/database';
import type { Search } from '@/db/search';
import type { ReminderService } from '@/reminders';

export type Services = {
  database: Database;
  search: Search;
  reminders: ReminderService;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}
