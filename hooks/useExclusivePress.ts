import { useRef } from 'react';

/** Wraps `onPress` so that presses are ignored while the promise it returned is pending. */
export function useExclusivePress(onPress: () => unknown): () => void {
  const isPending = useRef(false);
  return () => {
    if (isPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  };
}
