import type { Database } from '@/db/connection/database';
import { followPermission, readSettings, updateSettings } from '@/db/settings';
import type { Permission } from '@/libs/silence';

import type { Attempts } from './attempts';
import type { ReminderDevice } from './devices/types';

/** Keeps the person's switch and the system's permission in line with each other. */
export class Consent {
  private asking: Promise<void> | undefined;
  private lastRead: Permission | undefined;

  constructor(
    private readonly database: Database,
    private readonly device: ReminderDevice,
    private readonly onSwitched: () => void,
  ) {}

  /** The prompt can stay open for any length of time, so its answer leaves the switch alone. */
  ask(): Promise<void> {
    return (this.asking ??= this.device
      .requestPermission()
      .then(() => updateSettings(this.database, { permissionAsked: true }))
      .finally(() => (this.asking = undefined)));
  }

  async setEnabled(remindersEnabled: boolean): Promise<void> {
    await updateSettings(this.database, { remindersEnabled, offByRefusal: false });
    this.onSwitched();
  }

  /** A refusal switches reminders off, and permission takes back only that. */
  async settle(attempts: Attempts) {
    // Settings first: they say "asked" only after the answer, so the permission read is no older.
    const isAsking = this.asking !== undefined;
    let settings = await readSettings(this.database);
    const reported = await attempts.resultOf(this.device.readPermission);
    if (reported === undefined) {
      // Cancelling everything over one failed call would be worse than trusting the last answer.
      const presumed = settings.permissionAsked ? 'granted' : 'unanswered';
      return { settings, permission: this.lastRead ?? presumed };
    }

    const withheld = settings.permissionAsked && !isAsking ? 'refused' : 'unanswered';
    const permission = (this.lastRead = reported === 'withheld' ? withheld : reported);
    // Android 12 and older allow notifications unasked; taking that away is still a refusal.
    const isNewlyAllowed =
      permission === 'granted' && (settings.offByRefusal || !settings.permissionAsked);
    if (isNewlyAllowed || (permission === 'refused' && settings.remindersEnabled)) {
      settings = await followPermission(this.database, isNewlyAllowed);
      this.onSwitched();
    }
    return { settings, permission };
  }
}
