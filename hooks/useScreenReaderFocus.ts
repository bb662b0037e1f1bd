import { type RefObject, useEffect, useRef } from 'react';
import type { Text } from 'react-native';

import { useServices } from '@/providers/ServicesProvider';

/** A screen reader ignores an element that is still transparent or off-screen. */
const ENTRANCE_DURATION_MS = 400;

/** Returns a ref for the heading that takes the screen reader's focus after its entrance. */
export function useScreenReaderFocus(): RefObject<Text | null> {
  const { system } = useServices();
  const headingRef = useRef<Text>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (headingRef.current) system.focusScreenReader(headingRef.current);
    }, ENTRANCE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [system]);
  return headingRef;
}
