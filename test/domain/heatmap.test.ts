import { buildHeatmap, getGoalsCompletedOn } from '@/domain/heatmap';
import {
  buildDates,
  buildDocument,
  buildDocumentWithActivity,
  buildDocumentWithGoals,
  buildRole,
  TODAY,
} from '@/test/support/builders';

const SUNDAY_FROM_17 = {
  weekStart: 'sun',
  weekStartChanges: [{ effectiveDate: '2027-01-17', previousWeekStart: 'mon' }],
};
const MONDAY_FROM_18 = {
  weekStart: 'mon',
  weekStartChanges: [{ effectiveDate: '2027-01-18', previousWeekStart: 'sun' }],
};

const getDates = (cells) => cells.map((cell) => cell.date);
const findCell = (heatmap, date) => heatmap.columns.flat().find((cell) => cell.date === date);

describe('buildHeatmap', () => {
  it('has 26 columns and ends today', () => {
    const { columns } = buildHeatmap(buildDocument(), TODAY);
    expect(columns.map((cells) => cells.length)).toEqual([...Array(25).fill(7), 3]);
    expect(getDates(columns[25])).toEqual(['2027-01-11', '2027-01-12', TODAY]);
  });

  it('starts each column on Sunday in a Sunday week', () => {
    const heatmap = buildHeatmap(buildDocument({ profile: { weekStart: 'sun' } }), TODAY);
    expect(heatmap.weekdays).toEqual([0, 1, 2, 3, 4, 5, 6]);
    expect(heatmap.columns[0][0].date).toBe('2026-07-19');
  });

  it.each([
    [0, 0],
    [1, 1],
    [2, 2],
    [3, 2],
    [4, 3],
    [9, 3],
  ])('gives %i completions level %i', (completionCount, level) => {
    const document = buildDocumentWithGoals(Array(completionCount).fill({ dates: [TODAY] }));
    expect(findCell(buildHeatmap(document, TODAY), TODAY)).toMatchObject({
      completionCount,
      level,
    });
  });

  it('counts the first day but not the day before it', () => {
    const heatmap = buildHeatmap(buildDocumentWithActivity(['2026-07-19', '2026-07-20']), TODAY);
    expect(heatmap.columns[0][0]).toMatchObject({ date: '2026-07-20', completionCount: 1 });
    expect(heatmap.completionCount).toBe(1);
  });

  it('leaves out a completion dated after today', () => {
    const heatmap = buildHeatmap(buildDocumentWithActivity(['2027-01-14']), TODAY);
    expect(heatmap.completionCount).toBe(0);
  });

  it('totals the completions and the active days', () => {
    const document = buildDocumentWithGoals([{ dates: ['2027-01-11', TODAY] }, { dates: [TODAY] }]);
    expect(buildHeatmap(document, TODAY)).toMatchObject({ completionCount: 3, activeDayCount: 2 });
  });

  it('counts archived roles', () => {
    const roles = [buildRole({ archived: true }), buildRole()];
    const document = buildDocumentWithGoals([{ dates: [TODAY] }], { roles });
    expect(buildHeatmap(document, TODAY).completionCount).toBe(1);
  });

  it.each([
    ['7 days after', '2026-07-13', '2026-07-20'],
    ['1 day before', '2027-01-18', '2027-01-17'],
  ])('counts a completion %s its weekStartDate at the edge', (_name, weekStartDate, date) => {
    const document = buildDocumentWithGoals([{ weekStartDate, dates: [date] }]);
    expect(findCell(buildHeatmap(document, '2027-01-17'), date).completionCount).toBe(1);
  });

  it('has a cell for the day of the spring clock change', () => {
    const document = buildDocumentWithActivity(['2027-03-27', '2027-03-28']);
    const cells = buildHeatmap(document, '2027-03-29').columns.flat();
    expect(cells.slice(-3)).toEqual([
      { date: '2027-03-27', completionCount: 1, level: 1 },
      { date: '2027-03-28', completionCount: 1, level: 1 },
      { date: '2027-03-29', completionCount: 0, level: 0 },
    ]);
  });

  it.each([
    ['before a change takes effect', SUNDAY_FROM_17, TODAY, '2026-07-20', 178],
    ['after a 6-day week', SUNDAY_FROM_17, '2027-01-20', '2026-07-26', 179],
    ['on the last day of an 8-day week', MONDAY_FROM_18, '2027-01-17', '2026-07-26', 176],
    ['after an 8-day week', MONDAY_FROM_18, '2027-01-20', '2026-07-27', 178],
  ])('has one cell for each date %s', (_name, profile, today, startDate, dayCount) => {
    const { columns } = buildHeatmap(buildDocument({ profile }), today);
    expect(getDates(columns.flat())).toEqual(buildDates(startDate, dayCount));
  });
});

describe('getGoalsCompletedOn', () => {
  const getTitles = (document, date) =>
    getGoalsCompletedOn(document, date).map(({ goal }) => goal.title);

  it('returns only the goals completed on that date', () => {
    const document = buildDocumentWithGoals([
      { title: 'Walk', dates: [TODAY] },
      { title: 'Read', dates: ['2027-01-12'] },
    ]);
    expect(getTitles(document, TODAY)).toEqual(['Walk']);
  });

  it('follows the role order, archived roles included', () => {
    const roles = [buildRole({ order: 1 }), buildRole({ order: 0, archived: true })];
    const document = buildDocumentWithGoals(
      [
        { title: 'Walk', role: roles[0], dates: [TODAY] },
        { title: 'Read', role: roles[1], dates: [TODAY] },
      ],
      { roles },
    );
    expect(getTitles(document, TODAY)).toEqual(['Read', 'Walk']);
  });

  it('finds completions of two weeks that share a date', () => {
    const document = buildDocumentWithGoals([
      { title: 'Walk', dates: ['2027-01-17'] },
      { title: 'Read', weekStartDate: '2027-01-17', dates: ['2027-01-17'] },
    ]);
    expect(getTitles(document, '2027-01-17')).toEqual(['Walk', 'Read']);
  });
});
