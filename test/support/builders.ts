import { groupBy } from 'es-toolkit/array';

import { addCalendarDays } from '@/domain/dates';
import { createEmptyDocument } from '@/domain/document';
import { getWeekIndex, getWeekOfDate } from '@/domain/weeks';

// Defaults: Monday week start, today is Wednesday 2027-01-13, goals are in the week of 01-11.
export const TODAY = '2027-01-13';
export const WEEK_START_DATE = '2027-01-11';
export const WEEK_INDEX = getWeekIndex(WEEK_START_DATE);
const CREATED_AT = '2026-09-01T12:00:00.000Z';

let idCount = 0;

export function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildContext(today = TODAY) {
  return { today, now: `${today}T12:00:00.000Z`, createId };
}

export function buildRole(overrides = {}) {
  return {
    id: createId(),
    name: 'Self',
    color: '#059669',
    order: 0,
    archived: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildGoal(role, overrides = {}) {
  return {
    id: createId(),
    roleId: role.id,
    weekStartDate: WEEK_START_DATE,
    title: 'Walk',
    targetCount: 3,
    outcome: 'open',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCompletions(goal, dates) {
  return dates.map((date) => ({
    id: createId(),
    goalId: goal.id,
    date,
    createdAt: `${date}T12:00:00.000Z`,
  }));
}

export function buildReview(overrides = {}) {
  return {
    id: createId(),
    weekStartDate: WEEK_START_DATE,
    wentWell: '',
    toChange: '',
    completionPct: 50,
    completedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildStatement(overrides = {}) {
  return {
    id: createId(),
    text: 'Be present.',
    createdAt: CREATED_AT,
    isCurrent: true,
    ...overrides,
  };
}

/** Builds milestones that are earned and already shown, so that no overlay covers the screen. */
export function buildShownMilestones(keys) {
  return keys.map((key) => ({ key, earnedAt: CREATED_AT, shown: true }));
}

/** Builds an onboarded document. `profile` and `reminders` are merged into the defaults. */
export function buildDocument({ profile = {}, reminders = {}, ...overrides } = {}) {
  const document = createEmptyDocument('mon', CREATED_AT);
  return {
    ...document,
    profile: { ...document.profile, onboardingStep: 5, onboardingDone: true, ...profile },
    reminders: { ...document.reminders, ...reminders },
    roles: [buildRole()],
    ...overrides,
  };
}

/** Returns `dayCount` consecutive dates from `startDate`. */
export function buildDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_, offset) => addCalendarDays(startDate, offset));
}

/**
 * Builds a document with one goal for each entry of `goalOverrides`. An entry's `role` defaults
 * to the first role, and its `dates` become completions.
 */
export function buildDocumentWithGoals(goalOverrides, documentOverrides = {}) {
  const document = buildDocument(documentOverrides);
  const entries = goalOverrides.map(({ role = document.roles[0], dates = [], ...overrides }) => {
    const goal = buildGoal(role, overrides);
    return { goal, completions: buildCompletions(goal, dates) };
  });
  return {
    ...document,
    goals: entries.map(({ goal }) => goal),
    completions: entries.flatMap(({ completions }) => completions),
  };
}

/** Builds a document with one completion on each of `dates`, and a goal for each of their weeks. */
export function buildDocumentWithActivity(dates, documentOverrides = {}) {
  const datesByWeek = groupBy(dates, (date) => getWeekOfDate({ weekStart: 'mon' }, date).startDate);
  return buildDocumentWithGoals(
    Object.entries(datesByWeek).map(([weekStartDate, dates]) => ({ weekStartDate, dates })),
    documentOverrides,
  );
}
