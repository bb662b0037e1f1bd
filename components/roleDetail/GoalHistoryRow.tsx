import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OutcomeBadge } from '@/components/goals/OutcomeBadge';
import { openWeekPlan } from '@/components/layout/navigation';
import { Divider } from '@/components/ui/DividedList';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countCompletions, isGoalComplete } from '@/domain/goalProgress';
import type { AppDocument, Goal } from '@/domain/schemas';
import { getWeekOfRecord, isDateInWeek } from '@/domain/weeks';
import { useFormatters, useToday } from '@/hooks/useAppState';
import { formatFraction } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';

interface GoalHistoryRowProps {
  document: AppDocument;
  goal: Goal;
  isFirst: boolean;
  isLast: boolean;
}

/** A virtualized list has no common parent to style, so each row draws its part of the card. */
export function GoalHistoryRow({
  document,
  goal,
  isFirst,
  isLast,
}: GoalHistoryRowProps): ReactElement {
  const today = useToday();
  const { formatWeekRange } = useFormatters();
  const week = getWeekOfRecord(document.profile, goal);
  const weekLabel = isDateInWeek(today, week)
    ? translate('common.thisWeek')
    : formatWeekRange(week, today, 'short');
  // Today and Week Plan call a complete goal "Done" before its review does.
  const isDoneUnreviewed = goal.outcome === 'open' && isGoalComplete(document, goal);

  return (
    <View
      className={clsx(
        'border-x border-border bg-surface px-4',
        isFirst && 'rounded-t-card border-t',
        // The overlap hides the seam that rounding leaves between rows at a fractional density.
        isLast ? 'rounded-b-card border-b' : '-mb-px pb-px',
      )}
    >
      <Touchable
        className="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-3"
        onPress={() => openWeekPlan(week)}
      >
        <View className="min-w-36 flex-1">
          <Text variant="label">{goal.title}</Text>
          <Text variant="caption" color="muted">
            {`${weekLabel} · ${formatFraction(countCompletions(document, goal), goal.targetCount)}`}
          </Text>
        </View>
        <OutcomeBadge outcome={isDoneUnreviewed ? 'done' : goal.outcome} />
      </Touchable>
      {!isLast && <Divider />}
    </View>
  );
}
