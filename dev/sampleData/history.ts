import { ROLE_TEMPLATES } from '@/dev/sampleData/roleTemplates';
import { createSampleDocument } from '@/dev/sampleData/sampleDocument';
import { TEXT_TEMPLATES } from '@/dev/sampleData/textTemplates';
import type { LocalDate } from '@/domain/dates';
import type { AppDocument } from '@/domain/schemas';

const MIN_TARGET_COUNT = 5;

interface HistoryOptions {
  today: LocalDate;
  /** Number of weeks, the current one included. */
  weekCount: number;
  /** From 1 to 10. */
  roleCount: number;
  seed: number;
}

/** Creates the history of a heavy user, whose goals are all near-daily habits. */
export function createHistory({ today, weekCount, roleCount, seed }: HistoryOptions): AppDocument {
  return createSampleDocument(today, {
    weekCount,
    seed,
    roles: ROLE_TEMPLATES.slice(0, roleCount).map((template) => ({
      ...template,
      goals: template.goals.filter((goal) => goal.targetCount >= MIN_TARGET_COUNT),
    })),
    texts: TEXT_TEMPLATES,
    streakLengths: [47, 18, 126, 9, 33, 71, 24, 58],
    isCheckedToday: (goalIndex) => goalIndex % 3 === 0,
    isLastWeekReviewed: true,
  });
}
