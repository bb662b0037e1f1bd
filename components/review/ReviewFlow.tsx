import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { navigateBack } from '@/components/layout/navigation';
import { StepScreen } from '@/components/layout/StepScreen';
import { useConfirmDiscard } from '@/components/overlays/useConfirmDiscard';
import { LookBackStep } from '@/components/review/LookBackStep';
import { PlanStep } from '@/components/review/PlanStep';
import { ReconnectStep } from '@/components/review/ReconnectStep';
import { ReflectStep } from '@/components/review/ReflectStep';
import { useReflectionForm } from '@/components/review/useReflectionForm';
import { REVIEW_STEP_COUNT } from '@/domain/limits';
import { getResumeStepIndex, REVIEW_STEP } from '@/domain/reviews';
import type { Week } from '@/domain/weeks';
import { useBackButton } from '@/hooks/useBackButton';
import { useExclusivePress } from '@/hooks/useExclusivePress';
import { useAppStore } from '@/providers/StoreProvider';

/** The four steps for an unreviewed week that has started. */
export function ReviewFlow({ week }: { week: Week }): ReactElement {
  const { state } = useAppStore();
  const confirmDiscard = useConfirmDiscard();
  const { control, validateReflections, saveDraft, saveUnsavedText } = useReflectionForm(
    week.index,
  );
  const [stepIndex, setStepIndex] = useState(() =>
    getResumeStepIndex(state.getState().document, week.index),
  );
  const isFirstStep = stepIndex === REVIEW_STEP.lookBack;

  async function openStep(nextStepIndex: number): Promise<void> {
    if (!(await saveDraft({ stepIndex: nextStepIndex }))) return;
    Keyboard.dismiss();
    setStepIndex(nextStepIndex);
  }

  const openPreviousStep = (): Promise<void> => openStep(stepIndex - 1);
  const openNextStep = (): Promise<void> => openStep(stepIndex + 1);

  async function submitReflections(): Promise<void> {
    if (await validateReflections()) await openNextStep();
  }

  async function closeReview(): Promise<void> {
    const canClose = (await saveUnsavedText()) || (await confirmDiscard());
    if (canClose) navigateBack();
  }

  useBackButton(useExclusivePress(isFirstStep ? closeReview : openPreviousStep), useIsFocused());

  return (
    <StepScreen
      stepIndex={stepIndex}
      stepCount={REVIEW_STEP_COUNT}
      onBack={isFirstStep ? undefined : openPreviousStep}
      onClose={closeReview}
    >
      {isFirstStep && <LookBackStep week={week} onContinue={openNextStep} />}
      {stepIndex === REVIEW_STEP.reflect && (
        <ReflectStep weekIndex={week.index} control={control} onContinue={submitReflections} />
      )}
      {stepIndex === REVIEW_STEP.reconnect && <ReconnectStep onContinue={openNextStep} />}
      {stepIndex === REVIEW_STEP.plan && <PlanStep week={week} />}
    </StepScreen>
  );
}
