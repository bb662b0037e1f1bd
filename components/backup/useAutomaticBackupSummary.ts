import { useTimestampFormatter } from '@/components/backup/useTimestampFormatter';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** Returns "Off", the time of the last success, or "No backup yet". */
export function useAutomaticBackupSummary(): string {
  const { backupDirectory, automaticBackupSucceededAt } = useAppState(
    (state) => state.document.deviceState,
  );
  const formatTimestamp = useTimestampFormatter();
  if (!backupDirectory) return translate('backup.automatic.off');
  if (!automaticBackupSucceededAt) return translate('backup.automatic.noBackup');
  return translate('backup.automatic.succeededAt', {
    dateTime: formatTimestamp(automaticBackupSucceededAt),
  });
}
