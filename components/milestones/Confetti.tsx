import { random } from 'es-toolkit/math/random';
import { range } from 'es-toolkit/math/range';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { CONFETTI_COLORS } from '@/constants/milestones';

const PIECE_COUNT = 60;
const FALL_DURATION_MS = 2200;
/** Keeps a rotated piece out of sight at both ends of its fall. */
const OFFSCREEN_MARGIN = 20;

interface Piece {
  /** A fraction of the screen's width. */
  x: number;
  /** The fractions of the animation at which the piece enters and leaves the screen. */
  start: number;
  end: number;
  sway: number;
  turnCount: number;
  shape: { width: number; height: number; borderRadius: number; backgroundColor?: string };
}

function createPiece(index: number): Piece {
  const start = random(0, 0.35);
  return {
    x: (index + random(0, 1)) / PIECE_COUNT,
    start,
    end: start + random(0.5, 0.65),
    sway: random(-28, 28),
    turnCount: random(-2, 2),
    shape: {
      width: random(6, 10),
      height: random(9, 16),
      borderRadius: 2,
      backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
    },
  };
}

interface FallingPieceProps {
  piece: Piece;
  progress: SharedValue<number>;
}

function FallingPiece({ piece, progress }: FallingPieceProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { x, start, end, sway, turnCount, shape } = piece;
  const animatedStyle = useAnimatedStyle(() => {
    const fall = interpolate(progress.get(), [start, end], [0, 1], 'clamp');
    return {
      opacity: interpolate(fall, [0, 0.8, 1], [1, 1, 0]),
      transform: [
        { translateX: x * width + sway * Math.sin(2 * Math.PI * fall) },
        // The exponent accelerates the fall.
        { translateY: fall ** 1.4 * (height + OFFSCREEN_MARGIN) - OFFSCREEN_MARGIN },
        { rotate: `${360 * turnCount * fall}deg` },
        { scaleY: 0.7 + 0.3 * Math.cos(6 * Math.PI * fall) },
      ],
    };
  });
  return <Animated.View style={[{ position: 'absolute' }, shape, animatedStyle]} />;
}

/** Falls once on mount, across its parent. The caller omits it under reduce-motion. */
export function Confetti(): ReactElement {
  const [pieces] = useState(() => range(PIECE_COUNT).map(createPiece));
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: FALL_DURATION_MS,
        easing: Easing.linear,
        // The default follows the system setting as it was at launch.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  return (
    <View testID="confetti" className="pointer-events-none absolute inset-0">
      {pieces.map((piece) => (
        <FallingPiece key={piece.x} piece={piece} progress={progress} />
      ))}
    </View>
  );
}
