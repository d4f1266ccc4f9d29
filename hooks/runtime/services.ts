import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { openDatabase, type Database } from '@/db/connection/database';
import { NewerDatabaseError } from '@/db/connection/migrate';
import { requestPersistence } from '@/db/connection/persistence';
import { createSearch, type Search } from '@/db/search';
import { cacheVocabulary, type VocabularyCache } from '@/db/vocabulary';
import { createContentLookup } from '@/reminders/content';
import { createReminderPlatform } from '@/reminders/platform';
import { ReminderService } from '@/reminders/service';

import { readDateStyle } from '../state/date-style';

export type Services = {
  database: Database;
  search: Search;
  vocabulary: VocabularyCache;
  reminders: ReminderService;
};

export type LaunchProblem = 'newer-version' | 'open-elsewhere' | 'unreadable';

async function openServices(): Promise<Services> {
  const database = await openDatabase();
  requestPersistence();
  const platform = createReminderPlatform(createContentLookup(database, readDateStyle));
  const reminders = new ReminderService(database, platform, readDateStyle);
  return {
    database,
    search: createSearch(database),
    vocabulary: cacheVocabulary(database),
    reminders,
  };
}

function toProblem(error: Error): LaunchProblem {
  if (error instanceof NewerDatabaseError) return 'newer-version';
  // How a browser refuses a file that another tab holds.
  if (/NoModificationAllowed|open Access Handle/i.test(String(error))) return 'open-elsewhere';
  return 'unreadable';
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
  return { services: data, problem: error && toProblem(error), retry: () => void refetch() };
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it');
  return services;
}
