import type { ReactElement } from 'react';

import { DialogIcon } from '@/components/backup/DialogIcon';
import { Dialog } from '@/components/overlays/Dialog';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCloseOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';
import { describeBackupError } from '@/store/backup/describeBackupError';

export function InvalidBackupDialog({ error }: { error: unknown }): ReactElement {
  const closeOverlay = useCloseOverlay();
  return (
    <Dialog
      title={translate('backup.errors.title')}
      message={describeBackupError(error)}
      illustration={<DialogIcon icon="alert" accent="red" />}
      onDismiss={closeOverlay}
    >
      <Text variant="caption" color="muted" className="-mt-2 mb-2 text-center">
        {translate('backup.errors.unchanged')}
      </Text>
      <Button label={translate('common.close')} onPress={closeOverlay} />
    </Dialog>
  );
}
