import { noop } from 'es-toolkit/function/noop';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { CheckBurst } from '@/components/today/CheckBurst';
import { CheckCircle } from '@/components/today/CheckCircle';
import type { Goal } from '@/domain/schemas';
import { useCheckOff } from '@/hooks/useCheckOff';
import { useExclusivePress } from '@/hooks/useExclusivePress';
import { translate } from '@/i18n/translate';
import { useIsMotionReduced } from '@/providers/MotionProvider';

const LONG_PRESS_DURATION_MS = 500;
/** A longer press is not a tap, so releasing the long press does not check the goal again. */
const MAX_TAP_DURATION_MS = 430;

interface CheckButtonProps {
  goal: Goal;
  color: string;
  completedCount: number;
  isChecked: boolean;
}

/** A tap adds today's completion and a long press removes it. A scroll cancels both. */
export function CheckButton({
  goal,
  color,
  completedCount,
  isChecked,
}: CheckButtonProps): ReactElement {
  const { burst, checkToday, undoToday } = useCheckOff(goal);
  const handleTap = useExclusivePress(checkToday);
  const isMotionReduced = useIsMotionReduced();
  const [isPressed, setIsPressed] = useState(false);

  const longPress = Gesture.LongPress()
    .withTestId(`goal-undo-${goal.id}`)
    .minDuration(LONG_PRESS_DURATION_MS)
    .runOnJS(true)
    .onStart(() => void undoToday());

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <View collapsable={false}>
        {burst && !isMotionReduced && (
          <CheckBurst key={burst.sequence} color={color} isLarge={burst.isLarge} />
        )}
        <Pressable
          testID={`goal-check-${goal.id}`}
          role="checkbox"
          aria-checked={isChecked}
          aria-label={translate('today.checkLabel', {
            title: goal.title,
            completedCount,
            targetCount: goal.targetCount,
          })}
          accessibilityActions={
            isChecked ? [{ name: 'undo', label: translate('today.undoAction') }] : []
          }
          onAccessibilityAction={undoToday}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          onPress={handleTap}
          delayLongPress={MAX_TAP_DURATION_MS}
          onLongPress={noop}
        >
          <CheckCircle color={color} isChecked={isChecked} isPressed={isPressed} />
        </Pressable>
      </View>
    </GestureDetector>
  );
}
