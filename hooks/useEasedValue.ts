import { useEffect, useRef } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { EASE_TIMING, FADE_TIMING } from '@/constants/motion';
import { useIsMotionReduced } from '@/providers/MotionProvider';

interface EasedValue {
  value: SharedValue<number>;
  opacity: SharedValue<number>;
}

/** Eases `value` to each new `target`. Under reduce-motion it jumps and `opacity` fades in. */
export function useEasedValue(target: number): EasedValue {
  const isMotionReduced = useIsMotionReduced();
  const value = useSharedValue(target);
  const opacity = useSharedValue(1);
  const previousTarget = useRef(target);

  useEffect(() => {
    if (previousTarget.current === target) return;
    previousTarget.current = target;
    if (isMotionReduced) {
      value.set(target);
      opacity.set(0);
      opacity.set(withTiming(1, FADE_TIMING));
    } else {
      value.set(withTiming(target, EASE_TIMING));
    }
  }, [target, isMotionReduced, value, opacity]);

  return { value, opacity };
}
