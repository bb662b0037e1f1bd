import { GoalSheet } from '@/components/goals/GoalSheet';
import { useConfirm } from '@/components/overlays/useConfirm';
import { countCompletions } from '@/domain/goalProgress';
import { getGoalWithCompletions } from '@/domain/goals';
import { getWeekGoals } from '@/domain/lookups';
import type { Goal } from '@/domain/schemas';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';
import { useAppStore } from '@/providers/StoreProvider';
import type { WriteResult } from '@/store/writer';

interface GoalEditor {
  openNewGoal: (roleId: string) => void;
  openGoal: (goal: Goal) => void;
}

/** Opens the goal sheet for the stored goals of the week at `weekIndex`. */
export function useGoalEditor(weekIndex: number): GoalEditor {
  const { state, actions } = useAppStore();
  const openOverlay = useOpenOverlay();
  const confirm = useConfirm();

  function getOtherGoals(goalId?: string): Goal[] {
    return getWeekGoals(state.getState().document, weekIndex).filter(({ id }) => id !== goalId);
  }

  async function deleteWithUndo(goal: Goal): Promise<WriteResult> {
    const count = countCompletions(state.getState().document, goal);
    const isConfirmed =
      count === 0 ||
      (await confirm({
        title: translate('goals.deleteTitle'),
        message: translate('goals.deleteMessage', { title: goal.title, count }),
        confirmLabel: translate('common.delete'),
        isDestructive: true,
      }));
    if (!isConfirmed) return { ok: false };

    const result = await actions.deleteGoal(goal.id);
    if (result.ok) {
      const deleted = getGoalWithCompletions(result.previous, goal.id);
      actions.showToast({
        message: translate('goals.deleted'),
        action: { label: translate('common.undo'), onPress: () => actions.restoreGoal(deleted) },
      });
    }
    return result;
  }

  return {
    openNewGoal: (roleId) =>
      openOverlay(
        <GoalSheet
          goal={{ roleId }}
          otherGoals={getOtherGoals()}
          onSave={(input) => actions.addGoal({ ...input, weekIndex })}
        />,
      ),
    openGoal: (goal) =>
      openOverlay(
        <GoalSheet
          goal={goal}
          otherGoals={getOtherGoals(goal.id)}
          onSave={(input) => actions.updateGoal({ ...input, goalId: goal.id })}
          onDelete={() => deleteWithUndo(goal)}
        />,
      ),
  };
}
