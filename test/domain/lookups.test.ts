import { addCalendarDays, getWeekday, MONDAY } from '@/domain/dates';
import {
  findReview,
  getActiveWeekGoals,
  getCompletionDates,
  getSortedRoles,
  getWeekGoals,
} from '@/domain/lookups';
import {
  buildCompletions,
  buildDates,
  buildDocument,
  buildDocumentWithGoals,
  buildReview,
  buildRole,
  TODAY,
  WEEK_INDEX,
} from '@/test/support/builders';

const roles = [
  buildRole({ order: 2 }),
  buildRole({ order: 0 }),
  buildRole({ order: 1, archived: true }),
];

describe('getWeekGoals', () => {
  it('joins goals of both week starts in creation order', () => {
    const document = buildDocumentWithGoals([
      { createdAt: '2027-01-12T12:00:00.000Z' },
      { createdAt: '2027-01-09T12:00:00.000Z', weekStartDate: '2027-01-10' },
      { weekStartDate: '2027-01-17' },
    ]);
    expect(getWeekGoals(document, WEEK_INDEX)).toEqual([document.goals[1], document.goals[0]]);
  });

  it('returns the same array while the goals are unchanged', () => {
    const document = buildDocumentWithGoals([{}]);
    expect(getWeekGoals({ ...document, completions: [] }, WEEK_INDEX)).toBe(
      getWeekGoals(document, WEEK_INDEX),
    );
  });
});

it('getActiveWeekGoals follows the role order and omits archived roles', () => {
  const document = buildDocumentWithGoals(
    roles.map((role) => ({ role })),
    { roles },
  );
  expect(getActiveWeekGoals(document, WEEK_INDEX)).toEqual([document.goals[1], document.goals[0]]);
});

it('getSortedRoles includes archived roles', () => {
  expect(getSortedRoles(buildDocument({ roles }))).toEqual([roles[1], roles[2], roles[0]]);
});

it('getCompletionDates reads each version of the completions', () => {
  const before = buildDocumentWithGoals([{}]);
  const [goal] = before.goals;
  const after = { ...before, completions: buildCompletions(goal, [TODAY]) };
  expect([before, after].map((document) => getCompletionDates(document, goal))).toEqual([
    [],
    [TODAY],
  ]);
});

it('getCompletionDates finds every completion, however long before the last one it is', () => {
  const weekStartDates = buildDates('2025-12-28', 380).filter((date) => getWeekday(date) <= MONDAY);
  const entries = weekStartDates.map((weekStartDate) => ({
    weekStartDate,
    dates: [addCalendarDays(weekStartDate, -1), addCalendarDays(weekStartDate, 7)],
  }));
  const document = buildDocumentWithGoals(entries);

  const dates = document.goals.map((goal) => getCompletionDates(document, goal));

  expect(dates).toEqual(entries.map((entry) => entry.dates));
});

it('findReview finds a review saved under the other week start', () => {
  const review = buildReview({ weekStartDate: '2027-01-10' });
  expect(findReview(buildDocument({ reviews: [review] }), WEEK_INDEX)).toBe(review);
});
