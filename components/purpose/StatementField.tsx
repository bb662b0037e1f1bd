import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { PillButton } from '@/components/ui/PillButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_STATEMENT_LENGTH } from '@/domain/limits';
import type { StatementInput } from '@/domain/schemas';
import { translate } from '@/i18n/translate';

const STARTER_KEYS = ['person', 'time', 'best'] as const;

interface StatementFieldProps {
  control: Control<StatementInput>;
  /** Offers sentence openings, each of which appends a line. */
  hasStarters: boolean;
}

export function StatementField({ control, hasStarters }: StatementFieldProps): ReactElement {
  const { field } = useController({ control, name: 'text' });
  const starters = STARTER_KEYS.map((key) => translate(`purpose.starters.${key}`));

  function appendStarter(starter: string): void {
    field.onChange(`${field.value.trimEnd()}\n${starter} `.trimStart());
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
          <View className="-my-1 flex-row flex-wrap gap-x-2">
            {starters.map((starter) => (
              <PillButton
                key={starter}
                icon="add"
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
