import type { ReactElement } from 'react';

import { OnboardingFlow } from '@/components/onboarding/OnboardingFlow';
import { getOnboardingStepIndex } from '@/domain/onboarding';
import { useActions, useAppState } from '@/hooks/useAppState';

/** The step is stored, so a relaunch resumes it. Once finished, the navigator opens Today. */
export default function OnboardingScreen(): ReactElement {
  const { setOnboardingStep, finishOnboarding } = useActions();
  const stepIndex = useAppState((state) => getOnboardingStepIndex(state.document));
  return (
    <OnboardingFlow
      stepIndex={stepIndex}
      onStepChange={setOnboardingStep}
      onFinish={finishOnboarding}
    />
  );
}
