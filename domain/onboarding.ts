import { getActiveRoles } from '@/domain/lookups';
import type { AppDocument } from '@/domain/schemas';

/** In display order. `Profile.onboardingStep` is an index into this list. */
export const ONBOARDING_STEPS = [
  'introduction',
  'statement',
  'roles',
  'goals',
  'reminder',
] as const;

/**
 * Returns the step that the first onboarding shows. An imported profile can name a step past the
 * last one, or past the roles step without having a role.
 */
export function getOnboardingStepIndex(document: AppDocument): number {
  const hasRoles = getActiveRoles(document).length > 0;
  const maxStepIndex = ONBOARDING_STEPS.indexOf(hasRoles ? 'reminder' : 'roles');
  return Math.min(document.profile.onboardingStep, maxStepIndex);
}
