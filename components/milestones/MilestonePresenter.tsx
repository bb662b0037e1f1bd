import { useEffect, useState } from 'react';

import { MilestoneDialog } from '@/components/milestones/MilestoneDialog';
import { findPendingMilestone, markMilestoneShown, type MilestoneKey } from '@/domain/milestones';
import { useActions, useAppState } from '@/hooks/useAppState';
import { useOverlayStore } from '@/providers/StoreProvider';

/** Outlasts the largest check-off burst. */
const OPEN_DELAY_MS = 650;

/** Opens the overlay of each earned milestone in turn, until it is stored as shown. */
export function MilestonePresenter(): null {
  const actions = useActions();
  const overlayStore = useOverlayStore();
  // Dismissals that could not be saved. These milestones return only at the next launch.
  const [unsavedKeys, setUnsavedKeys] = useState<MilestoneKey[]>([]);
  const pendingKey = useAppState(
    ({ document }) => findPendingMilestone(unsavedKeys.reduce(markMilestoneShown, document))?.key,
  );

  useEffect(() => {
    if (!pendingKey) return undefined;
    const { openOverlay, closeOverlay } = overlayStore.getState();

    async function saveDismissal(key: MilestoneKey): Promise<void> {
      const { ok } = await actions.markMilestoneShown(key);
      if (!ok) setUnsavedKeys((keys) => [...keys, key]);
    }

    let overlayId: number | undefined;
    const timer = setTimeout(() => {
      overlayId = openOverlay(
        <MilestoneDialog milestoneKey={pendingKey} onDismiss={() => saveDismissal(pendingKey)} />,
      );
    }, OPEN_DELAY_MS);
    return () => {
      clearTimeout(timer);
      if (overlayId !== undefined) closeOverlay(overlayId);
    };
  }, [pendingKey, actions, overlayStore]);

  return null;
}
