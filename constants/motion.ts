import { Easing, ReduceMotion, type WithTimingConfig } from 'react-native-reanimated';

/** Replaces motion under reduce-motion. Without `ReduceMotion.Never` Reanimated would skip it. */
export const FADE_TIMING = {
  duration: 150,
  reduceMotion: ReduceMotion.Never,
} satisfies WithTimingConfig;

export const EASE_TIMING = {
  duration: 400,
  easing: Easing.out(Easing.cubic),
} satisfies WithTimingConfig;

export const ENTRANCE_TIMING = { ...EASE_TIMING, duration: 260 } satisfies WithTimingConfig;
