import { difference } from 'es-toolkit/array/difference';
import { without } from 'es-toolkit/array/without';
import { noop } from 'es-toolkit/function/noop';

import { serializeBackup } from '@/domain/backup/backupFile';
import {
  getAutomaticBackupFileName,
  isAutomaticBackupDue,
  RETAINED_AUTOMATIC_BACKUP_COUNT,
} from '@/domain/backup/backupSchedule';
import type { CommandContext } from '@/domain/command';
import type { AppDocument, DeviceState } from '@/domain/schemas';
import { updateDeviceState } from '@/domain/settings';
import { translate } from '@/i18n/translate';
import type {
  BackupDirectory,
  BackupDirectoryAccess,
} from '@/services/files/backupDirectoryAccess';
import { showErrorToast } from '@/store/appState';
import type { BackupContext } from '@/store/backup/backupContext';

/** Deletes the oldest of the app's own files. Returns the names that remain, failures included. */
async function deleteOldBackups(
  access: BackupDirectoryAccess,
  directoryUri: string,
  fileNames: string[],
): Promise<string[]> {
  const oldNames = fileNames.slice(0, -RETAINED_AUTOMATIC_BACKUP_COUNT);
  const results = await Promise.allSettled(
    oldNames.map((name) => access.deleteFile(directoryUri, name)),
  );
  return difference(
    fileNames,
    oldNames.filter((_name, index) => results[index]?.status === 'fulfilled'),
  );
}

/** Writes one backup and returns the resulting changes to the device state. */
async function writeBackup(
  access: BackupDirectoryAccess,
  directoryUri: string,
  document: AppDocument,
  { today, now }: CommandContext,
): Promise<DeviceState> {
  try {
    const text = serializeBackup(document, now);
    const fileName = await access.createFile(directoryUri, getAutomaticBackupFileName(today), text);
    // The name is already listed when the user deleted an earlier file of the same day.
    const fileNames = [
      ...without(document.deviceState.automaticBackupFileNames ?? [], fileName),
      fileName,
    ];
    return {
      automaticBackupFileNames: await deleteOldBackups(access, directoryUri, fileNames),
      automaticBackupSucceededAt: now,
      automaticBackupFailedAt: undefined,
    };
  } catch {
    return { automaticBackupFailedAt: now };
  }
}

/** Writes a backup to the chosen directory, if there is one, and records the result. */
export function runAutomaticBackup(
  { state, writer, services }: BackupContext,
  condition: 'always' | 'ifDue',
): Promise<void> {
  // One queue task, so that an import or erase cannot come between the file and its record.
  async function writeAndRecordBackup(): Promise<void> {
    const { document } = state.getState();
    const { backupDirectory } = document.deviceState;
    const access = services.backupDirectoryAccess;
    const context = writer.createContext();
    if (!access || !backupDirectory) return;
    if (condition === 'ifDue' && !isAutomaticBackupDue(document.deviceState, context.today)) return;

    const changes = await writeBackup(access, backupDirectory.uri, document, context);
    const next = updateDeviceState(document, changes);
    await services.storage.save(next);
    state.setState({ document: next });
  }
  // When the record cannot be saved, the backup stays due and is repeated.
  return writer.enqueue(writeAndRecordBackup).catch(noop);
}

/** The recorded names apply to one directory: in another they could match the user's files. */
function setBackupDirectory(
  document: AppDocument,
  backupDirectory: BackupDirectory | undefined,
): AppDocument {
  if (backupDirectory?.uri === document.deviceState.backupDirectory?.uri) return document;
  return updateDeviceState(document, {
    backupDirectory,
    automaticBackupFileNames: undefined,
    automaticBackupFailedAt: undefined,
  });
}

/** Opens the directory picker, and writes a first backup to the picked directory. */
export async function chooseBackupDirectory(context: BackupContext): Promise<void> {
  const directory = await context.services.backupDirectoryAccess
    ?.pickDirectory()
    .catch(() => showErrorToast(context.state, translate('backup.automatic.pickFailed')));
  if (!directory) return;
  const { ok } = await context.writer.createAction(setBackupDirectory)(directory);
  if (ok) await runAutomaticBackup(context, 'always');
}

export async function disableAutomaticBackups({ writer }: BackupContext): Promise<void> {
  await writer.createAction(setBackupDirectory)(undefined);
}
