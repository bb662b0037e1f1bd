import { ONBOARDING_STEP_COUNT } from '@/domain/limits';
import { getActiveRoles } from '@/domain/lookups';
import { parseRecord, RuleViolation } from '@/domain/ruleViolation';
import {
  type AppDocument,
  type DeviceState,
  deviceStateSchema,
  type Profile,
  profileSchema,
  type ReminderSettings,
  reminderSettingsSchema,
  type ThemePreference,
} from '@/domain/schemas';

function updateProfile(document: AppDocument, changes: Partial<Profile>): AppDocument {
  return { ...document, profile: parseRecord(profileSchema, { ...document.profile, ...changes }) };
}

export function setTheme(document: AppDocument, theme: ThemePreference): AppDocument {
  return updateProfile(document, { theme });
}

/** Stores the step at which the first onboarding resumes. A replay stores nothing. */
export function setOnboardingStep(document: AppDocument, onboardingStep: number): AppDocument {
  return document.profile.onboardingDone ? document : updateProfile(document, { onboardingStep });
}

export function finishOnboarding(document: AppDocument): AppDocument {
  if (getActiveRoles(document).length === 0) throw new RuleViolation('roleRequired');
  return updateProfile(document, { onboardingStep: ONBOARDING_STEP_COUNT, onboardingDone: true });
}

export function updateReminderSettings(
  document: AppDocument,
  changes: Partial<ReminderSettings>,
): AppDocument {
  const reminders = parseRecord(reminderSettingsSchema, { ...document.reminders, ...changes });
  return { ...document, reminders };
}

export function updateDeviceState(document: AppDocument, changes: DeviceState): AppDocument {
  const deviceState = parseRecord(deviceStateSchema, { ...document.deviceState, ...changes });
  return { ...document, deviceState };
}
