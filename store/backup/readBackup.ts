import { delay } from 'es-toolkit/promise/delay';

import { BackupError } from '@/domain/backup/backupError';
import { MAX_BACKUP_BYTE_COUNT, MAX_BACKUP_MEGABYTES } from '@/domain/backup/backupFile';
import { parseBackup, type ParsedBackup } from '@/domain/backup/parseBackup';
import type { ReadableFile } from '@/services/files/backupFiles';

/** Reads and validates `file`, changing nothing. Rejects with a `BackupError`. */
export async function readBackup(
  file: ReadableFile,
  onProgress: (fraction: number) => void,
): Promise<ParsedBackup> {
  if (file.size > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError('tooLarge', { maximum: MAX_BACKUP_MEGABYTES });
  }
  const text = await file.readText().catch(() => {
    throw new BackupError('unreadable');
  });
  return parseBackup(text, async (fraction) => {
    onProgress(fraction);
    // A timer, unlike a resolved promise, lets React render and touches arrive.
    await delay(0);
  });
}
