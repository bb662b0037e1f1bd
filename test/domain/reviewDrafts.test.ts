import { copyGoal } from '@/domain/planning';
import {
  getDraftOutcome,
  getResumeStepIndex,
  getReviewDraft,
  updateReviewDraft,
} from '@/domain/reviews';
import { changeWeekStart } from '@/domain/weekStartChange';
import {
  buildContext,
  buildDocument,
  buildDocumentWithGoals,
  buildReview,
  TODAY,
  WEEK_INDEX,
} from '@/test/support/builders';

const planned = buildDocumentWithGoals([{ targetCount: 1, dates: [TODAY] }, {}]);
const [finishedGoal, unstartedGoal] = planned.goals;

function updateDraft(document, changes) {
  return updateReviewDraft(document, { weekIndex: WEEK_INDEX, ...changes }, buildContext());
}

describe('getDraftOutcome', () => {
  it.each([
    ['done for a complete goal', ['2027-01-12', TODAY], 'done'],
    ['partial for a started goal', [TODAY], 'partial'],
    ['nothing for an unstarted goal', [], undefined],
  ])('preselects %s', (_, dates, expected) => {
    const document = buildDocumentWithGoals([{ targetCount: 2, dates }]);
    const draft = getReviewDraft(document, WEEK_INDEX);
    expect(getDraftOutcome(document, draft, document.goals[0])).toBe(expected);
  });

  it('prefers the user’s choice', () => {
    const document = updateDraft(planned, { outcomes: { [finishedGoal.id]: 'partial' } });
    expect(getDraftOutcome(document, getReviewDraft(document, WEEK_INDEX), finishedGoal)).toBe(
      'partial',
    );
  });
});

describe('updateReviewDraft', () => {
  it('merges changes into one draft', () => {
    const first = updateDraft(planned, {
      wentWell: 'Sleep',
      outcomes: { [finishedGoal.id]: 'done' },
    });
    const second = updateDraft(first, {
      stepIndex: 2,
      outcomes: { [unstartedGoal.id]: 'dropped' },
    });
    expect(second.reviewDrafts).toMatchObject([
      {
        stepIndex: 2,
        wentWell: 'Sleep',
        outcomes: { [finishedGoal.id]: 'done', [unstartedGoal.id]: 'dropped' },
      },
    ]);
  });

  it('keeps overlong text as typed', () => {
    const toChange = `${'a'.repeat(1001)} `;
    expect(getReviewDraft(updateDraft(planned, { toChange }), WEEK_INDEX).toChange).toBe(toChange);
  });

  it('changes no goal', () => {
    const changes = {
      outcomes: { [finishedGoal.id]: 'done' },
      newGoals: [copyGoal(unstartedGoal)],
    };
    expect(updateDraft(planned, changes).goals).toEqual(planned.goals);
  });

  it('keeps the draft across a change of week start', () => {
    const document = changeWeekStart(
      updateDraft(buildDocument(), { wentWell: 'Sleep' }),
      'sun',
      buildContext(),
    );
    expect(getReviewDraft(document, WEEK_INDEX).wentWell).toBe('Sleep');
  });

  it('refuses a future week', () => {
    expect(() => updateDraft(planned, { weekIndex: WEEK_INDEX + 1 })).toThrow('code=futureReview');
  });

  it('refuses a reviewed week', () => {
    expect(() =>
      updateDraft(buildDocument({ reviews: [buildReview()] }), { wentWell: 'More' }),
    ).toThrow('code=weekReviewed');
  });
});

describe('getResumeStepIndex', () => {
  const outcomes = { [unstartedGoal.id]: 'dropped' };

  it.each([
    ['the stored step', { outcomes }, 3],
    ['the first step when a goal has no outcome', {}, 0],
    ['the second step when a reflection is too long', { outcomes, wentWell: 'a'.repeat(1001) }, 1],
  ])('returns %s', (_, changes, expected) => {
    const document = updateDraft(planned, { stepIndex: 3, ...changes });
    expect(getResumeStepIndex(document, WEEK_INDEX)).toBe(expected);
  });
});
