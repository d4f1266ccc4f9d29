import { useQuery } from '@tanstack/react-query';

import { openDatabase } from '@/db/open';
import { createSearch } from '@/db/search';
import { wipeIfPending } from '@/db/wipe';
import { createReminderService } from '@/reminders';

import type { Services } from '../services';
import { readDateStyle } from '../state/date-style';
import { removeSharedCopies } from './files';
import { registerServiceWorker } from './service-worker';
import { readWeekStart } from './week-start';

async function openServices(): Promise<Services> {
  const database = await openDatabase();
  void wipeIfPending(database);
  removeSharedCopies();
  registerServiceWorker(); // Only now, so that its files take no room that the database needs to open.
  return {
    database,
    search: createSearch(database, readWeekStart()),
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
