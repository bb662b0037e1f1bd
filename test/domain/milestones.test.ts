import { range } from 'es-toolkit/math';

import { addCompletion, removeCompletion } from '@/domain/completions';
import { addCalendarDays } from '@/domain/dates';
import {
  awardMilestones,
  findPendingMilestone,
  getMilestoneStatuses,
  markMilestoneShown,
} from '@/domain/milestones';
import {
  buildContext,
  buildDates,
  buildDocument,
  buildDocumentWithActivity,
  buildDocumentWithGoals,
  buildReview,
  buildShownMilestones,
  TODAY,
  WEEK_START_DATE,
} from '@/test/support/builders';

function award(document, today = TODAY) {
  return awardMilestones(document, { shown: false }, buildContext(today));
}

function getAwardedKeys(document, today = TODAY) {
  return award(document, today).milestones.map(({ key }) => key);
}

function getPastWeekStartDates(weekCount) {
  return range(1, weekCount + 1).map((weeksAgo) => addCalendarDays(WEEK_START_DATE, -7 * weeksAgo));
}

function buildCompletedGoals(goalCount) {
  return buildDocumentWithGoals(
    getPastWeekStartDates(goalCount).map((date) => ({
      weekStartDate: date,
      targetCount: 1,
      dates: [date],
    })),
  );
}

function buildDailyStreak(dayCount) {
  return buildDocumentWithActivity(buildDates(addCalendarDays(TODAY, 1 - dayCount), dayCount));
}

function buildWeeklyStreak(weekCount) {
  const reviews = getPastWeekStartDates(weekCount).map((weekStartDate) =>
    buildReview({ weekStartDate }),
  );
  return buildDocument({ reviews });
}

describe('awardMilestones', () => {
  it.each([
    ['first_goal', 1, buildCompletedGoals],
    ['goals_10', 10, buildCompletedGoals],
    ['goals_50', 50, buildCompletedGoals],
    ['goals_250', 250, buildCompletedGoals],
    ['daily_streak_7', 7, buildDailyStreak],
    ['daily_streak_30', 30, buildDailyStreak],
    ['daily_streak_100', 100, buildDailyStreak],
    ['first_review', 1, buildWeeklyStreak],
    ['weekly_streak_4', 4, buildWeeklyStreak],
    ['weekly_streak_12', 12, buildWeeklyStreak],
    ['weekly_streak_52', 52, buildWeeklyStreak],
  ])('awards %s at %i and not before', (key, threshold, buildHistory) => {
    expect(getAwardedKeys(buildHistory(threshold - 1))).not.toContain(key);
    expect(getAwardedKeys(buildHistory(threshold))).toContain(key);
  });

  it('records the time of the write', () => {
    expect(award(buildCompletedGoals(1)).milestones).toEqual([
      { key: 'first_goal', earnedAt: '2027-01-13T12:00:00.000Z', shown: false },
    ]);
  });

  it('does not count a goal that is marked done below its target', () => {
    expect(getAwardedKeys(buildDocumentWithGoals([{ outcome: 'done', dates: [TODAY] }]))).toEqual(
      [],
    );
  });

  it('uses the best streak when the current one is 0', () => {
    expect(getAwardedKeys(buildDailyStreak(7), '2027-03-01')).toContain('daily_streak_7');
  });

  it('awards a weekly streak on the day after its last week ends', () => {
    const document = buildWeeklyStreak(4);
    expect(getAwardedKeys(document, '2027-01-10')).not.toContain('weekly_streak_4');
    expect(getAwardedKeys(document, '2027-01-11')).toContain('weekly_streak_4');
  });

  it('returns the same document when nothing new is reached', () => {
    const document = award(buildCompletedGoals(1));
    expect(award(document, '2027-01-14')).toBe(document);
  });

  it('awards a milestone once across an undo and a second completion', () => {
    const earned = award(buildDailyStreak(7));
    const key = { goalId: earned.goals.at(-1).id, date: TODAY };
    const undone = award(removeCompletion(earned, key, buildContext()));
    const redone = award(addCompletion(undone, key, buildContext('2027-01-14')), '2027-01-14');
    expect([undone.milestones, redone.milestones]).toEqual([earned.milestones, earned.milestones]);
  });

  it('replaces an imported unearned record', () => {
    const document = {
      ...buildCompletedGoals(1),
      milestones: [{ key: 'first_goal', shown: false }],
    };
    expect(award(document).milestones).toEqual([
      { key: 'first_goal', earnedAt: expect.any(String), shown: false },
    ]);
  });

  it('leaves no overlay pending with shown=true', () => {
    const document = awardMilestones(buildCompletedGoals(10), { shown: true }, buildContext());
    expect(document.milestones.map(({ shown }) => shown)).toEqual([true, true]);
  });
});

describe('findPendingMilestone', () => {
  it('returns several new milestones one after another', () => {
    const first = award(buildCompletedGoals(10));
    const second = markMilestoneShown(first, 'first_goal');
    const third = markMilestoneShown(second, 'goals_10');
    const keys = [first, second, third].map((document) => findPendingMilestone(document)?.key);
    expect(keys).toEqual(['first_goal', 'goals_10', undefined]);
  });

  it.each([
    ['an unearned record', { key: 'first_goal', shown: false }],
    ['an unknown key', { key: 'goals_1000', earnedAt: '2027-01-01T12:00:00.000Z', shown: false }],
  ])('ignores %s', (_, milestone) => {
    expect(findPendingMilestone(buildDocument({ milestones: [milestone] }))).toBeUndefined();
  });
});

describe('getMilestoneStatuses', () => {
  function getStatus(document, key) {
    return getMilestoneStatuses(document, TODAY).find((status) => status.key === key);
  }

  it('lists 11 milestones', () => {
    expect(getMilestoneStatuses(buildDocument(), TODAY)).toHaveLength(11);
  });

  it('reports the progress toward a locked milestone', () => {
    expect(getStatus(buildDailyStreak(12), 'daily_streak_30')).toMatchObject({
      earnedAt: undefined,
      value: 12,
      threshold: 30,
    });
  });

  it('reports an earned milestone as complete after its data is gone', () => {
    const milestones = buildShownMilestones(['goals_10']);
    expect(getStatus(buildDocument({ milestones }), 'goals_10')).toMatchObject({
      earnedAt: milestones[0].earnedAt,
      value: 10,
    });
  });
});
