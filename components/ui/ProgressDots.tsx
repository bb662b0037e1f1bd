import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useEasedValue } from '@/hooks/useEasedValue';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

const AnimatedRect = Animated.createAnimatedComponent(Rect);
const DOT_SIZE = 8;
const DOT_PITCH = 14;
const STRETCH_WIDTH = 16;

function Dot({ index, stepIndex }: { index: number; stepIndex: number }): ReactElement {
  const { colors } = useTheme();
  const { value: position, opacity } = useEasedValue(stepIndex);
  const rectProps = useAnimatedProps(() => {
    const distance = index - position.get();
    return {
      x: index * DOT_PITCH + STRETCH_WIDTH * Math.min(Math.max(distance, 0), 1),
      width: DOT_SIZE + STRETCH_WIDTH * Math.max(1 - Math.abs(distance), 0),
      fillOpacity: opacity.get() * (distance > 0.5 ? 0.45 : 1),
    };
  });
  const fill = index <= stepIndex ? colors.primary : colors.neutralFill;
  return <AnimatedRect height={DOT_SIZE} rx={DOT_SIZE / 2} fill={fill} animatedProps={rectProps} />;
}

interface ProgressDotsProps {
  stepIndex: number;
  stepCount: number;
}

export function ProgressDots({ stepIndex, stepCount }: ProgressDotsProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={translate('common.stepProgress', { step: stepIndex + 1, stepCount })}
    >
      <Svg width={(stepCount - 1) * DOT_PITCH + DOT_SIZE + STRETCH_WIDTH} height={DOT_SIZE}>
        {range(stepCount).map((index) => (
          <Dot key={index} index={index} stepIndex={stepIndex} />
        ))}
      </Svg>
    </View>
  );
}
