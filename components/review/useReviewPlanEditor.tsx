import { GoalSheet } from '@/components/goals/GoalSheet';
import { useGoalEditor } from '@/components/goals/useGoalEditor';
import { isStoredGoal, type PlannedGoal, type ReviewPlan } from '@/domain/reviewPlan';
import { useActions } from '@/hooks/useAppState';
import { useOpenOverlay } from '@/hooks/useOverlay';

interface ReviewPlanEditor {
  openNewGoal: (roleId: string) => void;
  openGoal: (goal: PlannedGoal) => void;
}

/** Opens the goal sheet for `plan`. `weekIndex` is the reviewed week, which owns the draft. */
export function useReviewPlanEditor(weekIndex: number, plan: ReviewPlan): ReviewPlanEditor {
  const { addDraftGoal, updateDraftGoal, removeDraftGoal } = useActions();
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
        onDelete={() => removeDraftGoal({ weekIndex, draftGoal: goal })}
      />,
    );
  }

  return { openNewGoal, openGoal };
}
