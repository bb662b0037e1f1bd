import type { ReactElement } from 'react';
import { type Control, useFormState } from 'react-hook-form';

import { StepContent } from '@/components/layout/StepContent';
import { IntendedChangeCard } from '@/components/plan/IntendedChangeCard';
import { REFLECTION_FIELDS } from '@/components/plan/Reflections';
import { FooterError } from '@/components/review/FooterError';
import type { ReflectionValues } from '@/components/review/useReflectionForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { MAX_REFLECTION_LENGTH } from '@/domain/limits';
import { getIntendedChange } from '@/domain/reviewSchedule';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

interface ReflectStepProps {
  weekIndex: number;
  control: Control<ReflectionValues>;
  onContinue: () => Promise<void>;
}

export function ReflectStep({ weekIndex, control, onContinue }: ReflectStepProps): ReactElement {
  const intendedChange = useAppState((state) => getIntendedChange(state.document, weekIndex));
  // The form mutates `errors` in place, so React Compiler must see its fields as the dependencies.
  const { wentWell, toChange } = useFormState({ control }).errors;
  const fieldErrors = { wentWell, toChange };
  const invalidName = REFLECTION_FIELDS.find((name) => fieldErrors[name]);

  return (
    <StepContent
      title={translate('review.reflect.title')}
      subtitle={translate('review.reflect.subtitle')}
      footer={
        <>
          {invalidName && (
            <FooterError
              message={translate('review.reflect.tooLong', {
                label: translate(`plan.reviewed.${invalidName}`),
              })}
            />
          )}
          <Button label={translate('common.continue')} onPress={onContinue} />
        </>
      }
    >
      <Card className="gap-5 py-4">
        {REFLECTION_FIELDS.map((name) => (
          <TextField
            key={name}
            multiline
            isOnSurface
            control={control}
            name={name}
            label={translate(`plan.reviewed.${name}`)}
            placeholder={translate(`review.reflect.${name}Placeholder`)}
            maxLength={MAX_REFLECTION_LENGTH}
            className="min-h-32"
          />
        ))}
      </Card>
      <IntendedChangeCard text={intendedChange} />
    </StepContent>
  );
}
