import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckButton } from '@/components/today/CheckButton';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { getGoalDayStatus, type GoalDayStatus } from '@/domain/dayStatus';
import type { Goal, Role } from '@/domain/schemas';
import type { Week } from '@/domain/weeks';
import { useAppState } from '@/hooks/useAppState';
import { useRoleColor } from '@/hooks/useRoleColor';
import { formatFraction } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';

const MIN_SEGMENT_PITCH = 6;
const MAX_SEGMENT_PITCH = 18;

function StatusBadge({ status }: { status: GoalDayStatus }): ReactElement | null {
  if (status.isComplete) {
    return <Badge tone="success" icon="check" label={translate('goals.outcomes.done')} />;
  }
  if (status.isDue) return <Badge tone="warning" label={translate('today.dueBadge')} />;
  if (status.isPlanned) return <Badge tone="primary" label={translate('today.plannedBadge')} />;
  return null;
}

interface GoalRowProps {
  goal: Goal;
  role: Role;
  week: Week;
}

/** Subscribes to its own goal's status, so a check-off re-renders no other row. */
export function GoalRow({ goal, role, week }: GoalRowProps): ReactElement {
  const color = useRoleColor(role);
  const status = useAppState(({ document, today }) =>
    getGoalDayStatus(document, goal, week, today),
  );

  return (
    <View testID={`goal-row-${goal.id}`} className="flex-row items-center gap-3 py-2">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{goal.title}</Text>
        <View className="min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {/* The segments shrink before the badge wraps, so a check-off keeps the row's height. */}
          <View
            className="grow flex-row gap-[3px]"
            style={{
              flexBasis: goal.targetCount * MIN_SEGMENT_PITCH,
              maxWidth: goal.targetCount * MAX_SEGMENT_PITCH,
            }}
          >
            {range(goal.targetCount).map((index) => (
              <View key={index} className="flex-1">
                <ProgressBar color={color} percentage={index < status.completedCount ? 100 : 0} />
              </View>
            ))}
          </View>
          <Text variant="caption" color="muted" isNumeric>
            {formatFraction(status.completedCount, goal.targetCount)}
          </Text>
          <StatusBadge status={status} />
        </View>
      </View>
      <CheckButton
        goal={goal}
        color={color}
        completedCount={status.completedCount}
        isChecked={status.isChecked}
      />
    </View>
  );
}
