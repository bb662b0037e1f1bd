import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type Control, useForm } from 'react-hook-form';

import { type StatementInput, statementInputSchema } from '@/domain/schemas';
import { findCurrentStatement } from '@/domain/statements';
import { useActions, useAppState } from '@/hooks/useAppState';

export interface StatementForm {
  control: Control<StatementInput>;
  hasStatement: boolean;
  getText: () => string;
  focusInput: () => void;
  /** Resolves false after a validation error or a failed write, and keeps the typed text. */
  saveStatement: () => Promise<boolean>;
}

/** A form that starts from the current statement and saves a new version. */
export function useStatementForm(): StatementForm {
  const actions = useActions();
  const statement = useAppState((state) => findCurrentStatement(state.document));
  const { control, getValues, handleSubmit, setFocus } = useForm<StatementInput>({
    resolver: standardSchemaResolver(statementInputSchema),
    values: { text: statement?.text ?? '' },
  });

  function saveStatement(): Promise<boolean> {
    return new Promise((resolve) => {
      void handleSubmit(
        async (input) => resolve((await actions.saveStatement(input)).ok),
        () => resolve(false),
      )();
    });
  }

  return {
    control,
    hasStatement: statement !== undefined,
    getText: () => getValues('text'),
    focusInput: () => setFocus('text'),
    saveStatement,
  };
}
