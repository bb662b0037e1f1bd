import type { LocalDate, Timestamp } from '@/domain/dates';
import type { AppDocument } from '@/domain/schemas';

export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

/** Returns the JSON of `document` without the state that belongs to one device. */
export function serializeBackup(document: AppDocument, exportedAt: Timestamp): string {
  const { schemaVersion, deviceState: _deviceState, ...data } = document;
  const reminders = { ...document.reminders, scheduledIds: [] };
  return JSON.stringify({ schemaVersion, exportedAt, ...data, reminders });
}

export function getBackupFileName(date: LocalDate): string {
  return `weekstone-backup-${date}.json`;
}
