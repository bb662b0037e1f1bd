import type { ReactElement, ReactNode } from 'react';

import { Dialog } from '@/components/overlays/Dialog';
import { Button } from '@/components/ui/Button';
import { useCloseOverlay, useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';

interface Confirmation {
  title: string;
  message: string;
  /** Shown between the message and the buttons. */
  details?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

function ConfirmDialog({
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResult,
}: Confirmation & { onResult: (isConfirmed: boolean) => void }): ReactElement {
  const closeOverlay = useCloseOverlay();

  function settleDialog(isConfirmed: boolean): void {
    closeOverlay();
    onResult(isConfirmed);
  }

  return (
    <Dialog title={title} message={message} onDismiss={() => settleDialog(false)}>
      {details}
      <Button
        testID="dialog-confirm"
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => settleDialog(true)}
      />
      <Button
        label={cancelLabel ?? translate('common.cancel')}
        variant="ghost"
        onPress={() => settleDialog(false)}
      />
    </Dialog>
  );
}

/** Returns a function that shows a confirmation dialog and resolves the user's answer. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const openOverlay = useOpenOverlay();
  return (confirmation) =>
    new Promise((resolve) => {
      openOverlay(<ConfirmDialog {...confirmation} onResult={resolve} />);
    });
}
