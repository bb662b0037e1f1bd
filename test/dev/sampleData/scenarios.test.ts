import { isDeepStrictEqual } from 'node:util';

import { memoize } from 'es-toolkit/function';

import { SCENARIOS } from '@/dev/sampleData/scenarios';
import { addCompletion } from '@/domain/completions';
import { getTimestampDate } from '@/domain/dates';
import { getDayFocus } from '@/domain/dayStatus';
import {
  findReview,
  getActiveDates,
  getActiveRoles,
  getCompletionDates,
  getRoleWeekGoals,
  getWeekGoals,
} from '@/domain/lookups';
import { awardMilestones, findPendingMilestone } from '@/domain/milestones';
import { getRepeatableGoals } from '@/domain/planning';
import { findDueReviewWeek } from '@/domain/reviewSchedule';
import { calculateRoleHealth } from '@/domain/roleHealth';
import { documentSchema } from '@/domain/schemas';
import { calculateDailyStreak, calculateWeeklyStreak } from '@/domain/streaks';
import { countCharacters } from '@/domain/text';
import { getWeekAt, getWeekDates } from '@/domain/weeks';
import { buildContext, WEEK_INDEX } from '@/test/support/builders';
import { findViolatedInvariants } from '@/test/support/invariants';

// A scenario's structure depends only on today's weekday, so one week covers every case.
describe.each(getWeekDates(getWeekAt({ weekStart: 'mon' }, WEEK_INDEX)))('on %s', (today) => {
  const context = buildContext(today);
  const loadScenario = memoize((name) => SCENARIOS[name](today));

  describe.each(Object.keys(SCENARIOS))('%s', (name) => {
    it('passes the document schema unchanged', () => {
      const document = loadScenario(name);
      expect(isDeepStrictEqual(documentSchema.parse(document), document)).toBe(true);
    });

    it('satisfies the invariants', () => {
      expect(findViolatedInvariants(loadScenario(name))).toEqual([]);
    });

    it('has no timestamp after today', () => {
      const timestamps = JSON.stringify(loadScenario(name)).match(/\d{4}-\d\d-\d\dT[\d:.]+Z/g);
      expect(getTimestampDate(timestamps.sort().at(-1)) <= today).toBe(true);
    });

    it('shows no milestone overlay at launch', () => {
      const document = awardMilestones(loadScenario(name), { shown: false }, context);
      expect(findPendingMilestone(document)).toBeUndefined();
    });
  });

  it('new-user is not onboarded', () => {
    expect(loadScenario('new-user').profile.onboardingDone).toBe(false);
  });

  it('first-day has 3 roles, 2 goals and no history', () => {
    const { profile, roles, goals, completions, reviews, statements } = loadScenario('first-day');
    expect(getTimestampDate(profile.createdAt)).toBe(today);
    expect([roles.length, goals.length]).toEqual([3, 2]);
    expect([...completions, ...reviews, ...statements]).toEqual([]);
  });

  it('six-months has running streaks', () => {
    const document = loadScenario('six-months');
    expect(calculateDailyStreak(document, today)).toEqual({ current: 12, best: 21 });
    expect(calculateWeeklyStreak(document, today).current).toBeGreaterThan(3);
  });

  it('six-months has checked and unchecked goals today', () => {
    const document = loadScenario('six-months');
    const checks = getWeekGoals(document, WEEK_INDEX).map((goal) =>
      getCompletionDates(document, goal).includes(today),
    );
    expect(new Set(checks)).toEqual(new Set([true, false]));
  });

  it('six-months has 5 active roles, one of them without goals, and an archived role', () => {
    const document = loadScenario('six-months');
    const goalCounts = getActiveRoles(document).map(
      (role) => getRoleWeekGoals(document, role.id, WEEK_INDEX).length,
    );
    expect(goalCounts).toEqual([1, 2, 2, 1, 0]);
    expect(document.roles).toHaveLength(6);
  });

  it.each(['six-months', 'ten-years'])('%s has green, amber and red roles', (name) => {
    const document = loadScenario(name);
    const statuses = getActiveRoles(document).map(
      (role) => calculateRoleHealth(document, role, today).status,
    );
    expect(new Set(statuses)).toEqual(new Set(['green', 'amber', 'red']));
  });

  it.each(['six-months', 'empty-week'])('%s has last week reviewed', (name) => {
    expect(findReview(loadScenario(name), WEEK_INDEX - 1)).toBeDefined();
  });

  it('review-due offers the review of last week', () => {
    expect(findDueReviewWeek(loadScenario('review-due'), today).index).toBe(WEEK_INDEX - 1);
  });

  it('empty-week can repeat last week', () => {
    expect(getRepeatableGoals(loadScenario('empty-week'), WEEK_INDEX, today)).not.toEqual([]);
  });

  it.each([
    ['day-complete', 'dayComplete'],
    ['week-complete', 'weekComplete'],
  ])('%s has the day focus %s', (name, kind) => {
    expect(getDayFocus(loadScenario(name), today).kind).toBe(kind);
  });

  it('six-day-streak has no completion today', () => {
    expect(getActiveDates(loadScenario('six-day-streak')).has(today)).toBe(false);
  });

  it('six-day-streak earns only the 7-day milestone with any next completion', () => {
    const document = loadScenario('six-day-streak');
    const keys = getWeekGoals(document, WEEK_INDEX).map((goal) => {
      const checked = addCompletion(document, { goalId: goal.id, date: today }, context);
      const { milestones } = awardMilestones(checked, { shown: false }, context);
      return milestones.filter(({ shown }) => !shown).map(({ key }) => key);
    });
    expect(keys).toEqual(Array(6).fill(['daily_streak_7']));
  });

  it('max-length-text has every text at its limit', () => {
    const document = loadScenario('max-length-text');
    const goals = getWeekGoals(document, WEEK_INDEX);
    const getLengths = (records, field) => records.map((record) => countCharacters(record[field]));
    expect(getLengths(document.roles, 'name')).toEqual(Array(10).fill(30));
    expect(getLengths(goals, 'title')).toEqual(Array(20).fill(80));
    expect(getLengths(goals, 'note')).toEqual(Array(20).fill(300));
    expect(getLengths(document.statements, 'text')).toEqual(Array(3).fill(2000));
    expect(getLengths(document.reviews, 'wentWell')).toEqual(Array(25).fill(1000));
    expect(getLengths(document.reviews, 'toChange')).toEqual(Array(25).fill(1000));
  });

  it('max-length-text has a three-digit streak', () => {
    expect(calculateDailyStreak(loadScenario('max-length-text'), today).current).toBe(128);
  });
});
