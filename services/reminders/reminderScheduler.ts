import type { ReminderTrigger } from '@/domain/reminder';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ReminderScheduler {
  /** Prompts when the system still allows a prompt. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Never prompts. 'undetermined' means that `requestPermission` would prompt. */
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Replaces a reminder with the same `id`. No-op without permission or for a past `trigger`. */
  schedule(id: string, trigger: ReminderTrigger, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns an unsubscriber. */
  subscribeToTaps(listener: (id: string) => void): () => void;
}
