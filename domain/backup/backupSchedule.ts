import {
  countDaysBetween,
  DAYS_PER_WEEK,
  getTimestampDate,
  type LocalDate,
  type Timestamp,
} from '@/domain/dates';
import type { AppDocument, DeviceState } from '@/domain/schemas';

export const RETAINED_AUTOMATIC_BACKUP_COUNT = 8;
const EXPORT_OFFER_INTERVAL_DAYS = 30;

function isWithinDays(
  timestamp: Timestamp | undefined,
  dayCount: number,
  today: LocalDate,
): boolean {
  // The absolute value keeps a timestamp from a wrongly set clock from blocking for years.
  return !!timestamp && Math.abs(countDaysBetween(getTimestampDate(timestamp), today)) < dayCount;
}

/** The suffix keeps a file that the user saved from ever having the name of an automatic one. */
export function getAutomaticBackupFileName(date: LocalDate): string {
  return `weekstone-backup-${date}-auto.json`;
}

/** Tells whether the weekly backup is due, or a failed backup awaits a retry. */
export function isAutomaticBackupDue(deviceState: DeviceState, today: LocalDate): boolean {
  return (
    deviceState.automaticBackupFailedAt !== undefined ||
    !isWithinDays(deviceState.automaticBackupSucceededAt, DAYS_PER_WEEK, today)
  );
}

export function isExportOfferDue({ reviews, deviceState }: AppDocument, today: LocalDate): boolean {
  const isSuppressed = [deviceState.exportOfferedAt, deviceState.automaticBackupSucceededAt].some(
    (timestamp) => isWithinDays(timestamp, EXPORT_OFFER_INTERVAL_DAYS, today),
  );
  return reviews.length > 0 && !isSuppressed;
}
