import { openApp } from '@/test/e2e/support/fixtures';
import {
  ONBOARDING_STATES,
  PLAN_STATES,
  TODAY_STATES,
} from '@/test/e2e/support/states/dailyStates';
import { FAILURE_STATES, SETTINGS_STATES } from '@/test/e2e/support/states/settingsStates';
import {
  PROGRESS_STATES,
  PURPOSE_AND_ROLE_STATES,
  REVIEW_STATES,
} from '@/test/e2e/support/states/weeklyStates';

const ANIMATION_DURATION_MS = 700;

/**
 * Every designed state by name, for the accessibility tests and the screenshots. An entry holds
 * the options of `openApp`, a `prepare` step, and `isCrowded` for the extra screenshot sizes.
 */
export const SCREEN_STATES = {
  ...ONBOARDING_STATES,
  ...TODAY_STATES,
  ...PLAN_STATES,
  ...REVIEW_STATES,
  ...PROGRESS_STATES,
  ...PURPOSE_AND_ROLE_STATES,
  ...SETTINGS_STATES,
  ...FAILURE_STATES,
};

export function waitForAnimations(page) {
  return page.waitForTimeout(ANIMATION_DURATION_MS);
}

export async function openState(page, state) {
  await openApp(page, state);
  await state.prepare?.(page);
  await waitForAnimations(page);
}
