import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { StepScreen } from '@/components/layout/StepScreen';
import { GoalsStep } from '@/components/onboarding/GoalsStep';
import { IntroductionStep } from '@/components/onboarding/IntroductionStep';
import { ReminderStep } from '@/components/onboarding/ReminderStep';
import { RolesStep } from '@/components/onboarding/RolesStep';
import { StatementStep } from '@/components/onboarding/StatementStep';
import type { StepProps } from '@/components/onboarding/stepProps';
import { useConfirmDiscard } from '@/components/overlays/useConfirmDiscard';
import { useStatementForm } from '@/components/purpose/useStatementForm';
import { ONBOARDING_STEP_COUNT } from '@/domain/limits';
import { ONBOARDING_STEPS } from '@/domain/onboarding';
import { useBackButton } from '@/hooks/useBackButton';

interface OnboardingFlowProps {
  stepIndex: number;
  onStepChange: (stepIndex: number) => unknown;
  onFinish: () => unknown;
  /** Present only in a replay. */
  onClose?: () => void;
}

export function OnboardingFlow({
  stepIndex,
  onStepChange,
  onFinish,
  onClose,
}: OnboardingFlowProps): ReactElement {
  const statementForm = useStatementForm();
  const confirmDiscard = useConfirmDiscard();
  const isFocused = useIsFocused();
  const step = ONBOARDING_STEPS[stepIndex];

  /** Only the statement step holds unsaved input; the other steps save each change at once. */
  async function saveStep(): Promise<boolean> {
    if (step !== 'statement' || statementForm.getText().trim() === '') return true;
    return statementForm.saveStatement();
  }

  async function moveToStep(nextStepIndex: number): Promise<void> {
    if (!(await saveStep())) return;
    Keyboard.dismiss();
    await (nextStepIndex < ONBOARDING_STEP_COUNT ? onStepChange(nextStepIndex) : onFinish());
  }

  async function closeReplay(): Promise<void> {
    if ((await saveStep()) || (await confirmDiscard())) onClose?.();
  }

  function moveBack(): Promise<void> {
    return moveToStep(stepIndex - 1);
  }

  useBackButton(moveBack, isFocused && stepIndex > 0);

  const stepProps: StepProps = {
    isReplay: onClose !== undefined,
    onContinue: () => moveToStep(stepIndex + 1),
  };

  return (
    <StepScreen
      stepIndex={stepIndex}
      stepCount={ONBOARDING_STEP_COUNT}
      onBack={stepIndex > 0 ? moveBack : undefined}
      onClose={onClose && closeReplay}
    >
      {step === 'introduction' && <IntroductionStep {...stepProps} />}
      {step === 'statement' && <StatementStep form={statementForm} {...stepProps} />}
      {step === 'roles' && <RolesStep {...stepProps} />}
      {step === 'goals' && <GoalsStep {...stepProps} />}
      {step === 'reminder' && <ReminderStep {...stepProps} />}
    </StepScreen>
  );
}
