import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { getTintColor } from '@/constants/colorUtils';
import { FADE_TIMING } from '@/constants/motion';
import { useIsMotionReduced } from '@/providers/MotionProvider';
import { useTheme } from '@/providers/ThemeProvider';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CIRCLE_SIZE = 44;
const CHECK_PATH = 'M14 22.5l5.5 5.5L30.5 17';
const CHECK_LENGTH = 24;
const FILL_SPRING = { duration: 350, dampingRatio: 0.55 };

interface CheckCircleProps {
  color: string;
  isChecked: boolean;
  isPressed: boolean;
}

/** The circle fills with a spring and the check draws, or both fade under reduce-motion. */
export function CheckCircle({ color, isChecked, isPressed }: CheckCircleProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const progress = useSharedValue(isChecked ? 1 : 0);

  useEffect(() => {
    const shouldSpring = isChecked && !isMotionReduced;
    progress.set(
      shouldSpring ? withSpring(1, FILL_SPRING) : withTiming(isChecked ? 1 : 0, FADE_TIMING),
    );
  }, [isChecked, isMotionReduced, progress]);

  const fillStyle = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [{ scale: isMotionReduced ? 1 : progress.get() }],
  }));
  const checkProps = useAnimatedProps(() => ({
    strokeDashoffset: isMotionReduced
      ? 0
      : interpolate(progress.get(), [0.3, 0.95], [CHECK_LENGTH, 0], 'clamp'),
  }));

  return (
    <View style={[styles.circle, isPressed && styles.pressed]}>
      <View
        className="absolute inset-0 rounded-full border-2"
        style={{ borderColor: color, backgroundColor: getTintColor(color, 0.07) }}
      />
      <Animated.View style={[styles.circle, { backgroundColor: color }, fillStyle]}>
        <Svg width={CIRCLE_SIZE} height={CIRCLE_SIZE}>
          <AnimatedPath
            d={CHECK_PATH}
            fill="none"
            // Every role shade has a contrast of at least 3 with this token, enough for a graphic.
            stroke={colors.onPrimary}
            strokeWidth={3.2}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={[CHECK_LENGTH, CHECK_LENGTH]}
            animatedProps={checkProps}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { width: CIRCLE_SIZE, height: CIRCLE_SIZE, borderRadius: CIRCLE_SIZE / 2 },
  pressed: { opacity: 0.7, transform: [{ scale: 0.92 }] },
});
