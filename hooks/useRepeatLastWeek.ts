import { getActiveWeekGoals } from '@/domain/lookups';
import { getRepeatableGoals } from '@/domain/planning';
import { useActions, useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

interface RepeatOffer {
  /** The number of goals that would be copied. At 0 the offer is hidden. */
  goalCount: number;
  repeatLastWeek: () => Promise<void>;
}

export function useRepeatLastWeek(weekIndex: number): RepeatOffer {
  const actions = useActions();
  const goalCount = useAppState(
    ({ document, today }) => getRepeatableGoals(document, weekIndex, today).length,
  );

  async function repeatLastWeek(): Promise<void> {
    const result = await actions.repeatLastWeek(weekIndex);
    if (!result.ok) return;
    const goalIds = getActiveWeekGoals(result.next, weekIndex).map((goal) => goal.id);
    actions.showToast({
      message: translate('plan.repeat.done', { count: goalIds.length }),
      action: {
        label: translate('common.undo'),
        onPress: () => actions.deleteUnstartedGoals(goalIds),
      },
    });
  }

  return { goalCount, repeatLastWeek };
}
