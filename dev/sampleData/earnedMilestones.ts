import { createTimestamp } from '@/dev/sampleData/timestamps';
import { type LocalDate, toDayNumber } from '@/domain/dates';
import { getActiveDates, getCompletionDates } from '@/domain/lookups';
import { MILESTONE_DEFINITIONS, type MilestoneMetric } from '@/domain/milestones';
import type { AppDocument } from '@/domain/schemas';
import { MIN_STREAK_PERCENTAGE } from '@/domain/streaks';
import { getWeekAt, getWeekIndex } from '@/domain/weeks';

/** Returns the index in `values`, which ascend, that ends the first run of `length` integers. */
function findRunEndIndex(values: number[], length: number): number {
  return values.findIndex((value, index) => values[index - length + 1] === value - length + 1);
}

/** Records each reached milestone as shown, on the date it was reached. Expects date order. */
export function addEarnedMilestones(document: AppDocument, today: LocalDate): AppDocument {
  const activeDates = [...getActiveDates(document)];
  const dayNumbers = activeDates.map(toDayNumber);
  const goalDates = document.goals
    .flatMap((goal) => getCompletionDates(document, goal)[goal.targetCount - 1] ?? [])
    .sort();
  const reviewedWeekIndexes = document.reviews.map((review) => getWeekIndex(review.weekStartDate));
  const streakWeekIndexes = document.reviews
    .filter((review) => review.completionPct >= MIN_STREAK_PERCENTAGE)
    .map((review) => getWeekIndex(review.weekStartDate));

  function findEarnedDate(metric: MilestoneMetric, threshold: number): LocalDate | undefined {
    switch (metric) {
      case 'completedGoals':
        return goalDates[threshold - 1];
      case 'dailyStreak':
        return activeDates[findRunEndIndex(dayNumbers, threshold)];
      case 'reviews': {
        const index = reviewedWeekIndexes[threshold - 1];
        return index === undefined ? undefined : getWeekAt(document.profile, index).endDate;
      }
      case 'weeklyStreak': {
        // A week counts once it has ended, which is on the next week's first day.
        const index = streakWeekIndexes[findRunEndIndex(streakWeekIndexes, threshold)];
        return index === undefined ? undefined : getWeekAt(document.profile, index + 1).startDate;
      }
    }
  }

  const milestones = MILESTONE_DEFINITIONS.flatMap(({ key, metric, threshold }) => {
    const date = findEarnedDate(metric, threshold);
    return date ? { key, earnedAt: createTimestamp(date, today), shown: true } : [];
  });
  return { ...document, milestones };
}
