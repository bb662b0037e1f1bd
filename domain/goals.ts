import { replaceById } from '@/domain/collections';
import type { CommandContext } from '@/domain/command';
import { MAX_GOALS_PER_ROLE } from '@/domain/limits';
import {
  findReview,
  getSortedRoles,
  getWeekGoals,
  groupGoalsByRole,
  requireGoal,
  requireRole,
} from '@/domain/lookups';
import { parseRecord, RuleViolation } from '@/domain/ruleViolation';
import {
  type AppDocument,
  type Completion,
  type Goal,
  type GoalInput,
  goalSchema,
  type NewGoal,
  type Role,
} from '@/domain/schemas';
import { getWeekAt, getWeekIndex } from '@/domain/weeks';

export function assertWeekEditable(document: AppDocument, weekIndex: number): void {
  if (findReview(document, weekIndex)) throw new RuleViolation('weekReviewed', { weekIndex });
}

export function countRoleGoals(goals: { roleId: string }[], roleId: string): number {
  return goals.filter((goal) => goal.roleId === roleId).length;
}

/** Tells whether `weekGoals`, the goals of one week, leave no room for `roleId`. */
export function isRoleAtGoalLimit(weekGoals: { roleId: string }[], roleId: string): boolean {
  return countRoleGoals(weekGoals, roleId) >= MAX_GOALS_PER_ROLE;
}

/** Pairs each of `goals` with its role, in the user's role order. Includes archived roles. */
export function listGoalsInRoleOrder(
  document: AppDocument,
  goals: Goal[],
): { goal: Goal; role: Role }[] {
  return groupGoalsByRole(getSortedRoles(document), goals).flatMap(({ role, roleGoals }) =>
    roleGoals.map((goal) => ({ goal, role })),
  );
}

function assertBelowGoalLimit(role: Role, weekGoals: { roleId: string }[]): void {
  if (isRoleAtGoalLimit(weekGoals, role.id)) {
    throw new RuleViolation('goalLimit', { roleName: role.name });
  }
}

export function assertRoleAcceptsGoal(
  document: AppDocument,
  roleId: string,
  weekGoals: { roleId: string }[],
): void {
  const role = requireRole(document, roleId);
  if (role.archived) throw new RuleViolation('roleArchived', { roleName: role.name });
  assertBelowGoalLimit(role, weekGoals);
}

/** Returns the editable fields as stored: a blank note and an empty `plannedDays` are absent. */
export function normalizeGoalInput(goal: GoalInput): GoalInput {
  const { roleId, title, note, targetCount, plannedDays } = goal;
  return {
    roleId,
    title,
    note: note?.trim() || undefined,
    targetCount,
    plannedDays: plannedDays?.length ? [...new Set(plannedDays)].sort() : undefined,
  };
}

function parseGoal(goal: Goal): Goal {
  return parseRecord(goalSchema, { ...goal, ...normalizeGoalInput(goal) });
}

export function addGoal(
  document: AppDocument,
  { weekIndex, ...newGoal }: NewGoal & { weekIndex: number },
  context: CommandContext,
): AppDocument {
  const goal = parseGoal({
    ...newGoal,
    id: context.createId(),
    weekStartDate: getWeekAt(document.profile, weekIndex).startDate,
    outcome: 'open',
    createdAt: context.now,
  });
  assertWeekEditable(document, weekIndex);
  assertRoleAcceptsGoal(document, goal.roleId, getWeekGoals(document, weekIndex));
  return { ...document, goals: [...document.goals, goal] };
}

export function updateGoal(
  document: AppDocument,
  { goalId, ...input }: GoalInput & { goalId: string },
): AppDocument {
  const goal = requireGoal(document, goalId);
  const weekIndex = getWeekIndex(goal.weekStartDate);
  assertWeekEditable(document, weekIndex);
  if (input.roleId !== goal.roleId) {
    assertRoleAcceptsGoal(document, input.roleId, getWeekGoals(document, weekIndex));
  }
  return { ...document, goals: replaceById(document.goals, parseGoal({ ...goal, ...input })) };
}

/** Removes the goal and its completions. */
export function deleteGoal(document: AppDocument, goalId: string): AppDocument {
  const goal = requireGoal(document, goalId);
  assertWeekEditable(document, getWeekIndex(goal.weekStartDate));
  return {
    ...document,
    goals: document.goals.filter((candidate) => candidate !== goal),
    completions: document.completions.filter((completion) => completion.goalId !== goalId),
  };
}

export interface GoalWithCompletions {
  goal: Goal;
  /** Index in `goals`, which orders goals that have the same `createdAt`. */
  goalIndex: number;
  completions: Completion[];
}

/** Returns everything that `deleteGoal` removes, as input for `restoreGoal`. */
export function getGoalWithCompletions(document: AppDocument, goalId: string): GoalWithCompletions {
  const goal = requireGoal(document, goalId);
  return {
    goal,
    goalIndex: document.goals.lastIndexOf(goal),
    completions: document.completions.filter((completion) => completion.goalId === goalId),
  };
}

/** Reverts `deleteGoal`, within the goal limit. An archived role also gets its goal back. */
export function restoreGoal(
  document: AppDocument,
  { goal, goalIndex, completions }: GoalWithCompletions,
): AppDocument {
  if (document.goals.some((candidate) => candidate.id === goal.id)) return document;
  const weekIndex = getWeekIndex(goal.weekStartDate);
  assertWeekEditable(document, weekIndex);
  assertBelowGoalLimit(requireRole(document, goal.roleId), getWeekGoals(document, weekIndex));

  const goals = document.goals.slice();
  goals.splice(goalIndex, 0, goal);
  return { ...document, goals, completions: document.completions.concat(completions) };
}
