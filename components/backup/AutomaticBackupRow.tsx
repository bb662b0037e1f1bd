import type { ReactElement } from 'react';

import { AutomaticBackupSheet } from '@/components/backup/AutomaticBackupSheet';
import { useAutomaticBackupSummary } from '@/components/backup/useAutomaticBackupSummary';
import { AccentTile } from '@/components/ui/AccentTile';
import { ListRow } from '@/components/ui/ListRow';
import { useAppState } from '@/hooks/useAppState';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';

export function AutomaticBackupRow(): ReactElement {
  const openOverlay = useOpenOverlay();
  const summary = useAutomaticBackupSummary();
  const hasFailed = useAppState(
    (state) => state.document.deviceState.automaticBackupFailedAt !== undefined,
  );

  return (
    <ListRow
      title={translate('backup.automatic.title')}
      titleColor={hasFailed ? 'danger' : 'text'}
      subtitle={hasFailed ? translate('backup.automatic.failed') : summary}
      leading={
        hasFailed ? (
          <AccentTile icon="alert" accent="red" />
        ) : (
          <AccentTile icon="directorySync" accent="blue" />
        )
      }
      onPress={() => openOverlay(<AutomaticBackupSheet />)}
    />
  );
}
