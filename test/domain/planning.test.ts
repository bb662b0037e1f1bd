import { getWeekGoals } from '@/domain/lookups';
import {
  deleteUnstartedGoals,
  getRecentGoals,
  getRepeatableGoals,
  repeatLastWeek,
} from '@/domain/planning';
import {
  buildContext,
  buildDocumentWithGoals,
  buildReview,
  buildRole,
  createId,
  TODAY,
  WEEK_INDEX,
} from '@/test/support/builders';

const roles = [buildRole(), buildRole({ order: 1 }), buildRole({ order: 2, archived: true })];
const [role, otherRole, archivedRole] = roles;
const LAST_WEEK = { weekStartDate: '2027-01-04' };
const EARLIER_WEEK = { weekStartDate: '2026-12-14' };

function buildPlan(goals, overrides = {}) {
  return buildDocumentWithGoals(goals, { roles, ...overrides });
}

function getTitles(goals) {
  return goals.map((goal) => goal.title);
}

describe('getRepeatableGoals', () => {
  const source = { ...LAST_WEEK, title: 'Source' };

  it.each([
    ['takes only the latest planned week', [source, EARLIER_WEEK]],
    ['skips weeks without goals', [{ ...source, ...EARLIER_WEEK }]],
    ['ignores later weeks', [source, { weekStartDate: '2027-01-18' }]],
    ['omits dropped goals', [source, { ...LAST_WEEK, outcome: 'dropped' }]],
    ['omits goals of archived roles', [source, { ...LAST_WEEK, role: archivedRole }]],
    [
      'skips a week that only archived roles planned',
      [
        { ...source, ...EARLIER_WEEK },
        { ...LAST_WEEK, role: archivedRole },
      ],
    ],
    ['treats a week with only archived roles’ goals as empty', [source, { role: archivedRole }]],
    [
      'reads a week planned under the other week start',
      [{ ...source, weekStartDate: '2027-01-03' }],
    ],
  ])('%s', (_, goals) => {
    expect(getTitles(getRepeatableGoals(buildPlan(goals), WEEK_INDEX, TODAY))).toEqual(['Source']);
  });

  it('offers the current week’s goals for a future week', () => {
    const document = buildPlan([LAST_WEEK, { title: 'Current' }]);
    expect(getTitles(getRepeatableGoals(document, WEEK_INDEX + 2, TODAY))).toEqual(['Current']);
  });

  it.each([
    ['without earlier goals', buildPlan([]), WEEK_INDEX],
    ['for a week with goals', buildPlan([LAST_WEEK, {}]), WEEK_INDEX],
    ['for a past week', buildPlan([EARLIER_WEEK]), WEEK_INDEX - 1],
    ['for a reviewed week', buildPlan([LAST_WEEK], { reviews: [buildReview()] }), WEEK_INDEX],
  ])('is empty %s', (_, document, weekIndex) => {
    expect(getRepeatableGoals(document, weekIndex, TODAY)).toEqual([]);
  });
});

describe('repeatLastWeek', () => {
  it('copies a goal as open, with its note, target, planned days and source', () => {
    const fields = { title: 'Swim', note: 'Pool', targetCount: 2, plannedDays: [2, 6] };
    const document = buildPlan([{ ...LAST_WEEK, ...fields, outcome: 'done' }]);
    expect(
      getWeekGoals(repeatLastWeek(document, WEEK_INDEX, buildContext()), WEEK_INDEX),
    ).toMatchObject([
      { ...fields, roleId: role.id, outcome: 'open', copiedFromId: document.goals[0].id },
    ]);
  });

  it('copies no completions', () => {
    const document = buildPlan([{ ...LAST_WEEK, dates: ['2027-01-05'] }]);
    expect(repeatLastWeek(document, WEEK_INDEX, buildContext()).completions).toEqual(
      document.completions,
    );
  });

  it('copies the goals of every active role in order', () => {
    const document = buildPlan([
      { ...LAST_WEEK, title: 'A' },
      { ...LAST_WEEK, title: 'B' },
      { ...LAST_WEEK, title: 'C', role: otherRole },
    ]);
    const repeated = repeatLastWeek(document, WEEK_INDEX, buildContext());
    expect(getTitles(getWeekGoals(repeated, WEEK_INDEX))).toEqual(['A', 'B', 'C']);
  });

  it('refuses a second tap', () => {
    const document = repeatLastWeek(buildPlan([LAST_WEEK]), WEEK_INDEX, buildContext());
    expect(() => repeatLastWeek(document, WEEK_INDEX, buildContext())).toThrow('code=weekNotEmpty');
  });

  it('refuses when every goal was dropped', () => {
    const document = buildPlan([{ ...LAST_WEEK, outcome: 'dropped' }]);
    expect(() => repeatLastWeek(document, WEEK_INDEX, buildContext())).toThrow(
      'code=nothingToRepeat',
    );
  });
});

describe('deleteUnstartedGoals', () => {
  it('deletes only the listed goals', () => {
    const document = buildPlan([{}, {}]);
    expect(deleteUnstartedGoals(document, [document.goals[0].id]).goals).toEqual([
      document.goals[1],
    ]);
  });

  it('keeps a goal with a completion', () => {
    const document = buildPlan([{ dates: [TODAY] }]);
    expect(deleteUnstartedGoals(document, [document.goals[0].id])).toBe(document);
  });

  it('ignores a goal that no longer exists', () => {
    const document = buildPlan([{}]);
    expect(deleteUnstartedGoals(document, [createId()])).toBe(document);
  });
});

describe('getRecentGoals', () => {
  function buildDailyGoals(titles) {
    return titles.map((title, index) => ({
      title,
      createdAt: `2027-01-0${index + 1}T12:00:00.000Z`,
    }));
  }

  function getRecentTitles(goals, excludedTitles = []) {
    return getTitles(getRecentGoals(buildPlan(goals), role.id, excludedTitles));
  }

  it('returns the latest 4, newest first', () => {
    expect(getRecentTitles(buildDailyGoals(['A', 'B', 'C', 'D', 'E']))).toEqual([
      'E',
      'D',
      'C',
      'B',
    ]);
  });

  it('orders by createdAt when an imported file lists the newest first', () => {
    expect(getRecentTitles(buildDailyGoals(['A', 'B']).reverse())).toEqual(['B', 'A']);
  });

  it('returns a title once, ignoring case and Unicode normalization', () => {
    expect(getRecentTitles(buildDailyGoals(['cafe\u0301', 'Swim', 'Café']))).toEqual([
      'Café',
      'Swim',
    ]);
  });

  it('omits excluded titles, ignoring case', () => {
    expect(getRecentTitles(buildDailyGoals(['Walk', 'Swim']), ['WALK'])).toEqual(['Swim']);
  });

  it('omits the goals of other roles', () => {
    expect(getRecentTitles([{ role: otherRole }])).toEqual([]);
  });
});
