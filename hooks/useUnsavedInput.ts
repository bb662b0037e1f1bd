import { useEffect } from 'react';

import { useAppStore } from '@/providers/StoreProvider';

/** Counts the calling form in `unsavedFormCount` while `isUnsaved`, which defers a reload. */
export function useUnsavedInput(isUnsaved: boolean): void {
  const { state } = useAppStore();
  useEffect(() => {
    if (!isUnsaved) return undefined;
    const addToCount = (delta: number): void =>
      state.setState(({ unsavedFormCount }) => ({ unsavedFormCount: unsavedFormCount + delta }));
    addToCount(1);
    return () => addToCount(-1);
  }, [state, isUnsaved]);
}
