import { isGoalComplete, summarizeWeek } from '@/domain/goalProgress';
import {
  buildDates,
  buildDocumentWithGoals,
  buildRole,
  WEEK_INDEX,
  WEEK_START_DATE,
} from '@/test/support/builders';

function buildProgress(completedCount, targetCount) {
  return { targetCount, dates: buildDates(WEEK_START_DATE, completedCount) };
}

function getSummary(goals, overrides) {
  return summarizeWeek(buildDocumentWithGoals(goals, overrides), WEEK_INDEX);
}

it.each([
  [2, false],
  [3, true],
  [4, true],
])('isGoalComplete with %i of 3 completions is %s', (completedCount, expected) => {
  const document = buildDocumentWithGoals([buildProgress(completedCount, 3)]);
  expect(isGoalComplete(document, document.goals[0])).toBe(expected);
});

describe('summarizeWeek', () => {
  it('has no percentage without goals', () => {
    expect(getSummary([])).toEqual({ completedCount: 0, targetCount: 0, percentage: null });
  });

  it('caps each goal at its target', () => {
    expect(getSummary([buildProgress(5, 2), buildProgress(0, 2)])).toEqual({
      completedCount: 2,
      targetCount: 4,
      percentage: 50,
    });
  });

  it.each([
    [0, 0],
    [1, 33],
    [2, 67],
  ])('rounds %i of 3 to %i percent', (completedCount, expected) => {
    expect(getSummary([buildProgress(completedCount, 3)]).percentage).toBe(expected);
  });

  it('counts the goals of an archived role', () => {
    const roles = [buildRole(), buildRole({ archived: true })];
    const goals = [buildProgress(1, 1), { ...buildProgress(0, 1), role: roles[1] }];
    expect(getSummary(goals, { roles }).percentage).toBe(50);
  });

  it('counts a dropped goal', () => {
    const goals = [buildProgress(1, 1), { ...buildProgress(0, 1), outcome: 'dropped' }];
    expect(getSummary(goals).percentage).toBe(50);
  });

  it('ignores other weeks', () => {
    expect(getSummary([buildProgress(1, 1), { weekStartDate: '2027-01-18' }]).percentage).toBe(100);
  });
});
