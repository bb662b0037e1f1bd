import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { Input, type InputProps } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { countCharacters } from '@/domain/text';
import { formatFraction } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  InputProps,
  'aria-label' | 'value' | 'onChangeText' | 'maxLength'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown in the counter and the error. The schema enforces it; input is never truncated. */
  maxLength?: number;
}

/** Schemas report a rule code. Any other message was already translated by the form. */
function getErrorText(message: string | undefined, maxLength = 0): string | undefined {
  const isRuleCode = message === 'textEmpty' || message === 'textTooLong';
  return isRuleCode ? translate(`rules.${message}`, { maxLength }) : message;
}

/** A text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  maxLength,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const text: string = field.value ?? '';
  const length = countCharacters(text);

  const counter = maxLength !== undefined && (
    <Text variant="caption" color={length > maxLength ? 'danger' : 'muted'} isNumeric>
      {formatFraction(length, maxLength)}
    </Text>
  );

  return (
    <Field
      label={label}
      accessory={counter}
      error={getErrorText(fieldState.error?.message, maxLength)}
    >
      <Input
        // Lets the form focus an invalid field, which scrolls its error into view.
        ref={ref}
        aria-label={label}
        value={text}
        isInvalid={fieldState.invalid}
        onBlur={field.onBlur}
        onChangeText={field.onChange}
        {...inputProps}
      />
    </Field>
  );
}
