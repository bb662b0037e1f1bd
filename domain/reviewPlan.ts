import { difference } from 'es-toolkit/array/difference';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { LocalDate } from '@/domain/dates';
import { countRoleGoals, normalizeGoalInput } from '@/domain/goals';
import { MAX_GOALS_PER_ROLE } from '@/domain/limits';
import { findRole, getActiveWeekGoals, getWeekGoals } from '@/domain/lookups';
import { getPlanningWeek } from '@/domain/reviewSchedule';
import type { AppDocument, Goal, NewGoal, ReviewDraft } from '@/domain/schemas';
import { isEqualIgnoringCase } from '@/domain/text';
import { getWeekIndex, type Week } from '@/domain/weeks';

/** A goal of the planning week: already stored, or part of the review's draft. */
export type PlannedGoal = Goal | NewGoal;

/** A goal of the reviewed week, a planned goal, or the pair when one continues the other. */
export type ReviewPlanEntry = { roleId: string } & (
  | { sourceGoal: Goal; plannedGoal: undefined }
  | { sourceGoal: Goal; plannedGoal: PlannedGoal }
  | { sourceGoal: undefined; plannedGoal: PlannedGoal }
);

export interface ReviewPlan {
  week: Week;
  /** The drafted goals that saving the review adds to `week`. */
  draftGoals: NewGoal[];
  /** The stored goals of `week` and `draftGoals`. These count toward the goal limit. */
  plannedGoals: PlannedGoal[];
  entries: ReviewPlanEntry[];
}

export function isStoredGoal(goal: PlannedGoal): goal is Goal {
  return 'id' in goal;
}

/** Falls back to role and title, which also matches a copy of a copy and a retyped goal. */
function findSourceGoal(sourceGoals: Goal[], goal: PlannedGoal): Goal | undefined {
  return (
    sourceGoals.find(({ id }) => id === goal.copiedFromId) ??
    sourceGoals.find(
      ({ roleId, title }) => roleId === goal.roleId && isEqualIgnoringCase(title, goal.title),
    )
  );
}

function buildEntries(sourceGoals: Goal[], plannedGoals: PlannedGoal[]): ReviewPlanEntry[] {
  const sourceEntries = sourceGoals.map((sourceGoal) => {
    const plannedGoal = plannedGoals.find(
      (goal) => findSourceGoal(sourceGoals, goal) === sourceGoal,
    );
    return plannedGoal
      ? { roleId: plannedGoal.roleId, sourceGoal, plannedGoal }
      : { roleId: sourceGoal.roleId, sourceGoal, plannedGoal };
  });
  const pairedGoals = sourceEntries.flatMap((entry) => entry.plannedGoal ?? []);
  const otherEntries = difference(plannedGoals, pairedGoals).map((plannedGoal) => ({
    roleId: plannedGoal.roleId,
    sourceGoal: undefined,
    plannedGoal,
  }));
  return [...sourceEntries, ...otherEntries];
}

/** Combines `draft` with the stored plan, which can change while the review is closed. */
export function getReviewPlan(
  document: AppDocument,
  draft: ReviewDraft,
  today: LocalDate,
): ReviewPlan {
  const reviewedWeekIndex = getWeekIndex(draft.weekStartDate);
  const week = getPlanningWeek(document, reviewedWeekIndex, today);
  const sourceGoals = getWeekGoals(document, reviewedWeekIndex);
  const storedGoals = getActiveWeekGoals(document, week.index);
  // A drafted copy that differs from the stored one holds the user's edits, so it stays.
  const isAlreadyStored = (draftGoal: NewGoal): boolean =>
    draftGoal.copiedFromId !== undefined &&
    storedGoals.some((goal) => isEqual(normalizeGoalInput(goal), normalizeGoalInput(draftGoal)));
  const hasActiveRole = ({ roleId }: { roleId: string }): boolean =>
    findRole(document, roleId)?.archived === false;

  const draftGoals = draft.newGoals.filter((goal) => hasActiveRole(goal) && !isAlreadyStored(goal));
  const plannedGoals = [...storedGoals, ...draftGoals];
  const entries = buildEntries(sourceGoals, plannedGoals).filter(hasActiveRole);
  return { week, draftGoals, plannedGoals, entries };
}

/** Returns how many goals `roleId` has above the limit, after the stored plan gained goals. */
export function countExcessGoals({ plannedGoals }: ReviewPlan, roleId: string): number {
  return Math.max(countRoleGoals(plannedGoals, roleId) - MAX_GOALS_PER_ROLE, 0);
}
