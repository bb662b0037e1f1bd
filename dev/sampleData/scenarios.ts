import { addEarnedMilestones } from '@/dev/sampleData/earnedMilestones';
import { createHistory } from '@/dev/sampleData/history';
import { createMaxLengthRoles, createMaxLengthTexts } from '@/dev/sampleData/maxLengthTemplates';
import {
  FRIEND,
  LEARNER,
  PARENT,
  PARTNER,
  PROFESSIONAL,
  type RoleTemplate,
  SELF,
} from '@/dev/sampleData/roleTemplates';
import { createSampleDocument, type SampleOptions } from '@/dev/sampleData/sampleDocument';
import { TEXT_TEMPLATES } from '@/dev/sampleData/textTemplates';
import { createTimestamp } from '@/dev/sampleData/timestamps';
import type { LocalDate } from '@/domain/dates';
import { createEmptyDocument } from '@/domain/document';
import { countCompletions } from '@/domain/goalProgress';
import type { AppDocument } from '@/domain/schemas';

const SHOWCASE: SampleOptions = {
  weekCount: 26,
  seed: 1,
  roles: [
    PARENT,
    SELF,
    PROFESSIONAL,
    PARTNER,
    { ...FRIEND, currentGoalCount: 0 },
    { ...LEARNER, archivedWeekCount: 14 },
  ],
  texts: TEXT_TEMPLATES,
  streakLengths: [11, 5, 9, 0, 21, 3, 6, 14, 2, 8, 0, 0, 4],
  isCheckedToday: (goalIndex) => goalIndex === 0 || goalIndex === 2,
  isLastWeekReviewed: true,
};

function limitCurrentGoals(roles: RoleTemplate[], maxGoalCount: number): RoleTemplate[] {
  return roles.map((role) => ({
    ...role,
    currentGoalCount: Math.min(role.currentGoalCount, maxGoalCount),
  }));
}

function createFirstDay(today: LocalDate): AppDocument {
  const createdAt = createTimestamp(today, today);
  const document = createSampleDocument(today, {
    ...SHOWCASE,
    weekCount: 1,
    roles: limitCurrentGoals([PARENT, SELF, { ...PROFESSIONAL, currentGoalCount: 0 }], 1),
    texts: { ...TEXT_TEMPLATES, statements: [] },
    streakLengths: [0],
    isCheckedToday: () => false,
  });
  return {
    ...document,
    profile: { ...document.profile, createdAt },
    roles: document.roles.map((role) => ({ ...role, createdAt })),
    goals: document.goals.map((goal) => ({ ...goal, createdAt })),
  };
}

function createDayComplete(today: LocalDate): AppDocument {
  return createSampleDocument(today, { ...SHOWCASE, isCheckedToday: () => true });
}

/** Lowers each open target to its count, since a Monday allows only one completion a goal. */
function createWeekComplete(today: LocalDate): AppDocument {
  const document = createDayComplete(today);
  const goals = document.goals.map((goal) =>
    goal.outcome === 'open' ? { ...goal, targetCount: countCompletions(document, goal) } : goal,
  );
  return addEarnedMilestones({ ...document, goals }, today);
}

export const SCENARIOS = {
  'new-user': (today) => createEmptyDocument('mon', createTimestamp(today, today)),
  'first-day': createFirstDay,
  'six-months': (today) => createSampleDocument(today, SHOWCASE),
  // One goal for each role leaves room to copy last week's goals in the review.
  'review-due': (today) =>
    createSampleDocument(today, {
      ...SHOWCASE,
      roles: limitCurrentGoals(SHOWCASE.roles, 1),
      isLastWeekReviewed: false,
    }),
  'empty-week': (today) =>
    createSampleDocument(today, { ...SHOWCASE, roles: limitCurrentGoals(SHOWCASE.roles, 0) }),
  'day-complete': createDayComplete,
  'week-complete': createWeekComplete,
  'six-day-streak': (today) =>
    createSampleDocument(today, {
      ...SHOWCASE,
      weekCount: 8,
      streakLengths: [6, 3, 5, 4],
      isCheckedToday: () => false,
    }),
  'max-length-text': (today) =>
    createSampleDocument(today, {
      ...SHOWCASE,
      roles: createMaxLengthRoles(),
      texts: createMaxLengthTexts(),
      streakLengths: [127, 20],
    }),
  'ten-years': (today) => createHistory({ today, weekCount: 520, roleCount: 10, seed: 1 }),
} satisfies Record<string, (today: LocalDate) => AppDocument>;
