import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ENTRANCE_TIMING, FADE_TIMING } from '@/constants/motion';
import { useIsMotionReduced } from '@/providers/MotionProvider';

interface EntranceProps extends PropsWithChildren {
  offsetX?: number;
  offsetY?: number;
  style?: ViewStyle;
}

/** Fades its children in on mount, sliding from the offset unless motion is reduced. */
export function Entrance({
  offsetX = 0,
  offsetY = 0,
  style,
  children,
}: EntranceProps): ReactElement {
  const isMotionReduced = useIsMotionReduced();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, isMotionReduced ? FADE_TIMING : ENTRANCE_TIMING));
  }, [progress, isMotionReduced]);

  const animatedStyle = useAnimatedStyle(() => {
    const distance = isMotionReduced ? 0 : 1 - progress.get();
    return {
      opacity: progress.get(),
      transform: [{ translateX: offsetX * distance }, { translateY: offsetY * distance }],
    };
  });

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
