import type { ReactElement } from 'react';

import { DialogIcon } from '@/components/backup/DialogIcon';
import { Dialog } from '@/components/overlays/Dialog';
import { Button } from '@/components/ui/Button';
import { useActions } from '@/hooks/useAppState';
import { useCloseOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';
import { useServices } from '@/providers/ServicesProvider';

export function ExportOfferDialog(): ReactElement {
  const { backupDirectoryAccess } = useServices();
  const { shareExport, saveExportToDirectory } = useActions();
  const closeOverlay = useCloseOverlay();

  return (
    <Dialog
      title={translate('backup.offer.title')}
      message={translate('backup.offer.message')}
      illustration={<DialogIcon icon="shield" accent="green" />}
      onDismiss={closeOverlay}
    >
      <Button
        testID="dialog-confirm"
        label={translate('backup.offer.confirm')}
        onPress={() => shareExport().then(closeOverlay)}
      />
      {backupDirectoryAccess && (
        <Button
          label={translate('backup.export.saveToDirectory')}
          variant="secondary"
          onPress={() => saveExportToDirectory().then(closeOverlay)}
        />
      )}
      <Button label={translate('backup.offer.cancel')} variant="ghost" onPress={closeOverlay} />
    </Dialog>
  );
}
