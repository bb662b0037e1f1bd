import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { addCalendarDays, DAYS_PER_WEEK, getWeekday, type LocalDate } from '@/domain/dates';
import { listGoalsInRoleOrder } from '@/domain/goals';
import { getCompletionDates, getWeekGoals } from '@/domain/lookups';
import type { AppDocument, Goal, Role } from '@/domain/schemas';
import { getOrderedWeekdays, getWeekIndex, getWeekOfDate, getWeekStartAt } from '@/domain/weeks';

export const HEATMAP_WEEK_COUNT = 26;

export type HeatmapLevel = 0 | 1 | 2 | 3;

export interface HeatmapCell {
  date: LocalDate;
  completionCount: number;
  level: HeatmapLevel;
}

export interface Heatmap {
  /** Oldest first. The last column ends today, so it can have fewer than 7 cells. */
  columns: HeatmapCell[][];
  /** The weekday of each row, where 0 is Sunday. */
  weekdays: number[];
  completionCount: number;
  activeDayCount: number;
}

function getLevel(completionCount: number): HeatmapLevel {
  if (completionCount >= 4) return 3;
  if (completionCount >= 2) return 2;
  return completionCount === 1 ? 1 : 0;
}

/**
 * Returns the goals that can have a completion from `startDate` to `endDate`. A stored completion
 * is dated from 1 day before its goal's `weekStartDate` to 7 days after it.
 */
function getCandidateGoals(
  document: AppDocument,
  startDate: LocalDate,
  endDate: LocalDate,
): Goal[] {
  const firstIndex = getWeekIndex(addCalendarDays(startDate, -DAYS_PER_WEEK));
  const lastIndex = getWeekIndex(addCalendarDays(endDate, 1));
  return range(firstIndex, lastIndex + 1).flatMap((index) => getWeekGoals(document, index));
}

/**
 * Rows follow the current week's start. Every column has 7 days, also where a change of week start
 * made a week of 6 or 8, so that each row is one weekday and each date has one cell.
 */
export function buildHeatmap(document: AppDocument, today: LocalDate): Heatmap {
  const { profile } = document;
  const weekdays = getOrderedWeekdays(getWeekStartAt(profile, getWeekOfDate(profile, today).index));
  const todayOffset =
    (HEATMAP_WEEK_COUNT - 1) * DAYS_PER_WEEK + weekdays.indexOf(getWeekday(today));
  const startDate = addCalendarDays(today, -todayOffset);

  const countsByDate = new Map<LocalDate, number>();
  getCandidateGoals(document, startDate, today)
    .flatMap((goal) => getCompletionDates(document, goal))
    .forEach((date) => countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1));

  const cells = range(todayOffset + 1).map((offset): HeatmapCell => {
    const date = addCalendarDays(startDate, offset);
    const completionCount = countsByDate.get(date) ?? 0;
    return { date, completionCount, level: getLevel(completionCount) };
  });
  return {
    columns: chunk(cells, DAYS_PER_WEEK),
    weekdays,
    completionCount: sumBy(cells, (cell) => cell.completionCount),
    activeDayCount: cells.filter((cell) => cell.completionCount > 0).length,
  };
}

/** Returns the goals with a completion on `date` in role order, including archived roles. */
export function getGoalsCompletedOn(
  document: AppDocument,
  date: LocalDate,
): { goal: Goal; role: Role }[] {
  const goals = getCandidateGoals(document, date, date).filter((goal) =>
    getCompletionDates(document, goal).includes(date),
  );
  return listGoalsInRoleOrder(document, goals);
}
