import type { BackupDirectoryAccess } from '@/services/files/backupDirectoryAccess';
import type { BackupFiles } from '@/services/files/backupFiles';
import type { SnapshotFiles } from '@/services/files/snapshotFiles';
import type { Clock } from '@/services/clock/clock';
import type { Haptics } from '@/services/haptics/haptics';
import type { ReminderScheduler } from '@/services/reminders/reminderScheduler';
import type { DocumentStorage } from '@/services/storage/documentStorage';
import type { System } from '@/services/system/system';
import type { TimePicker } from '@/services/timePicker/timePicker';

/** Everything the app needs from the device. An entry point passes it to `registerApp`. */
export interface Services {
  storage: DocumentStorage;
  reminderScheduler: ReminderScheduler;
  backupFiles: BackupFiles;
  snapshotFiles: SnapshotFiles;
  /** Null where a picked directory does not stay writable across launches (iOS). */
  backupDirectoryAccess: BackupDirectoryAccess | null;
  clock: Clock;
  haptics: Haptics;
  system: System;
  TimePicker: TimePicker;
  createId: () => string;
}
