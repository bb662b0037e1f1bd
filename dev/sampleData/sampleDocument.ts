import { rangeRight, sum } from 'es-toolkit/math';

import { addEarnedMilestones } from '@/dev/sampleData/earnedMilestones';
import { addPastReviews } from '@/dev/sampleData/pastReviews';
import { createRandom } from '@/dev/sampleData/random';
import type { RoleTemplate } from '@/dev/sampleData/roleTemplates';
import type { TextTemplates } from '@/dev/sampleData/textTemplates';
import { createTimestamp } from '@/dev/sampleData/timestamps';
import { createCompletion, createWeekRecords, type SampleDay } from '@/dev/sampleData/weekRecords';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { createEmptyDocument } from '@/domain/document';
import type { AppDocument } from '@/domain/schemas';
import { finishOnboarding } from '@/domain/settings';
import { getWeekAt, getWeekDates, getWeekOfDate } from '@/domain/weeks';

const WEEK_SETTINGS = { weekStart: 'mon' } as const;

export interface SampleOptions {
  /** Number of weeks, the current one included. */
  weekCount: number;
  seed: number;
  roles: RoleTemplate[];
  texts: TextTemplates;
  /** Runs of days with completions, back from yesterday, one day apart. The series repeats. */
  streakLengths: number[];
  /** Selects among the current week's goals, by their index in display order. */
  isCheckedToday: (goalIndex: number) => boolean;
  isLastWeekReviewed: boolean;
}

function isInStreak(daysAgo: number, streakLengths: number[]): boolean {
  let offset = (daysAgo - 1) % (sum(streakLengths) + streakLengths.length);
  for (const length of streakLengths) {
    if (offset <= length) return offset < length;
    offset -= length + 1;
  }
  return false;
}

/** Builds the records directly, because a command for each would take quadratic time. */
export function createSampleDocument(today: LocalDate, options: SampleOptions): AppDocument {
  const { weekCount, texts, streakLengths } = options;
  const random = createRandom(options.seed);
  const toDay = (date: LocalDate): SampleDay => ({ date, timestamp: createTimestamp(date, today) });
  const currentIndex = getWeekOfDate(WEEK_SETTINGS, today).index;
  const getStartTimestamp = (weeksAgo: number): string =>
    createTimestamp(getWeekAt(WEEK_SETTINGS, currentIndex - weeksAgo).startDate, today);

  const createdAt = getStartTimestamp(weekCount - 1);
  const roles = options.roles.map((template) => ({ ...template, id: random.createId() }));
  const weeks = rangeRight(weekCount).map((weeksAgo) =>
    getWeekAt(WEEK_SETTINGS, currentIndex - weeksAgo),
  );
  const weekRecords = weeks.map((week) =>
    createWeekRecords({
      weeksAgo: currentIndex - week.index,
      firstDay: toDay(week.startDate),
      activeDays: getWeekDates(week)
        .filter((date) => date < today && isInStreak(countDaysBetween(date, today), streakLengths))
        .map(toDay),
      roles,
      random,
    }),
  );
  const todayCompletions = (weekRecords.at(-1)?.goals ?? [])
    .filter((_, goalIndex) => options.isCheckedToday(goalIndex))
    .map((goal) => createCompletion(goal, toDay(today), random));

  const document = finishOnboarding({
    ...createEmptyDocument(WEEK_SETTINGS.weekStart, createdAt),
    statements: texts.statements.map((text, index, { length }) => ({
      id: random.createId(),
      text,
      createdAt: getStartTimestamp(Math.floor((weekCount - 1) * (1 - index / length))),
      isCurrent: index === length - 1,
    })),
    roles: roles.map(({ id, role, archivedWeekCount }, order) => ({
      id,
      ...role,
      order,
      archived: archivedWeekCount !== undefined,
      createdAt,
    })),
    goals: weekRecords.flatMap((records) => records.goals),
    completions: weekRecords.flatMap((records) => records.completions).concat(todayCompletions),
  });
  const reviewedWeeks = weeks.slice(0, options.isLastWeekReviewed ? -1 : -2);
  return addEarnedMilestones(
    addPastReviews(document, { weeks: reviewedWeeks, texts, random }),
    today,
  );
}
