import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/providers/ServicesProvider';

/** Handles Android's back button while `isEnabled`. The most recently enabled handler wins. */
export function useBackButton(onBack: () => void, isEnabled = true): void {
  const { system } = useServices();
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? system.subscribeToBackButton(() => handleBack()) : undefined),
    [system, isEnabled],
  );
}
