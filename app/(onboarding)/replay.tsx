import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { navigateBack } from '@/components/layout/navigation';
import { OnboardingFlow } from '@/components/onboarding/OnboardingFlow';

export default function OnboardingReplayScreen(): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  return (
    <OnboardingFlow
      stepIndex={stepIndex}
      onStepChange={setStepIndex}
      onFinish={() => router.dismissTo('/')}
      onClose={navigateBack}
    />
  );
}
