import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { STONE_COLORS } from '@/constants/theme';

interface StoneMarkProps {
  size: number;
  palette?: keyof typeof STONE_COLORS;
}

/** The app's logo: three stacked stones. */
export function StoneMark({ size, palette = 'onSurface' }: StoneMarkProps): ReactElement {
  const [bottom, middle, top] = STONE_COLORS[palette];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect x={17} y={61} width={66} height={22} rx={11} fill={bottom} />
        <Rect
          x={27}
          y={38}
          width={48}
          height={20}
          rx={10}
          fill={middle}
          transform="rotate(-5 51 48)"
        />
        <Rect
          x={35}
          y={17}
          width={28}
          height={17}
          rx={8.5}
          fill={top}
          transform="rotate(7 49 26)"
        />
      </Svg>
    </View>
  );
}
