import { getDayFocus, getGoalDayStatus } from '@/domain/dayStatus';
import { getWeekOfDate } from '@/domain/weeks';
import { buildDocumentWithGoals, buildRole, TODAY } from '@/test/support/builders';

const WEDNESDAY = 3;
const FRIDAY = 5;

describe('getGoalDayStatus', () => {
  function getStatus(goal, today = TODAY, profile = {}) {
    const document = buildDocumentWithGoals([goal], { profile });
    return getGoalDayStatus(
      document,
      document.goals[0],
      getWeekOfDate(document.profile, today),
      today,
    );
  }

  it('is unchecked on the morning after a completion', () => {
    expect(getStatus({ dates: ['2027-01-12'] })).toMatchObject({
      isChecked: false,
      completedCount: 1,
    });
  });

  it('is checked with a completion today', () => {
    expect(getStatus({ dates: ['2027-01-12', TODAY] })).toMatchObject({
      isChecked: true,
      completedCount: 2,
    });
  });

  it.each([
    ['2027-01-13', false],
    ['2027-01-14', true],
    ['2027-01-17', true],
  ])('with target 6 and 2 done, on %s has isDue=%s', (today, expected) => {
    const goal = { targetCount: 6, dates: ['2027-01-11', '2027-01-12'] };
    expect(getStatus(goal, today).isDue).toBe(expected);
  });

  it('is not due once checked today', () => {
    expect(getStatus({ targetCount: 7, dates: [TODAY] }).isDue).toBe(false);
  });

  it('is not due on the last day when complete', () => {
    expect(getStatus({ targetCount: 1, dates: [TODAY] }, '2027-01-17').isDue).toBe(false);
  });

  it('is due a day earlier in a 6-day week', () => {
    const profile = {
      weekStart: 'sun',
      weekStartChanges: [{ effectiveDate: '2027-01-17', previousWeekStart: 'mon' }],
    };
    expect(getStatus({ targetCount: 1 }, '2027-01-16', profile).isDue).toBe(true);
  });

  it.each([
    ['on a planned weekday', { plannedDays: [WEDNESDAY] }, true],
    ['on another weekday', { plannedDays: [FRIDAY] }, false],
    ['without planned days', {}, false],
    ['once checked', { plannedDays: [WEDNESDAY], dates: [TODAY] }, false],
    ['once complete', { plannedDays: [WEDNESDAY], targetCount: 1, dates: ['2027-01-11'] }, false],
  ])('sets isPlanned %s', (_, goal, expected) => {
    expect(getStatus(goal).isPlanned).toBe(expected);
  });

  it('is neither due nor planned once dropped', () => {
    const goal = { targetCount: 7, plannedDays: [WEDNESDAY], outcome: 'dropped' };
    expect(getStatus(goal)).toMatchObject({ isDue: false, isPlanned: false });
  });

  it('reads planned day 0 as Sunday', () => {
    expect(getStatus({ plannedDays: [0] }, '2027-01-17').isPlanned).toBe(true);
  });

  it('counts a completion on a day that was not planned', () => {
    expect(getStatus({ targetCount: 1, plannedDays: [FRIDAY], dates: [TODAY] }).isComplete).toBe(
      true,
    );
  });
});

describe('getDayFocus', () => {
  const complete = { targetCount: 1, dates: ['2027-01-11'] };
  const planned = { plannedDays: [WEDNESDAY] };
  const plannedLater = { targetCount: 1, plannedDays: [FRIDAY] };
  const due = { targetCount: 5 };
  const checked = { dates: [TODAY] };

  it.each([
    ['every goal is complete', [complete, complete], 'weekComplete', 0],
    ['two goals are planned today', [planned, planned], 'planned', 2],
    ['the planned goal is also due', [{ ...planned, ...due }], 'planned', 1],
    ['one of two unchecked goals is dropped', [{}, { outcome: 'dropped' }], 'open', 1],
    ['the only incomplete goal is dropped', [complete, { outcome: 'dropped' }], 'restDay', 0],
    ['one goal is due and one is not', [due, {}], 'due', 1],
    ['one goal without planned days is unchecked', [{}, checked], 'open', 1],
    ['every incomplete goal is checked', [checked, complete], 'dayComplete', 0],
    ['the unchecked goals are planned for later', [checked, plannedLater], 'dayComplete', 0],
    ['nothing is planned or checked today', [plannedLater], 'restDay', 0],
    ['the week has no goals', [], 'restDay', 0],
  ])('when %s', (_, goals, kind, goalCount) => {
    expect(getDayFocus(buildDocumentWithGoals(goals), TODAY)).toEqual({ kind, goalCount });
  });

  it('counts a planned goal and other due goals separately', () => {
    const roles = [buildRole(), buildRole()];
    const document = buildDocumentWithGoals([planned, due, { ...due, role: roles[1] }], { roles });
    expect(getDayFocus(document, TODAY)).toEqual({
      kind: 'plannedAndDue',
      goalCount: 1,
      dueCount: 2,
    });
  });

  it('ignores the goals of an archived role', () => {
    const roles = [buildRole(), buildRole({ archived: true })];
    const document = buildDocumentWithGoals([complete, { ...due, role: roles[1] }], { roles });
    expect(getDayFocus(document, TODAY).kind).toBe('weekComplete');
  });
});
