import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/providers/ServicesProvider';

/** Calls `onBackground` each time the app leaves the foreground. */
export function useBackgroundListener(onBackground: () => void): void {
  const { system } = useServices();
  const handleBackground = useEffectEvent(onBackground);
  useEffect(
    () =>
      system.subscribeToForeground((isForeground) => {
        if (!isForeground) handleBackground();
      }),
    [system],
  );
}
