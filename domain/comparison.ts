import type { LocalDate } from '@/domain/dates';
import { type ProgressSummary, summarizeGoals } from '@/domain/goalProgress';
import { getRoleWeekGoals, getSortedRoles, getWeekGoals } from '@/domain/lookups';
import type { AppDocument, Goal, Role } from '@/domain/schemas';
import { getWeekOfDate } from '@/domain/weeks';

interface Comparison {
  current: ProgressSummary;
  previous: ProgressSummary;
  /** Percentage points between the rounded percentages. Null when either week has no goals. */
  delta: number | null;
}

export interface RoleComparison extends Comparison {
  role: Role;
}

interface WeekComparison {
  overall: Comparison;
  /** Active and archived roles with a goal in either week, in the user's order. */
  roles: RoleComparison[];
}

/** Compares the week of `today` with the week before it. */
export function compareWeeks(document: AppDocument, today: LocalDate): WeekComparison {
  const currentIndex = getWeekOfDate(document.profile, today).index;

  function compareGoals(getGoals: (weekIndex: number) => Goal[]): Comparison {
    const current = summarizeGoals(document, getGoals(currentIndex));
    const previous = summarizeGoals(document, getGoals(currentIndex - 1));
    const delta =
      current.percentage === null || previous.percentage === null
        ? null
        : current.percentage - previous.percentage;
    return { current, previous, delta };
  }

  return {
    overall: compareGoals((weekIndex) => getWeekGoals(document, weekIndex)),
    roles: getSortedRoles(document)
      .map((role) => ({
        role,
        ...compareGoals((weekIndex) => getRoleWeekGoals(document, role.id, weekIndex)),
      }))
      .filter(({ current, previous }) => current.targetCount > 0 || previous.targetCount > 0),
  };
}
