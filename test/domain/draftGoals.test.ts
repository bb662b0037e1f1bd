import {
  addDraftGoal,
  copyAllGoalsToDraft,
  copyGoalToDraft,
  removeDraftGoal,
  updateDraftGoal,
} from '@/domain/draftGoals';
import { addGoal } from '@/domain/goals';
import { getWeekGoals } from '@/domain/lookups';
import { copyGoal, repeatLastWeek } from '@/domain/planning';
import { countExcessGoals, getReviewPlan } from '@/domain/reviewPlan';
import { getReviewDraft, saveReview, updateReviewDraft } from '@/domain/reviews';
import {
  buildContext,
  buildDocumentWithGoals,
  buildRole,
  TODAY,
  WEEK_INDEX as weekIndex,
} from '@/test/support/builders';

const context = buildContext();
const self = buildRole();
const parent = buildRole({ name: 'Parent', order: 1 });
const planned = buildDocumentWithGoals(
  [
    { title: 'Read', targetCount: 1, dates: [TODAY] },
    { title: 'Walk', note: 'Outside', plannedDays: [1, 3], dates: [TODAY] },
  ],
  { roles: [self, parent] },
);
const [read, walk] = planned.goals;

const buildInput = (title, role = self) => ({ roleId: role.id, title, targetCount: 1 });
const getDraftGoals = (document) => getReviewDraft(document, weekIndex).newGoals;
const getDraftTitles = (document) => getDraftGoals(document).map((goal) => goal.title);
const getPlan = (document) => getReviewPlan(document, getReviewDraft(document, weekIndex), TODAY);

function draftCopy(document, goal) {
  return copyGoalToDraft(document, { weekIndex, goalId: goal.id }, context);
}

function draftGoals(document, ...inputs) {
  return inputs.reduce(
    (next, draftGoal) => addDraftGoal(next, { weekIndex, draftGoal }, context),
    document,
  );
}

function storeNextWeekGoal(document, input) {
  return addGoal(document, { ...input, weekIndex: weekIndex + 1 }, context);
}

describe('addDraftGoal', () => {
  it('counts stored and drafted goals toward the limit', () => {
    const document = draftGoals(storeNextWeekGoal(planned, buildInput('Swim')), buildInput('Row'));
    expect(() => draftGoals(document, buildInput('Ski'))).toThrow('code=goalLimit');
  });

  it('refuses an archived role', () => {
    const document = { ...planned, roles: [self, { ...parent, archived: true }] };
    expect(() => draftGoals(document, buildInput('Play', parent))).toThrow('code=roleArchived');
  });
});

describe('copyGoalToDraft', () => {
  it('keeps the note, target and days, and names the source', () => {
    expect(getDraftGoals(draftCopy(planned, walk))).toEqual([
      {
        roleId: self.id,
        title: 'Walk',
        note: 'Outside',
        targetCount: 3,
        plannedDays: [1, 3],
        copiedFromId: walk.id,
      },
    ]);
  });

  it.each([
    ['is in the draft', draftCopy(planned, walk)],
    ['was repeated into the week', repeatLastWeek(planned, weekIndex + 1, context)],
    ['was copied and renamed', storeNextWeekGoal(planned, { ...copyGoal(walk), title: 'Hike' })],
    ['was typed again', storeNextWeekGoal(planned, buildInput('WALK'))],
  ])('changes nothing when the goal %s', (_, document) => {
    expect(draftCopy(document, walk)).toBe(document);
  });

  it('copies each of two goals with the same title', () => {
    const document = buildDocumentWithGoals([{}, {}]);
    expect(getDraftTitles(document.goals.reduce(draftCopy, document))).toEqual(['Walk', 'Walk']);
  });
});

describe('updateDraftGoal', () => {
  function updateFirstGoal(document, input) {
    const [draftGoal] = getDraftGoals(document);
    return updateDraftGoal(document, { weekIndex, draftGoal, input }, context);
  }

  it('keeps the source of an edited copy', () => {
    const document = updateFirstGoal(draftCopy(planned, walk), buildInput('Hike'));
    expect(getDraftGoals(document)).toMatchObject([{ title: 'Hike', copiedFromId: walk.id }]);
  });

  it('refuses a move to a role at the limit', () => {
    const document = draftGoals(
      planned,
      buildInput('Play', parent),
      buildInput('Row'),
      buildInput('Ski'),
    );
    expect(() => updateFirstGoal(document, buildInput('Play'))).toThrow('code=goalLimit');
  });

  it('refuses a goal that left the draft', () => {
    const input = buildInput('Row');
    expect(() => updateDraftGoal(planned, { weekIndex, draftGoal: input, input }, context)).toThrow(
      'code=goalNotFound',
    );
  });
});

describe('removeDraftGoal', () => {
  const removeGoal = (document, draftGoal) =>
    removeDraftGoal(document, { weekIndex, draftGoal }, context);

  it.each([
    ['in memory', (document) => document],
    ['after a relaunch', (document) => JSON.parse(JSON.stringify(document))],
  ])('finds goals that were read before an earlier removal, %s', (_, loadDocument) => {
    const document = loadDocument(copyAllGoalsToDraft(planned, weekIndex, context));
    expect(getDraftGoals(getDraftGoals(document).reduce(removeGoal, document))).toEqual([]);
  });

  it('removes only one of two equal goals', () => {
    const document = draftGoals(planned, buildInput('Row'), buildInput('Row'));
    expect(getDraftTitles(removeGoal(document, getDraftGoals(document)[0]))).toEqual(['Row']);
  });
});

describe('copyAllGoalsToDraft', () => {
  const copyAll = (document) => getDraftTitles(copyAllGoalsToDraft(document, weekIndex, context));

  it('prefers the unfinished goal when only one fits', () => {
    expect(copyAll(storeNextWeekGoal(planned, buildInput('Swim')))).toEqual(['Walk']);
  });

  it('skips a goal that is already copied', () => {
    expect(copyAll(draftCopy(planned, read))).toEqual(['Read', 'Walk']);
  });

  it('skips a dropped goal', () => {
    const outcomes = { [walk.id]: 'dropped' };
    expect(copyAll(updateReviewDraft(planned, { weekIndex, outcomes }, context))).toEqual(['Read']);
  });

  it('skips an archived role', () => {
    expect(copyAll({ ...planned, roles: [{ ...self, archived: true }, parent] })).toEqual([]);
  });
});

describe('getReviewPlan', () => {
  it('lists a copy under the role that it moved to', () => {
    const document = storeNextWeekGoal(planned, { ...copyGoal(walk), roleId: parent.id });
    expect(getPlan(document).entries.map((entry) => entry.roleId)).toEqual([self.id, parent.id]);
  });

  it('does not save a drafted copy of a goal that was since repeated', () => {
    const document = repeatLastWeek(draftCopy(planned, walk), weekIndex + 1, context);
    expect(getWeekGoals(saveReview(document, weekIndex, context), weekIndex + 1)).toHaveLength(2);
  });

  function repeatAfterEdit(changes) {
    const drafted = draftCopy(planned, walk);
    const [draftGoal] = getDraftGoals(drafted);
    const input = { ...draftGoal, ...changes };
    const edited = updateDraftGoal(drafted, { weekIndex, draftGoal, input }, context);
    return repeatLastWeek(edited, weekIndex + 1, context);
  }

  it.each([
    ['title', { title: 'Hike' }],
    ['role', { roleId: parent.id }],
    ['note', { note: 'With Sam' }],
    ['target', { targetCount: 5 }],
    ['schedule', { plannedDays: [2] }],
  ])('keeps a drafted copy with an edited %s after its source is repeated', (_, changes) => {
    expect(getPlan(repeatAfterEdit(changes)).draftGoals).toMatchObject([changes]);
  });

  it('drops a drafted copy that equals the stored one once normalized', () => {
    expect(getPlan(repeatAfterEdit({ plannedDays: [3, 1] })).draftGoals).toEqual([]);
  });

  it('counts the goals above the limit after the stored plan grew', () => {
    const drafted = draftGoals(planned, buildInput('Row'), buildInput('Ski'));
    const plan = getPlan(storeNextWeekGoal(drafted, buildInput('Swim')));
    expect(countExcessGoals(plan, self.id)).toBe(1);
  });
});
