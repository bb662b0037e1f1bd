import * as fc from 'fast-check';

import { addCalendarDays } from '@/domain/dates';
import { runActions } from '@/test/support/userActions';

const AWKWARD_TEXTS = [
  'Семья 👨‍👩‍👧‍👦',
  '読書 📚',
  '100% {{done}} %{x}',
  '  padded\u00a0 ',
  'first line\r\nsecond\tline',
  '"quoted" \\ <b>&amp;</b>',
  'Cafe\u0301',
  'Café',
  'CAFÉ',
  '\u202eשלום مرحبا',
  'null \u0000 and \u2028 separator',
  '\ufeffbyte order mark',
  'lone surrogate \ud83d',
  '__proto__',
];

/** Mostly valid text, sometimes at `maxLength` graphemes, blank or too long. */
function createTextArbitrary(maxLength) {
  return fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...AWKWARD_TEXTS) },
    { weight: 5, arbitrary: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }) },
    { weight: 2, arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 12 }) },
    { weight: 1, arbitrary: fc.constantFrom('👍🏽'.repeat(maxLength), 'x'.repeat(maxLength)) },
    { weight: 1, arbitrary: fc.constantFrom('', ' \n', 'x'.repeat(maxLength + 1)) },
  );
}

function createOptionalArbitrary(arbitrary) {
  return fc.option(arbitrary, { nil: undefined, freq: 2 });
}

/** Dates from December 2026 to early 2029, which cover a week 53, clock changes and a leap day. */
export const dateArbitrary = fc.nat(800).map((offset) => addCalendarDays('2026-12-01', offset));
export const weekStartArbitrary = fc.constantFrom('mon', 'sun');

const index = fc.nat(19);
const weekOffset = fc.constantFrom(0, 0, 0, 0, -1, -1, -2, 1, 2);
const time = fc.constantFrom('00:00', '07:30', '12:05', '23:59');
const roleInput = fc.record({
  name: createTextArbitrary(30),
  color: fc.constantFrom('#059669', '#db2777', '#FFF'),
  icon: createOptionalArbitrary(fc.constantFrom('parent', 'self')),
  description: createOptionalArbitrary(createTextArbitrary(300)),
});
const goalInput = fc.record({
  title: createTextArbitrary(80),
  note: createOptionalArbitrary(createTextArbitrary(300)),
  targetCount: fc.constantFrom(1, 1, 2, 2, 3, 3, 4, 5, 6, 7, 8),
  plannedDays: createOptionalArbitrary(fc.uniqueArray(fc.nat(6))),
});
const completionTarget = {
  weekOffset,
  goalIndex: index,
  dayIndex: createOptionalArbitrary(fc.nat(7)),
};

/** The weight and the parameters of each action type. `runActions` resolves the indexes. */
const ACTIONS = {
  addRole: [3, { input: roleInput }],
  updateRole: [1, { roleIndex: index, input: roleInput }],
  moveRole: [1, { roleIndex: index, toIndex: fc.integer({ min: -1, max: 11 }) }],
  archiveRole: [2, { roleIndex: index, shouldRemoveGoals: fc.boolean() }],
  restoreRole: [2, { roleIndex: index }],
  deleteRole: [1, { roleIndex: index }],
  addGoal: [10, { weekOffset, roleIndex: index, input: goalInput }],
  updateGoal: [3, { weekOffset, goalIndex: index, roleIndex: index, input: goalInput }],
  deleteGoal: [3, { weekOffset, goalIndex: index }],
  restoreGoal: [3, {}],
  repeatLastWeek: [2, { weekOffset }],
  deleteUnstartedGoals: [1, { weekOffset }],
  addCompletion: [10, completionTarget],
  removeCompletion: [4, completionTarget],
  checkAllGoals: [3, {}],
  saveStatement: [3, { text: createTextArbitrary(2000) }],
  restoreStatement: [2, { statementIndex: index }],
  draftReflections: [
    2,
    {
      weekOffset,
      input: fc.record({
        stepIndex: fc.nat(3),
        wentWell: createTextArbitrary(1000),
        toChange: createTextArbitrary(1000),
      }),
    },
  ],
  draftOutcomes: [
    1,
    {
      weekOffset,
      outcomes: fc.array(fc.constantFrom('done', 'partial', 'dropped'), { minLength: 1 }),
    },
  ],
  addDraftGoal: [2, { weekOffset, roleIndex: index, input: goalInput }],
  updateDraftGoal: [2, { weekOffset, goalIndex: index, roleIndex: index, input: goalInput }],
  removeDraftGoal: [2, { weekOffset, goalIndex: index }],
  restoreDraftGoal: [2, {}],
  copyGoalToDraft: [1, { weekOffset, goalIndex: index }],
  copyAllGoalsToDraft: [1, { weekOffset }],
  saveReview: [1, { weekOffset }],
  reopenReview: [3, { weekOffset }],
  changeWeekStart: [4, { weekStart: weekStartArbitrary }],
  setTheme: [1, { theme: fc.constantFrom('system', 'light', 'dark') }],
  setOnboardingStep: [1, { step: fc.nat(5) }],
  finishOnboarding: [3, {}],
  updateReminderSettings: [
    1,
    {
      input: fc.record({
        morningOn: fc.boolean(),
        morningTime: time,
        reviewOn: fc.boolean(),
        reviewDay: fc.nat(6),
        reviewTime: time,
      }),
    },
  ],
  updateDeviceState: [1, {}],
  dismissMilestone: [1, {}],
  advanceDate: [8, { dayCount: fc.constantFrom(1, 1, 1, 1, 2, 3, 7, 16) }],
};

function createActionArbitrary(type, overrides = {}) {
  const fields = { type: fc.constant(type), ...ACTIONS[type][1], ...overrides };
  return fc.record(fields, { noNullPrototype: true });
}

function createListArbitrary(type, constraints, overrides) {
  return fc.array(createActionArbitrary(type, overrides), constraints);
}

const singleAction = fc.oneof(
  ...Object.entries(ACTIONS).map(([type, [weight]]) => ({
    weight,
    arbitrary: createActionArbitrary(type),
  })),
);

// Independent actions rarely add up to a saved review or a streak, so these series do.
const setupActions = fc
  .tuple(
    createListArbitrary('addRole', { minLength: 1, maxLength: 12 }),
    createListArbitrary('addGoal', { minLength: 1, maxLength: 5 }, { weekOffset: fc.constant(0) }),
  )
  .map((lists) => lists.flat());

const reviewActions = fc
  .tuple(
    weekOffset,
    fc.tuple(
      ...['draftOutcomes', 'draftReflections', 'copyGoalToDraft', 'saveReview'].map((type) =>
        createActionArbitrary(type),
      ),
    ),
  )
  .map(([offset, actions]) => actions.map((action) => ({ ...action, weekOffset: offset })));

function createCheckedDay(reviewWeekOffset) {
  return [
    { type: 'repeatLastWeek' },
    { type: 'checkAllGoals' },
    { type: 'saveReview', weekOffset: reviewWeekOffset },
    { type: 'advanceDate', dayCount: 1 },
  ];
}

const streakActions = fc
  .tuple(fc.constantFrom(3, 7, 14, 35), fc.constantFrom(-1, 0))
  .map(([dayCount, offset]) => Array(dayCount).fill(createCheckedDay(offset)).flat());

const actionSeries = fc.oneof(
  { weight: 80, arbitrary: singleAction.map((action) => [action]) },
  { weight: 6, arbitrary: reviewActions },
  { weight: 1, arbitrary: streakActions },
);

/** Input for `runActions`: a new install, then user actions and day changes, valid or not. */
export const actionSequenceArbitrary = fc.record({
  startDate: dateArbitrary,
  weekStart: weekStartArbitrary,
  actions: fc
    .tuple(setupActions, fc.array(actionSeries, { maxLength: 200, size: 'max' }))
    .map(([setup, series]) => [...setup, ...series.flat()]),
});

/** Any document that the app's commands can produce from a new install. */
export const reachableDocumentArbitrary = actionSequenceArbitrary.map(
  (sequence) => runActions(sequence).at(-1).after,
);
