export const MAX_STATEMENT_LENGTH = 2000;
export const MAX_ROLE_NAME_LENGTH = 30;
export const MAX_GOAL_TITLE_LENGTH = 80;
export const MAX_GOAL_NOTE_LENGTH = 300;
export const MAX_REFLECTION_LENGTH = 1000;

export const MAX_ACTIVE_ROLE_COUNT = 10;
export const MAX_GOALS_PER_ROLE = 2;
/** Upper bound for `targetCount` and for a goal's completions, also in an 8-day week. */
export const MAX_COMPLETIONS_PER_GOAL = 7;

export const ONBOARDING_STEP_COUNT = 5;
export const REVIEW_STEP_COUNT = 4;
