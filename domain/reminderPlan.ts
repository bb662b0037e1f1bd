import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';

import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekday,
  type LocalDate,
  type LocalTime,
} from '@/domain/dates';
import { isGoalOpen } from '@/domain/goalProgress';
import { findReview, getActiveWeekGoals } from '@/domain/lookups';
import {
  createMorningId,
  createReviewId,
  type Reminder,
  type ReminderMessage,
  type ReminderTrigger,
} from '@/domain/reminder';
import type { AppDocument } from '@/domain/schemas';
import { getWeekAt, getWeekOfDate } from '@/domain/weeks';

// Together they stay under the 64 pending notifications that iOS keeps.
const MORNING_COUNT = 42;
const REVIEW_COUNT = 12;
/** A review reminder within this many days of a week's start is for the previous week. */
const LATE_REVIEW_DAY_COUNT = 3;

/** Returns the first date on which `time` is after `now`. */
function getNextDate(now: ReminderTrigger, time: LocalTime): LocalDate {
  return time > now.time ? now.date : addCalendarDays(now.date, 1);
}

export function getMorningMessage(document: AppDocument, weekIndex: number): ReminderMessage {
  const goals = getActiveWeekGoals(document, weekIndex);
  if (goals.length === 0) return { key: 'planWeek' };
  const count = goals.filter((goal) => isGoalOpen(document, goal)).length;
  return count === 0 ? { key: 'weekComplete' } : { key: 'goalsLeft', count };
}

function planMornings(document: AppDocument, now: ReminderTrigger): Reminder[] {
  const { morningOn, morningTime: time } = document.reminders;
  if (!morningOn) return [];

  const firstDate = getNextDate(now, time);
  const getMessage = memoize((weekIndex: number) => getMorningMessage(document, weekIndex));
  let week = getWeekOfDate(document.profile, firstDate);

  return range(MORNING_COUNT).map((dayOffset) => {
    const date = addCalendarDays(firstDate, dayOffset);
    if (date > week.endDate) week = getWeekAt(document.profile, week.index + 1);
    const isLast = dayOffset === MORNING_COUNT - 1;
    return {
      id: createMorningId(date),
      trigger: { date, time },
      message: isLast ? { key: 'lastMorning' } : getMessage(week.index),
    };
  });
}

function planReviews(document: AppDocument, now: ReminderTrigger): Reminder[] {
  const { reviewOn, reviewDay, reviewTime: time } = document.reminders;
  if (!reviewOn) return [];

  const earliestDate = getNextDate(now, time);
  const dayOffset = (reviewDay - getWeekday(earliestDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;

  return range(REVIEW_COUNT).flatMap((weekOffset): Reminder[] => {
    const date = addCalendarDays(earliestDate, dayOffset + weekOffset * DAYS_PER_WEEK);
    const week = getWeekOfDate(document.profile, date);
    const isLate = countDaysBetween(week.startDate, date) < LATE_REVIEW_DAY_COUNT;
    const reviewWeek = isLate ? getWeekAt(document.profile, week.index - 1) : week;
    if (findReview(document, reviewWeek.index)) return [];
    const id = createReviewId(reviewWeek.startDate, date);
    return [{ id, trigger: { date, time }, message: { key: 'review' } }];
  });
}

/**
 * Returns the reminders due after `now`. They are dated occurrences because a repeating system
 * trigger can neither change its text nor skip once.
 */
export function planReminders(document: AppDocument, now: ReminderTrigger): Reminder[] {
  return [...planMornings(document, now), ...planReviews(document, now)];
}
