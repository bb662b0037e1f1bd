import { range } from 'es-toolkit/math/range';

import { countDaysBetween, DAYS_PER_WEEK, getTimestampDate, type LocalDate } from '@/domain/dates';
import { summarizeGoals } from '@/domain/goalProgress';
import { getActiveRoles, getRoleWeekGoals } from '@/domain/lookups';
import type { AppDocument, Goal, Role } from '@/domain/schemas';
import { getWeekOfDate } from '@/domain/weeks';

export const HEALTH_WEEK_COUNT = 4;
const MIN_GREEN_PERCENTAGE = 70;
const MIN_AMBER_PERCENTAGE = 40;

export type RoleHealthStatus = 'grey' | 'green' | 'amber' | 'red';

export interface RoleHealth {
  status: RoleHealthStatus;
  /** Pooled over the last 4 completed weeks; null when the role has no goals in them. */
  percentage: number | null;
  /**
   * Why the status is red, or null for another status. 'unplanned' and 'resumed' both mean two
   * consecutive recent weeks without goals; with 'resumed' the current week has goals.
   */
  reason: 'unplanned' | 'resumed' | 'low' | null;
}

function getStatusForPercentage(percentage: number): RoleHealthStatus {
  if (percentage >= MIN_GREEN_PERCENTAGE) return 'green';
  return percentage >= MIN_AMBER_PERCENTAGE ? 'amber' : 'red';
}

export function calculateRoleHealth(
  document: AppDocument,
  role: Role,
  today: LocalDate,
): RoleHealth {
  const currentIndex = getWeekOfDate(document.profile, today).index;
  const getGoals = (weeksAgo: number): Goal[] =>
    getRoleWeekGoals(document, role.id, currentIndex - weeksAgo);
  const hasGoals = (weeksAgo: number): boolean => getGoals(weeksAgo).length > 0;
  const { percentage } = summarizeGoals(
    document,
    range(1, HEALTH_WEEK_COUNT + 1).flatMap(getGoals),
  );

  const createdDate = getTimestampDate(role.createdAt);
  const wasCreatedLastWeek =
    getWeekOfDate(document.profile, createdDate).index === currentIndex - 1;
  const isNew =
    countDaysBetween(createdDate, today) < DAYS_PER_WEEK ||
    (wasCreatedLastWeek && hasGoals(0) && percentage === null);
  if (isNew) return { status: 'grey', percentage, reason: null };

  const isUnplanned = !hasGoals(1) && (!hasGoals(0) || !hasGoals(2));
  if (isUnplanned)
    return { status: 'red', percentage, reason: hasGoals(0) ? 'resumed' : 'unplanned' };

  const status = getStatusForPercentage(percentage ?? 0);
  return { status, percentage, reason: status === 'red' ? 'low' : null };
}

/** Returns the health of each active role, in the user's order. */
export function listRoleHealth(
  document: AppDocument,
  today: LocalDate,
): { role: Role; health: RoleHealth }[] {
  return getActiveRoles(document).map((role) => ({
    role,
    health: calculateRoleHealth(document, role, today),
  }));
}
