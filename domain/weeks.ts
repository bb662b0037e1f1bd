import { range } from 'es-toolkit/math/range';

import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  fromDayNumber,
  type LocalDate,
  MONDAY,
  SUNDAY,
  toDayNumber,
} from '@/domain/dates';
import type { Profile, WeekStart } from '@/domain/schemas';

/**
 * Consecutive weeks have consecutive indexes. A change of week start moves a boundary between
 * Sunday and Monday, giving one week 6 or 8 days, but never changes an index.
 */
export interface Week {
  index: number;
  startDate: LocalDate;
  endDate: LocalDate;
}

export type WeekSettings = Pick<Profile, 'weekStart' | 'weekStartChanges'>;

/** Returns the index of the week that owns a stored `weekStartDate`: the week of that date + 3. */
export function getWeekIndex(weekStartDate: LocalDate): number {
  return Math.floor((toDayNumber(weekStartDate) + 3) / DAYS_PER_WEEK);
}

/** Returns the week start that is in effect for the week at `index`. */
export function getWeekStartAt(settings: WeekSettings, index: number): WeekStart {
  const nextChange = settings.weekStartChanges?.find(
    (change) => getWeekIndex(change.effectiveDate) > index,
  );
  return nextChange?.previousWeekStart ?? settings.weekStart;
}

export function getStartDate(index: number, weekStart: WeekStart): LocalDate {
  const mondayNumber = index * DAYS_PER_WEEK;
  return fromDayNumber(weekStart === 'mon' ? mondayNumber : mondayNumber - 1);
}

export function getWeekAt(settings: WeekSettings, index: number): Week {
  const nextStartDate = getStartDate(index + 1, getWeekStartAt(settings, index + 1));
  return {
    index,
    startDate: getStartDate(index, getWeekStartAt(settings, index)),
    endDate: addCalendarDays(nextStartDate, -1),
  };
}

/** Returns the week that contains `date`. */
export function getWeekOfDate(settings: WeekSettings, date: LocalDate): Week {
  const week = getWeekAt(settings, Math.floor(toDayNumber(date) / DAYS_PER_WEEK));
  return date > week.endDate ? getWeekAt(settings, week.index + 1) : week;
}

/** Returns the week that owns a goal's, review's or draft's `weekStartDate`. */
export function getWeekOfRecord(
  settings: WeekSettings,
  record: { weekStartDate: LocalDate },
): Week {
  return getWeekAt(settings, getWeekIndex(record.weekStartDate));
}

export function isDateInWeek(date: LocalDate, week: Week): boolean {
  return date >= week.startDate && date <= week.endDate;
}

export function countWeekDays(week: Week): number {
  return countDaysBetween(week.startDate, week.endDate) + 1;
}

/** Counts the days from `today` to the end of `week`, both included. */
export function countRemainingDays(week: Week, today: LocalDate): number {
  return countDaysBetween(today, week.endDate) + 1;
}

export function getWeekDates(week: Week): LocalDate[] {
  return range(countWeekDays(week)).map((offset) => addCalendarDays(week.startDate, offset));
}

/** Returns the seven weekday numbers (0 is Sunday) in display order. */
export function getOrderedWeekdays(weekStart: WeekStart): number[] {
  const firstWeekday = weekStart === 'mon' ? MONDAY : SUNDAY;
  return range(DAYS_PER_WEEK).map((offset) => (firstWeekday + offset) % DAYS_PER_WEEK);
}
