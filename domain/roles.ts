import { replaceById } from '@/domain/collections';
import type { CommandContext } from '@/domain/command';
import type { LocalDate } from '@/domain/dates';
import { countCompletions } from '@/domain/goalProgress';
import { MAX_ACTIVE_ROLE_COUNT } from '@/domain/limits';
import { findReview, getActiveRoles, getSortedRoles, requireRole } from '@/domain/lookups';
import { deleteUnstartedGoals } from '@/domain/planning';
import { parseRecord, RuleViolation } from '@/domain/ruleViolation';
import {
  type AppDocument,
  type Goal,
  type Role,
  type RoleInput,
  roleSchema,
} from '@/domain/schemas';
import { isEqualIgnoringCase } from '@/domain/text';
import { getWeekIndex, getWeekOfDate } from '@/domain/weeks';

/**
 * Returns the other role, active or archived, that already has `name`. A role may always keep
 * its own name, because an imported file can contain duplicates.
 */
export function findRoleNameConflict(
  document: AppDocument,
  name: string,
  ownRoleId?: string,
): Role | undefined {
  const matches = document.roles.filter((role) => isEqualIgnoringCase(role.name, name.trim()));
  return matches.some((role) => role.id === ownRoleId) ? undefined : matches[0];
}

export function isAtRoleLimit(document: AppDocument): boolean {
  return getActiveRoles(document).length >= MAX_ACTIVE_ROLE_COUNT;
}

export function hasRoleGoals(document: AppDocument, roleId: string): boolean {
  return document.goals.some((goal) => goal.roleId === roleId);
}

/** Tells whether `role` has to stay active. During the first onboarding no role has to. */
export function isLastActiveRole(document: AppDocument, role: Role): boolean {
  return document.profile.onboardingDone && !role.archived && getActiveRoles(document).length === 1;
}

function parseRole(document: AppDocument, candidate: Role): Role {
  const description = candidate.description?.trim() || undefined;
  const role = parseRecord(roleSchema, { ...candidate, description });
  const conflict = findRoleNameConflict(document, role.name, role.id);
  if (conflict) throw new RuleViolation('duplicateRoleName', { roleName: conflict.name });
  return role;
}

function replaceRole(document: AppDocument, role: Role): AppDocument {
  return { ...document, roles: replaceById(document.roles, role) };
}

export function addRole(
  document: AppDocument,
  input: RoleInput,
  context: CommandContext,
): AppDocument {
  if (isAtRoleLimit(document)) throw new RuleViolation('roleLimit');
  const role = parseRole(document, {
    ...input,
    id: context.createId(),
    order: (getSortedRoles(document).at(-1)?.order ?? -1) + 1,
    archived: false,
    createdAt: context.now,
  });
  return { ...document, roles: [...document.roles, role] };
}

export function updateRole(
  document: AppDocument,
  { roleId, ...input }: RoleInput & { roleId: string },
): AppDocument {
  return replaceRole(document, parseRole(document, { ...requireRole(document, roleId), ...input }));
}

/** Moves an active role to `toIndex` among the active roles. */
export function moveRole(
  document: AppDocument,
  { roleId, toIndex }: { roleId: string; toIndex: number },
): AppDocument {
  const movedRole = requireRole(document, roleId);
  if (movedRole.archived) throw new RuleViolation('roleArchived', { roleName: movedRole.name });

  const activeRoles = getActiveRoles(document).filter((role) => role !== movedRole);
  activeRoles.splice(Math.max(toIndex, 0), 0, movedRole);
  const archivedRoles = getSortedRoles(document).filter((role) => role.archived);
  const roles = [...activeRoles, ...archivedRoles].map((role, order) => ({ ...role, order }));
  return { ...document, roles };
}

/** Returns the role's goals without completions in the current and later unreviewed weeks. */
export function getRemovableGoals(document: AppDocument, roleId: string, today: LocalDate): Goal[] {
  const currentWeekIndex = getWeekOfDate(document.profile, today).index;
  return document.goals.filter((goal) => {
    if (goal.roleId !== roleId) return false;
    const weekIndex = getWeekIndex(goal.weekStartDate);
    const isOpenWeek = weekIndex >= currentWeekIndex && !findReview(document, weekIndex);
    return isOpenWeek && countCompletions(document, goal) === 0;
  });
}

export function archiveRole(
  document: AppDocument,
  { roleId, shouldRemoveGoals }: { roleId: string; shouldRemoveGoals: boolean },
  context: CommandContext,
): AppDocument {
  const role = requireRole(document, roleId);
  if (isLastActiveRole(document, role)) throw new RuleViolation('roleRequired');
  const removedGoals = shouldRemoveGoals ? getRemovableGoals(document, roleId, context.today) : [];
  const removedGoalIds = removedGoals.map((goal) => goal.id);
  return replaceRole(deleteUnstartedGoals(document, removedGoalIds), { ...role, archived: true });
}

export function restoreRole(document: AppDocument, roleId: string): AppDocument {
  const role = requireRole(document, roleId);
  if (!role.archived) return document;
  if (isAtRoleLimit(document)) throw new RuleViolation('roleLimit');
  return replaceRole(document, { ...role, archived: false });
}

export function deleteRole(document: AppDocument, roleId: string): AppDocument {
  const role = requireRole(document, roleId);
  if (isLastActiveRole(document, role)) throw new RuleViolation('roleRequired');
  if (hasRoleGoals(document, roleId)) {
    throw new RuleViolation('roleHasGoals', { roleName: role.name });
  }
  return {
    ...document,
    roles: document.roles.filter((candidate) => candidate !== role),
    reviewDrafts: document.reviewDrafts.map((draft) => ({
      ...draft,
      newGoals: draft.newGoals.filter((goal) => goal.roleId !== roleId),
    })),
  };
}
