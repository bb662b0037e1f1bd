import { sortBy } from 'es-toolkit/array/sortBy';
import { rangeRight } from 'es-toolkit/math/rangeRight';

import type { LocalDate } from '@/domain/dates';
import { summarizeGoals } from '@/domain/goalProgress';
import { getRoleWeekGoals } from '@/domain/lookups';
import type { AppDocument, Goal } from '@/domain/schemas';
import { getWeekAt, getWeekOfDate, type Week } from '@/domain/weeks';

const ROLE_CHART_WEEK_COUNT = 8;

export interface RoleWeek {
  week: Week;
  /** Null when the role has no goals in `week`. */
  percentage: number | null;
}

/** Returns the role's last 8 weeks, oldest first, ending with the week of `today`. */
export function getRecentRoleWeeks(
  document: AppDocument,
  roleId: string,
  today: LocalDate,
): RoleWeek[] {
  const currentIndex = getWeekOfDate(document.profile, today).index;
  return rangeRight(ROLE_CHART_WEEK_COUNT).map((weeksAgo) => {
    const week = getWeekAt(document.profile, currentIndex - weeksAgo);
    const goals = getRoleWeekGoals(document, roleId, week.index);
    return { week, percentage: summarizeGoals(document, goals).percentage };
  });
}

/** Returns all of the role's goals, those planned ahead included, newest week first. */
export function getRoleGoalHistory(document: AppDocument, roleId: string): Goal[] {
  const goals = document.goals.filter((goal) => goal.roleId === roleId);
  return sortBy(goals, ['weekStartDate']).reverse();
}
