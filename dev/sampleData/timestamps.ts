import { type LocalDate, type Timestamp, toInstant } from '@/domain/dates';

/** Returns local noon of `date`, or midnight for `today`, so that it is never in the future. */
export function createTimestamp(date: LocalDate, today: LocalDate): Timestamp {
  return toInstant(date, date === today ? '00:00' : '12:00').toISOString();
}
