import { isExportOfferDue } from '@/domain/backup/backupSchedule';
import { findPendingMilestone } from '@/domain/milestones';
import { updateDeviceState } from '@/domain/settings';
import type { AppStateStore } from '@/store/appState';
import type { BackupContext } from '@/store/backup/backupContext';

function waitUntilMilestonesShown(state: AppStateStore): Promise<void> {
  return new Promise((resolve) => {
    function resolveIfShown(): void {
      if (findPendingMilestone(state.getState().document)) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = state.subscribe(resolveIfShown);
    resolveIfShown();
  });
}

/**
 * Call after a review is saved. Waits for its milestone overlays and its automatic backup, then
 * resolves whether to offer an export now. An offer is recorded before it resolves true.
 */
export async function claimExportOffer({ state, writer }: BackupContext): Promise<boolean> {
  await waitUntilMilestonesShown(state);
  const recordOfferIfDue = writer.createAction((document, _input: void, { today, now }) =>
    isExportOfferDue(document, today)
      ? updateDeviceState(document, { exportOfferedAt: now })
      : document,
  );
  const result = await recordOfferIfDue();
  return result.ok && result.next.deviceState !== result.previous.deviceState;
}
