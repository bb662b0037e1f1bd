import { delay } from 'es-toolkit/promise';

import { toInstant } from '@/domain/dates';
import type { ReminderTrigger } from '@/domain/reminder';
import type { PermissionStatus, ReminderScheduler } from '@/services/reminders/reminderScheduler';

interface ScheduledReminder {
  trigger: ReminderTrigger;
  title: string;
  body: string;
}

interface RecordedCall {
  method: keyof ReminderScheduler;
  id?: string;
}

export interface InMemoryReminderScheduler extends ReminderScheduler {
  /** Pending reminders by id. */
  scheduled: Map<string, ScheduledReminder>;
  calls: RecordedCall[];
  /** Changes the permission as the system settings would. */
  setPermission(status: PermissionStatus): void;
  /** Sets what the user answers when `requestPermission` prompts. */
  setPromptAnswer(answer: 'granted' | 'denied'): void;
  /** Delays every asynchronous call by `milliseconds`. */
  setLatency(milliseconds: number): void;
  /** Delivers and taps a reminder. Without a subscriber the tap waits for one, as on a cold start. */
  tap(id: string): void;
}

export function createInMemoryReminderScheduler(): InMemoryReminderScheduler {
  const scheduled = new Map<string, ScheduledReminder>();
  const calls: RecordedCall[] = [];
  const tapListeners = new Set<(id: string) => void>();
  let permission: PermissionStatus = 'undetermined';
  let promptAnswer: 'granted' | 'denied' = 'granted';
  let latencyMilliseconds = 0;
  let pendingTapId: string | null = null;

  async function recordCall(call: RecordedCall): Promise<void> {
    calls.push(call);
    if (latencyMilliseconds > 0) await delay(latencyMilliseconds);
  }

  function deliverPendingTap(): void {
    const id = pendingTapId;
    if (id === null || tapListeners.size === 0) return;
    pendingTapId = null;
    tapListeners.forEach((listener) => listener(id));
  }

  return {
    scheduled,
    calls,
    setPermission(status) {
      permission = status;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    setLatency(milliseconds) {
      latencyMilliseconds = milliseconds;
    },
    tap(id) {
      scheduled.delete(id);
      pendingTapId = id;
      deliverPendingTap();
    },

    async requestPermission() {
      await recordCall({ method: 'requestPermission' });
      if (permission === 'undetermined') permission = promptAnswer;
      return permission;
    },
    async getPermissionStatus() {
      await recordCall({ method: 'getPermissionStatus' });
      return permission;
    },
    async schedule(id, trigger, title, body) {
      await recordCall({ method: 'schedule', id });
      const isFuture = toInstant(trigger.date, trigger.time).getTime() > Date.now();
      if (permission === 'granted' && isFuture) scheduled.set(id, { trigger, title, body });
    },
    async cancel(id) {
      await recordCall({ method: 'cancel', id });
      scheduled.delete(id);
    },
    async cancelAll() {
      await recordCall({ method: 'cancelAll' });
      scheduled.clear();
    },
    openSystemSettings: () => recordCall({ method: 'openSystemSettings' }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      deliverPendingTap();
      return () => tapListeners.delete(listener);
    },
  };
}
