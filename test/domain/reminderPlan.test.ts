import { parseReviewId } from '@/domain/reminder';
import { planReminders } from '@/domain/reminderPlan';
import { changeWeekStart } from '@/domain/weekStartChange';
import {
  buildContext,
  buildDates,
  buildDocument,
  buildDocumentWithGoals,
  buildReview,
  buildRole,
  TODAY,
} from '@/test/support/builders';

const NOW = { date: TODAY, time: '10:00' };
const MORNING_ON = { reminders: { morningOn: true } };

function getMessage(document, date) {
  return planReminders(document, NOW).find(({ trigger }) => trigger.date === date).message;
}

function getDates(document, now = NOW) {
  return planReminders(document, now).map(({ trigger }) => trigger.date);
}

it('plans nothing while both reminders are off', () => {
  expect(planReminders(buildDocument(), NOW)).toEqual([]);
});

it('defaults to 07:30 each morning and 18:00 on the last day of the week', () => {
  const document = buildDocument({ reminders: { morningOn: true, reviewOn: true } });
  const reminders = planReminders(document, NOW);
  expect(reminders[0]).toMatchObject({
    id: 'morning-2027-01-14',
    trigger: { date: '2027-01-14', time: '07:30' },
  });
  expect(reminders[42]).toEqual({
    id: 'review-2027-01-11-on-2027-01-17',
    trigger: { date: '2027-01-17', time: '18:00' },
    message: { key: 'review' },
  });
});

describe('morning reminders', () => {
  it.each([
    ['07:29', '2027-01-13'],
    ['07:30', '2027-01-14'],
  ])('at %s are 42 consecutive days from %s', (time, firstDate) => {
    const dates = getDates(buildDocument(MORNING_ON), { date: TODAY, time });
    expect(dates).toEqual(buildDates(firstDate, 42));
  });

  it('count the incomplete goals', () => {
    const goals = [{ dates: [TODAY] }, { targetCount: 1, dates: [TODAY] }];
    const document = buildDocumentWithGoals(goals, MORNING_ON);
    expect(getMessage(document, '2027-01-14')).toEqual({ key: 'goalsLeft', count: 1 });
  });

  it('count the goals of the week in which they fire', () => {
    const nextWeekGoal = { weekStartDate: '2027-01-18' };
    const document = buildDocumentWithGoals([{}, nextWeekGoal, nextWeekGoal], MORNING_ON);
    expect(getMessage(document, '2027-01-17')).toEqual({ key: 'goalsLeft', count: 1 });
    expect(getMessage(document, '2027-01-18')).toEqual({ key: 'goalsLeft', count: 2 });
    expect(getMessage(document, '2027-01-25')).toEqual({ key: 'planWeek' });
  });

  it('follow a week that a change of week start shortened', () => {
    const document = changeWeekStart(
      buildDocumentWithGoals([{}], MORNING_ON),
      'sun',
      buildContext(),
    );
    expect(getMessage(document, '2027-01-16').key).toBe('goalsLeft');
    expect(getMessage(document, '2027-01-17').key).toBe('planWeek');
  });

  it('ask for a plan when only an archived role has goals', () => {
    const roles = [buildRole(), buildRole({ archived: true })];
    const document = buildDocumentWithGoals([{ role: roles[1] }], { ...MORNING_ON, roles });
    expect(getMessage(document, '2027-01-14')).toEqual({ key: 'planWeek' });
  });

  it('do not count a dropped goal', () => {
    const document = buildDocumentWithGoals([{}, { outcome: 'dropped' }], MORNING_ON);
    expect(getMessage(document, '2027-01-14')).toEqual({ key: 'goalsLeft', count: 1 });
  });

  it('report a week whose goals are all complete', () => {
    const document = buildDocumentWithGoals([{ targetCount: 1, dates: [TODAY] }], MORNING_ON);
    expect(getMessage(document, '2027-01-14')).toEqual({ key: 'weekComplete' });
  });

  it('end with a request to open the app', () => {
    const keys = planReminders(buildDocument(MORNING_ON), NOW).map(({ message }) => message.key);
    expect(keys.indexOf('lastMorning')).toBe(41);
  });
});

describe('review reminders', () => {
  const REVIEW_ON = { reminders: { reviewOn: true } };

  it('are 12 consecutive weeks, across a clock change', () => {
    const sundays = buildDates('2027-01-17', 84).filter((_date, index) => index % 7 === 0);
    expect(getDates(buildDocument(REVIEW_ON))).toEqual(sundays);
  });

  it.each([
    ['17:59', '2027-01-17'],
    ['18:00', '2027-01-24'],
  ])('at %s on the review day start on %s', (time, firstDate) => {
    expect(getDates(buildDocument(REVIEW_ON), { date: '2027-01-17', time })[0]).toBe(firstDate);
  });

  it.each([
    ['mon', 1, '2027-01-18', '2027-01-11'],
    ['mon', 3, '2027-01-13', '2027-01-04'],
    ['mon', 4, '2027-01-14', '2027-01-11'],
    ['sun', 0, '2027-01-17', '2027-01-10'],
    ['sun', 2, '2027-01-19', '2027-01-10'],
    ['sun', 3, '2027-01-13', '2027-01-10'],
  ])(
    'with start %s and day %i fire on %s for the week of %s',
    (weekStart, reviewDay, date, week) => {
      const reminders = { reviewOn: true, reviewDay };
      const [first] = planReminders(buildDocument({ profile: { weekStart }, reminders }), NOW);
      expect(first.trigger.date).toBe(date);
      expect(parseReviewId(first.id)).toBe(week);
    },
  );

  it.each([
    [0, '2027-01-24'],
    [1, '2027-01-25'],
  ])('on day %i skip a reviewed week and resume on %s', (reviewDay, firstDate) => {
    const reminders = { reviewOn: true, reviewDay };
    expect(getDates(buildDocument({ reminders, reviews: [buildReview()] }))[0]).toBe(firstDate);
  });

  it('have distinct ids when a change of week start gives one week two of them', () => {
    const document = buildDocumentWithGoals([{}], {
      profile: { weekStart: 'sun' },
      reminders: { reviewOn: true, reviewDay: 3 },
    });
    const [first, second] = planReminders(changeWeekStart(document, 'mon', buildContext()), NOW);
    expect(parseReviewId(first.id)).toBe(parseReviewId(second.id));
    expect(first.id).not.toBe(second.id);
  });
});

it.each(['morning-2027-01-14', 'review-2027-02-30-on-2027-03-07', 'other'])(
  'finds no review week in the id %s',
  (id) => {
    expect(parseReviewId(id)).toBeUndefined();
  },
);
