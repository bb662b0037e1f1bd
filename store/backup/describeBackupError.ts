import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

import { BackupError } from '@/domain/backup/backupError';
import { MAX_GOAL_TITLE_LENGTH } from '@/domain/limits';
import { translate } from '@/i18n/translate';

const LABEL_FIELDS = ['title', 'name', 'date', 'weekStartDate', 'key'];

/** Returns a text that identifies an unvalidated `record`, if it has one short enough to show. */
function findRecordLabel(record: unknown): string | undefined {
  if (!isPlainObject(record)) return undefined;
  return LABEL_FIELDS.map((field): unknown => record[field]).find(
    (value): value is string =>
      typeof value === 'string' && value.trim() !== '' && value.length <= MAX_GOAL_TITLE_LENGTH,
  );
}

/** Returns the cause of a failed `readBackup` in the user's words. */
export function describeBackupError(error: unknown): string {
  const { code, values, location } =
    error instanceof BackupError ? error : new BackupError('unreadable');
  const cause = translate(`backup.errors.causes.${code}`, values);
  if (!location) return cause;

  const record = translate(`backup.errors.records.${location.collection}`);
  const position = location.index + 1;
  const label = findRecordLabel(location.record);
  return label === undefined
    ? translate('backup.errors.inRecord', { record, position, cause })
    : translate('backup.errors.inLabeledRecord', { record, position, label, cause });
}
