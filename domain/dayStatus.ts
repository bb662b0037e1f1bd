import { countDaysBetween, getWeekday, type LocalDate } from '@/domain/dates';
import { countCompletions, isGoalComplete } from '@/domain/goalProgress';
import { getActiveDates, getActiveWeekGoals, getCompletionDates } from '@/domain/lookups';
import type { AppDocument, Goal } from '@/domain/schemas';
import { getWeekOfDate, type Week } from '@/domain/weeks';

export interface GoalDayStatus {
  completedCount: number;
  isComplete: boolean;
  isChecked: boolean;
  /** Unchecked, and the remaining count is at least the number of days left, today included. */
  isDue: boolean;
  /** Incomplete, unchecked, and today's weekday is in `plannedDays`. */
  isPlanned: boolean;
}

export function getGoalDayStatus(
  document: AppDocument,
  goal: Goal,
  week: Week,
  today: LocalDate,
): GoalDayStatus {
  const completedCount = countCompletions(document, goal);
  const isComplete = isGoalComplete(document, goal);
  const isChecked = getCompletionDates(document, goal).includes(today);
  const remainingDayCount = countDaysBetween(today, week.endDate) + 1;
  const isPlannedWeekday = goal.plannedDays?.includes(getWeekday(today)) ?? false;
  return {
    completedCount,
    isComplete,
    isChecked,
    isDue: !isChecked && goal.targetCount - completedCount >= remainingDayCount,
    isPlanned: !isChecked && !isComplete && isPlannedWeekday,
  };
}

export interface DayFocus {
  kind: 'weekComplete' | 'planned' | 'due' | 'dayComplete' | 'restDay' | 'open';
  /** The number of goals that `kind` refers to. */
  goalCount: number;
}

/** Summarizes what is left today across the goals of active roles. The first match wins. */
export function getDayFocus(document: AppDocument, today: LocalDate): DayFocus {
  const week = getWeekOfDate(document.profile, today);
  const goals = getActiveWeekGoals(document, week.index);
  if (goals.length === 0) return { kind: 'restDay', goalCount: 0 };

  const incompleteGoals = goals
    .map((goal) => ({ goal, ...getGoalDayStatus(document, goal, week, today) }))
    .filter((status) => !status.isComplete);
  if (incompleteGoals.length === 0) return { kind: 'weekComplete', goalCount: 0 };

  const plannedCount = incompleteGoals.filter((status) => status.isPlanned).length;
  if (plannedCount > 0) return { kind: 'planned', goalCount: plannedCount };

  const dueCount = incompleteGoals.filter((status) => status.isDue).length;
  if (dueCount > 0) return { kind: 'due', goalCount: dueCount };

  const openCount = incompleteGoals.filter(
    ({ goal, isChecked }) => !isChecked && !goal.plannedDays?.length,
  ).length;
  if (openCount > 0) return { kind: 'open', goalCount: openCount };

  return { kind: getActiveDates(document).has(today) ? 'dayComplete' : 'restDay', goalCount: 0 };
}
