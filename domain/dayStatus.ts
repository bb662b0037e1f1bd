import { getWeekday, type LocalDate } from '@/domain/dates';
import { countCompletions, isGoalComplete, isGoalOpen } from '@/domain/goalProgress';
import { getActiveDates, getActiveWeekGoals, getCompletionDates } from '@/domain/lookups';
import type { AppDocument, Goal } from '@/domain/schemas';
import { countRemainingDays, getWeekOfDate, type Week } from '@/domain/weeks';

export interface GoalDayStatus {
  completedCount: number;
  isComplete: boolean;
  isChecked: boolean;
  /** Open, unchecked, and the remaining count is at least the days left, today included. */
  isDue: boolean;
  /** Open, unchecked, and today's weekday is in `plannedDays`. */
  isPlanned: boolean;
}

export function isGoalPlannedOn(goal: Goal, date: LocalDate): boolean {
  return goal.plannedDays?.includes(getWeekday(date)) ?? false;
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
  const isPending = !isChecked && isGoalOpen(document, goal);
  return {
    completedCount,
    isComplete,
    isChecked,
    isDue: isPending && goal.targetCount - completedCount >= countRemainingDays(week, today),
    isPlanned: isPending && isGoalPlannedOn(goal, today),
  };
}

export interface DayFocus {
  kind: 'weekComplete' | 'plannedAndDue' | 'planned' | 'due' | 'dayComplete' | 'restDay' | 'open';
  /** The number of goals that `kind` refers to. For 'plannedAndDue', the planned ones. */
  goalCount: number;
  /** Only for 'plannedAndDue': the number of due goals that are not planned for today. */
  dueCount?: number;
}

/** Summarizes what is left today across the goals of active roles. The first match wins. */
export function getDayFocus(document: AppDocument, today: LocalDate): DayFocus {
  const week = getWeekOfDate(document.profile, today);
  const goals = getActiveWeekGoals(document, week.index);
  if (goals.length === 0) return { kind: 'restDay', goalCount: 0 };

  const statuses = goals.map((goal) => ({
    goal,
    ...getGoalDayStatus(document, goal, week, today),
  }));
  if (statuses.every((status) => status.isComplete)) return { kind: 'weekComplete', goalCount: 0 };

  const plannedCount = statuses.filter((status) => status.isPlanned).length;
  const dueCount = statuses.filter((status) => status.isDue && !status.isPlanned).length;
  if (plannedCount > 0 && dueCount > 0)
    return { kind: 'plannedAndDue', goalCount: plannedCount, dueCount };
  if (plannedCount > 0) return { kind: 'planned', goalCount: plannedCount };
  if (dueCount > 0) return { kind: 'due', goalCount: dueCount };

  const openCount = statuses.filter(
    ({ goal, isChecked }) => !isChecked && isGoalOpen(document, goal) && !goal.plannedDays?.length,
  ).length;
  if (openCount > 0) return { kind: 'open', goalCount: openCount };

  return { kind: getActiveDates(document).has(today) ? 'dayComplete' : 'restDay', goalCount: 0 };
}
