import type { IconName } from '@/constants/icons';
import { ACCENT_COLORS } from '@/constants/theme';
import type { MilestoneKey } from '@/domain/milestones';

interface MedalStyle {
  icon: IconName;
  /** From top left to bottom right, in both themes. */
  gradient: readonly [string, string];
}

const { amber, blue, green, indigo, orange, pink, violet } = ACCENT_COLORS;

const DAILY_STREAK_MEDAL: MedalStyle = { icon: 'flame', gradient: [amber.dark, orange.light] };
const WEEKLY_STREAK_MEDAL: MedalStyle = {
  icon: 'calendarCheck',
  gradient: [violet.dark, violet.light],
};
const GOAL_COUNT_MEDAL: MedalStyle = { icon: 'trophy', gradient: [pink.dark, pink.light] };

export const MEDAL_STYLES: Record<MilestoneKey, MedalStyle> = {
  first_goal: { icon: 'flag', gradient: [green.dark, green.light] },
  first_review: { icon: 'review', gradient: [blue.dark, indigo.light] },
  daily_streak_7: DAILY_STREAK_MEDAL,
  daily_streak_30: DAILY_STREAK_MEDAL,
  daily_streak_100: DAILY_STREAK_MEDAL,
  weekly_streak_4: WEEKLY_STREAK_MEDAL,
  weekly_streak_12: WEEKLY_STREAK_MEDAL,
  weekly_streak_52: WEEKLY_STREAK_MEDAL,
  goals_10: GOAL_COUNT_MEDAL,
  goals_50: GOAL_COUNT_MEDAL,
  goals_250: GOAL_COUNT_MEDAL,
};

/** The bright shades, which show on the scrim and on both surfaces. */
export const CONFETTI_COLORS = [amber, pink, blue, green, violet].map(({ dark }) => dark);
