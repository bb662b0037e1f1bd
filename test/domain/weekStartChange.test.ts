import { range } from 'es-toolkit/math';
import * as fc from 'fast-check';

import { addCalendarDays } from '@/domain/dates';
import { getWeekGoals } from '@/domain/lookups';
import { changeWeekStart, getWeekStartEffect } from '@/domain/weekStartChange';
import { countWeekDays, getWeekAt, getWeekDates, getWeekOfDate } from '@/domain/weeks';
import { dateArbitrary, weekStartArbitrary } from '@/test/support/arbitraries';
import {
  buildContext,
  buildDates,
  buildDocument,
  buildDocumentWithGoals,
  buildReview,
  TODAY,
  WEEK_INDEX,
} from '@/test/support/builders';

function buildPlannedDocument(weekStart, goals = [{}]) {
  return buildDocumentWithGoals(goals, { profile: { weekStart } });
}

/** Formats the weeks around 2027-01-13 as days of January. */
function formatWeeks({ profile }) {
  return range(WEEK_INDEX - 1, WEEK_INDEX + 3)
    .map((index) => getWeekAt(profile, index))
    .map(({ startDate, endDate }) => `${startDate.slice(8)}-${endDate.slice(8)}`)
    .join(' ');
}

describe('changeWeekStart', () => {
  it.each([
    ['mon', 'sun', '2027-01-13', '04-10 11-16 17-23 24-30'],
    ['mon', 'sun', '2027-01-16', '04-10 11-16 17-23 24-30'],
    ['mon', 'sun', '2027-01-17', '04-10 11-17 18-23 24-30'],
    ['sun', 'mon', '2027-01-13', '03-09 10-17 18-24 25-31'],
    ['sun', 'mon', '2027-01-10', '03-09 10-17 18-24 25-31'],
    ['sun', 'mon', '2027-01-16', '03-09 10-17 18-24 25-31'],
  ])('from %s to %s on %s gives the weeks %s', (from, to, today, expected) => {
    const document = changeWeekStart(buildPlannedDocument(from), to, buildContext(today));
    expect(formatWeeks(document)).toBe(expected);
  });

  it.each([
    ['mon', 'sun', '2027-01-13', '2027-01-16'],
    ['mon', 'sun', '2027-01-17', '2027-01-23'],
    ['sun', 'mon', '2027-01-13', '2027-01-16'],
  ])('from %s to %s on %s is cancelled by changing back on %s', (from, to, date, laterDate) => {
    const document = buildPlannedDocument(from);
    const changed = changeWeekStart(document, to, buildContext(date));
    expect(changeWeekStart(changed, from, buildContext(laterDate)).profile).toEqual(
      document.profile,
    );
  });

  it('keeps a change that has taken effect when changing back', () => {
    const changed = changeWeekStart(buildPlannedDocument('mon'), 'sun', buildContext());
    const document = changeWeekStart(changed, 'mon', buildContext('2027-01-17'));
    expect(formatWeeks(document)).toBe('04-10 11-16 17-24 25-31');
  });

  it('keeps today in its week when changing back on the eighth day', () => {
    const changed = changeWeekStart(buildPlannedDocument('sun'), 'mon', buildContext());
    const document = changeWeekStart(changed, 'sun', buildContext('2027-01-17'));
    expect(formatWeeks(document)).toBe('03-09 10-17 18-23 24-30');
  });

  it('applies at once without goals and reviews', () => {
    const document = changeWeekStart(buildDocument(), 'sun', buildContext());
    expect(formatWeeks(document)).toBe('03-09 10-16 17-23 24-30');
  });

  it('waits for the next week when only a review is stored', () => {
    const document = buildDocument({ reviews: [buildReview()] });
    expect(formatWeeks(changeWeekStart(document, 'sun', buildContext()))).toBe(
      '04-10 11-16 17-23 24-30',
    );
  });

  it('returns the same document for the present week start', () => {
    const document = buildPlannedDocument('mon');
    expect(changeWeekStart(document, 'mon', buildContext())).toBe(document);
  });

  it('keeps a goal planned ahead in its week, with its weekStartDate', () => {
    const planned = buildPlannedDocument('mon', [{ weekStartDate: '2027-01-18' }]);
    const document = changeWeekStart(planned, 'sun', buildContext());
    const week = getWeekOfDate(document.profile, '2027-01-17');
    expect(getWeekGoals(document, week.index)).toEqual(planned.goals);
  });

  it.each([
    ['moves the default day of an unused', { reviewOn: false, reviewDay: 0 }, 6],
    ['keeps the chosen day of an unused', { reviewOn: false, reviewDay: 5 }, 5],
    ['keeps the day of an enabled', { reviewOn: true, reviewDay: 0 }, 0],
  ])('%s review reminder', (_, reminders, expected) => {
    const document = changeWeekStart(buildDocument({ reminders }), 'sun', buildContext());
    expect(document.reminders.reviewDay).toBe(expected);
  });
});

describe('getWeekStartEffect', () => {
  it.each([
    ['mon', 'sun', '2027-01-13', '2027-01-16', true],
    ['mon', 'sun', '2027-01-17', '2027-01-23', false],
    ['sun', 'mon', '2027-01-13', '2027-01-17', true],
  ])('from %s to %s on %s names the week ending %s', (from, to, today, endDate, isCurrentWeek) => {
    expect(getWeekStartEffect(buildPlannedDocument(from), to, today)).toMatchObject({
      week: { endDate },
      isCurrentWeek,
    });
  });

  it('names the current week when the change applies at once', () => {
    expect(getWeekStartEffect(buildDocument(), 'sun', '2027-01-17')).toMatchObject({
      week: { startDate: '2027-01-17', endDate: '2027-01-23' },
      isCurrentWeek: true,
    });
  });

  it('lists the goals whose target exceeds a 6-day week', () => {
    const document = buildPlannedDocument('mon', [{ targetCount: 6 }, { targetCount: 7 }]);
    expect(getWeekStartEffect(document, 'sun', TODAY).overflowingGoals).toEqual([
      document.goals[1],
    ]);
  });
});

describe('after any series of week start changes', () => {
  const seriesArbitrary = fc.record({
    startDate: dateArbitrary,
    weekStart: weekStartArbitrary,
    steps: fc.array(fc.record({ dayCount: fc.nat(9), weekStart: weekStartArbitrary })),
  });

  function assertEveryChange(assertChange) {
    const property = fc.property(seriesArbitrary, ({ startDate, weekStart, steps }) => {
      let document = buildPlannedDocument(weekStart);
      let today = startDate;
      const firstIndex = getWeekOfDate(document.profile, startDate).index - 1;
      for (const step of steps) {
        const before = document.profile;
        today = addCalendarDays(today, step.dayCount);
        document = changeWeekStart(document, step.weekStart, buildContext(today));
        const currentIndex = getWeekOfDate(before, today).index;
        assertChange({ before, after: document.profile, today, firstIndex, currentIndex });
      }
    });
    fc.assert(property, { seed: 20270111, numRuns: 40 });
  }

  function getWeeks(profile, startIndex, endIndex) {
    return range(startIndex, endIndex).map((index) => getWeekAt(profile, index));
  }

  it('every date is in exactly one week', () => {
    assertEveryChange(({ after, firstIndex, currentIndex }) => {
      const dates = getWeeks(after, firstIndex, currentIndex + 3).flatMap(getWeekDates);
      expect(dates).toEqual(buildDates(dates[0], dates.length));
    });
  });

  it('getWeekOfDate finds the week of each first and last day', () => {
    assertEveryChange(({ after, currentIndex }) => {
      const weeks = getWeeks(after, currentIndex - 1, currentIndex + 3);
      expect(weeks.map((week) => getWeekOfDate(after, week.startDate))).toEqual(weeks);
      expect(weeks.map((week) => getWeekOfDate(after, week.endDate))).toEqual(weeks);
    });
  });

  it('every week has 6 to 8 days', () => {
    assertEveryChange(({ after, firstIndex, currentIndex }) => {
      const dayCounts = getWeeks(after, firstIndex, currentIndex + 3).map(countWeekDays);
      expect([6, 7, 8]).toEqual(expect.arrayContaining(dayCounts));
    });
  });

  it('earlier weeks keep their dates', () => {
    assertEveryChange(({ before, after, firstIndex, currentIndex }) => {
      expect(getWeeks(after, firstIndex, currentIndex)).toEqual(
        getWeeks(before, firstIndex, currentIndex),
      );
    });
  });

  it('today stays in its week', () => {
    assertEveryChange(({ after, today, currentIndex }) => {
      expect(getWeekOfDate(after, today).index).toBe(currentIndex);
    });
  });
});
