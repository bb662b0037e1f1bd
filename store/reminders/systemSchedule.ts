import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { Reminder } from '@/domain/reminder';
import { translate } from '@/i18n/translate';
import type { ReminderScheduler } from '@/services/reminders/reminderScheduler';

export interface SystemSchedule {
  /** Makes the next `update` cancel everything first, including ids that this launch never saw. */
  invalidate: () => void;
  /** Makes the system's schedule match `reminders`, and resolves the sorted ids that it holds. */
  update: (reminders: Reminder[]) => Promise<string[]>;
}

/**
 * Tracks the system's pending notifications, so that an update touches only those that changed.
 * Cancelling never removes a delivered notification. Calls to `update` must not overlap.
 */
export function createSystemSchedule(scheduler: ReminderScheduler): SystemSchedule {
  const scheduled = new Map<string, Reminder>();
  let isStale = true;

  async function cancelAll(): Promise<void> {
    await scheduler.cancelAll();
    scheduled.clear();
    isStale = false;
  }

  async function cancelReminder(id: string): Promise<void> {
    await scheduler.cancel(id);
    scheduled.delete(id);
  }

  async function scheduleReminder(reminder: Reminder): Promise<void> {
    const { key, ...values } = reminder.message;
    const title = translate(`reminders.notifications.${key}.title`);
    const body = translate(`reminders.notifications.${key}.body`, values);
    await scheduler.schedule(reminder.id, reminder.trigger, title, body);
    scheduled.set(reminder.id, reminder);
  }

  async function update(reminders: Reminder[]): Promise<string[]> {
    if (isStale) await cancelAll();

    // A failed call leaves `scheduled` unchanged, so the next update repeats it.
    const dueIds = new Set(reminders.map(({ id }) => id));
    for (const id of [...scheduled.keys()]) {
      if (!dueIds.has(id)) await cancelReminder(id).catch(noop);
    }
    for (const reminder of reminders) {
      const isChanged = !isEqual(reminder, scheduled.get(reminder.id));
      if (isChanged) await scheduleReminder(reminder).catch(noop);
    }
    return [...scheduled.keys()].sort();
  }

  return {
    update,
    invalidate() {
      isStale = true;
    },
  };
}
