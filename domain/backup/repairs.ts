import { groupBy } from 'es-toolkit/array/groupBy';

import { sortByCreation } from '@/domain/collections';
import { summarizeWeek } from '@/domain/goalProgress';
import { MAX_GOALS_PER_ROLE } from '@/domain/limits';
import { findReview } from '@/domain/lookups';
import type { AppDocument } from '@/domain/schemas';
import { getWeekIndex } from '@/domain/weeks';

/**
 * Keeps the earliest goals of each role and week, and removes the rest with their completions.
 * The review of an affected week gets the percentage of the goals that remain.
 */
export function removeExcessGoals(document: AppDocument): AppDocument {
  const groups = groupBy(
    document.goals,
    (goal) => `${goal.roleId} ${getWeekIndex(goal.weekStartDate)}`,
  );
  const excessGoals = Object.values(groups)
    .filter((goals) => goals.length > MAX_GOALS_PER_ROLE)
    .flatMap((goals) => sortByCreation(goals).slice(MAX_GOALS_PER_ROLE));
  if (excessGoals.length === 0) return document;

  const excessIds = new Set(excessGoals.map((goal) => goal.id));
  const affectedWeekIndexes = new Set(excessGoals.map((goal) => getWeekIndex(goal.weekStartDate)));
  const trimmed = {
    ...document,
    goals: document.goals.filter((goal) => !excessIds.has(goal.id)),
    completions: document.completions.filter(({ goalId }) => !excessIds.has(goalId)),
  };
  const reviews = document.reviews.map((review) => {
    const weekIndex = getWeekIndex(review.weekStartDate);
    if (!affectedWeekIndexes.has(weekIndex)) return review;
    return { ...review, completionPct: summarizeWeek(trimmed, weekIndex).percentage ?? 0 };
  });
  return { ...trimmed, reviews };
}

/** Removes what could never be saved: a draft of a reviewed week, a drafted goal without a role. */
export function removeStaleDrafts(document: AppDocument): AppDocument {
  const roleIds = new Set(document.roles.map((role) => role.id));
  const reviewDrafts = document.reviewDrafts
    .filter((draft) => !findReview(document, getWeekIndex(draft.weekStartDate)))
    .map((draft) => ({
      ...draft,
      newGoals: draft.newGoals.filter((goal) => roleIds.has(goal.roleId)),
    }));
  return { ...document, reviewDrafts };
}
