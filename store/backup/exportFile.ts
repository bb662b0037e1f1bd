import { getBackupFileName, serializeBackup } from '@/domain/backup/backupFile';
import { translate } from '@/i18n/translate';
import { showErrorToast } from '@/store/appState';
import type { BackupContext } from '@/store/backup/backupContext';

interface ExportFile {
  fileName: string;
  text: string;
}

/**
 * Returns a backup that includes all pending writes or, during recovery, the unreadable data.
 * Returns null, after a toast, when there is nothing to export.
 */
function createExportFile(context: BackupContext): Promise<ExportFile | null> {
  const { state, writer, services } = context;
  return writer.enqueue(async () => {
    const { today, now } = writer.createContext();
    const { status, document } = state.getState();
    if (status === 'ready') {
      return { fileName: getBackupFileName(today), text: serializeBackup(document, now) };
    }
    const text = await services.storage.readRawText();
    if (text !== null) return { fileName: `weekstone-unreadable-${today}.json`, text };
    showErrorToast(state, translate('backup.export.nothingReadable'));
    return null;
  });
}

/** Opens the share sheet. It reports no success, because a cancelled share resolves the same. */
export async function shareExport(context: BackupContext): Promise<void> {
  try {
    const file = await createExportFile(context);
    if (file) await context.services.backupFiles.shareFile(file.fileName, file.text);
  } catch {
    showErrorToast(context.state, translate('backup.export.shareFailed'));
  }
}

/** Writes the export to a directory that the user picks. No-op without directory access. */
export async function saveExportToDirectory(context: BackupContext): Promise<void> {
  const access = context.services.backupDirectoryAccess;
  if (!access) return;
  try {
    const directory = await access.pickDirectory();
    const file = directory && (await createExportFile(context));
    if (!directory || !file) return;
    await access.createFile(directory.uri, file.fileName, file.text);
    context.state.setState({ toast: { message: translate('backup.export.saved') } });
  } catch {
    showErrorToast(context.state, translate('backup.export.saveFailed'));
  }
}
