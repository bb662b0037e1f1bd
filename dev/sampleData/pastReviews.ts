import type { Random } from '@/dev/sampleData/random';
import type { TextTemplates } from '@/dev/sampleData/textTemplates';
import { toInstant } from '@/domain/dates';
import { countCompletions, isGoalComplete, summarizeWeek } from '@/domain/goalProgress';
import type { AppDocument, Goal, ReviewOutcome } from '@/domain/schemas';
import type { Week } from '@/domain/weeks';

function getOutcome(document: AppDocument, goal: Goal): ReviewOutcome {
  if (isGoalComplete(document, goal)) return 'done';
  return countCompletions(document, goal) > 0 ? 'partial' : 'dropped';
}

/** Reviews each of `weeks` on its last evening, and sets the outcomes of its goals. */
export function addPastReviews(
  document: AppDocument,
  { weeks, texts, random }: { weeks: Week[]; texts: TextTemplates; random: Random },
): AppDocument {
  const startDates = new Set(weeks.map((week) => week.startDate));
  return {
    ...document,
    goals: document.goals.map((goal) =>
      startDates.has(goal.weekStartDate) ? { ...goal, outcome: getOutcome(document, goal) } : goal,
    ),
    reviews: weeks.map((week) => ({
      id: random.createId(),
      weekStartDate: week.startDate,
      wentWell: random.pickItem(texts.wentWell),
      toChange: random.pickItem(texts.toChange),
      completionPct: summarizeWeek(document, week.index).percentage ?? 0,
      completedAt: toInstant(week.endDate, '19:00').toISOString(),
    })),
  };
}
