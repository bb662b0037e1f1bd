import type { ReactElement } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface Overlay {
  id: number;
  element: ReactElement;
}

export interface OverlayState {
  /** Open sheets and dialogs, bottom first. */
  overlays: Overlay[];
  /** Shows `element` above everything else and returns its id. */
  openOverlay: (element: ReactElement) => number;
  closeOverlay: (id: number) => void;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  let lastId = 0;
  return createStore<OverlayState>((set, get) => ({
    overlays: [],
    openOverlay: (element) => {
      // A double tap on the opening control must not stack two copies.
      const topOverlay = get().overlays.at(-1);
      if (topOverlay?.element.type === element.type) return topOverlay.id;
      lastId += 1;
      set({ overlays: [...get().overlays, { id: lastId, element }] });
      return lastId;
    },
    closeOverlay: (id) => set({ overlays: get().overlays.filter((overlay) => overlay.id !== id) }),
  }));
}
