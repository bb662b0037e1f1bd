import { countBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

import { summarizeWeek } from '@/domain/goalProgress';
import { findReview } from '@/domain/lookups';
import { getWeekAt, getWeekIndex, isDateInWeek } from '@/domain/weeks';

function isCountAtMost(maxCount, records, getKey) {
  return Object.values(countBy(records, getKey)).every((count) => count <= maxCount);
}

function getRecordWeekIndex(record) {
  return getWeekIndex(record.weekStartDate);
}

const INVARIANTS = {
  'ids are unique': ({ statements, roles, goals, completions, reviews }) =>
    isCountAtMost(1, [statements, roles, goals, completions, reviews].flat(), ({ id }) => id),
  'a role has at most 2 goals in a week': ({ goals }) =>
    isCountAtMost(2, goals, (goal) => `${goal.roleId} ${getRecordWeekIndex(goal)}`),
  'a goal has at most one completion for a date': ({ completions }) =>
    isCountAtMost(1, completions, ({ goalId, date }) => `${goalId} ${date}`),
  'a goal has at most 7 completions': ({ completions }) =>
    isCountAtMost(7, completions, ({ goalId }) => goalId),
  'at most one statement is current': ({ statements }) =>
    statements.filter((statement) => statement.isCurrent).length <= 1,
  'a week has at most one review or draft': ({ reviews, reviewDrafts }) =>
    isCountAtMost(1, [...reviews, ...reviewDrafts], getRecordWeekIndex),
  'a milestone is recorded at most once': ({ milestones }) =>
    isCountAtMost(1, milestones, ({ key }) => key),
  'at most 10 roles are active': ({ roles }) => roles.filter((role) => !role.archived).length <= 10,
  'a role is active after onboarding': ({ profile, roles }) =>
    !profile.onboardingDone || roles.some((role) => !role.archived),
  'every goal and drafted goal has a role': ({ roles, goals, reviewDrafts }) =>
    [...goals, ...reviewDrafts.flatMap((draft) => draft.newGoals)].every((goal) =>
      roles.some((role) => role.id === goal.roleId),
    ),
  'every completion is in the week of its goal': ({ profile, goals, completions }) => {
    const getWeek = memoize((index) => getWeekAt(profile, index));
    const weeks = new Map(goals.map((goal) => [goal.id, getWeek(getRecordWeekIndex(goal))]));
    return completions.every(
      ({ goalId, date }) => weeks.has(goalId) && isDateInWeek(date, weeks.get(goalId)),
    );
  },
  'a goal has an outcome exactly when its week is reviewed': (document) =>
    document.goals.every(
      (goal) => (goal.outcome === 'open') === !findReview(document, getRecordWeekIndex(goal)),
    ),
  'a review stores the percentage of its week': (document) =>
    document.reviews.every(
      (review) =>
        review.completionPct ===
        (summarizeWeek(document, getRecordWeekIndex(review)).percentage ?? 0),
    ),
};

/** Returns the names of the cross-record rules that `document` violates. */
export function findViolatedInvariants(document) {
  return Object.keys(INVARIANTS).filter((name) => !INVARIANTS[name](document));
}
