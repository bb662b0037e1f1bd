import type { ReactElement } from 'react';

import { EraseDialog } from '@/components/backup/EraseDialog';
import { AccentTile } from '@/components/ui/AccentTile';
import { ListRow } from '@/components/ui/ListRow';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';

export function EraseRow(): ReactElement {
  const openOverlay = useOpenOverlay();
  return (
    <ListRow
      title={translate('backup.erase.title')}
      titleColor="danger"
      leading={<AccentTile icon="delete" accent="red" />}
      onPress={() => openOverlay(<EraseDialog />)}
    />
  );
}
