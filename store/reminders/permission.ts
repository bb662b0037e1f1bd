import type { ReminderScheduler } from '@/services/reminders/reminderScheduler';
import type { AppStateStore } from '@/store/appState';

/** Reads the permission without prompting. After a failed read the last known status stays. */
export async function refreshPermission(
  state: AppStateStore,
  scheduler: ReminderScheduler,
): Promise<void> {
  const permission = await scheduler.getPermissionStatus().catch(() => null);
  if (permission !== null && permission !== state.getState().notificationPermission) {
    state.setState({ notificationPermission: permission });
  }
}
