import type { LocalDate, LocalTime } from '@/domain/dates';
import { weekStartDateSchema } from '@/domain/fieldSchemas';
import type { AppDocument, ReminderSettings } from '@/domain/schemas';

export type ReminderKind = 'morning' | 'review';

/** One dated occurrence in local wall-clock time. */
export interface ReminderTrigger {
  date: LocalDate;
  time: LocalTime;
}

/** A key and a count only, so that no personal text reaches the lock screen. */
export interface ReminderMessage {
  key: 'goalsLeft' | 'planWeek' | 'weekComplete' | 'lastMorning' | 'review';
  count?: number;
}

export interface Reminder {
  id: string;
  trigger: ReminderTrigger;
  message: ReminderMessage;
}

export function isAnyReminderOn({ morningOn, reviewOn }: ReminderSettings): boolean {
  return morningOn || reviewOn;
}

export function createMorningId(date: LocalDate): string {
  return `morning-${date}`;
}

/** Includes `date` because a change of week start can give one week two review reminders. */
export function createReviewId(weekStartDate: LocalDate, date: LocalDate): string {
  return `review-${weekStartDate}-on-${date}`;
}

/** Returns the `weekStartDate` in a review reminder's `id`, or undefined for any other id. */
export function parseReviewId(id: string): LocalDate | undefined {
  return weekStartDateSchema.safeParse(/^review-(.+)-on-/.exec(id)?.[1]).data;
}

export function setScheduledIds(document: AppDocument, scheduledIds: string[]): AppDocument {
  return { ...document, reminders: { ...document.reminders, scheduledIds } };
}
