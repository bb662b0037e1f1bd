import type { ParsedBackup } from '@/domain/backup/parseBackup';
import type { Snapshot } from '@/domain/backup/snapshots';
import type { AppDocument } from '@/domain/schemas';
import type { ReadableFile } from '@/services/files/backupFiles';
import { chooseBackupDirectory, disableAutomaticBackups } from '@/store/backup/automaticBackup';
import type { BackupContext } from '@/store/backup/backupContext';
import { saveExportToDirectory, shareExport } from '@/store/backup/exportFile';
import { claimExportOffer } from '@/store/backup/exportOffer';
import { readBackup } from '@/store/backup/readBackup';
import { eraseAllData, importDocument } from '@/store/backup/replaceDocument';
import { listSnapshots } from '@/store/backup/snapshots';

/** The first four can reject, and their dialogs show the failure. The others show a toast. */
export interface BackupActions {
  readBackup: (file: ReadableFile, onProgress: (fraction: number) => void) => Promise<ParsedBackup>;
  importDocument: (document: AppDocument) => Promise<void>;
  eraseAllData: () => Promise<void>;
  listSnapshots: () => Promise<Snapshot[]>;
  shareExport: () => Promise<void>;
  saveExportToDirectory: () => Promise<void>;
  chooseBackupDirectory: () => Promise<void>;
  disableAutomaticBackups: () => Promise<void>;
  claimExportOffer: () => Promise<boolean>;
}

export function createBackupActions(context: BackupContext): BackupActions {
  return {
    readBackup,
    importDocument: (document) => importDocument(context, document),
    eraseAllData: () => eraseAllData(context),
    listSnapshots: () => listSnapshots(context),
    shareExport: () => shareExport(context),
    saveExportToDirectory: () => saveExportToDirectory(context),
    chooseBackupDirectory: () => chooseBackupDirectory(context),
    disableAutomaticBackups: () => disableAutomaticBackups(context),
    claimExportOffer: () => claimExportOffer(context),
  };
}
