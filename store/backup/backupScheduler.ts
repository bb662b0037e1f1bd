import { debounce } from 'es-toolkit/function/debounce';
import { noop } from 'es-toolkit/function/noop';

import { runAutomaticBackup } from '@/store/backup/automaticBackup';
import type { BackupContext } from '@/store/backup/backupContext';
import { ensureDailySnapshot } from '@/store/backup/snapshots';

/** Keeps serializing the whole document off the launch path and out of screen transitions. */
export const BACKGROUND_WORK_DELAY_MS = 3000;

/** Runs snapshots and automatic backups when they are due. Returns a function that stops it. */
export function startBackupScheduler(context: BackupContext): () => void {
  const { state, services } = context;
  // Not delayed: by then a share sheet could be using a new temporary file.
  services.backupFiles.deleteTemporaryFiles().catch(noop);

  const scheduleDueWork = debounce(() => {
    void ensureDailySnapshot(context);
    void runAutomaticBackup(context, 'ifDue');
  }, BACKGROUND_WORK_DELAY_MS);

  const stopFunctions = [
    scheduleDueWork.cancel,
    services.system.subscribeToForeground((isForeground) => {
      if (isForeground) scheduleDueWork();
    }),
    state.subscribe((current, previous) => {
      if (
        current.status !== previous.status ||
        current.today !== previous.today ||
        current.document.profile.onboardingDone !== previous.document.profile.onboardingDone
      ) {
        scheduleDueWork();
      }

      const isReviewSaved =
        previous.status === 'ready' &&
        current.replacementCount === previous.replacementCount &&
        current.document.reviews.length > previous.document.reviews.length;
      if (isReviewSaved) void runAutomaticBackup(context, 'always');
    }),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
