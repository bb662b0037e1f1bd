import {
  addGoal,
  deleteGoal,
  getGoalWithCompletions,
  restoreGoal,
  updateGoal,
} from '@/domain/goals';
import { getWeekGoals } from '@/domain/lookups';
import {
  buildContext,
  buildDocument,
  buildDocumentWithGoals,
  buildReview,
  buildRole,
  createId,
  TODAY,
  WEEK_INDEX,
} from '@/test/support/builders';

const roles = [
  buildRole(),
  buildRole({ name: 'Parent', order: 1 }),
  buildRole({ name: 'Coach', order: 2, archived: true }),
];
const [role, otherRole, archivedRole] = roles;
const INPUT = { roleId: role.id, title: 'Swim', targetCount: 2 };

function buildPlan(goals, overrides = {}) {
  return buildDocumentWithGoals(goals, { roles, ...overrides });
}

function addTestGoal(overrides = {}, document = buildDocument({ roles })) {
  return addGoal(document, { ...INPUT, weekIndex: WEEK_INDEX, ...overrides }, buildContext());
}

describe('addGoal', () => {
  it('stores an open goal with the start date of its week', () => {
    expect(addTestGoal({ weekIndex: WEEK_INDEX + 1 }).goals).toEqual([
      {
        ...INPUT,
        id: expect.any(String),
        weekStartDate: '2027-01-18',
        outcome: 'open',
        createdAt: '2027-01-13T12:00:00.000Z',
      },
    ]);
  });

  it('adds to an unreviewed past week', () => {
    expect(addTestGoal({ weekIndex: WEEK_INDEX - 1 }).goals[0].weekStartDate).toBe('2027-01-04');
  });

  it.each([
    ['trims the title', { title: '  Swim \n' }, 'title', 'Swim'],
    ['keeps template syntax', { title: '100% {{done}} %{x}' }, 'title', '100% {{done}} %{x}'],
    ['trims the note', { note: ' Pool ' }, 'note', 'Pool'],
    ['omits a blank note', { note: '  ' }, 'note', undefined],
    ['sorts distinct planned days', { plannedDays: [5, 0, 5, 2] }, 'plannedDays', [0, 2, 5]],
    ['omits empty planned days', { plannedDays: [] }, 'plannedDays', undefined],
  ])('%s', (_, input, field, expected) => {
    expect(addTestGoal(input).goals[0][field]).toEqual(expected);
  });

  it.each([
    ['a title of spaces', { title: '   ' }, 'textEmpty'],
    ['an 81-character title', { title: 'a'.repeat(81) }, 'textTooLong'],
    ['a 301-character note', { note: 'a'.repeat(301) }, 'textTooLong'],
    ['target 0', { targetCount: 0 }, 'invalidValue'],
    ['target 8', { targetCount: 8 }, 'invalidValue'],
    ['planned day 7', { plannedDays: [7] }, 'invalidValue'],
    ['an unknown role', { roleId: createId() }, 'roleNotFound'],
    ['an archived role', { roleId: archivedRole.id }, 'roleArchived'],
  ])('refuses %s', (_, input, code) => {
    expect(() => addTestGoal(input)).toThrow(`code=${code}`);
  });

  it('allows a second goal for a role', () => {
    expect(addTestGoal({}, buildPlan([{}])).goals).toHaveLength(2);
  });

  it('refuses a third goal for a role, naming the role', () => {
    expect(() => addTestGoal({}, buildPlan([{}, {}]))).toThrow(
      'code=goalLimit values={"roleName":"Self"}',
    );
  });

  it.each([
    ['role', { roleId: otherRole.id }],
    ['week', { weekIndex: WEEK_INDEX + 1 }],
  ])('counts the limit separately for another %s', (_, input) => {
    expect(addTestGoal(input, buildPlan([{}, {}])).goals).toHaveLength(3);
  });

  it('counts goals planned under the other week start toward the limit', () => {
    const document = buildPlan([{ weekStartDate: '2027-01-10' }, {}]);
    expect(() => addTestGoal({}, document)).toThrow('code=goalLimit');
  });
});

describe('updateGoal', () => {
  function updateFirstGoal(document, overrides = {}) {
    return updateGoal(document, { ...INPUT, goalId: document.goals[0].id, ...overrides });
  }

  it('edits a goal of a role at its limit', () => {
    const document = buildPlan([{}, {}]);
    expect(updateFirstGoal(document).goals).toEqual([
      { ...document.goals[0], ...INPUT },
      document.goals[1],
    ]);
  });

  it('clears the note and the planned days', () => {
    const document = buildPlan([{ note: 'Pool', plannedDays: [1] }]);
    const [goal] = updateFirstGoal(document, { note: '', plannedDays: [] }).goals;
    expect([goal.note, goal.plannedDays]).toEqual([undefined, undefined]);
  });

  it('moves a goal to another role with its completions', () => {
    const document = buildPlan([{ dates: [TODAY] }]);
    expect(updateFirstGoal(document, { roleId: otherRole.id })).toMatchObject({
      goals: [{ id: document.goals[0].id, roleId: otherRole.id }],
      completions: document.completions,
    });
  });

  it('refuses a move to a role at its limit', () => {
    const document = buildPlan([{ role: otherRole }, {}, {}]);
    expect(() => updateFirstGoal(document)).toThrow('code=goalLimit');
  });

  it('refuses a move to an archived role', () => {
    expect(() => updateFirstGoal(buildPlan([{}]), { roleId: archivedRole.id })).toThrow(
      'code=roleArchived',
    );
  });

  it('edits a goal that stays with its archived role', () => {
    const document = buildPlan([{ role: archivedRole }]);
    expect(updateFirstGoal(document, { roleId: archivedRole.id }).goals[0].title).toBe('Swim');
  });

  it('refuses an empty title', () => {
    expect(() => updateFirstGoal(buildPlan([{}]), { title: '' })).toThrow('code=textEmpty');
  });
});

describe('deleteGoal', () => {
  it('removes the goal and only its completions', () => {
    const document = buildPlan([{ dates: ['2027-01-12', TODAY] }, { dates: [TODAY] }]);
    expect(deleteGoal(document, document.goals[0].id)).toMatchObject({
      goals: [document.goals[1]],
      completions: [document.completions[2]],
    });
  });

  it('refuses an unknown goal', () => {
    expect(() => deleteGoal(buildPlan([]), createId())).toThrow('code=goalNotFound');
  });
});

describe('restoreGoal', () => {
  function deleteFirstGoal(document) {
    const goalId = document.goals[0].id;
    return {
      remaining: deleteGoal(document, goalId),
      deleted: getGoalWithCompletions(document, goalId),
    };
  }

  it('restores the goal with its completions', () => {
    const document = buildPlan([{ dates: ['2027-01-12', TODAY] }]);
    const { remaining, deleted } = deleteFirstGoal(document);
    expect(restoreGoal(remaining, deleted)).toEqual(document);
  });

  it('restores the order of goals that were created in one write', () => {
    const document = buildPlan([{ title: 'First' }, { title: 'Second' }]);
    const { remaining, deleted } = deleteFirstGoal(document);
    expect(getWeekGoals(restoreGoal(remaining, deleted), WEEK_INDEX)).toEqual(document.goals);
  });

  it('restores a goal of an archived role', () => {
    const document = buildPlan([{ role: archivedRole, dates: [TODAY] }]);
    const { remaining, deleted } = deleteFirstGoal(document);
    expect(restoreGoal(remaining, deleted)).toEqual(document);
  });

  it('returns the same document when the goal is already restored', () => {
    const document = buildPlan([{}]);
    expect(restoreGoal(document, deleteFirstGoal(document).deleted)).toBe(document);
  });

  it('obeys the goal limit', () => {
    const { remaining, deleted } = deleteFirstGoal(buildPlan([{}, {}]));
    expect(() => restoreGoal(addTestGoal({}, remaining), deleted)).toThrow('code=goalLimit');
  });

  it('refuses when the role has been deleted', () => {
    const { remaining, deleted } = deleteFirstGoal(buildPlan([{}]));
    expect(() => restoreGoal({ ...remaining, roles: [otherRole] }, deleted)).toThrow(
      'code=roleNotFound',
    );
  });
});

describe('a reviewed week', () => {
  const document = buildPlan([{ outcome: 'dropped' }], { reviews: [buildReview()] });
  const goalId = document.goals[0].id;

  it.each([
    ['addGoal', () => addTestGoal({}, document)],
    ['updateGoal', () => updateGoal(document, { ...INPUT, goalId })],
    ['deleteGoal', () => deleteGoal(document, goalId)],
    [
      'restoreGoal',
      () => restoreGoal({ ...document, goals: [] }, getGoalWithCompletions(document, goalId)),
    ],
  ])('refuses %s', (_, runCommand) => {
    expect(runCommand).toThrow('code=weekReviewed');
  });
});
