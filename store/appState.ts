import { createStore, type StoreApi } from 'zustand/vanilla';

import { type LocalDate, toLocalDate } from '@/domain/dates';
import { createEmptyDocument } from '@/domain/document';
import type { AppDocument } from '@/domain/schemas';
import type { PermissionStatus } from '@/services/reminders/reminderScheduler';
import type { Services } from '@/services/services';
import type { RegionalSettings } from '@/services/system/system';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface AppState {
  /** Commands run only while 'ready'. In the other states `document` is an empty placeholder. */
  status: 'loading' | 'ready' | 'recovery';
  document: AppDocument;
  /** How many times an import or erase has replaced `document` since launch. */
  replacementCount: number;
  /** The only source of the current date for screens. */
  today: LocalDate;
  /** The zone that `Date` follows. */
  timeZone: string | null;
  /** How many forms hold input that a reload would discard. */
  unsavedFormCount: number;
  regionalSettings: RegionalSettings;
  /** Null until the first read. */
  notificationPermission: PermissionStatus | null;
  toast: Toast | null;
}

export type AppStateStore = StoreApi<AppState>;

export function showErrorToast(state: AppStateStore, message: string): void {
  state.setState({ toast: { message, isError: true } });
}

export function createNewUserDocument({ clock, system }: Services): AppDocument {
  return createEmptyDocument(system.getRegionalSettings().weekStart, clock.getNow().toISOString());
}

export function createAppState(services: Services): AppStateStore {
  return createStore<AppState>(() => ({
    status: 'loading',
    document: createNewUserDocument(services),
    replacementCount: 0,
    today: toLocalDate(services.clock.getNow()),
    timeZone: services.clock.getTimeZone(),
    unsavedFormCount: 0,
    regionalSettings: services.system.getRegionalSettings(),
    notificationPermission: null,
    toast: null,
  }));
}
