import { BACKGROUND_WORK_DELAY_MS } from '@/store/backup/backupScheduler';
import { createFakeServices } from '@/test/support/fakes/fakeServices';
import { advanceTime, launchStore } from '@/test/support/launchStore';

export function runBackgroundWork() {
  return advanceTime(BACKGROUND_WORK_DELAY_MS);
}

export async function resumeOn(app, date) {
  await app.resumeApp(`${date}T10:00`);
  await runBackgroundWork();
}

/** Kills the app and launches it again with the same stored values and snapshots. */
export function relaunchStore({ services: { keyValueStore, snapshotFiles }, stop }) {
  stop();
  return launchStore({ services: createFakeServices({ keyValueStore, snapshotFiles }) });
}

export async function exportText(app) {
  await app.actions.shareExport();
  return app.services.backupFiles.sharedFiles.at(-1).text;
}

async function importFile(app, file) {
  const pendingBackup = app.actions.readBackup(file, () => {});
  await advanceTime(1000);
  await app.actions.importDocument((await pendingBackup).document);
  await advanceTime();
}

export function importText(app, text) {
  return importFile(app, app.services.backupFiles.setNextPickedFile(text));
}

export function restoreSnapshot(app, { fileName }) {
  return importFile(app, app.services.snapshotFiles.open(fileName));
}
