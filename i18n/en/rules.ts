import type { RuleViolationCode } from '@/domain/ruleViolation';

export const rules = {
  textEmpty: 'Write a few words first.',
  textTooLong: 'Keep this to %{maxLength} characters or fewer.',
  invalidValue: 'That value can’t be saved. Check it and try again.',
  goalNotFound: 'That goal no longer exists.',
  goalLimit: '%{roleName} already has 2 goals that week. Choose another role, or remove one first.',
  weekReviewed: 'That week has been reviewed, so it can’t be changed.',
  weekNotEmpty: 'That week already has goals.',
  nothingToRepeat: 'There are no earlier goals to repeat.',
  futureDate: 'That day hasn’t come yet.',
  dateOutsideWeek: 'That day is outside this goal’s week.',
  completionLimit: 'A goal can have up to 7 check-ins in a week.',
  roleNotFound: 'That role no longer exists.',
  roleArchived: '%{roleName} is archived. Restore it first.',
  roleLimit: 'You can have up to 10 active roles. Archive one to make room.',
  roleRequired: 'You need at least one active role.',
  roleHasGoals: '%{roleName} has goals, so it can be archived but not deleted.',
  duplicateRoleName: 'You already have a role called %{roleName}.',
  futureReview: 'You can review that week once it has started.',
  outcomeMissing: 'Mark how “%{goalTitle}” went first.',
  reviewNotReopenable: 'A week can be reopened only until it ends.',
} satisfies Record<RuleViolationCode, string>;
