import { useState } from 'react';

import { countCompletions } from '@/domain/goalProgress';
import type { Goal } from '@/domain/schemas';
import { useActions, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';
import { useServices } from '@/providers/ServicesProvider';

interface Burst {
  /** Increases with each check-off, to restart the animation. */
  sequence: number;
  isLarge: boolean;
}

interface CheckOff {
  /** Null until a tap has been saved, so nothing plays on mount or after a failed write. */
  burst: Burst | null;
  checkToday: () => Promise<void>;
  undoToday: () => Promise<void>;
}

/** Adds and removes today's completion of `goal`, with its haptics and messages. */
export function useCheckOff(goal: Goal): CheckOff {
  const { addCompletion, removeCompletion, showToast } = useActions();
  const { haptics } = useServices();
  const completionKey = { goalId: goal.id, date: useToday() };
  const [burst, setBurst] = useState<Burst | null>(null);

  async function undoToday(): Promise<void> {
    const result = await removeCompletion(completionKey);
    if (!result.ok || result.next === result.previous) return;
    haptics.playSelection();
    showToast({ message: translate('today.checkRemoved') });
  }

  async function checkToday(): Promise<void> {
    const result = await addCompletion(completionKey);
    if (!result.ok) return;

    const completedCount = countCompletions(result.next, goal);
    if (completedCount === countCompletions(result.previous, goal)) {
      showToast({
        message: translate('today.alreadyChecked'),
        action: { label: translate('common.undo'), onPress: undoToday },
      });
      return;
    }
    const hasReachedTarget = completedCount === goal.targetCount;
    if (hasReachedTarget) haptics.playSuccess();
    else haptics.playImpact();
    setBurst((previous) => ({
      sequence: (previous?.sequence ?? 0) + 1,
      isLarge: hasReachedTarget,
    }));
  }

  return { burst, checkToday, undoToday };
}
