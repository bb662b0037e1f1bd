import {
  findDueReviewWeek,
  getDefaultReviewWeek,
  getIntendedChange,
  getPlanningWeek,
} from '@/domain/reviewSchedule';
import {
  buildDocument,
  buildDocumentWithGoals,
  buildReview,
  TODAY,
  WEEK_INDEX,
} from '@/test/support/builders';

const LAST_WEEK = { weekStartDate: '2027-01-04' };
const lastWeekOpen = buildDocumentWithGoals([LAST_WEEK, {}]);
const lastWeekReviewed = { ...lastWeekOpen, reviews: [buildReview(LAST_WEEK)] };
const currentWeekReviewed = buildDocumentWithGoals([{}], { reviews: [buildReview()] });

describe('getDefaultReviewWeek', () => {
  it.each([
    ['last week when it has goals and no review', lastWeekOpen, '2027-01-04'],
    ['the current week when last week is reviewed', lastWeekReviewed, '2027-01-11'],
    ['the current week when last week has no goals', buildDocument(), '2027-01-11'],
    [
      'the current week when only an older week is open',
      buildDocumentWithGoals([{ weekStartDate: '2026-12-28' }]),
      '2027-01-11',
    ],
  ])('returns %s', (_, document, expected) => {
    expect(getDefaultReviewWeek(document, TODAY).startDate).toBe(expected);
  });
});

describe('findDueReviewWeek', () => {
  it.each([
    ['last week on the first day', lastWeekOpen, '2027-01-11', '2027-01-04'],
    ['an open last week before the current one', lastWeekOpen, '2027-01-17', '2027-01-04'],
    ['nothing before the last day', lastWeekReviewed, '2027-01-16', undefined],
    ['the current week on its last day', lastWeekReviewed, '2027-01-17', '2027-01-11'],
    ['nothing on the last day once reviewed', currentWeekReviewed, '2027-01-17', undefined],
    [
      'a Sunday week on Saturday',
      buildDocument({ profile: { weekStart: 'sun' } }),
      '2027-01-16',
      '2027-01-10',
    ],
  ])('offers %s', (_, document, today, expected) => {
    expect(findDueReviewWeek(document, today)?.startDate).toBe(expected);
  });
});

describe('getPlanningWeek', () => {
  it.each([
    ['next week for the current week', buildDocument(), 0, '2027-01-18'],
    ['the current week for last week', buildDocument(), 1, '2027-01-11'],
    ['the current week for a much older week', buildDocument(), 5, '2027-01-11'],
    ['next week when the current week is already reviewed', currentWeekReviewed, 1, '2027-01-18'],
  ])('returns %s', (_, document, weeksAgo, expected) => {
    expect(getPlanningWeek(document, WEEK_INDEX - weeksAgo, TODAY).startDate).toBe(expected);
  });
});

describe('getIntendedChange', () => {
  const document = buildDocument({
    reviews: [buildReview({ ...LAST_WEEK, toChange: 'Sleep more.' })],
  });

  it('returns the reflection for the week after the review', () => {
    expect(getIntendedChange(document, WEEK_INDEX)).toBe('Sleep more.');
  });

  it.each([-1, 1])('is empty for the week at offset %i', (offset) => {
    expect(getIntendedChange(document, WEEK_INDEX + offset)).toBe('');
  });
});
