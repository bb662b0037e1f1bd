import { GoalSheet } from '@/components/goals/GoalSheet';
import { useGoalEditor } from '@/components/goals/useGoalEditor';
import { isStoredGoal, type PlannedGoal, type ReviewPlan } from '@/domain/reviewPlan';
import type { NewGoal } from '@/domain/schemas';
import { useActions } from '@/hooks/useAppState';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';
import type { WriteResult } from '@/store/writer';

interface ReviewPlanEditor {
  openNewGoal: (roleId: string) => void;
  openGoal: (goal: PlannedGoal) => void;
  /** Removes a drafted goal and offers Undo. */
  removeGoal: (draftGoal: NewGoal) => Promise<WriteResult>;
}

/** Opens the goal sheet for `plan`. `weekIndex` is the reviewed week, which owns the draft. */
export function useReviewPlanEditor(weekIndex: number, plan: ReviewPlan): ReviewPlanEditor {
  const { addDraftGoal, updateDraftGoal, removeDraftGoal, restoreDraftGoal, showToast } =
    useActions();
  const openOverlay = useOpenOverlay();
  const storedGoalEditor = useGoalEditor(plan.week.index);

  function openNewGoal(roleId: string): void {
    openOverlay(
      <GoalSheet
        goal={{ roleId }}
        otherGoals={plan.plannedGoals}
        onSave={(draftGoal) => addDraftGoal({ weekIndex, draftGoal })}
      />,
    );
  }

  async function removeGoal(draftGoal: NewGoal): Promise<WriteResult> {
    const result = await removeDraftGoal({ weekIndex, draftGoal });
    if (result.ok) {
      showToast({
        message: translate('review.plan.removed'),
        action: {
          label: translate('common.undo'),
          onPress: () => restoreDraftGoal({ weekIndex, draftGoal }),
        },
      });
    }
    return result;
  }

  function openGoal(goal: PlannedGoal): void {
    if (isStoredGoal(goal)) {
      storedGoalEditor.openGoal(goal);
      return;
    }
    openOverlay(
      <GoalSheet
        goal={goal}
        otherGoals={plan.plannedGoals.filter((other) => other !== goal)}
        onSave={(input) => updateDraftGoal({ weekIndex, draftGoal: goal, input })}
        onDelete={() => removeGoal(goal)}
      />,
    );
  }

  return { openNewGoal, openGoal, removeGoal };
}
