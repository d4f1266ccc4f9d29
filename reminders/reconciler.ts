import type { Database } from '@/db/connection/database';

import { Ledger } from './ledger';
import { Pass, type PassContext } from './pass';
import type { Slot, SlotKey } from './slots';
import type { ReminderDevice } from './types';

type Conditions = Pick<PassContext, 'settings' | 'style' | 'attempt'> & { isAllowed: boolean };

/** Makes what is pending on the device equal what the database calls for. Passes must not overlap. */
export class Reconciler {
  /** A restart, a force-stop or a change of time zone can leave alarms listed but wrong. */
  private mustRearm = true;
  private hasRecorded = false;
  private readonly owed = new Map<SlotKey, Slot>();

  constructor(
    private readonly database: Database,
    private readonly device: ReminderDevice,
    private readonly onTimesChanged: () => void,
  ) {}

  /** Makes the next pass cancel and reschedule everything, as the first one does. */
  rearm(): void {
    this.mustRearm = true;
  }

  async reconcile({ isAllowed, ...conditions }: Conditions) {
    const { database, device, owed } = this;
    const ledger = await Ledger.read(database, conditions.settings);
    const isOn = isAllowed && conditions.settings.remindersEnabled;
    const pass = new Pass({ ...conditions, isOn, database, device, ledger, owed });

    await pass.takeStock(isAllowed && (device.ringsWhileClosed || this.hasRecorded));
    if (this.mustRearm) this.mustRearm = !(await pass.cancelEverything());
    if (isOn) {
      await pass.findLate();
      if (await conditions.attempt(() => pass.decideLapsed())) this.onTimesChanged();
      await pass.plan();
    }
    await pass.cancelOutdated();
    const tray = await pass.readTray();
    await pass.scheduleMissing();
    // Without the tray, there is no telling whether something owed has just rung.
    if (tray) {
      await pass.showOwed();
      await pass.clearTray(tray);
    }
    await pass.record();
    this.hasRecorded = true;
    return pass.outcome;
  }
}
