import {
  finishOnboarding,
  setOnboardingStep,
  setTheme,
  updateDeviceState,
  updateReminderSettings,
} from '@/domain/settings';
import { buildDocument } from '@/test/support/builders';

const onboarding = buildDocument({ profile: { onboardingStep: 3, onboardingDone: false } });

it('setTheme stores the theme', () => {
  expect(setTheme(buildDocument(), 'dark').profile.theme).toBe('dark');
});

describe('setOnboardingStep', () => {
  it.each([2, 4])('moves from step 3 to step %i', (step) => {
    expect(setOnboardingStep(onboarding, step).profile.onboardingStep).toBe(step);
  });

  it.each([-1, 6])('refuses step %i', (step) => {
    expect(() => setOnboardingStep(onboarding, step)).toThrow('code=invalidValue');
  });

  it('stores nothing during a replay', () => {
    const document = buildDocument();
    expect(setOnboardingStep(document, 1)).toBe(document);
  });
});

describe('finishOnboarding', () => {
  it('sets onboardingDone and the last step', () => {
    expect(finishOnboarding(onboarding).profile).toMatchObject({
      onboardingDone: true,
      onboardingStep: 5,
    });
  });

  it('refuses without an active role', () => {
    expect(() => finishOnboarding({ ...onboarding, roles: [] })).toThrow('code=roleRequired');
  });
});

describe('updateReminderSettings', () => {
  it('merges the changes', () => {
    const document = buildDocument();
    const changes = { morningOn: true, morningTime: '00:05' };
    expect(updateReminderSettings(document, changes).reminders).toEqual({
      ...document.reminders,
      ...changes,
    });
  });

  it.each([
    { morningTime: '7:30' },
    { morningTime: '24:00' },
    { reviewTime: '18:00:00' },
    { reviewDay: 7 },
  ])('refuses %j', (changes) => {
    expect(() => updateReminderSettings(buildDocument(), changes)).toThrow('code=invalidValue');
  });
});

describe('updateDeviceState', () => {
  const backupDirectory = { uri: 'content://tree/backups', name: 'Backups' };
  const document = buildDocument({ deviceState: { backupDirectory } });

  it('merges the changes', () => {
    const exportOfferedAt = '2027-01-13T12:00:00.000Z';
    expect(updateDeviceState(document, { exportOfferedAt }).deviceState).toEqual({
      backupDirectory,
      exportOfferedAt,
    });
  });

  it('clears a field that is set to undefined', () => {
    expect(updateDeviceState(document, { backupDirectory: undefined }).deviceState).toEqual({});
  });
});
