import { range } from 'es-toolkit/math/range';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { EASE_TIMING } from '@/constants/motion';

const PARTICLE_COUNT = 8;
const START_RADIUS = 20;
const SMALL_BURST = { radius: 38, particleSize: 6, duration: 420 };
const LARGE_BURST = { radius: 52, particleSize: 9, duration: 560 };

interface ParticleProps {
  angle: number;
  radius: number;
  size: number;
  color: string;
  progress: SharedValue<number>;
}

function Particle({ angle, radius, size, color, progress }: ParticleProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const distance = interpolate(progress.get(), [0, 1], [START_RADIUS, radius]);
    return {
      opacity: interpolate(progress.get(), [0, 0.85, 1], [1, 1, 0]),
      transform: [
        { translateX: distance * Math.cos(angle) },
        { translateY: distance * Math.sin(angle) },
        { scale: 1 - 0.4 * progress.get() },
      ],
    };
  });
  const shape = { width: size, height: size, borderRadius: size, backgroundColor: color };
  return <Animated.View style={[styles.particle, shape, animatedStyle]} />;
}

/** Plays once on mount, centered on its parent. */
export function CheckBurst({ color, isLarge }: { color: string; isLarge: boolean }): ReactElement {
  const { radius, particleSize, duration } = isLarge ? LARGE_BURST : SMALL_BURST;
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { ...EASE_TIMING, duration }));
  }, [progress, duration]);

  return (
    <View
      testID="check-burst"
      className="pointer-events-none absolute inset-0 items-center justify-center"
    >
      {range(PARTICLE_COUNT).map((index) => (
        <Particle
          key={index}
          angle={(2 * Math.PI * (index + 0.5)) / PARTICLE_COUNT}
          radius={radius}
          size={particleSize}
          color={color}
          progress={progress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ particle: { position: 'absolute' } });
