import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { getTintColor } from '@/constants/colorUtils';
import { useEasedValue } from '@/hooks/useEasedValue';
import { formatPercentage } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const LARGE_RING_SIZE = 96;

interface ProgressRingProps {
  /** Null for a week without goals. */
  percentage: number | null;
  size?: number;
  isOnGradient?: boolean;
}

export function ProgressRing({
  percentage,
  size = 68,
  isOnGradient = false,
}: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = Math.round(size / 10);
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const halfCircle = `a${radius} ${radius} 0 0 1 0`;

  const { value, opacity } = useEasedValue((percentage ?? 0) / 100);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - value.get()),
    // A round cap would draw a dot at 0%.
    strokeOpacity: value.get() > 0 ? opacity.get() : 0,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={percentage === null ? translate('common.noGoals') : formatPercentage(percentage)}
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size}>
        <Circle
          cx={center}
          cy={center}
          r={radius}
          fill="none"
          stroke={isOnGradient ? getTintColor(colors.onGradient, 0.22) : colors.track}
          strokeWidth={strokeWidth}
        />
        <AnimatedPath
          d={`M${center} ${center - radius} ${halfCircle} ${2 * radius} ${halfCircle} ${-2 * radius}`}
          fill="none"
          stroke={isOnGradient ? colors.onGradient : colors.successFill}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          animatedProps={arcProps}
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text
          variant={size >= LARGE_RING_SIZE ? 'figureLarge' : 'figure'}
          color={isOnGradient ? 'onGradient' : 'text'}
        >
          {formatPercentage(percentage)}
        </Text>
      </View>
    </View>
  );
}
