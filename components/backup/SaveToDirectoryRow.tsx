import type { ReactElement } from 'react';

import { AccentTile } from '@/components/ui/AccentTile';
import { ListRow } from '@/components/ui/ListRow';
import { useActions } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

/** For Android, whose share sheet may offer no way to save a file. */
export function SaveToDirectoryRow(): ReactElement {
  const { saveExportToDirectory } = useActions();
  return (
    <ListRow
      title={translate('backup.export.saveToDirectory')}
      leading={<AccentTile icon="directory" accent="amber" />}
      onPress={saveExportToDirectory}
    />
  );
}
