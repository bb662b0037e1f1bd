import { addCalendarDays, toInstant } from '@/domain/dates';
import { calculateRoleHealth } from '@/domain/roleHealth';
import {
  buildDates,
  buildDocumentWithGoals,
  buildRole,
  TODAY,
  WEEK_START_DATE,
} from '@/test/support/builders';

function buildWeekGoal(weeksAgo, completedCount = 1, targetCount = 1) {
  const weekStartDate = addCalendarDays(WEEK_START_DATE, -7 * weeksAgo);
  return { weekStartDate, targetCount, dates: buildDates(weekStartDate, completedCount) };
}

/** Spreads the totals over goals with a target of at most 7, two for each week from last week. */
function buildPooledGoals(completedCount, targetCount) {
  return Array.from({ length: Math.ceil(targetCount / 7) }, (_, index) =>
    buildWeekGoal(
      1 + Math.floor(index / 2),
      Math.max(0, Math.min(7, completedCount - 7 * index)),
      Math.min(7, targetCount - 7 * index),
    ),
  );
}

function getHealth(goals, role = buildRole()) {
  return calculateRoleHealth(buildDocumentWithGoals(goals, { roles: [role] }), role, TODAY);
}

function buildRoleCreatedAt(date, time) {
  return buildRole({ createdAt: toInstant(date, time).toISOString() });
}

describe('the percentage', () => {
  it.each([
    [0, 7, 0, 'red'],
    [7, 18, 39, 'red'],
    [19, 48, 40, 'amber'],
    [2, 5, 40, 'amber'],
    [9, 13, 69, 'amber'],
    [16, 23, 70, 'green'],
    [7, 10, 70, 'green'],
  ])('of %i in %i rounds to %i and is %s', (completedCount, targetCount, percentage, status) => {
    expect(getHealth(buildPooledGoals(completedCount, targetCount))).toEqual({
      status,
      percentage,
      reason: status === 'red' ? 'low' : null,
    });
  });

  it('is pooled over goals, not averaged over weeks', () => {
    expect(getHealth([buildWeekGoal(1, 1, 1), buildWeekGoal(2, 0, 7)]).percentage).toBe(13);
  });

  it('caps each goal at its target', () => {
    expect(getHealth([buildWeekGoal(1, 5, 1), buildWeekGoal(2, 0, 1)]).percentage).toBe(50);
  });

  it.each([
    [0, 100],
    [4, 50],
    [5, 100],
  ])('with a missed goal %i weeks ago is %i', (weeksAgo, expected) => {
    expect(getHealth([buildWeekGoal(1), buildWeekGoal(weeksAgo, 0)]).percentage).toBe(expected);
  });

  it('is null when only other roles have goals', () => {
    const roles = [buildRole(), buildRole()];
    const document = buildDocumentWithGoals([buildWeekGoal(1)], { roles });
    expect(calculateRoleHealth(document, roles[1], TODAY).percentage).toBeNull();
  });
});

it.each([
  [[], 'red', 'unplanned'],
  [[0], 'red', 'resumed'],
  [[2], 'red', 'unplanned'],
  [[0, 3], 'red', 'resumed'],
  [[2, 3, 4], 'red', 'unplanned'],
  [[1], 'green', null],
  [[0, 1], 'green', null],
  [[1, 2], 'green', null],
  [[0, 2], 'green', null],
])('a role with complete goals only %j weeks ago is %s', (weeksAgo, status, reason) => {
  const goals = weeksAgo.map((count) => buildWeekGoal(count));
  expect(getHealth(goals)).toMatchObject({ status, reason });
});

describe('a new role', () => {
  it.each([
    ['2027-01-13', '00:00', 'grey'],
    ['2027-01-07', '00:00', 'grey'],
    ['2027-01-06', '23:59', 'red'],
  ])('created on %s at %s local time without goals is %s', (date, time, expected) => {
    expect(getHealth([], buildRoleCreatedAt(date, time)).status).toBe(expected);
  });

  it('is grey in its first 7 days whatever its percentage', () => {
    expect(getHealth([buildWeekGoal(1, 0)], buildRoleCreatedAt('2027-01-07'))).toEqual({
      status: 'grey',
      percentage: 0,
      reason: null,
    });
  });

  it('is grey when created last week with its first goals in this week', () => {
    expect(getHealth([buildWeekGoal(0)], buildRoleCreatedAt('2027-01-04')).status).toBe('grey');
  });

  it('is rated when created last week with goals in that week', () => {
    const goals = [buildWeekGoal(1), buildWeekGoal(0)];
    expect(getHealth(goals, buildRoleCreatedAt('2027-01-04')).status).toBe('green');
  });

  it('is red when created before last week with its first goals in this week', () => {
    expect(getHealth([buildWeekGoal(0)], buildRoleCreatedAt('2027-01-03')).status).toBe('red');
  });
});
