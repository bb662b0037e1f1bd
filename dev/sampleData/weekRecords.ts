import { maxBy, partition } from 'es-toolkit/array';

import type { Random } from '@/dev/sampleData/random';
import type { GoalTemplate, RoleTemplate } from '@/dev/sampleData/roleTemplates';
import { DAYS_PER_WEEK, getWeekday, type LocalDate, type Timestamp } from '@/domain/dates';
import type { Completion, Goal } from '@/domain/schemas';

const SECOND_GOAL_PROBABILITY = 0.71;
const RECENT_WEEK_COUNT = 4;
const EARLIER_COMPLETION_RATE = 0.82;
const COMPLETION_RATE_SPREAD = 0.4;

export interface SampleDay {
  date: LocalDate;
  timestamp: Timestamp;
}

export interface WeekOptions {
  weeksAgo: number;
  firstDay: SampleDay;
  /** The week's days before today that get at least one completion. Other days get none. */
  activeDays: SampleDay[];
  roles: (RoleTemplate & { id: string })[];
  random: Random;
}

interface GoalWithDays {
  goal: Goal;
  days: SampleDay[];
}

function selectGoals(role: RoleTemplate, { weeksAgo, random }: WeekOptions): GoalTemplate[] {
  if (weeksAgo < (role.archivedWeekCount ?? 0)) return [];
  if (weeksAgo === 0) return role.goals.slice(0, role.currentGoalCount);
  const goalCount = random.getFraction() < SECOND_GOAL_PROBABILITY ? 2 : 1;
  return random.shuffleItems(role.goals).slice(0, goalCount);
}

function selectDays(goal: GoalTemplate, role: RoleTemplate, options: WeekOptions): SampleDay[] {
  const { weeksAgo, activeDays, random } = options;
  const meanRate =
    weeksAgo > RECENT_WEEK_COUNT ? EARLIER_COMPLETION_RATE : role.recentCompletionRate;
  const rate = Math.min(meanRate + (random.getFraction() - 0.5) * COMPLETION_RATE_SPREAD, 1);
  const elapsedFraction = weeksAgo === 0 ? activeDays.length / DAYS_PER_WEEK : 1;
  // Stochastic rounding, so that a target of 1 is also missed at the given rate.
  const dayCount = Math.floor(goal.targetCount * rate * elapsedFraction + random.getFraction());
  const [plannedDays, otherDays] = partition(
    random.shuffleItems(activeDays),
    (day) => goal.plannedDays?.includes(getWeekday(day.date)) ?? false,
  );
  return [...plannedDays, ...otherDays].slice(0, dayCount);
}

export function createCompletion(goal: Goal, day: SampleDay, random: Random): Completion {
  return { id: random.createId(), goalId: goal.id, date: day.date, createdAt: day.timestamp };
}

/** Creates one week's open goals, and their completions in date order. */
export function createWeekRecords(options: WeekOptions): {
  goals: Goal[];
  completions: Completion[];
} {
  const { firstDay, activeDays, roles, random } = options;
  const entries = roles.flatMap((role) =>
    selectGoals(role, options).map((template): GoalWithDays => ({
      goal: {
        id: random.createId(),
        roleId: role.id,
        ...template,
        weekStartDate: firstDay.date,
        outcome: 'open',
        createdAt: firstDay.timestamp,
      },
      days: selectDays(template, role, options),
    })),
  );
  for (const day of activeDays) {
    if (entries.some(({ days }) => days.includes(day))) continue;
    maxBy(entries, ({ goal, days }) => goal.targetCount - days.length)?.days.push(day);
  }
  return {
    goals: entries.map(({ goal }) => goal),
    completions: activeDays.flatMap((day) =>
      entries
        .filter(({ days }) => days.includes(day))
        .map(({ goal }) => createCompletion(goal, day, random)),
    ),
  };
}
