import { readFileSync } from 'node:fs';
import path from 'node:path';

import { serializeBackup } from '@/domain/backup/backupFile';
import { parseBackup } from '@/domain/backup/parseBackup';

export const EXPORTED_AT = '2027-01-12T09:30:00.000Z';

/** Returns the text of a file in test/fixtures/, including any byte order mark. */
export function readFixture(relativePath) {
  return readFileSync(path.join(__dirname, '../fixtures', relativePath), 'utf8');
}

export function buildBackupText(document) {
  return serializeBackup(document, EXPORTED_AT);
}

export function parseBackupText(text) {
  return parseBackup(text, async () => {});
}
