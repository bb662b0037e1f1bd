import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const ReduceMotionContext = createContext(false);

/** Tracks the system setting live; Reanimated's `useReducedMotion` is fixed at startup. */
export function MotionProvider({ children }: PropsWithChildren): ReactElement {
  const [isMotionReduced, setIsMotionReduced] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => listener.remove();
  }, []);

  return <ReduceMotionContext value={isMotionReduced}>{children}</ReduceMotionContext>;
}

export function useIsMotionReduced(): boolean {
  return useContext(ReduceMotionContext);
}
