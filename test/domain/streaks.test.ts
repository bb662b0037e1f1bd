import { addHours } from 'date-fns/addHours';

import { addCompletion, removeCompletion } from '@/domain/completions';
import { toLocalDate } from '@/domain/dates';
import { calculateDailyStreak, calculateWeeklyStreak } from '@/domain/streaks';
import { changeWeekStart } from '@/domain/weekStartChange';
import {
  buildContext,
  buildDates,
  buildDocument,
  buildDocumentWithActivity,
  buildDocumentWithGoals,
  buildReview,
  buildRole,
  TODAY,
} from '@/test/support/builders';

describe('calculateDailyStreak', () => {
  function getStreak(dates, today) {
    return calculateDailyStreak(buildDocumentWithActivity(dates), today);
  }

  it('is 0 without completions', () => {
    expect(getStreak([], TODAY)).toEqual({ current: 0, best: 0 });
  });

  it.each([
    ['2027-01-13', 3],
    ['2027-01-14', 3],
    ['2027-01-15', 0],
  ])('with completions from 01-11 to 01-13 is, on %s, %i with best 3', (today, current) => {
    expect(getStreak(buildDates('2027-01-11', 3), today)).toEqual({ current, best: 3 });
  });

  it('is 4 with today and the 3 previous days, across a week boundary', () => {
    expect(getStreak(buildDates('2027-01-10', 4), TODAY).current).toBe(4);
  });

  it('keeps the longest earlier run as best', () => {
    const dates = [...buildDates('2026-12-29', 5), ...buildDates('2027-01-12', 2)];
    expect(getStreak(dates, TODAY)).toEqual({ current: 2, best: 5 });
  });

  it('counts a day with several completions once', () => {
    const document = buildDocumentWithGoals([{ dates: [TODAY] }, { dates: [TODAY] }]);
    expect(calculateDailyStreak(document, TODAY).current).toBe(1);
  });

  it('counts completions of an archived role', () => {
    const document = buildDocumentWithActivity([TODAY], { roles: [buildRole({ archived: true })] });
    expect(calculateDailyStreak(document, TODAY).current).toBe(1);
  });

  it.each([
    ['2027-01-17', 2],
    ['2027-01-18', 3],
  ])(
    'counts a completion from westward travel once its date arrives: on %s it is %i',
    (today, length) => {
      expect(getStreak(buildDates('2027-01-16', 3), today)).toEqual({
        current: length,
        best: length,
      });
    },
  );

  it('is 2 at 00:30 after the spring clock change', () => {
    const today = toLocalDate(new Date(2027, 2, 29, 0, 30));
    expect(getStreak(['2027-03-27', '2027-03-28'], today).current).toBe(2);
  });

  it('counts two taps in the repeated autumn hour as one completion', () => {
    let document = buildDocumentWithActivity(['2027-11-06']);
    const firstTap = new Date(2027, 10, 7, 1, 30);
    for (const date of [firstTap, addHours(firstTap, 1)].map(toLocalDate)) {
      document = addCompletion(
        document,
        { goalId: document.goals[0].id, date },
        buildContext(date),
      );
    }
    expect(document.completions.map(({ date }) => date)).toEqual(['2027-11-06', '2027-11-07']);
    expect(calculateDailyStreak(document, '2027-11-07').current).toBe(2);
  });

  it('is unbroken through a whole year of clock changes', () => {
    expect(getStreak(buildDates('2027-01-01', 365), '2027-12-31')).toEqual({
      current: 365,
      best: 365,
    });
  });

  it('goes from 3 to 7 with a backfill that joins two runs, and to 6 after an undo', () => {
    const today = '2027-01-17';
    const context = buildContext(today);
    const split = buildDocumentWithActivity([
      ...buildDates('2027-01-11', 3),
      ...buildDates('2027-01-15', 3),
    ]);
    const goalId = split.goals[0].id;
    const joined = addCompletion(split, { goalId, date: '2027-01-14' }, context);
    const undone = removeCompletion(joined, { goalId, date: today }, context);
    const lengths = [split, joined, undone].map(
      (document) => calculateDailyStreak(document, today).current,
    );
    expect(lengths).toEqual([3, 7, 6]);
  });
});

describe('calculateWeeklyStreak', () => {
  function buildReviewedDocument(percentages) {
    const reviews = Object.entries(percentages).map(([weekStartDate, completionPct]) =>
      buildReview({ weekStartDate, completionPct }),
    );
    return buildDocument({ reviews });
  }

  function getStreak(percentages, today = TODAY) {
    return calculateWeeklyStreak(buildReviewedDocument(percentages), today);
  }

  it('is 0 without reviews', () => {
    expect(getStreak({})).toEqual({ current: 0, best: 0 });
  });

  it.each([
    [49, 0],
    [50, 1],
  ])('with last week at %i percent is %i', (percentage, expected) => {
    expect(getStreak({ '2027-01-04': percentage }).current).toBe(expected);
  });

  it('continues across week 53', () => {
    const percentages = { '2026-12-21': 50, '2026-12-28': 50, '2027-01-04': 50 };
    expect(getStreak(percentages, '2027-01-11')).toEqual({ current: 3, best: 3 });
  });

  it('counts back from the week before while last week has no review', () => {
    expect(getStreak({ '2026-12-21': 80, '2026-12-28': 80 }).current).toBe(2);
  });

  it('is 0 after two weeks without a review', () => {
    expect(getStreak({ '2026-12-14': 80, '2026-12-21': 80 })).toEqual({ current: 0, best: 2 });
  });

  it('is 0 once last week is reviewed below 50 percent', () => {
    expect(getStreak({ '2026-12-28': 80, '2027-01-04': 49 })).toEqual({ current: 0, best: 1 });
  });

  it('stops at an earlier week without a review', () => {
    expect(getStreak({ '2026-12-21': 80, '2027-01-04': 80 })).toEqual({ current: 1, best: 1 });
  });

  it.each([
    ['2027-01-17', 1],
    ['2027-01-18', 2],
  ])('counts the current week once it has ended: on %s it is %i', (today, length) => {
    expect(getStreak({ '2027-01-04': 80, '2027-01-11': 80 }, today)).toEqual({
      current: length,
      best: length,
    });
  });

  it('continues across a change of week start', () => {
    const document = buildReviewedDocument({
      '2027-01-04': 80,
      '2027-01-11': 80,
      '2027-01-17': 80,
    });
    const changed = changeWeekStart(document, 'sun', buildContext());
    expect(calculateWeeklyStreak(changed, '2027-01-24').current).toBe(3);
  });
});
