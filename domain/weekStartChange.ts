import type { CommandContext } from '@/domain/command';
import type { LocalDate } from '@/domain/dates';
import { getDefaultReviewDay } from '@/domain/document';
import { getActiveWeekGoals } from '@/domain/lookups';
import { parseRecord } from '@/domain/ruleViolation';
import {
  type AppDocument,
  type Goal,
  profileSchema,
  type ReminderSettings,
  type WeekStart,
} from '@/domain/schemas';
import {
  countWeekDays,
  getStartDate,
  getWeekAt,
  getWeekIndex,
  getWeekOfDate,
  getWeekStartAt,
  type Week,
  type WeekSettings,
} from '@/domain/weeks';

/** Returns the index of the first week that can start on `weekStart`: it must start after today. */
function getEffectiveWeekIndex(
  settings: WeekSettings,
  weekStart: WeekStart,
  today: LocalDate,
): number {
  const nextWeekIndex = getWeekOfDate(settings, today).index + 1;
  return getStartDate(nextWeekIndex, weekStart) > today ? nextWeekIndex : nextWeekIndex + 1;
}

function hasWeekRecords(document: AppDocument): boolean {
  return document.goals.length > 0 || document.reviews.length > 0;
}

function getNextWeekSettings(
  document: AppDocument,
  weekStart: WeekStart,
  today: LocalDate,
): WeekSettings {
  if (!hasWeekRecords(document)) return { weekStart, weekStartChanges: undefined };

  const { profile } = document;
  const effectiveIndex = getEffectiveWeekIndex(profile, weekStart, today);
  const previousWeekStart = getWeekStartAt(profile, effectiveIndex - 1);
  // A pending change is dropped, so changing back before it takes effect cancels it.
  const changes = (profile.weekStartChanges ?? []).filter(
    (change) => getWeekIndex(change.effectiveDate) < effectiveIndex,
  );
  if (previousWeekStart !== weekStart) {
    changes.push({ effectiveDate: getStartDate(effectiveIndex, weekStart), previousWeekStart });
  }
  return { weekStart, weekStartChanges: changes.length > 0 ? changes : undefined };
}

/** Keeps an unused review reminder on the week's last day. A day in use is the user's choice. */
function moveDefaultReviewDay(document: AppDocument, weekStart: WeekStart): ReminderSettings {
  const { reminders, profile } = document;
  const isDefault =
    !reminders.reviewOn && reminders.reviewDay === getDefaultReviewDay(profile.weekStart);
  return isDefault ? { ...reminders, reviewDay: getDefaultReviewDay(weekStart) } : reminders;
}

export function changeWeekStart(
  document: AppDocument,
  weekStart: WeekStart,
  context: CommandContext,
): AppDocument {
  if (weekStart === document.profile.weekStart) return document;
  const settings = getNextWeekSettings(document, weekStart, context.today);
  return {
    ...document,
    profile: parseRecord(profileSchema, { ...document.profile, ...settings }),
    reminders: moveDefaultReviewDay(document, weekStart),
  };
}

export interface WeekStartEffect {
  /** The week whose last day moves, as it will be after the change. */
  week: Week;
  isCurrentWeek: boolean;
  /** The change only undoes an earlier one that has not taken effect. */
  isCancellation: boolean;
  /** Goals whose `targetCount` exceeds the number of days in `week`. */
  overflowingGoals: Goal[];
}

/** Describes what `changeWeekStart` would do today, for the confirmation dialog. */
export function getWeekStartEffect(
  document: AppDocument,
  weekStart: WeekStart,
  today: LocalDate,
): WeekStartEffect {
  const settings = getNextWeekSettings(document, weekStart, today);
  const currentWeek = getWeekOfDate(settings, today);
  const week = hasWeekRecords(document)
    ? getWeekAt(settings, getEffectiveWeekIndex(document.profile, weekStart, today) - 1)
    : currentWeek;
  return {
    week,
    isCurrentWeek: week.index === currentWeek.index,
    isCancellation: getWeekStartAt(document.profile, week.index) === weekStart,
    overflowingGoals: getActiveWeekGoals(document, week.index).filter(
      (goal) => goal.targetCount > countWeekDays(week),
    ),
  };
}
