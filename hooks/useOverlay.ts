import { createContext } from 'react';

import { useRequiredContext } from '@/providers/requiredContext';
import { useOverlayStore } from '@/providers/StoreProvider';
import type { OverlayState } from '@/store/overlayStore';

export const OverlayIdContext = createContext<number | null>(null);

/** Returns the function that shows a sheet or dialog element above the current screen. */
export function useOpenOverlay(): OverlayState['openOverlay'] {
  return useOverlayStore().getState().openOverlay;
}

/** Returns the function that removes the overlay containing the calling component. */
export function useCloseOverlay(): () => void {
  const id = useRequiredContext(OverlayIdContext, 'OverlayId');
  const { closeOverlay } = useOverlayStore().getState();
  return () => closeOverlay(id);
}
