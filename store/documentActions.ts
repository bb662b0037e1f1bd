import { mapValues } from 'es-toolkit/object/mapValues';

import type { Command } from '@/domain/command';
import { addCompletion, removeCompletion } from '@/domain/completions';
import {
  addDraftGoal,
  copyAllGoalsToDraft,
  copyGoalToDraft,
  removeDraftGoal,
  restoreDraftGoal,
  updateDraftGoal,
} from '@/domain/draftGoals';
import { addGoal, deleteGoal, restoreGoal, updateGoal } from '@/domain/goals';
import { markMilestoneShown } from '@/domain/milestones';
import { deleteUnstartedGoals, repeatLastWeek } from '@/domain/planning';
import { reopenReview, saveReview, updateReviewDraft } from '@/domain/reviews';
import {
  addRole,
  archiveRole,
  deleteRole,
  moveRole,
  restoreRole,
  updateRole,
} from '@/domain/roles';
import {
  finishOnboarding,
  setOnboardingStep,
  setTheme,
  updateReminderSettings,
} from '@/domain/settings';
import { saveStatement } from '@/domain/statements';
import { changeWeekStart } from '@/domain/weekStartChange';
import type { Action, Writer } from '@/store/writer';

const GOAL_COMMANDS = {
  addGoal,
  updateGoal,
  deleteGoal,
  restoreGoal,
  repeatLastWeek,
  deleteUnstartedGoals,
  addCompletion,
  removeCompletion,
};
const ROLE_COMMANDS = { addRole, updateRole, moveRole, archiveRole, restoreRole, deleteRole };
const REVIEW_COMMANDS = {
  updateReviewDraft,
  addDraftGoal,
  updateDraftGoal,
  removeDraftGoal,
  restoreDraftGoal,
  copyGoalToDraft,
  copyAllGoalsToDraft,
  saveReview,
  reopenReview,
};
const PROFILE_COMMANDS = {
  saveStatement,
  setOnboardingStep,
  finishOnboarding,
  setTheme,
  changeWeekStart,
  updateReminderSettings,
  markMilestoneShown,
};
const COMMANDS = { ...GOAL_COMMANDS, ...ROLE_COMMANDS, ...REVIEW_COMMANDS, ...PROFILE_COMMANDS };

type InputOf<Arguments> = Arguments extends [unknown, infer Input, ...unknown[]] ? Input : void;

/** One action for each domain command, with the same name and input. */
export type DocumentActions = {
  [Name in keyof typeof COMMANDS]: Action<InputOf<Parameters<(typeof COMMANDS)[Name]>>>;
};

export function createDocumentActions(writer: Writer): DocumentActions {
  return mapValues(COMMANDS, (command) =>
    writer.createAction(command as Command<unknown>),
  ) as DocumentActions;
}
