import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { openDatabase, type Database } from '@/db/connection/database';
import { createSearch, type Search } from '@/db/search';
import { wipeIfPending } from '@/db/wipe';
import { createReminderService, type ReminderService } from '@/reminders';

import { readDateStyle } from '../state/date-style';
import { removeSharedCopies } from './files';

export type Services = {
  database: Database;
  search: Search;
  reminders: ReminderService;
};

async function openServices(): Promise<Services> {
  const database = await openDatabase();
  void wipeIfPending(database);
  removeSharedCopies();
  return {
    database,
    search: createSearch(database),
    reminders: createReminderService(database, readDateStyle),
  };
}

/** Opens the database once for the life of the process. */
export function useLaunch() {
  const { data, error, refetch } = useQuery({
    queryKey: ['services'],
    queryFn: openServices,
    gcTime: Infinity,
    structuralSharing: false,
    throwOnError: false,
  });
  return { services: data, error, retry: () => void refetch() };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}
