import { buildDocumentWithGoals } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/fakeServices';
import { launchStore } from '@/test/support/launchStore';

export const BOTH_ON = { reminders: { morningOn: true, reviewOn: true } };

/** Launches with `permission` and, by default, one open goal and both reminders on. */
export function launchWithReminders({
  document = buildDocumentWithGoals([{}], BOTH_ON),
  permission = 'granted',
  services = createFakeServices(),
  now,
} = {}) {
  services.reminderScheduler.setPermission(permission);
  return launchStore({ document, services, now });
}

export function getScheduledIds(scheduler) {
  return [...scheduler.scheduled.keys()].sort();
}

/** Returns the distinct times of the scheduled reminders. */
export function getScheduledTimes(scheduler) {
  return [...new Set([...scheduler.scheduled.values()].map(({ trigger }) => trigger.time))];
}

/** Clears the recorded scheduler calls and saves. */
export function clearCalls({ scheduler, saveSpy }) {
  scheduler.calls.length = 0;
  saveSpy.mockClear();
}
