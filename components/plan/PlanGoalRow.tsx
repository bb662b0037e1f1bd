import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GoalDays } from '@/components/goals/GoalDays';
import { OutcomeBadge } from '@/components/goals/OutcomeBadge';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countCompletions } from '@/domain/goalProgress';
import type { Goal, Role } from '@/domain/schemas';
import type { Week } from '@/domain/weeks';
import { useAppState } from '@/hooks/useAppState';
import { formatFraction } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';

const SUMMARY_CLASS = 'min-h-touch flex-row items-center gap-2 py-1.5';

interface PlanGoalRowProps {
  goal: Goal;
  role: Role;
  week: Week;
  /** Absent in a reviewed week, which makes the row read-only. */
  onEdit?: () => void;
}

export function PlanGoalRow({ goal, role, week, onEdit }: PlanGoalRowProps): ReactElement {
  const completedCount = useAppState((state) => countCompletions(state.document, goal));

  const summary = (
    <>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="label" className="shrink">
            {goal.title}
          </Text>
          {goal.outcome !== 'open' && <OutcomeBadge outcome={goal.outcome} />}
          {onEdit && goal.copiedFromId !== undefined && (
            <Badge label={translate('plan.copiedBadge')} />
          )}
        </View>
        {goal.note !== undefined && (
          <Text
            variant="caption"
            font="regular"
            color="muted"
            numberOfLines={onEdit ? 2 : undefined}
          >
            {goal.note}
          </Text>
        )}
      </View>
      <Text variant="caption" color="muted" isNumeric>
        {formatFraction(completedCount, goal.targetCount)}
      </Text>
    </>
  );

  return (
    <View testID={`plan-goal-${goal.id}`} className="pb-1">
      {onEdit ? (
        <Touchable
          aria-label={translate('goals.editLabel', {
            title: goal.title,
            completedCount,
            targetCount: goal.targetCount,
          })}
          className={SUMMARY_CLASS}
          onPress={onEdit}
        >
          {summary}
          <Icon name="edit" size={16} />
        </Touchable>
      ) : (
        <View className={SUMMARY_CLASS}>{summary}</View>
      )}
      <GoalDays goal={goal} role={role} week={week} isReadOnly={!onEdit} />
    </View>
  );
}
