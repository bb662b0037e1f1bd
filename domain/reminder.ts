import type { LocalDate, LocalTime } from '@/domain/dates';

/** One dated occurrence in local wall-clock time. */
export interface ReminderTrigger {
  date: LocalDate;
  time: LocalTime;
}
