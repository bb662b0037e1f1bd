import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { ErrorScreen } from '@/components/layout/ErrorScreen';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { OverlayStoreProvider, useAppStore, useOverlayStore } from '@/providers/StoreProvider';

/** Replaces the root layout, so it hosts its own overlays and retries after an import or erase. */
export function RootErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { state } = useAppStore();
  const appOverlayStore = useOverlayStore();

  // An open overlay can be the source of `error`, and would throw again on a retry.
  useEffect(() => appOverlayStore.setState({ overlays: [] }), [appOverlayStore]);

  useEffect(
    () =>
      state.subscribe((current, previous) => {
        if (current.replacementCount !== previous.replacementCount) void retry();
      }),
    [state, retry],
  );

  return (
    <OverlayStoreProvider>
      <OverlayHost>
        <ErrorScreen error={error} retry={retry} />
      </OverlayHost>
    </OverlayStoreProvider>
  );
}
