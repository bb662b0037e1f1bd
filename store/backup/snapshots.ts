import { noop } from 'es-toolkit/function/noop';

import { serializeBackup } from '@/domain/backup/backupFile';
import {
  getEvictedSnapshots,
  getSnapshotFileName,
  parseSnapshotFileNames,
  type Snapshot,
  type SnapshotKind,
} from '@/domain/backup/snapshots';
import { getTimestampDate } from '@/domain/dates';
import type { BackupContext } from '@/store/backup/backupContext';

export async function listSnapshots({ services }: BackupContext): Promise<Snapshot[]> {
  return parseSnapshotFileNames(await services.snapshotFiles.listNames());
}

/** Writes the current document as a snapshot and returns its file name. Call inside the queue. */
export async function writeSnapshot(
  { state, writer, services }: BackupContext,
  kind: SnapshotKind,
): Promise<string> {
  const { now } = writer.createContext();
  const fileName = getSnapshotFileName(kind, now);
  await services.snapshotFiles.write(fileName, serializeBackup(state.getState().document, now));
  return fileName;
}

/** Deletes the oldest snapshots of `kind`. The new one stays even when the clock was set back. */
export async function evictSnapshots(
  context: BackupContext,
  kind: SnapshotKind,
  newFileName: string,
): Promise<void> {
  const earlier = (await listSnapshots(context)).filter(({ fileName }) => fileName !== newFileName);
  for (const { fileName } of getEvictedSnapshots(earlier, kind)) {
    await context.services.snapshotFiles.delete(fileName);
  }
}

/** Writes today's snapshot unless it exists. A failure is silent; the next foreground retries. */
export function ensureDailySnapshot(context: BackupContext): Promise<void> {
  // The state is read inside the queue, so a snapshot never holds data that was since erased.
  async function writeIfMissing(): Promise<void> {
    const { status, document } = context.state.getState();
    if (status !== 'ready' || !document.profile.onboardingDone) return;

    const { today } = context.writer.createContext();
    const exists = (await listSnapshots(context)).some(
      ({ kind, createdAt }) => kind === 'daily' && getTimestampDate(createdAt) === today,
    );
    if (!exists) await evictSnapshots(context, 'daily', await writeSnapshot(context, 'daily'));
  }
  return context.writer.enqueue(writeIfMissing).catch(noop);
}
