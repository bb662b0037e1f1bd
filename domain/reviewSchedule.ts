import type { LocalDate } from '@/domain/dates';
import { findReview, getWeekGoals } from '@/domain/lookups';
import type { AppDocument } from '@/domain/schemas';
import { getWeekAt, getWeekOfDate, type Week } from '@/domain/weeks';

function isAwaitingReview(document: AppDocument, weekIndex: number): boolean {
  return getWeekGoals(document, weekIndex).length > 0 && !findReview(document, weekIndex);
}

/** Returns last week when it has goals and no review, otherwise the current week. */
export function getDefaultReviewWeek(document: AppDocument, today: LocalDate): Week {
  const week = getWeekOfDate(document.profile, today);
  const isLastWeekOpen = isAwaitingReview(document, week.index - 1);
  return isLastWeekOpen ? getWeekAt(document.profile, week.index - 1) : week;
}

/** Returns the week that Today's review card offers, if any. */
export function findDueReviewWeek(document: AppDocument, today: LocalDate): Week | undefined {
  const week = getDefaultReviewWeek(document, today);
  return today >= week.endDate && !findReview(document, week.index) ? week : undefined;
}

/** Returns the first unreviewed week after `reviewedWeekIndex` that is not in the past. */
export function getPlanningWeek(
  document: AppDocument,
  reviewedWeekIndex: number,
  today: LocalDate,
): Week {
  let index = Math.max(reviewedWeekIndex + 1, getWeekOfDate(document.profile, today).index);
  while (findReview(document, index)) index += 1;
  return getWeekAt(document.profile, index);
}

/** Returns the previous week's `toChange` reflection, or '' when it has no review. */
export function getIntendedChange(document: AppDocument, weekIndex: number): string {
  return findReview(document, weekIndex - 1)?.toChange ?? '';
}
