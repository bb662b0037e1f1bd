import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FailureNotice } from '@/components/backup/FailureNotice';
import { useAutomaticBackupSummary } from '@/components/backup/useAutomaticBackupSummary';
import { useTimestampFormatter } from '@/components/backup/useTimestampFormatter';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheet } from '@/components/overlays/useSheet';
import { AccentTile } from '@/components/ui/AccentTile';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { RETAINED_AUTOMATIC_BACKUP_COUNT } from '@/domain/backup/backupSchedule';
import { useActions, useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function AutomaticBackupSheet(): ReactElement {
  const controller = useSheet();
  const { chooseBackupDirectory, disableAutomaticBackups } = useActions();
  const { backupDirectory, automaticBackupFailedAt } = useAppState(
    (state) => state.document.deviceState,
  );
  const summary = useAutomaticBackupSummary();
  const formatTimestamp = useTimestampFormatter();

  return (
    <Sheet controller={controller} title={translate('backup.automatic.title')}>
      <Text color="muted">
        {translate('backup.automatic.message', { fileCount: RETAINED_AUTOMATIC_BACKUP_COUNT })}
      </Text>
      {backupDirectory ? (
        <View className="rounded-input bg-surfaceVariant px-3.5">
          <ListRow
            title={backupDirectory.name || translate('backup.automatic.unnamedDirectory')}
            subtitle={summary}
            leading={<AccentTile icon="directory" accent="amber" />}
          />
        </View>
      ) : (
        <Notice icon="tip" tone="primary" message={translate('backup.automatic.tip')} />
      )}
      {automaticBackupFailedAt && (
        <FailureNotice
          message={translate('backup.automatic.failure', {
            dateTime: formatTimestamp(automaticBackupFailedAt),
          })}
        />
      )}
      <View className="gap-2">
        <Button
          label={translate(backupDirectory ? 'backup.automatic.change' : 'backup.automatic.choose')}
          variant={backupDirectory && !automaticBackupFailedAt ? 'secondary' : 'primary'}
          onPress={chooseBackupDirectory}
        />
        {backupDirectory && (
          <Button
            label={translate('backup.automatic.turnOff')}
            variant="dangerGhost"
            onPress={disableAutomaticBackups}
          />
        )}
      </View>
    </Sheet>
  );
}
