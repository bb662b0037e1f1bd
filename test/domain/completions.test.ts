import { addCompletion, removeCompletion } from '@/domain/completions';
import {
  buildContext,
  buildDates,
  buildDocumentWithGoals,
  buildReview,
  buildRole,
  createId,
  TODAY,
} from '@/test/support/builders';

function runCommand(command, document, date, today = TODAY) {
  return command(document, { goalId: document.goals[0].id, date }, buildContext(today));
}

function getDates(document) {
  return document.completions.map((completion) => completion.date);
}

describe('addCompletion', () => {
  it('stores the goal, the date and the time of the write', () => {
    const document = buildDocumentWithGoals([{}]);
    expect(runCommand(addCompletion, document, TODAY).completions).toEqual([
      {
        id: expect.any(String),
        goalId: document.goals[0].id,
        date: TODAY,
        createdAt: '2027-01-13T12:00:00.000Z',
      },
    ]);
  });

  it('returns the same document for a second completion on one date', () => {
    const document = buildDocumentWithGoals([{ dates: [TODAY] }]);
    expect(runCommand(addCompletion, document, TODAY)).toBe(document);
  });

  it('allows a completion beyond the target', () => {
    const document = buildDocumentWithGoals([{ targetCount: 1, dates: ['2027-01-12'] }]);
    expect(getDates(runCommand(addCompletion, document, TODAY))).toEqual(['2027-01-12', TODAY]);
  });

  it.each(['2027-01-11', '2027-01-17'])('backfills %s in an unreviewed past week', (date) => {
    const document = buildDocumentWithGoals([{}]);
    expect(getDates(runCommand(addCompletion, document, date, '2027-02-10'))).toEqual([date]);
  });

  it('backfills a goal of an archived role', () => {
    const document = buildDocumentWithGoals([{}], { roles: [buildRole({ archived: true })] });
    expect(getDates(runCommand(addCompletion, document, '2027-01-12'))).toEqual(['2027-01-12']);
  });

  it('refuses a future date', () => {
    const document = buildDocumentWithGoals([{}]);
    expect(() => runCommand(addCompletion, document, '2027-01-14')).toThrow('code=futureDate');
  });

  it.each(['2027-01-10', '2027-01-18'])('refuses %s, which is outside the week', (date) => {
    const document = buildDocumentWithGoals([{}]);
    expect(() => runCommand(addCompletion, document, date, '2027-01-20')).toThrow(
      'code=dateOutsideWeek',
    );
  });

  it('refuses an unknown goal', () => {
    const input = { goalId: createId(), date: TODAY };
    expect(() => addCompletion(buildDocumentWithGoals([]), input, buildContext())).toThrow(
      'code=goalNotFound',
    );
  });

  describe('in an 8-day week', () => {
    function buildLongWeek(completedCount) {
      const weekStartChanges = [{ effectiveDate: '2027-01-18', previousWeekStart: 'sun' }];
      return buildDocumentWithGoals(
        [{ weekStartDate: '2027-01-10', dates: buildDates('2027-01-10', completedCount) }],
        { profile: { weekStartChanges } },
      );
    }

    it('allows a seventh completion on the eighth day', () => {
      const document = runCommand(addCompletion, buildLongWeek(6), '2027-01-17', '2027-01-17');
      expect(document.completions).toHaveLength(7);
    });

    it('refuses an eighth completion', () => {
      expect(() => runCommand(addCompletion, buildLongWeek(7), '2027-01-17', '2027-01-17')).toThrow(
        'code=completionLimit',
      );
    });
  });

  it('allows the Sunday before weekStartDate once weeks start on Sunday', () => {
    const document = buildDocumentWithGoals([{}], { profile: { weekStart: 'sun' } });
    expect(getDates(runCommand(addCompletion, document, '2027-01-10'))).toEqual(['2027-01-10']);
  });
});

describe('removeCompletion', () => {
  it('removes only the completion of that goal and date', () => {
    const document = buildDocumentWithGoals([{ dates: ['2027-01-12', TODAY] }, { dates: [TODAY] }]);
    const [earlier, , otherGoal] = document.completions;
    expect(runCommand(removeCompletion, document, TODAY).completions).toEqual([earlier, otherGoal]);
  });

  it('returns the same document when the date has no completion', () => {
    const document = buildDocumentWithGoals([{ dates: ['2027-01-12'] }]);
    expect(runCommand(removeCompletion, document, TODAY)).toBe(document);
  });
});

describe('in a reviewed week', () => {
  const SUNDAY = '2027-01-17';

  function buildReviewedWeek(date) {
    return buildDocumentWithGoals([{ targetCount: 2, dates: [date], outcome: 'partial' }], {
      reviews: [buildReview({ completionPct: 50 })],
    });
  }

  it('adding today’s completion updates the review percentage', () => {
    const document = runCommand(addCompletion, buildReviewedWeek('2027-01-12'), SUNDAY, SUNDAY);
    expect(document.reviews[0].completionPct).toBe(100);
  });

  it('removing today’s completion updates the review percentage', () => {
    const document = runCommand(removeCompletion, buildReviewedWeek(SUNDAY), SUNDAY, SUNDAY);
    expect(document.reviews[0].completionPct).toBe(0);
  });

  describe.each([
    ['addCompletion', addCompletion],
    ['removeCompletion', removeCompletion],
  ])('%s', (_, command) => {
    it('refuses an earlier date while the week is running', () => {
      expect(() => runCommand(command, buildReviewedWeek(SUNDAY), '2027-01-16', SUNDAY)).toThrow(
        'code=weekReviewed',
      );
    });

    it('refuses the last day once the week has ended', () => {
      expect(() => runCommand(command, buildReviewedWeek(SUNDAY), SUNDAY, '2027-01-18')).toThrow(
        'code=weekReviewed',
      );
    });
  });
});
