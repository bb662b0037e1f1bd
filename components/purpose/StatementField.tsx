import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { StatementForm } from '@/components/purpose/useStatementForm';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { MAX_STATEMENT_LENGTH } from '@/domain/limits';
import { translate } from '@/i18n/translate';

const STARTER_KEYS = ['person', 'time', 'best'] as const;

interface StatementFieldProps {
  form: StatementForm;
  /** Offers sentence openings, each of which appends a line. */
  hasStarters: boolean;
}

export function StatementField({ form, hasStarters }: StatementFieldProps): ReactElement {
  const { control, focusInput } = form;
  const { field } = useController({ control, name: 'text' });
  const starters = STARTER_KEYS.map((key) => translate(`purpose.starters.${key}`));

  function appendStarter(starter: string): void {
    field.onChange(`${field.value.trimEnd()}\n${starter} `.trimStart());
    focusInput();
  }

  return (
    <>
      <TextField
        multiline
        variant="quote"
        className="h-36"
        control={control}
        name="text"
        label={translate('purpose.fieldLabel')}
        placeholder={translate('purpose.placeholder')}
        maxLength={MAX_STATEMENT_LENGTH}
      />
      {hasStarters && (
        <Field label={translate('purpose.starters.title')}>
          <View className="flex-row flex-wrap gap-2">
            {starters.map((starter) => (
              <Chip
                key={starter}

                label={`${starter}…`}
                onPress={() => appendStarter(starter)}
              />
            ))}
          </View>
        </Field>
      )}
    </>
  );
}
