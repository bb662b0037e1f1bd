import { getWeekGoals } from '@/domain/lookups';
import { copyGoal } from '@/domain/planning';
import { reopenReview, saveReview, updateReviewDraft } from '@/domain/reviews';
import {
  buildContext,
  buildDocument,
  buildDocumentWithGoals,
  buildGoal,
  buildRole,
  TODAY,
  WEEK_INDEX,
} from '@/test/support/builders';

const SUNDAY = '2027-01-17';
const role = buildRole();
const planned = buildDocumentWithGoals(
  [
    { title: 'Finished', targetCount: 1, dates: [TODAY] },
    { title: 'Unstarted', targetCount: 1 },
  ],
  { roles: [role] },
);
const [finishedGoal, unstartedGoal] = planned.goals;

function updateDraft(document, changes) {
  return updateReviewDraft(document, { weekIndex: WEEK_INDEX, ...changes }, buildContext());
}

function reviewWeek(changes = {}, { document = planned, today = SUNDAY } = {}) {
  const drafted = updateDraft(document, {
    outcomes: { [unstartedGoal.id]: 'dropped' },
    ...changes,
  });
  return saveReview(drafted, WEEK_INDEX, buildContext(today));
}

function getOutcomes(document) {
  return document.goals.map((goal) => goal.outcome);
}

describe('saveReview', () => {
  const newGoals = [copyGoal(unstartedGoal)];

  it('stores the percentage and the trimmed reflections', () => {
    expect(reviewWeek({ wentWell: ' Sleep ', toChange: 'Run\n' }).reviews).toEqual([
      {
        id: expect.any(String),
        weekStartDate: '2027-01-11',
        wentWell: 'Sleep',
        toChange: 'Run',
        completionPct: 50,
        completedAt: '2027-01-17T12:00:00.000Z',
      },
    ]);
  });

  it('stores the preselected and the chosen outcomes', () => {
    expect(getOutcomes(reviewWeek())).toEqual(['done', 'dropped']);
  });

  it('does not let outcomes change the percentage', () => {
    expect(reviewWeek({ outcomes: { [unstartedGoal.id]: 'done' } }).reviews[0].completionPct).toBe(
      50,
    );
  });

  it('stores 0 for a week without goals', () => {
    expect(saveReview(buildDocument(), WEEK_INDEX, buildContext()).reviews[0].completionPct).toBe(
      0,
    );
  });

  it('removes only the draft of its week', () => {
    const document = updateDraft(planned, { weekIndex: WEEK_INDEX - 1, wentWell: 'Earlier' });
    expect(reviewWeek({}, { document }).reviewDrafts).toEqual(document.reviewDrafts);
  });

  it.each([
    ['early', '2027-01-13', '2027-01-18'],
    ['on the last day', '2027-01-17', '2027-01-18'],
    ['a day late', '2027-01-18', '2027-01-18'],
    ['three weeks late', '2027-02-03', '2027-02-01'],
  ])('saved %s, on %s, copies a goal to the week of %s', (_, today, weekStartDate) => {
    expect(reviewWeek({ newGoals }, { today }).goals.slice(2)).toMatchObject([
      { title: 'Unstarted', weekStartDate, outcome: 'open', copiedFromId: unstartedGoal.id },
    ]);
  });

  it('copies no completions when a finished goal is repeated', () => {
    expect(reviewWeek({ newGoals: [copyGoal(finishedGoal)] }).completions).toEqual(
      planned.completions,
    );
  });

  it('counts goals already in the planning week toward the limit', () => {
    const goals = [...planned.goals, buildGoal(role, { weekStartDate: '2027-01-18' })];
    expect(() =>
      reviewWeek({ newGoals: planned.goals.map(copyGoal) }, { document: { ...planned, goals } }),
    ).toThrow('code=goalLimit');
  });

  describe('with an archived role', () => {
    const document = { ...planned, roles: [{ ...role, archived: true }, buildRole()] };

    it('reviews its goals', () => {
      expect(getOutcomes(reviewWeek({}, { document }))).toEqual(['done', 'dropped']);
    });

    it('plans none of its drafted goals', () => {
      expect(getWeekGoals(reviewWeek({ newGoals }, { document }), WEEK_INDEX + 1)).toEqual([]);
    });
  });

  it('refuses while a goal has no outcome, naming the goal', () => {
    expect(() => saveReview(planned, WEEK_INDEX, buildContext())).toThrow(
      'code=outcomeMissing values={"goalTitle":"Unstarted"}',
    );
  });

  it.each(['wentWell', 'toChange'])('refuses 1001 characters in %s', (field) => {
    expect(() => reviewWeek({ [field]: 'a'.repeat(1001) })).toThrow('code=textTooLong');
  });

  it('refuses a second review of a week', () => {
    expect(() => saveReview(reviewWeek(), WEEK_INDEX, buildContext())).toThrow('code=weekReviewed');
  });

  it('refuses a future week', () => {
    expect(() => saveReview(planned, WEEK_INDEX + 1, buildContext(SUNDAY))).toThrow(
      'code=futureReview',
    );
  });
});

describe('reopenReview', () => {
  const reviewed = reviewWeek({
    wentWell: 'Sleep',
    toChange: 'Run',
    newGoals: [copyGoal(unstartedGoal)],
  });

  function reopenWeek(today = SUNDAY) {
    return reopenReview(reviewed, WEEK_INDEX, buildContext(today));
  }

  it('turns the review back into a draft', () => {
    expect(reopenWeek()).toMatchObject({
      reviews: [],
      reviewDrafts: [
        {
          wentWell: 'Sleep',
          toChange: 'Run',
          outcomes: { [finishedGoal.id]: 'done', [unstartedGoal.id]: 'dropped' },
        },
      ],
    });
  });

  it('reopens the week’s goals', () => {
    expect(getWeekGoals(reopenWeek(), WEEK_INDEX)).toEqual(planned.goals);
  });

  it('keeps next week’s goals', () => {
    expect(getWeekGoals(reopenWeek(), WEEK_INDEX + 1)).toEqual([reviewed.goals[2]]);
  });

  it('duplicates no goal when saved again', () => {
    expect(saveReview(reopenWeek(), WEEK_INDEX, buildContext(SUNDAY)).goals).toEqual(
      reviewed.goals,
    );
  });

  it('refuses a week that has ended', () => {
    expect(() => reopenWeek('2027-01-18')).toThrow('code=reviewNotReopenable');
  });

  it('refuses a week without a review', () => {
    expect(() => reopenReview(planned, WEEK_INDEX, buildContext())).toThrow(
      'code=reviewNotReopenable',
    );
  });
});
