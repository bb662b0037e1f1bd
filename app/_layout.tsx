import { type ReactElement, useEffect } from 'react';

import { RootNavigator } from '@/components/layout/RootNavigator';
import { MilestonePresenter } from '@/components/milestones/MilestonePresenter';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { DocumentBoundary } from '@/components/recovery/DocumentBoundary';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useAppState } from '@/hooks/useAppState';
import { useServices } from '@/providers/ServicesProvider';

export { RootErrorScreen as ErrorBoundary } from '@/components/layout/RootErrorScreen';

/** Puts the tabs under a screen that a link opened directly, so that screen can be dismissed. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement | null {
  const { system } = useServices();
  const areFontsReady = useAppFonts();
  const status = useAppState((state) => state.status);
  const isOnboarded = useAppState((state) => state.document.profile.onboardingDone);
  const isReady = areFontsReady && status !== 'loading';

  useEffect(() => {
    if (isReady) system.hideSplashScreen();
  }, [isReady, system]);

  if (!isReady) return null;
  return (
    <OverlayHost>
      <DocumentBoundary>
        <RootNavigator />
        {isOnboarded && <MilestonePresenter />}
      </DocumentBoundary>
    </OverlayHost>
  );
}
