import { uniqBy } from 'es-toolkit/array/uniqBy';

import { sortByCreation } from '@/domain/collections';
import type { CommandContext } from '@/domain/command';
import type { LocalDate } from '@/domain/dates';
import { countCompletions } from '@/domain/goalProgress';
import { addGoal, deleteGoal } from '@/domain/goals';
import { findReview, getActiveRoles, getActiveWeekGoals } from '@/domain/lookups';
import { RuleViolation } from '@/domain/ruleViolation';
import type { AppDocument, Goal, NewGoal } from '@/domain/schemas';
import { foldCase } from '@/domain/text';
import { getStartDate, getWeekIndex, getWeekOfDate } from '@/domain/weeks';

const RECENT_GOAL_COUNT = 4;

export function copyGoal({ id, roleId, title, note, targetCount, plannedDays }: Goal): NewGoal {
  return { roleId, title, note, targetCount, plannedDays, copiedFromId: id };
}

export function addGoals(
  document: AppDocument,
  { weekIndex, newGoals }: { weekIndex: number; newGoals: NewGoal[] },
  context: CommandContext,
): AppDocument {
  let nextDocument = document;
  for (const newGoal of newGoals) {
    nextDocument = addGoal(nextDocument, { ...newGoal, weekIndex }, context);
  }
  return nextDocument;
}

/** Returns the index of the latest week before `weekIndex` in which an active role has a goal. */
function findLatestPlannedWeekIndex(document: AppDocument, weekIndex: number): number | undefined {
  const activeRoleIds = new Set(getActiveRoles(document).map((role) => role.id));
  const earliestStartDate = getStartDate(weekIndex, 'sun');
  let latestStartDate = '';
  for (const { weekStartDate, roleId } of document.goals) {
    const isLater = weekStartDate > latestStartDate && weekStartDate < earliestStartDate;
    if (isLater && activeRoleIds.has(roleId)) latestStartDate = weekStartDate;
  }
  return latestStartDate === '' ? undefined : getWeekIndex(latestStartDate);
}

/** Returns the goals that `repeatLastWeek` copies: none unless the week is empty and open. */
export function getRepeatableGoals(
  document: AppDocument,
  weekIndex: number,
  today: LocalDate,
): Goal[] {
  const isPast = weekIndex < getWeekOfDate(document.profile, today).index;
  const hasGoals = getActiveWeekGoals(document, weekIndex).length > 0;
  if (isPast || hasGoals || findReview(document, weekIndex)) return [];

  const sourceWeekIndex = findLatestPlannedWeekIndex(document, weekIndex);
  if (sourceWeekIndex === undefined) return [];
  return getActiveWeekGoals(document, sourceWeekIndex).filter((goal) => goal.outcome !== 'dropped');
}

export function repeatLastWeek(
  document: AppDocument,
  weekIndex: number,
  context: CommandContext,
): AppDocument {
  if (getActiveWeekGoals(document, weekIndex).length > 0) throw new RuleViolation('weekNotEmpty');
  const goals = getRepeatableGoals(document, weekIndex, context.today);
  if (goals.length === 0) throw new RuleViolation('nothingToRepeat');
  return addGoals(document, { weekIndex, newGoals: goals.map(copyGoal) }, context);
}

/** Deletes those of `goalIds` that still exist and have no completion. */
export function deleteUnstartedGoals(document: AppDocument, goalIds: string[]): AppDocument {
  return document.goals
    .filter((goal) => goalIds.includes(goal.id) && countCompletions(document, goal) === 0)
    .reduce((nextDocument, goal) => deleteGoal(nextDocument, goal.id), document);
}

/** Returns the role's latest goals with distinct titles, newest first, minus `excludedTitles`. */
export function getRecentGoals(
  document: AppDocument,
  roleId: string,
  excludedTitles: string[],
): Goal[] {
  const excluded = excludedTitles.map(foldCase);
  const roleGoals = sortByCreation(
    document.goals.filter((goal) => goal.roleId === roleId),
  ).reverse();
  return uniqBy(roleGoals, (goal) => foldCase(goal.title))
    .filter((goal) => !excluded.includes(foldCase(goal.title)))
    .slice(0, RECENT_GOAL_COUNT);
}
