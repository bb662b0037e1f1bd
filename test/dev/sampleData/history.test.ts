import * as z from 'zod';

import { createHistory } from '@/dev/sampleData/history';
import { getTimestampDate } from '@/domain/dates';
import { calculateDailyStreak, calculateWeeklyStreak } from '@/domain/streaks';
import { TODAY } from '@/test/support/builders';
import { findViolatedInvariants } from '@/test/support/invariants';

const OPTIONS = { today: TODAY, weekCount: 60, roleCount: 5, seed: 7 };
const UUID_V4_PATTERN = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

function getEarnedDate(document, key) {
  return getTimestampDate(document.milestones.find((milestone) => milestone.key === key).earnedAt);
}

it('returns the same document for the same seed', () => {
  expect(createHistory(OPTIONS)).toEqual(createHistory(OPTIONS));
});

it('returns other goals for another seed', () => {
  const getTitles = (seed) => createHistory({ ...OPTIONS, seed }).goals.map((goal) => goal.title);
  expect(getTitles(1)).not.toEqual(getTitles(2));
});

it('creates version 4 UUIDs', () => {
  const ids = createHistory(OPTIONS).completions.map((completion) => completion.id);
  expect(z.array(z.string().regex(UUID_V4_PATTERN)).safeParse(ids).error).toBeUndefined();
});

it.each([
  [1, 1],
  [2, 10],
  [60, 1],
])('satisfies the invariants with weekCount=%i and roleCount=%i', (weekCount, roleCount) => {
  expect(findViolatedInvariants(createHistory({ ...OPTIONS, weekCount, roleCount }))).toEqual([]);
});

it('dates a daily streak milestone on the day the streak reached it', () => {
  const document = createHistory(OPTIONS);
  const date = getEarnedDate(document, 'daily_streak_100');
  expect(calculateDailyStreak(document, date)).toEqual({ current: 100, best: 100 });
});

it('dates a weekly streak milestone in the week the streak reached it', () => {
  const document = createHistory(OPTIONS);
  const date = getEarnedDate(document, 'weekly_streak_12');
  expect(calculateWeeklyStreak(document, date)).toEqual({ current: 12, best: 12 });
});

it('has about 8,900 goals, 43,000 completions and 8.7 MB for 520 weeks of 10 roles', () => {
  const document = createHistory({ ...OPTIONS, weekCount: 520, roleCount: 10 });
  expect(document.goals.length / 8900).toBeCloseTo(1, 1);
  expect(document.completions.length / 43_000).toBeCloseTo(1, 1);
  expect(JSON.stringify(document).length / 8_700_000).toBeCloseTo(1, 1);
});
