import { replaceById } from '@/domain/collections';
import type { CommandContext } from '@/domain/command';
import type { LocalDate } from '@/domain/dates';
import { summarizeWeek } from '@/domain/goalProgress';
import { assertWeekEditable } from '@/domain/goals';
import { MAX_COMPLETIONS_PER_GOAL } from '@/domain/limits';
import { findReview, getCompletionDates, requireGoal } from '@/domain/lookups';
import { parseRecord, RuleViolation } from '@/domain/ruleViolation';
import { type AppDocument, completionSchema } from '@/domain/schemas';
import { getWeekOfRecord, isDateInWeek, type Week } from '@/domain/weeks';

export interface CompletionKey {
  goalId: string;
  date: LocalDate;
}

/** A review locks its week, except for today's completion while that week is still running. */
function assertDateEditable(
  document: AppDocument,
  week: Week,
  date: LocalDate,
  today: LocalDate,
): void {
  const isTodayInWeek = date === today && isDateInWeek(today, week);
  if (!isTodayInWeek) assertWeekEditable(document, week.index);
}

function updateReviewPercentage(document: AppDocument, week: Week): AppDocument {
  const review = findReview(document, week.index);
  if (!review) return document;
  const completionPct = summarizeWeek(document, week.index).percentage ?? 0;
  return { ...document, reviews: replaceById(document.reviews, { ...review, completionPct }) };
}

/** Adds a completion. An existing one for the same goal and date makes this a no-op. */
export function addCompletion(
  document: AppDocument,
  { goalId, date }: CompletionKey,
  context: CommandContext,
): AppDocument {
  const goal = requireGoal(document, goalId);
  const week = getWeekOfRecord(document.profile, goal);
  if (date > context.today) throw new RuleViolation('futureDate', { date });
  if (!isDateInWeek(date, week)) throw new RuleViolation('dateOutsideWeek', { date });
  assertDateEditable(document, week, date, context.today);

  const dates = getCompletionDates(document, goal);
  if (dates.includes(date)) return document;
  if (dates.length >= MAX_COMPLETIONS_PER_GOAL) throw new RuleViolation('completionLimit');

  const completion = parseRecord(completionSchema, {
    id: context.createId(),
    goalId,
    date,
    createdAt: context.now,
  });
  const completions = document.completions.concat(completion);
  return updateReviewPercentage({ ...document, completions }, week);
}

export function removeCompletion(
  document: AppDocument,
  { goalId, date }: CompletionKey,
  context: CommandContext,
): AppDocument {
  const week = getWeekOfRecord(document.profile, requireGoal(document, goalId));
  assertDateEditable(document, week, date, context.today);

  const index = document.completions.findLastIndex(
    (completion) => completion.goalId === goalId && completion.date === date,
  );
  if (index === -1) return document;
  const completions = document.completions.slice();
  completions.splice(index, 1);
  return updateReviewPercentage({ ...document, completions }, week);
}
