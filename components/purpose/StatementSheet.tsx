import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/useSheet';
import { StatementField } from '@/components/purpose/StatementField';
import { useStatementForm } from '@/components/purpose/useStatementForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { translate } from '@/i18n/translate';

export function StatementSheet(): ReactElement {
  const form = useStatementForm();
  const { control, hasStatement, saveStatement } = form;
  // Saving the first statement must not resize the sheet while it closes.
  const [isFirstStatement] = useState(!hasStatement);
  const { isDirty } = useFormState({ control });
  const sheet = useSheet({ isDirty });

  async function saveAndClose(): Promise<void> {
    if (await saveStatement()) sheet.close();
  }

  return (
    <Sheet
      controller={sheet}
      title={translate('purpose.sheet.title')}
      footer={
        <Button testID="statement-save" label={translate('common.save')} onPress={saveAndClose} />
      }
    >
      <StatementField form={form} hasStarters={isFirstStatement} />
      {!isFirstStatement && (
        <Notice tone="primary" icon="history" message={translate('purpose.sheet.versionHint')} />
      )}
    </Sheet>
  );
}
