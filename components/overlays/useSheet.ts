import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useConfirmDiscard } from '@/components/overlays/useConfirmDiscard';
import { useCloseOverlay } from '@/hooks/useOverlay';
import { useUnsavedInput } from '@/hooks/useUnsavedInput';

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
  const confirmDiscard = useConfirmDiscard();
  const [isClosing, setIsClosing] = useState(false);
  useUnsavedInput(isDirty);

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
    if (!isDirty || (await confirmDiscard())) close();
  }

  return { isDirty, isClosing, close, requestClose };
}
