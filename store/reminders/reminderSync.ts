import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { toLocalDate, toLocalTime } from '@/domain/dates';
import { setScheduledIds } from '@/domain/reminder';
import { planReminders } from '@/domain/reminderPlan';
import type { Services } from '@/services/services';
import type { AppState, AppStateStore } from '@/store/appState';
import { refreshPermission } from '@/store/reminders/permission';
import { createSystemSchedule } from '@/store/reminders/systemSchedule';
import type { Writer } from '@/store/writer';

/**
 * Keeps the system's schedule and `scheduledIds` in line with the document, the clock and the
 * permission, while the status is 'ready'. Returns a function that stops it.
 */
export function startReminderSync(
  state: AppStateStore,
  writer: Writer,
  { reminderScheduler: scheduler, clock, system }: Services,
): () => void {
  const schedule = createSystemSchedule(scheduler);
  const saveScheduledIds = writer.createBackgroundAction(setScheduledIds);
  let isRunning = false;
  let isRequested = false;

  async function syncReminders(): Promise<void> {
    const { status, document, notificationPermission } = state.getState();
    if (status !== 'ready' || notificationPermission === null) return;

    const instant = clock.getNow();
    const now = { date: toLocalDate(instant), time: toLocalTime(instant) };
    const reminders = notificationPermission === 'granted' ? planReminders(document, now) : [];
    const scheduledIds = await schedule.update(reminders);

    // A pending request makes these ids outdated; its own run saves the final ones.
    const storedIds = state.getState().document.reminders.scheduledIds;
    if (!isRequested && !isEqual(scheduledIds, storedIds)) await saveScheduledIds(scheduledIds);
  }

  /** Runs one sync at a time. Any number of requests during a run cause one more run. */
  async function requestSync(): Promise<void> {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      // The user has nothing to act on after a scheduler error, and the next request retries.
      await syncReminders().catch(noop);
    }
    isRunning = false;
  }

  async function refreshPermissionAndSync(): Promise<void> {
    if (state.getState().status !== 'ready') return;
    const { notificationPermission } = state.getState();
    await refreshPermission(state, scheduler);
    // A changed permission has already requested a sync.
    if (notificationPermission === state.getState().notificationPermission) await requestSync();
  }

  function handleStateChange(current: AppState, previous: AppState): void {
    const isChanged = (key: keyof AppState): boolean => current[key] !== previous[key];
    if (isChanged('status')) {
      void refreshPermissionAndSync();
    } else if (isChanged('notificationPermission') || isChanged('timeZone')) {
      schedule.invalidate();
      void requestSync();
    } else if (isChanged('document') || isChanged('today')) {
      void requestSync();
    }
  }

  const stopFunctions = [
    state.subscribe(handleStateChange),
    system.subscribeToForeground((isForeground) => {
      if (isForeground) void refreshPermissionAndSync();
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
