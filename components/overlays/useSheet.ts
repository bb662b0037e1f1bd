import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useCloseOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';

export const SHEET_CLOSE_DURATION_MS = 200;

export interface SheetController {
  isDirty: boolean;
  isClosing: boolean;
  /** Closes without asking, for example after a save. */
  close: () => void;
  /** Closes, first asking to discard when `isDirty`. */
  requestClose: () => Promise<void>;
}

/** Creates the controller for a `Sheet`, in a component shown through `useOpenOverlay`. */
export function useSheet({ isDirty }: { isDirty: boolean } = { isDirty: false }): SheetController {
  const closeOverlay = useCloseOverlay();
  const confirm = useConfirm();
  const [isClosing, setIsClosing] = useState(false);

  // A timer rather than the animation's callback, which an interrupted animation never calls.
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(closeOverlay, SHEET_CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isClosing, closeOverlay]);

  function close(): void {
    Keyboard.dismiss();
    setIsClosing(true);
  }

  async function requestClose(): Promise<void> {
    if (isClosing) return;
    const canClose =
      !isDirty ||
      (await confirm({
        title: translate('common.discard.title'),
        message: translate('common.discard.message'),
        confirmLabel: translate('common.discard.confirm'),
        cancelLabel: translate('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canClose) close();
  }

  return { isDirty, isClosing, close, requestClose };
}
