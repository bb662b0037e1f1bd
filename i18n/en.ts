import { backup } from '@/i18n/en/backup';
import { common } from '@/i18n/en/common';
import { goals } from '@/i18n/en/goals';
import { journal } from '@/i18n/en/journal';
import { milestones } from '@/i18n/en/milestones';
import { onboarding } from '@/i18n/en/onboarding';
import { plan } from '@/i18n/en/plan';
import { progress } from '@/i18n/en/progress';
import { purpose } from '@/i18n/en/purpose';
import { reminders } from '@/i18n/en/reminders';
import { review } from '@/i18n/en/review';
import { roles } from '@/i18n/en/roles';
import { rules } from '@/i18n/en/rules';
import { settings } from '@/i18n/en/settings';
import { today } from '@/i18n/en/today';

export const en = {
  backup,
  common,
  goals,
  journal,
  milestones,
  onboarding,
  plan,
  progress,
  purpose,
  reminders,
  review,
  roles,
  rules,
  settings,
  today,
};
