import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Touchable } from '@/components/ui/Touchable';
import { FADE_TIMING } from '@/constants/motion';
import { useIsMotionReduced } from '@/providers/MotionProvider';
import { useTheme } from '@/providers/ThemeProvider';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/**
 * The native switch is under 44 points high and moves before its value is saved, so it would
 * snap back during a write or a permission prompt. This one moves only with `isOn`.
 */
export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const thumbStyle = useAnimatedStyle(() => {
    const offset = isOn ? THUMB_TRAVEL : 0;
    return {
      transform: [{ translateX: isMotionReduced ? offset : withTiming(offset, FADE_TIMING) }],
    };
  });

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      className="justify-center"
      onPress={() => onChange(!isOn)}
    >
      <View
        className="w-[52px] rounded-full p-[3px]"
        style={{ backgroundColor: isOn ? colors.primary : colors.neutralFill }}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[26px] w-[26px] rounded-full bg-onGradient" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
