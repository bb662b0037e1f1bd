import { noop } from 'es-toolkit/function/noop';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { AppDocument } from '@/domain/schemas';
import { useAppStore } from '@/providers/StoreProvider';

function subscribeToNothing(): () => void {
  return noop;
}

/** Returns the document, but ignores writes while the calling screen is hidden. */
export function useFocusedDocument(): AppDocument {
  const { state } = useAppStore();
  const subscribe = useIsFocused() ? state.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, () => state.getState().document);
}
