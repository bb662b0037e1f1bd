import { noop } from 'es-toolkit/function/noop';

import { isAnyReminderOn, type ReminderKind } from '@/domain/reminder';
import { updateReminderSettings } from '@/domain/settings';
import { translate } from '@/i18n/translate';
import type { Services } from '@/services/services';
import { type AppStateStore, showErrorToast } from '@/store/appState';
import { refreshPermission } from '@/store/reminders/permission';
import type { Action, Writer } from '@/store/writer';

export interface ReminderActions {
  /** Asks for permission, then turns the reminder on whatever the answer was. */
  enableReminder: Action<ReminderKind>;
  /** Asks for permission if a reminder is on, as after an import. Never rejects. */
  requestReminderPermission: () => Promise<void>;
  openNotificationSettings: () => Promise<void>;
}

export function createReminderActions(
  state: AppStateStore,
  writer: Writer,
  { reminderScheduler: scheduler }: Services,
): ReminderActions {
  const saveSettings = writer.createAction(updateReminderSettings);

  async function requestPermission(): Promise<void> {
    // A failed prompt leaves the permission missing, which the permission notice shows.
    await scheduler.requestPermission().catch(noop);
    await refreshPermission(state, scheduler);
  }

  return {
    async enableReminder(kind) {
      await requestPermission();
      return saveSettings({ [`${kind}On`]: true });
    },
    async requestReminderPermission() {
      if (isAnyReminderOn(state.getState().document.reminders)) await requestPermission();
    },
    openNotificationSettings: () =>
      scheduler
        .openSystemSettings()
        .catch(() => showErrorToast(state, translate('reminders.permission.openSettingsFailed'))),
  };
}
