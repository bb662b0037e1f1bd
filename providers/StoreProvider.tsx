import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import type { StoreApi } from 'zustand/vanilla';

import { useRequiredContext } from '@/providers/requiredContext';
import { useServices } from '@/providers/ServicesProvider';
import { type AppStore, createAppStore } from '@/store/appStore';
import { createOverlayStore, type OverlayState } from '@/store/overlayStore';

const AppStoreContext = createContext<AppStore | null>(null);
const OverlayStoreContext = createContext<StoreApi<OverlayState> | null>(null);

export function OverlayStoreProvider({ children }: PropsWithChildren): ReactElement {
  const [overlayStore] = useState(createOverlayStore);
  return <OverlayStoreContext value={overlayStore}>{children}</OverlayStoreContext>;
}

export function StoreProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [appStore] = useState(() => createAppStore(services));
  useEffect(() => appStore.start(), [appStore]);

  return (
    <AppStoreContext value={appStore}>
      <OverlayStoreProvider>{children}</OverlayStoreProvider>
    </AppStoreContext>
  );
}

export function useAppStore(): AppStore {
  return useRequiredContext(AppStoreContext, 'AppStore');
}

export function useOverlayStore(): StoreApi<OverlayState> {
  return useRequiredContext(OverlayStoreContext, 'OverlayStore');
}
