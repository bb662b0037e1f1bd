import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/useSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { getTimestampDate } from '@/domain/dates';
import type { Statement } from '@/domain/schemas';
import { useActions, useFormatters } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** Shows an earlier version in full, and restores it as a new version. */
export function StatementVersionSheet({ statement }: { statement: Statement }): ReactElement {
  const sheet = useSheet();
  const { saveStatement, showToast } = useActions();
  const date = useFormatters().formatDate(getTimestampDate(statement.createdAt), 'full');

  async function restoreVersion(): Promise<void> {
    if (!(await saveStatement({ text: statement.text })).ok) return;
    sheet.close();
    showToast({ message: translate('purpose.history.restored') });
  }

  return (
    <Sheet controller={sheet} title={translate('purpose.history.versionTitle')}>
      <View className="gap-2 rounded-card bg-surfaceVariant p-4">
        <Text variant="caption" color="muted">
          {translate('purpose.history.written', { date })}
        </Text>
        <Text variant="quote">{statement.text}</Text>
      </View>
      <Notice tone="primary" icon="history" message={translate('purpose.sheet.versionHint')} />
      <Button label={translate('purpose.history.restore')} onPress={restoreVersion} />
    </Sheet>
  );
}
