import { addCompletion, removeCompletion } from '@/domain/completions';
import { addCalendarDays, toInstant } from '@/domain/dates';
import { createEmptyDocument } from '@/domain/document';
import {
  addDraftGoal,
  copyAllGoalsToDraft,
  copyGoalToDraft,
  removeDraftGoal,
  restoreDraftGoal,
  updateDraftGoal,
} from '@/domain/draftGoals';
import {
  addGoal,
  deleteGoal,
  getGoalWithCompletions,
  restoreGoal,
  updateGoal,
} from '@/domain/goals';
import { getActiveWeekGoals, getWeekGoals } from '@/domain/lookups';
import { awardMilestones, findPendingMilestone, markMilestoneShown } from '@/domain/milestones';
import { deleteUnstartedGoals, repeatLastWeek } from '@/domain/planning';
import { getReviewDraft, reopenReview, saveReview, updateReviewDraft } from '@/domain/reviews';
import {
  addRole,
  archiveRole,
  deleteRole,
  moveRole,
  restoreRole,
  updateRole,
} from '@/domain/roles';
import { RuleViolation } from '@/domain/ruleViolation';
import {
  finishOnboarding,
  setOnboardingStep,
  setTheme,
  updateDeviceState,
  updateReminderSettings,
} from '@/domain/settings';
import { getEarlierStatements, saveStatement } from '@/domain/statements';
import { changeWeekStart } from '@/domain/weekStartChange';
import { getWeekAt, getWeekDates, getWeekOfDate } from '@/domain/weeks';

const MISSING_ID = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

function selectItem(items, index) {
  return items[index % items.length];
}

/** Turns an action's relative indexes into the ids and dates of the present state. */
function resolveTargets({ document, today }, action) {
  const { weekOffset = 0, roleIndex = 0, goalIndex = 0, dayIndex } = action;
  const weekIndex = getWeekOfDate(document.profile, today).index + weekOffset;
  const goal = selectItem(getWeekGoals(document, weekIndex), goalIndex);
  return {
    weekIndex,
    draftGoal: selectItem(getReviewDraft(document, weekIndex).newGoals, goalIndex),
    goalId: goal?.id ?? MISSING_ID,
    roleId: selectItem(document.roles, roleIndex)?.id ?? MISSING_ID,
    date:
      dayIndex === undefined
        ? today
        : selectItem(getWeekDates(getWeekAt(document.profile, weekIndex)), dayIndex),
  };
}

const COMMANDS = {
  addRole: (document, { input }, context) => addRole(document, input, context),
  updateRole: (document, { roleId, input }) => updateRole(document, { ...input, roleId }),
  moveRole,
  archiveRole,
  restoreRole: (document, { roleId }) => restoreRole(document, roleId),
  deleteRole: (document, { roleId }) => deleteRole(document, roleId),
  addGoal: (document, { input, roleId, weekIndex }, context) =>
    addGoal(document, { ...input, roleId, weekIndex }, context),
  updateGoal: (document, { input, roleId, goalId }) =>
    updateGoal(document, { ...input, roleId, goalId }),
  deleteGoal: (document, { goalId }) => deleteGoal(document, goalId),
  restoreGoal: (document, { deletedGoal }) =>
    deletedGoal ? restoreGoal(document, deletedGoal) : document,
  repeatLastWeek: (document, { weekIndex }, context) =>
    repeatLastWeek(document, weekIndex, context),
  deleteUnstartedGoals: (document, { weekIndex }) =>
    deleteUnstartedGoals(
      document,
      getWeekGoals(document, weekIndex).map((goal) => goal.id),
    ),
  addCompletion,
  removeCompletion,
  checkAllGoals: (document, { weekIndex, date }, context) =>
    getActiveWeekGoals(document, weekIndex).reduce(
      (next, goal) => addCompletion(next, { goalId: goal.id, date }, context),
      document,
    ),
  saveStatement,
  restoreStatement: (document, { statementIndex }, context) =>
    saveStatement(
      document,
      selectItem(getEarlierStatements(document), statementIndex) ?? { text: '' },
      context,
    ),
  draftReflections: (document, { weekIndex, input }, context) =>
    updateReviewDraft(document, { ...input, weekIndex }, context),
  draftOutcomes: (document, { weekIndex, outcomes }, context) => {
    const entries = getWeekGoals(document, weekIndex).map((goal, index) => [
      goal.id,
      selectItem(outcomes, index),
    ]);
    return updateReviewDraft(
      document,
      { weekIndex, outcomes: Object.fromEntries(entries) },
      context,
    );
  },
  addDraftGoal: (document, { weekIndex, roleId, input }, context) =>
    addDraftGoal(document, { weekIndex, draftGoal: { ...input, roleId } }, context),
  updateDraftGoal: (document, { weekIndex, draftGoal, roleId, input }, context) =>
    updateDraftGoal(document, { weekIndex, draftGoal, input: { ...input, roleId } }, context),
  removeDraftGoal,
  restoreDraftGoal: (document, { removedDraftGoal }, context) =>
    removedDraftGoal ? restoreDraftGoal(document, removedDraftGoal, context) : document,
  copyGoalToDraft,
  copyAllGoalsToDraft: (document, { weekIndex }, context) =>
    copyAllGoalsToDraft(document, weekIndex, context),
  saveReview: (document, { weekIndex }, context) => saveReview(document, weekIndex, context),
  reopenReview: (document, { weekIndex }, context) => reopenReview(document, weekIndex, context),
  changeWeekStart: (document, { weekStart }, context) =>
    changeWeekStart(document, weekStart, context),
  setTheme: (document, { theme }) => setTheme(document, theme),
  setOnboardingStep: (document, { step }) => setOnboardingStep(document, step),
  finishOnboarding,
  updateReminderSettings: (document, { input }) => updateReminderSettings(document, input),
  updateDeviceState: (document, _, { now }) =>
    updateDeviceState(document, { exportOfferedAt: now }),
  dismissMilestone: (document) => {
    const milestone = findPendingMilestone(document);
    return milestone ? markMilestoneShown(document, milestone.key) : document;
  },
  advanceDate: (document) => document,
};

export const ACTION_TYPES = Object.keys(COMMANDS);

/** Returns what Undo restores after `action`. Its toast does not outlast a visit to Settings. */
function getDeletedGoal(state, action, goalId) {
  if (action.type === 'deleteGoal') return getGoalWithCompletions(state.document, goalId);
  return action.type === 'changeWeekStart' ? undefined : state.deletedGoal;
}

/** Returns the input of `restoreDraftGoal` after `action`. */
function getRemovedDraftGoal(state, action, { weekIndex, draftGoal }) {
  const isRemoved = action.type === 'removeDraftGoal' && draftGoal;
  return isRemoved ? { weekIndex, draftGoal } : state.removedDraftGoal;
}

function applyAction(state, action, context) {
  const targets = resolveTargets(state, action);
  const { deletedGoal, removedDraftGoal } = state;
  const input = { ...action, ...targets, deletedGoal, removedDraftGoal };
  try {
    const document = COMMANDS[action.type](state.document, input, context);
    return {
      today: context.today,
      document: awardMilestones(document, { shown: false }, context),
      deletedGoal: getDeletedGoal(state, action, targets.goalId),
      removedDraftGoal: getRemovedDraftGoal(state, action, targets),
    };
  } catch (error) {
    if (error instanceof RuleViolation) return state;
    throw error;
  }
}

/**
 * Applies `actions` to a new install, as the store does: a refused action changes nothing, and
 * milestones are awarded after each other one. Returns one transition for each action.
 */
export function runActions({ startDate, weekStart, actions }) {
  let idCount = 0;
  const createId = () => `00000000-0000-4000-9000-${String((idCount += 1)).padStart(12, '0')}`;
  const getTimestamp = (date, seconds) =>
    new Date(toInstant(date).getTime() + seconds * 1000).toISOString();

  let state = {
    today: startDate,
    document: createEmptyDocument(weekStart, getTimestamp(startDate, 0)),
  };
  return actions.map((action, index) => {
    const today = action.dayCount ? addCalendarDays(state.today, action.dayCount) : state.today;
    const before = state.document;
    state = applyAction(state, action, { today, now: getTimestamp(today, index), createId });
    return { action, today, before, after: state.document };
  });
}
