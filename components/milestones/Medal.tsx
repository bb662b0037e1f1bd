import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { MEDAL_STYLES } from '@/constants/milestones';
import type { MilestoneKey } from '@/domain/milestones';
import { useTheme } from '@/providers/ThemeProvider';

const ARC_WIDTH = 3;

interface MedalProps {
  milestoneKey: MilestoneKey;
  size: number;
}

export function Medal({ milestoneKey, size }: MedalProps): ReactElement {
  const { icon, gradient } = MEDAL_STYLES[milestoneKey];
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <LinearGradient
        colors={gradient}
        start={{ x: 0.15, y: 0 }}
        end={{ x: 0.85, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Icon name={icon} size={size / 2} color="onGradient" />
    </View>
  );
}

/** A gray medal whose rim fills as `progress` goes from 0 to 1. */
export function LockedMedal({
  milestoneKey,
  size,
  progress,
}: MedalProps & { progress: number }): ReactElement {
  const { colors } = useTheme();
  const { icon, gradient } = MEDAL_STYLES[milestoneKey];
  const center = size / 2;
  const radius = center - ARC_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  return (
    <View>
      <Svg width={size} height={size}>
        <Circle cx={center} cy={center} r={center} fill={colors.surfaceVariant} />
        {progress > 0 && (
          <Circle
            cx={center}
            cy={center}
            r={radius}
            transform={`rotate(-90 ${center} ${center})`}
            fill="none"
            stroke={gradient[0]}
            strokeWidth={ARC_WIDTH}
            strokeLinecap="round"
            strokeDasharray={[progress * circumference, circumference]}
          />
        )}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon name={icon} size={size / 2} color="neutralFill" />
      </View>
    </View>
  );
}
