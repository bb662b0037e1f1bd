import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { StepContent } from '@/components/layout/StepContent';
import { ContinueButton } from '@/components/onboarding/ContinueButton';
import type { StepProps } from '@/components/onboarding/stepProps';
import { StatementField } from '@/components/purpose/StatementField';
import { StatementPrompts } from '@/components/purpose/StatementPrompts';
import type { StatementForm } from '@/components/purpose/useStatementForm';
import { Notice } from '@/components/ui/Notice';
import { useBackgroundListener } from '@/hooks/useBackgroundListener';
import { useUnsavedInput } from '@/hooks/useUnsavedInput';
import { translate } from '@/i18n/translate';

interface StatementStepProps extends Pick<StepProps, 'onContinue'> {
  form: StatementForm;
}

export function StatementStep({ form, onContinue }: StatementStepProps): ReactElement {
  const { control, hasStatement, saveStatement } = form;
  const isEmpty = useWatch({ control, name: 'text' }).trim() === '';
  const { isDirty } = useFormState({ control });
  useUnsavedInput(isDirty);
  useBackgroundListener(() => {
    if (!isEmpty) void saveStatement();
  });

  return (
    <StepContent
      title={translate('onboarding.statement.title')}
      subtitle={translate('onboarding.statement.subtitle')}
      footer={<ContinueButton isSkipping={isEmpty} onPress={onContinue} />}
    >
      <StatementField form={form} hasStarters />
      {isEmpty && hasStatement && (
        <Notice tone="primary" icon="info" message={translate('onboarding.statement.unchanged')} />
      )}
      <StatementPrompts />
    </StepContent>
  );
}
