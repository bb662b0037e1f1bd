import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { memoize } from 'es-toolkit/function/memoize';

/** A calendar date as `YYYY-MM-DD`, with no time zone. String order is chronological order. */
export type LocalDate = string;
/** A wall-clock time as `HH:mm`. */
export type LocalTime = string;
/** An instant as an ISO 8601 string in UTC. */
export type Timestamp = string;

export const DAYS_PER_WEEK = 7;
export const SUNDAY = 0;
export const MONDAY = 1;
export const SATURDAY = 6;

/** The date with day number 0. It is a Monday, which the week index relies on. */
const EPOCH_DATE: LocalDate = '2001-01-01';

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function toLocalTime(instant: Date): LocalTime {
  return lightFormat(instant, 'HH:mm');
}

export function getTimestampDate(timestamp: Timestamp): LocalDate {
  return toLocalDate(new Date(timestamp));
}

/** Returns `date` at `time` in the device's zone. The default, noon, exists on every DST day. */
export function toInstant(date: LocalDate, time: LocalTime = '12:00'): Date {
  // Several times faster than parseISO, and the reminder plan calls this for every date.
  const [year = 0, month = 1, day] = date.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toInstant(date), dayCount));
}

// Memoized so that a ten-year history costs 120 calendar calculations rather than 3,650.
const getMonthDayNumber = memoize((month: string): number =>
  differenceInCalendarDays(toInstant(`${month}-01`), toInstant(EPOCH_DATE)),
);

/** Maps consecutive dates to consecutive integers. */
export function toDayNumber(date: LocalDate): number {
  return getMonthDayNumber(date.slice(0, 7)) + Number(date.slice(8)) - 1;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  return addCalendarDays(EPOCH_DATE, dayNumber);
}

/** Returns `endDate` minus `startDate` in calendar days. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns the day of the week, where 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  const remainder = (toDayNumber(date) + MONDAY) % DAYS_PER_WEEK;
  return (remainder + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}
