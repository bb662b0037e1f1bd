import { router } from 'expo-router';
import { Fragment, type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { RecoveryScreen } from '@/components/recovery/RecoveryScreen';
import { useAppState } from '@/hooks/useAppState';
import { useAppStore, useOverlayStore } from '@/providers/StoreProvider';

/**
 * Shows the recovery screen in place of `children` while there is no document. After an import or
 * erase it discards every overlay and screen, so that no form can save the previous data again.
 */
export function DocumentBoundary({ children }: PropsWithChildren): ReactElement {
  const { state } = useAppStore();
  const overlayStore = useOverlayStore();
  const isRecovering = useAppState(({ status }) => status === 'recovery');
  const replacementCount = useAppState((current) => current.replacementCount);

  // A subscription runs before the next render, so no overlay renders against the new document.
  useEffect(
    () =>
      state.subscribe((current, previous) => {
        if (current.replacementCount !== previous.replacementCount) {
          overlayStore.setState({ overlays: [] });
        }
      }),
    [state, overlayStore],
  );

  useEffect(() => {
    if (replacementCount === 0) return;
    router.replace(state.getState().document.profile.onboardingDone ? '/' : '/onboarding');
  }, [replacementCount, state]);

  return isRecovering ? <RecoveryScreen /> : <Fragment key={replacementCount}>{children}</Fragment>;
}
