import { ExportOfferDialog } from '@/components/backup/ExportOfferDialog';
import { useActions } from '@/hooks/useAppState';
import { useOpenOverlay } from '@/hooks/useOverlay';

/**
 * Returns the function to call after a review is saved. A due offer appears once the review's
 * milestone overlays are dismissed, even if the caller has unmounted.
 */
export function useExportOffer(): () => void {
  const { claimExportOffer } = useActions();
  const openOverlay = useOpenOverlay();
  return () => {
    void claimExportOffer().then((isDue) => {
      if (isDue) openOverlay(<ExportOfferDialog />);
    });
  };
}
