import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEasedValue } from '@/hooks/useEasedValue';

interface ProgressBarProps {
  percentage: number;
  color: string;
  height?: number;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({ percentage, color, height = 6 }: ProgressBarProps): ReactElement {
  const { value, opacity } = useEasedValue(percentage);
  const fillStyle = useAnimatedStyle(() => ({ width: `${value.get()}%`, opacity: opacity.get() }));
  return (
    <View aria-hidden className="overflow-hidden rounded-full bg-track">
      <Animated.View
        style={[{ height, borderRadius: height, backgroundColor: color }, fillStyle]}
      />
    </View>
  );
}
