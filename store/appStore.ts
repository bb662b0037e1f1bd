import type { Services } from '@/services/services';
import { type AppStateStore, createAppState, type Toast } from '@/store/appState';
import { type BackupActions, createBackupActions } from '@/store/backup/backupActions';
import { startBackupScheduler } from '@/store/backup/backupScheduler';
import { startDayTracker } from '@/store/dayTracker';
import { createDocumentActions, type DocumentActions } from '@/store/documentActions';
import { loadDocument } from '@/store/launch';
import { createReminderActions, type ReminderActions } from '@/store/reminders/reminderActions';
import { startReminderSync } from '@/store/reminders/reminderSync';
import { createWriter } from '@/store/writer';

export interface AppActions extends DocumentActions, ReminderActions, BackupActions {
  loadDocument: () => Promise<void>;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export interface AppStore {
  state: AppStateStore;
  actions: AppActions;
  /** Loads the document and starts background work. Returns a function that stops that work. */
  start: () => () => void;
}

export function createAppStore(services: Services): AppStore {
  const state = createAppState(services);
  const writer = createWriter(state, services);
  // Every action awards milestones, so one that changes nothing only evaluates them.
  const evaluateMilestones = writer.createBackgroundAction((document) => document);

  const actions: AppActions = {
    ...createDocumentActions(writer),
    ...createReminderActions(state, writer, services),
    ...createBackupActions({ state, writer, services }),
    loadDocument: () => loadDocument(state, writer, services),
    showToast: (toast) => state.setState({ toast }),
    hideToast: () => state.setState({ toast: null }),
  };

  function start(): () => void {
    const stopFunctions = [
      startDayTracker(state, writer, services),
      startReminderSync(state, writer, services),
      startBackupScheduler({ state, writer, services }),
      state.subscribe(({ status, today }, previous) => {
        if (status !== previous.status || today !== previous.today) void evaluateMilestones();
      }),
    ];
    void actions.loadDocument();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return { state, actions, start };
}
