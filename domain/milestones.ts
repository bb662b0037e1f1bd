import { memoize } from 'es-toolkit/function/memoize';

import type { CommandContext } from '@/domain/command';
import type { LocalDate, Timestamp } from '@/domain/dates';
import { isGoalComplete } from '@/domain/goalProgress';
import type { AppDocument } from '@/domain/schemas';
import { calculateDailyStreak, calculateWeeklyStreak } from '@/domain/streaks';

export type MilestoneMetric = 'completedGoals' | 'reviews' | 'dailyStreak' | 'weeklyStreak';

export const MILESTONE_DEFINITIONS = [
  { key: 'first_goal', metric: 'completedGoals', threshold: 1 },
  { key: 'first_review', metric: 'reviews', threshold: 1 },
  { key: 'daily_streak_7', metric: 'dailyStreak', threshold: 7 },
  { key: 'goals_10', metric: 'completedGoals', threshold: 10 },
  { key: 'weekly_streak_4', metric: 'weeklyStreak', threshold: 4 },
  { key: 'daily_streak_30', metric: 'dailyStreak', threshold: 30 },
  { key: 'goals_50', metric: 'completedGoals', threshold: 50 },
  { key: 'weekly_streak_12', metric: 'weeklyStreak', threshold: 12 },
  { key: 'daily_streak_100', metric: 'dailyStreak', threshold: 100 },
  { key: 'goals_250', metric: 'completedGoals', threshold: 250 },
  { key: 'weekly_streak_52', metric: 'weeklyStreak', threshold: 52 },
] as const satisfies { key: string; metric: MilestoneMetric; threshold: number }[];

export type MilestoneDefinition = (typeof MILESTONE_DEFINITIONS)[number];
export type MilestoneKey = MilestoneDefinition['key'];

export type MilestoneStatus = MilestoneDefinition & {
  earnedAt: Timestamp | undefined;
  /** The metric's value, or `threshold` once earned. */
  value: number;
};

function measureMetric(document: AppDocument, metric: MilestoneMetric, today: LocalDate): number {
  switch (metric) {
    case 'completedGoals':
      return document.goals.filter((goal) => isGoalComplete(document, goal)).length;
    case 'reviews':
      return document.reviews.length;
    case 'dailyStreak':
      return calculateDailyStreak(document, today).best;
    case 'weeklyStreak':
      return calculateWeeklyStreak(document, today).best;
  }
}

/** Returns all milestones. A metric is measured only while one of its milestones is locked. */
export function getMilestoneStatuses(document: AppDocument, today: LocalDate): MilestoneStatus[] {
  const getValue = memoize((metric: MilestoneMetric) => measureMetric(document, metric, today));
  return MILESTONE_DEFINITIONS.map((definition) => {
    const earnedAt = document.milestones.find(({ key }) => key === definition.key)?.earnedAt;
    const value = earnedAt ? definition.threshold : getValue(definition.metric);
    return { ...definition, earnedAt, value };
  });
}

/** Records every reached milestone once. With `shown: true` no overlay follows. */
export function awardMilestones(
  document: AppDocument,
  { shown }: { shown: boolean },
  context: CommandContext,
): AppDocument {
  const awarded = getMilestoneStatuses(document, context.today)
    .filter((status) => !status.earnedAt && status.value >= status.threshold)
    .map(({ key }) => ({ key, earnedAt: context.now, shown }));
  if (awarded.length === 0) return document;

  const others = document.milestones.filter(({ key }) => !awarded.some((item) => item.key === key));
  return { ...document, milestones: [...others, ...awarded] };
}

/** Returns the next earned milestone whose overlay has not been dismissed. */
export function findPendingMilestone(document: AppDocument): MilestoneDefinition | undefined {
  return MILESTONE_DEFINITIONS.find((definition) =>
    document.milestones.some(
      ({ key, earnedAt, shown }) => key === definition.key && earnedAt && !shown,
    ),
  );
}

export function markMilestoneShown(document: AppDocument, key: MilestoneKey): AppDocument {
  const milestones = document.milestones.map((milestone) =>
    milestone.key === key ? { ...milestone, shown: true } : milestone,
  );
  return { ...document, milestones };
}
