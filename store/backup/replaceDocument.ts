import { noop } from 'es-toolkit/function/noop';

import { awardMilestones } from '@/domain/milestones';
import type { AppDocument } from '@/domain/schemas';
import { type AppState, createNewUserDocument } from '@/store/appState';
import type { BackupContext } from '@/store/backup/backupContext';
import { evictSnapshots, writeSnapshot } from '@/store/backup/snapshots';

/** Tells whether an import would replace anything that the user wrote and the app can read. */
export function hasUserData({ status, document }: AppState): boolean {
  return status === 'ready' && (document.roles.length > 0 || document.statements.length > 0);
}

async function replaceDocument(
  { state, services }: BackupContext,
  document: AppDocument,
): Promise<void> {
  await services.storage.save(document);
  // The toast goes too, because its Undo would write a record of the previous document.
  state.setState(({ replacementCount }) => ({
    status: 'ready',
    document,
    toast: null,
    replacementCount: replacementCount + 1,
  }));
}

async function snapshotAndReplace(context: BackupContext, document: AppDocument): Promise<void> {
  const fileName = await writeSnapshot(context, 'import');
  await replaceDocument(context, document);
  // Evicts last, so that a failed restore never deletes the snapshot that it was reading.
  await evictSnapshots(context, 'import', fileName).catch(noop);
}

/** Takes a snapshot, then replaces all data in one write. On rejection the data is unchanged. */
export function importDocument(context: BackupContext, imported: AppDocument): Promise<void> {
  const { state, writer } = context;
  return writer.enqueue(async () => {
    const { deviceState } = state.getState().document;
    const next = awardMilestones(
      { ...imported, deviceState },
      { shown: true },
      writer.createContext(),
    );
    if (hasUserData(state.getState())) await snapshotAndReplace(context, next);
    else await replaceDocument(context, next);
  });
}

/** Deletes the cache files first, so that no copy outlives an erase that was interrupted. */
export function eraseAllData(context: BackupContext): Promise<void> {
  const { writer, services } = context;
  return writer.enqueue(async () => {
    await services.backupFiles.deleteTemporaryFiles();
    await services.snapshotFiles.deleteAll();
    await replaceDocument(context, createNewUserDocument(services));
  });
}
