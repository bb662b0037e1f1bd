import { memoizeByReference } from '@/domain/collections';
import { type LocalDate, toDayNumber } from '@/domain/dates';
import { findReview, getActiveDates } from '@/domain/lookups';
import type { AppDocument, Review } from '@/domain/schemas';
import { getWeekIndex, getWeekOfDate } from '@/domain/weeks';

export const MIN_STREAK_PERCENTAGE = 50;

export interface Streak {
  current: number;
  best: number;
}

/** Returns the length of the run of consecutive `values` that ends at `lastValue`. */
function measureRun(values: Set<number>, lastValue: number): number {
  let length = 0;
  while (values.has(lastValue - length)) length += 1;
  return length;
}

/** Returns the length of the longest run of consecutive `values` up to `maxValue`. */
function measureLongestRun(values: Set<number>, maxValue: number): number {
  let longest = measureRun(values, maxValue);
  values.forEach((value) => {
    const isEndOfRun = value < maxValue && !values.has(value + 1);
    if (isEndOfRun) longest = Math.max(longest, measureRun(values, value));
  });
  return longest;
}

const toDayNumbers = memoizeByReference(
  (dates: ReadonlySet<LocalDate>) => new Set(Array.from(dates, toDayNumber)),
);

const getQualifyingWeekIndexes = memoizeByReference(
  (reviews: Review[]) =>
    new Set(
      reviews
        .filter((review) => review.completionPct >= MIN_STREAK_PERCENTAGE)
        .map((review) => getWeekIndex(review.weekStartDate)),
    ),
);

/** Counts consecutive days with a completion, ending today or yesterday. Later dates wait. */
export function calculateDailyStreak(document: AppDocument, today: LocalDate): Streak {
  const dayNumbers = toDayNumbers(getActiveDates(document));
  const todayNumber = toDayNumber(today);
  return {
    current: measureRun(dayNumbers, dayNumbers.has(todayNumber) ? todayNumber : todayNumber - 1),
    best: measureLongestRun(dayNumbers, todayNumber),
  };
}

/** Counts consecutive ended weeks reviewed at 50% or more. Last week may still await review. */
export function calculateWeeklyStreak(document: AppDocument, today: LocalDate): Streak {
  const weekIndexes = getQualifyingWeekIndexes(document.reviews);
  const lastWeekIndex = getWeekOfDate(document.profile, today).index - 1;
  const endIndex = findReview(document, lastWeekIndex) ? lastWeekIndex : lastWeekIndex - 1;
  return {
    current: measureRun(weekIndexes, endIndex),
    best: measureLongestRun(weekIndexes, lastWeekIndex),
  };
}
