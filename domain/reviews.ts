import type { CommandContext } from '@/domain/command';
import type { LocalDate } from '@/domain/dates';
import { countCompletions, isGoalComplete, summarizeWeek } from '@/domain/goalProgress';
import { assertWeekEditable } from '@/domain/goals';
import { findReview, getWeekGoals } from '@/domain/lookups';
import { addGoals } from '@/domain/planning';
import { getReviewPlan } from '@/domain/reviewPlan';
import { parseRecord, RuleViolation } from '@/domain/ruleViolation';
import {
  type AppDocument,
  type Goal,
  reflectionInputSchema,
  type ReviewDraft,
  reviewDraftSchema,
  type ReviewOutcome,
  reviewSchema,
} from '@/domain/schemas';
import { getWeekAt, getWeekIndex, getWeekOfDate } from '@/domain/weeks';

export const REVIEW_STEP = { lookBack: 0, reflect: 1, reconnect: 2, plan: 3 } as const;

export function findReviewDraft(document: AppDocument, weekIndex: number): ReviewDraft | undefined {
  return document.reviewDrafts.find((draft) => getWeekIndex(draft.weekStartDate) === weekIndex);
}

/** Returns the stored draft of the week, or an empty one. */
export function getReviewDraft(document: AppDocument, weekIndex: number): ReviewDraft {
  return (
    findReviewDraft(document, weekIndex) ?? {
      weekStartDate: getWeekAt(document.profile, weekIndex).startDate,
      stepIndex: 0,
      outcomes: {},
      wentWell: '',
      toChange: '',
      newGoals: [],
    }
  );
}

/** Returns the user's choice, or else the preselection for a complete or started goal. */
export function getDraftOutcome(
  document: AppDocument,
  draft: ReviewDraft,
  goal: Goal,
): ReviewOutcome | undefined {
  const chosenOutcome = draft.outcomes[goal.id];
  if (chosenOutcome) return chosenOutcome;
  if (isGoalComplete(document, goal)) return 'done';
  return countCompletions(document, goal) > 0 ? 'partial' : undefined;
}

/** Returns the draft's step, or an earlier one whose input is incomplete or invalid. */
export function getResumeStepIndex(document: AppDocument, weekIndex: number): number {
  const draft = getReviewDraft(document, weekIndex);
  const goals = getWeekGoals(document, weekIndex);
  if (goals.some((goal) => !getDraftOutcome(document, draft, goal))) return REVIEW_STEP.lookBack;
  if (reflectionInputSchema.safeParse(draft).success) return draft.stepIndex;
  return Math.min(draft.stepIndex, REVIEW_STEP.reflect);
}

function assertWeekReviewable(document: AppDocument, weekIndex: number, today: LocalDate): void {
  if (weekIndex > getWeekOfDate(document.profile, today).index) {
    throw new RuleViolation('futureReview', { weekIndex });
  }
  assertWeekEditable(document, weekIndex);
}

function getOtherDrafts(document: AppDocument, weekIndex: number): ReviewDraft[] {
  const ownDraft = findReviewDraft(document, weekIndex);
  return document.reviewDrafts.filter((draft) => draft !== ownDraft);
}

/** Merges `changes` into the week's draft, creating it when absent. */
export function updateReviewDraft(
  document: AppDocument,
  { weekIndex, ...changes }: Partial<Omit<ReviewDraft, 'weekStartDate'>> & { weekIndex: number },
  context: CommandContext,
): AppDocument {
  assertWeekReviewable(document, weekIndex, context.today);
  const current = getReviewDraft(document, weekIndex);
  const outcomes = { ...current.outcomes, ...changes.outcomes };
  const draft = parseRecord(reviewDraftSchema, { ...current, ...changes, outcomes });
  return { ...document, reviewDrafts: [...getOtherDrafts(document, weekIndex), draft] };
}

function setOutcomes(
  document: AppDocument,
  weekIndex: number,
  getOutcome: (goal: Goal) => Goal['outcome'],
): Goal[] {
  const weekGoals = new Set(getWeekGoals(document, weekIndex));
  return document.goals.map((goal) =>
    weekGoals.has(goal) ? { ...goal, outcome: getOutcome(goal) } : goal,
  );
}

/** Turns the week's draft into goal outcomes, a review and the planning week's new goals. */
export function saveReview(
  document: AppDocument,
  weekIndex: number,
  context: CommandContext,
): AppDocument {
  assertWeekReviewable(document, weekIndex, context.today);
  const draft = getReviewDraft(document, weekIndex);
  const goals = setOutcomes(document, weekIndex, (goal) => {
    const outcome = getDraftOutcome(document, draft, goal);
    if (!outcome) throw new RuleViolation('outcomeMissing', { goalTitle: goal.title });
    return outcome;
  });
  const review = parseRecord(reviewSchema, {
    id: context.createId(),
    weekStartDate: getWeekAt(document.profile, weekIndex).startDate,
    wentWell: draft.wentWell,
    toChange: draft.toChange,
    completionPct: summarizeWeek(document, weekIndex).percentage ?? 0,
    completedAt: context.now,
  });
  const reviewedDocument: AppDocument = {
    ...document,
    goals,
    reviews: [...document.reviews, review],
    reviewDrafts: getOtherDrafts(document, weekIndex),
  };
  const { week, draftGoals } = getReviewPlan(document, draft, context.today);
  return addGoals(reviewedDocument, { weekIndex: week.index, newGoals: draftGoals }, context);
}

/** Turns the review of a week that has not ended back into a draft. Later goals are kept. */
export function reopenReview(
  document: AppDocument,
  weekIndex: number,
  context: CommandContext,
): AppDocument {
  const review = findReview(document, weekIndex);
  if (!review || getWeekAt(document.profile, weekIndex).endDate < context.today) {
    throw new RuleViolation('reviewNotReopenable', { weekIndex });
  }
  const outcomes: ReviewDraft['outcomes'] = {};
  for (const goal of getWeekGoals(document, weekIndex)) {
    if (goal.outcome !== 'open') outcomes[goal.id] = goal.outcome;
  }
  const { wentWell, toChange } = review;
  const draft = { ...getReviewDraft(document, weekIndex), outcomes, wentWell, toChange };
  return {
    ...document,
    goals: setOutcomes(document, weekIndex, () => 'open'),
    reviews: document.reviews.filter((candidate) => candidate !== review),
    reviewDrafts: [...getOtherDrafts(document, weekIndex), draft],
  };
}
