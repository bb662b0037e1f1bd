import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AutomaticBackupRow } from '@/components/backup/AutomaticBackupRow';
import { EraseRow } from '@/components/backup/EraseRow';
import { SaveToDirectoryRow } from '@/components/backup/SaveToDirectoryRow';
import { SnapshotSheet } from '@/components/backup/SnapshotSheet';
import { useImportBackup } from '@/components/backup/useImportBackup';
import { AccentTile } from '@/components/ui/AccentTile';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useActions } from '@/hooks/useAppState';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';
import { useServices } from '@/providers/ServicesProvider';

/** The "Your data" sections of Settings. Its children are spaced by the screen. */
export function DataSettings(): ReactElement {
  const { backupDirectoryAccess } = useServices();
  const { shareExport } = useActions();
  const importBackup = useImportBackup();
  const openOverlay = useOpenOverlay();

  return (
    <>
      <SectionHeader title={translate('backup.settings.title')} />
      <Text variant="caption" color="muted" className="px-1">
        {translate('backup.settings.warning')}
      </Text>
      <Card>
        <DividedList>
          <ListRow
            title={translate('backup.export.title')}
            leading={<AccentTile icon="export" accent="green" />}
            onPress={shareExport}
          />
          {backupDirectoryAccess && <SaveToDirectoryRow />}
          {backupDirectoryAccess && <AutomaticBackupRow />}
          <ListRow
            title={translate('backup.import.title')}
            leading={<AccentTile icon="import" accent="cyan" />}
            onPress={importBackup}
          />
          <ListRow
            title={translate('backup.snapshots.title')}
            subtitle={translate('backup.snapshots.subtitle')}
            leading={<AccentTile icon="history" accent="violet" />}
            onPress={() => openOverlay(<SnapshotSheet />)}
          />
        </DividedList>
      </Card>
      <Card>
        <DividedList>
          <ListRow
            title={translate('backup.settings.replay')}
            leading={<AccentTile icon="replay" accent="indigo" />}
            onPress={() => router.navigate('/replay')}
          />
          <EraseRow />
        </DividedList>
      </Card>
    </>
  );
}
