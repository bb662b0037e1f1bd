import { ONBOARDING_STEP_COUNT } from '@/domain/limits';
import { getOnboardingStepIndex, ONBOARDING_STEPS } from '@/domain/onboarding';
import { buildDocument } from '@/test/support/builders';

function getStepName(onboardingStep, overrides = {}) {
  const document = buildDocument({
    profile: { onboardingDone: false, onboardingStep },
    ...overrides,
  });
  return ONBOARDING_STEPS[getOnboardingStepIndex(document)];
}

it('has as many steps as the profile schema allows', () => {
  expect(ONBOARDING_STEPS).toHaveLength(ONBOARDING_STEP_COUNT);
});

it('resumes at the stored step', () => {
  expect(getStepName(3)).toBe('goals');
});

it('resumes at the last step when the stored step is past it', () => {
  expect(getStepName(5)).toBe('reminder');
});

it('resumes at the roles step when a later step is stored without a role', () => {
  expect(getStepName(4, { roles: [] })).toBe('roles');
});
