import { isDeepStrictEqual } from 'node:util';

import * as fc from 'fast-check';

import { getCompletionDates, getWeekGoals } from '@/domain/lookups';
import { documentSchema } from '@/domain/schemas';
import { countWeekDays, getWeekOfDate, getWeekOfRecord } from '@/domain/weeks';
import { actionSequenceArbitrary } from '@/test/support/arbitraries';
import { findViolatedInvariants } from '@/test/support/invariants';
import { ACTION_TYPES, runActions } from '@/test/support/userActions';

const PARAMETERS = { seed: 20270113, numRuns: 40 };

function getChanges(sequence) {
  return runActions(sequence).filter(({ before, after }) => before !== after);
}

function assertEveryChange(assertChange) {
  fc.assert(
    fc.property(actionSequenceArbitrary, (sequence) => getChanges(sequence).forEach(assertChange)),
    PARAMETERS,
  );
}

function getWeekContent(document, review) {
  const week = getWeekOfRecord(document.profile, review);
  const goals = getWeekGoals(document, week.index);
  return {
    week,
    goals,
    review: document.reviews.find(({ id }) => id === review.id),
    dates: goals.map((goal) => getCompletionDates(document, goal)),
  };
}

describe('after any sequence of actions and day changes', () => {
  it('the cross-record invariants hold', () => {
    assertEveryChange(({ after }) => expect(findViolatedInvariants(after)).toEqual([]));
  });

  it('the document passes its schema unchanged', () => {
    assertEveryChange(({ after }) =>
      expect(isDeepStrictEqual(documentSchema.parse(after), after)).toBe(true),
    );
  });

  it('an ended reviewed week does not change', () => {
    assertEveryChange(({ before, after, today }) => {
      const endedReviews = before.reviews.filter(
        (review) => getWeekOfRecord(before.profile, review).endDate < today,
      );
      const getContent = (document) =>
        endedReviews.map((review) => getWeekContent(document, review));
      expect(getContent(after)).toEqual(getContent(before));
    });
  });

  it('an earned milestone keeps its date, and a shown one stays shown', () => {
    assertEveryChange(({ before, after }) => {
      const expected = before.milestones.map(({ key, earnedAt, shown }) =>
        expect.objectContaining(shown ? { key, earnedAt, shown } : { key, earnedAt }),
      );
      expect(after.milestones).toEqual(expect.arrayContaining(expected));
    });
  });
});

describe('the generated sequences', () => {
  let changes;
  beforeAll(() => {
    changes = fc.sample(actionSequenceArbitrary, PARAMETERS).flatMap(getChanges);
  });

  it('change the document with every action type', () => {
    expect(new Set(changes.map(({ action }) => action.type))).toEqual(new Set(ACTION_TYPES));
  });

  it('earn streak milestones', () => {
    const keys = changes.flatMap(({ after }) => after.milestones.map(({ key }) => key));
    expect(keys).toEqual(
      expect.arrayContaining(['daily_streak_30', 'weekly_streak_4', 'goals_10', 'first_review']),
    );
  });

  it('add completions in weeks of 6, 7 and 8 days', () => {
    const dayCounts = changes
      .filter(({ before, after }) => after.completions.length > before.completions.length)
      .map(({ after, today }) => countWeekDays(getWeekOfDate(after.profile, today)));
    expect(new Set(dayCounts)).toEqual(new Set([6, 7, 8]));
  });

  it('reach the limit of active roles', () => {
    const roleCounts = changes.map(
      ({ after }) => after.roles.filter((role) => !role.archived).length,
    );
    expect(Math.max(...roleCounts)).toBe(10);
  });
});
