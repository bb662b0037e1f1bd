import { groupBy } from 'es-toolkit/array/groupBy';
import { memoize } from 'es-toolkit/function/memoize';
import { once } from 'es-toolkit/function/once';

import { memoizeByReference, sortByCreation } from '@/domain/collections';
import { addCalendarDays, type LocalDate } from '@/domain/dates';
import { RuleViolation } from '@/domain/ruleViolation';
import type { AppDocument, Completion, Goal, Review, Role } from '@/domain/schemas';
import { getWeekIndex } from '@/domain/weeks';

// Each index is built once for each version of its collection, and returns stable references.

const NO_DATES: LocalDate[] = [];
/** Covers Today and the 26 weeks of Progress. Any value gives the same results. */
const RECENT_DAY_COUNT = 210;

function groupDatesByGoalId(completions: Completion[]): Map<string, LocalDate[]> {
  const datesByGoalId = new Map<string, LocalDate[]>();
  completions.forEach(({ goalId, date }) => {
    const dates = datesByGoalId.get(goalId);
    if (dates) dates.push(date);
    else datesByGoalId.set(goalId, [date]);
  });
  return datesByGoalId;
}

/** Launch and check-off need only recent goals, so the whole history is indexed on demand. */
const indexCompletionsByGoal = memoizeByReference((completions: Completion[]) => {
  const lastDate = completions.at(-1)?.date;
  const cutoffDate = lastDate ? addCalendarDays(lastDate, -RECENT_DAY_COUNT) : '';
  const recentIndex = groupDatesByGoalId(completions.filter(({ date }) => date >= cutoffDate));
  const getFullIndex = once(() => groupDatesByGoalId(completions));
  // A completion is dated at most 1 day before its goal's `weekStartDate`.
  return (goal: Goal): LocalDate[] =>
    (goal.weekStartDate > cutoffDate ? recentIndex : getFullIndex()).get(goal.id) ?? NO_DATES;
});

const collectDates = memoizeByReference(
  (completions: Completion[]) => new Set(completions.map(({ date }) => date)),
);

const indexGoalsByWeek = memoizeByReference((goals: Goal[]) => {
  const goalsByStartDate = groupBy(goals, (goal) => goal.weekStartDate);
  const startDatesByWeek = groupBy(Object.keys(goalsByStartDate), getWeekIndex);
  return memoize((weekIndex: number): Goal[] =>
    sortByCreation(
      (startDatesByWeek[weekIndex] ?? []).flatMap((date) => goalsByStartDate[date] ?? []),
    ),
  );
});

const indexReviewsByWeek = memoizeByReference(
  (reviews: Review[]) =>
    new Map(reviews.map((review) => [getWeekIndex(review.weekStartDate), review])),
);

const sortRoles = memoizeByReference((roles: Role[]) => {
  const all = [...roles].sort((first, second) => first.order - second.order);
  return { all, active: all.filter((role) => !role.archived) };
});

export function getCompletionDates(document: AppDocument, goal: Goal): LocalDate[] {
  return indexCompletionsByGoal(document.completions)(goal);
}

/** Returns every date with at least one completion. */
export function getActiveDates(document: AppDocument): ReadonlySet<LocalDate> {
  return collectDates(document.completions);
}

/** Returns the goals of one week in creation order, including those of archived roles. */
export function getWeekGoals(document: AppDocument, weekIndex: number): Goal[] {
  return indexGoalsByWeek(document.goals)(weekIndex);
}

export function getRoleWeekGoals(document: AppDocument, roleId: string, weekIndex: number): Goal[] {
  return getWeekGoals(document, weekIndex).filter((goal) => goal.roleId === roleId);
}

/** Returns the goals of one week without those of archived roles. */
export function getActiveWeekGoals(document: AppDocument, weekIndex: number): Goal[] {
  return getActiveRoles(document).flatMap((role) => getRoleWeekGoals(document, role.id, weekIndex));
}

export function findReview(document: AppDocument, weekIndex: number): Review | undefined {
  return indexReviewsByWeek(document.reviews).get(weekIndex);
}

/** Returns active and archived roles in the user's order. */
export function getSortedRoles(document: AppDocument): Role[] {
  return sortRoles(document.roles).all;
}

export function getActiveRoles(document: AppDocument): Role[] {
  return sortRoles(document.roles).active;
}

export function findRole(document: AppDocument, roleId: string): Role | undefined {
  return document.roles.find((role) => role.id === roleId);
}

export function requireRole(document: AppDocument, roleId: string): Role {
  const role = findRole(document, roleId);
  if (!role) throw new RuleViolation('roleNotFound', { roleId });
  return role;
}

export function requireGoal(document: AppDocument, goalId: string): Goal {
  // Searches from the end, where the recent goals are.
  const goal = document.goals.findLast((candidate) => candidate.id === goalId);
  if (!goal) throw new RuleViolation('goalNotFound', { goalId });
  return goal;
}

/** Pairs each of `roles`, in order, with its share of `goals`. */
export function groupGoalsByRole<Item extends { roleId: string }>(
  roles: Role[],
  goals: Item[],
): { role: Role; roleGoals: Item[] }[] {
  return roles.map((role) => ({
    role,
    roleGoals: goals.filter((goal) => goal.roleId === role.id),
  }));
}
