import { sortBy } from 'es-toolkit/array/sortBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { CommandContext } from '@/domain/command';
import type { LocalDate } from '@/domain/dates';
import { assertRoleAcceptsGoal, isRoleAtGoalLimit } from '@/domain/goals';
import { requireGoal } from '@/domain/lookups';
import { copyGoal } from '@/domain/planning';
import { getReviewPlan, type ReviewPlan } from '@/domain/reviewPlan';
import { getDraftOutcome, getReviewDraft, updateReviewDraft } from '@/domain/reviews';
import { RuleViolation } from '@/domain/ruleViolation';
import type { AppDocument, Goal, GoalInput, NewGoal } from '@/domain/schemas';

// In every command `weekIndex` is the reviewed week, which owns the draft.

interface DraftGoalInput {
  weekIndex: number;
  draftGoal: NewGoal;
}

function getPlan(document: AppDocument, weekIndex: number, today: LocalDate): ReviewPlan {
  return getReviewPlan(document, getReviewDraft(document, weekIndex), today);
}

function getUncopiedGoals({ entries }: ReviewPlan): Goal[] {
  return entries.flatMap(({ sourceGoal, plannedGoal }) =>
    sourceGoal && !plannedGoal ? sourceGoal : [],
  );
}

/** Matches by value: a drafted goal has no id, and an earlier queued write can shift its index. */
function findDraftGoal(newGoals: NewGoal[], draftGoal: NewGoal): NewGoal | undefined {
  return newGoals.find((candidate) => isEqual(candidate, draftGoal));
}

export function addDraftGoal(
  document: AppDocument,
  { weekIndex, draftGoal }: DraftGoalInput,
  context: CommandContext,
): AppDocument {
  const { plannedGoals } = getPlan(document, weekIndex, context.today);
  assertRoleAcceptsGoal(document, draftGoal.roleId, plannedGoals);
  const newGoals = [...getReviewDraft(document, weekIndex).newGoals, draftGoal];
  return updateReviewDraft(document, { weekIndex, newGoals }, context);
}

export function updateDraftGoal(
  document: AppDocument,
  { weekIndex, draftGoal, input }: DraftGoalInput & { input: GoalInput },
  context: CommandContext,
): AppDocument {
  const { draftGoals, plannedGoals } = getPlan(document, weekIndex, context.today);
  const currentGoal = findDraftGoal(draftGoals, draftGoal);
  if (!currentGoal) throw new RuleViolation('goalNotFound');
  if (input.roleId !== currentGoal.roleId) {
    assertRoleAcceptsGoal(document, input.roleId, plannedGoals);
  }
  const newGoals = getReviewDraft(document, weekIndex).newGoals.map((goal) =>
    goal === currentGoal ? { ...goal, ...input } : goal,
  );
  return updateReviewDraft(document, { weekIndex, newGoals }, context);
}

/** Removes `draftGoal` from the draft. An absent goal makes this a no-op. */
export function removeDraftGoal(
  document: AppDocument,
  { weekIndex, draftGoal }: DraftGoalInput,
  context: CommandContext,
): AppDocument {
  const draft = getReviewDraft(document, weekIndex);
  const currentGoal = findDraftGoal(draft.newGoals, draftGoal);
  if (!currentGoal) return document;
  const newGoals = draft.newGoals.filter((goal) => goal !== currentGoal);
  return updateReviewDraft(document, { weekIndex, newGoals }, context);
}

/** Reverts `removeDraftGoal`, within the goal limit. An identical copy makes this a no-op. */
export function restoreDraftGoal(
  document: AppDocument,
  { weekIndex, draftGoal }: DraftGoalInput,
  context: CommandContext,
): AppDocument {
  const { newGoals } = getReviewDraft(document, weekIndex);
  if (draftGoal.copiedFromId && findDraftGoal(newGoals, draftGoal)) return document;
  return addDraftGoal(document, { weekIndex, draftGoal }, context);
}

/** Drafts a copy of a goal of the reviewed week. An existing copy makes this a no-op. */
export function copyGoalToDraft(
  document: AppDocument,
  { weekIndex, goalId }: { weekIndex: number; goalId: string },
  context: CommandContext,
): AppDocument {
  const goal = requireGoal(document, goalId);
  const { entries } = getPlan(document, weekIndex, context.today);
  if (entries.some((entry) => entry.sourceGoal === goal && entry.plannedGoal)) return document;
  return addDraftGoal(document, { weekIndex, draftGoal: copyGoal(goal) }, context);
}

/** Returns the goals that `copyAllGoalsToDraft` copies: not dropped, and unfinished ones first. */
export function getCopyableGoals(
  document: AppDocument,
  weekIndex: number,
  today: LocalDate,
): Goal[] {
  const draft = getReviewDraft(document, weekIndex);
  const plan = getReviewPlan(document, draft, today);
  const candidates = sortBy(
    getUncopiedGoals(plan).filter((goal) => getDraftOutcome(document, draft, goal) !== 'dropped'),
    [(goal) => Number(getDraftOutcome(document, draft, goal) === 'done')],
  );
  const goals: Goal[] = [];
  for (const goal of candidates) {
    if (!isRoleAtGoalLimit([...plan.plannedGoals, ...goals], goal.roleId)) goals.push(goal);
  }
  return goals;
}

export function copyAllGoalsToDraft(
  document: AppDocument,
  weekIndex: number,
  context: CommandContext,
): AppDocument {
  return getCopyableGoals(document, weekIndex, context.today).reduce(
    (nextDocument, goal) => copyGoalToDraft(nextDocument, { weekIndex, goalId: goal.id }, context),
    document,
  );
}
