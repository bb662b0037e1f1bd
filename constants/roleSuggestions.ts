import type { RoleIconName } from '@/constants/icons';
import type { AccentName } from '@/constants/theme';

/** Roles offered to a new user. `icon` is also the key of the name and example goals in i18n. */
export const ROLE_SUGGESTIONS = [
  { icon: 'parent', accent: 'pink' },
  { icon: 'professional', accent: 'blue' },
  { icon: 'self', accent: 'green' },
  { icon: 'partner', accent: 'violet' },
  { icon: 'friend', accent: 'amber' },
  { icon: 'learner', accent: 'cyan' },
  { icon: 'neighbor', accent: 'orange' },
  { icon: 'maker', accent: 'indigo' },
] as const satisfies { icon: RoleIconName; accent: AccentName }[];
