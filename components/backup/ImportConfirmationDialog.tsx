import { delay } from 'es-toolkit/promise/delay';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BackupContents } from '@/components/backup/BackupContents';
import { FailureNotice } from '@/components/backup/FailureNotice';
import { SavingDialog } from '@/components/backup/ImportProgressDialogs';
import { useTimestampFormatter } from '@/components/backup/useTimestampFormatter';
import { Dialog } from '@/components/overlays/Dialog';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { ParsedBackup } from '@/domain/backup/parseBackup';
import { useActions, useAppState } from '@/hooks/useAppState';
import { useCloseOverlay } from '@/hooks/useOverlay';
import { type TranslationKey, translate } from '@/i18n/translate';
import { useServices } from '@/providers/ServicesProvider';
import type { AppState } from '@/store/appState';
import { hasUserData } from '@/store/backup/replaceDocument';

export type ImportSource = 'file' | 'snapshot';

interface ImportConfirmationDialogProps {
  backup: ParsedBackup;
  source: ImportSource;
}

function getConsequenceKey(state: AppState): TranslationKey {
  if (state.status === 'recovery') return 'backup.import.replacesUnreadableData';
  return hasUserData(state) ? 'backup.import.replacesData' : 'backup.import.replacesNothing';
}

export function ImportConfirmationDialog({
  backup,
  source,
}: ImportConfirmationDialogProps): ReactElement {
  const { importDocument, requestReminderPermission, showToast } = useActions();
  const closeOverlay = useCloseOverlay();
  const formatTimestamp = useTimestampFormatter();
  const consequenceKey = useAppState(getConsequenceKey);
  // The backup directory is stored in the unreadable document, and no backup file contains it.
  const isDeviceStateLost = useAppState((state) => state.status === 'recovery');
  const { backupDirectoryAccess } = useServices();
  const [phase, setPhase] = useState<'confirming' | 'saving' | 'failed'>('confirming');

  async function importBackup(): Promise<void> {
    setPhase('saving');
    // Lets the spinner render before serialization starts.
    await delay(0);
    try {
      await importDocument(backup.document);
    } catch {
      setPhase('failed');
      return;
    }
    showToast({ message: translate(`backup.import.${source}.success`) });
    await requestReminderPermission();
  }

  if (phase === 'saving') return <SavingDialog />;
  return (
    <Dialog
      title={translate(`backup.import.${source}.title`)}
      message={translate(`backup.import.${source}.date`, {
        dateTime: formatTimestamp(backup.exportedAt),
      })}
      onDismiss={closeOverlay}
    >
      <View className="-mt-1 mb-2 gap-3">
        <BackupContents document={backup.document} />
        {backup.omittedGoalCount > 0 && (
          <Notice
            icon="alert"
            tone="warning"
            message={translate('backup.import.omittedGoals', { count: backup.omittedGoalCount })}
          />
        )}
        {isDeviceStateLost && backupDirectoryAccess && (
          <Notice
            icon="info"
            tone="primary"
            message={translate('backup.import.automaticBackupsOff')}
          />
        )}
        {phase === 'failed' ? (
          <FailureNotice message={translate('backup.import.failed')} />
        ) : (
          <Text variant="caption" color="muted" className="text-center">
            {translate(consequenceKey)}
          </Text>
        )}
      </View>
      <Button
        testID="dialog-confirm"
        label={translate('backup.import.confirm')}
        onPress={importBackup}
      />
      <Button label={translate('common.cancel')} variant="ghost" onPress={closeOverlay} />
    </Dialog>
  );
}
