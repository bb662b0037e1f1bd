import type { ReactElement } from 'react';

import { SnapshotSheet } from '@/components/backup/SnapshotSheet';
import { useImportBackup } from '@/components/backup/useImportBackup';
import { AccentTile } from '@/components/ui/AccentTile';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';

/** Offers a snapshot or a backup file. Its children are spaced by the screen. */
export function RestoreSection(): ReactElement {
  const importBackup = useImportBackup();
  const openOverlay = useOpenOverlay();

  return (
    <>
      <SectionHeader title={translate('backup.recovery.restoreSection')} />
      <Card>
        <DividedList>
          <ListRow
            title={translate('backup.recovery.snapshot')}
            subtitle={translate('backup.recovery.snapshotDetail')}
            leading={<AccentTile icon="history" accent="violet" />}
            onPress={() => openOverlay(<SnapshotSheet />)}
          />
          <ListRow
            title={translate('backup.recovery.import')}
            subtitle={translate('backup.recovery.importDetail')}
            leading={<AccentTile icon="import" accent="cyan" />}
            onPress={importBackup}
          />
        </DividedList>
      </Card>
    </>
  );
}
