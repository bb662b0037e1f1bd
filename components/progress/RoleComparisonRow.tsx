import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DeltaBadge } from '@/components/progress/DeltaBadge';
import { Badge } from '@/components/ui/Badge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { RoleComparison } from '@/domain/comparison';
import type { ProgressSummary } from '@/domain/goalProgress';
import { useRoleColor } from '@/hooks/useRoleColor';
import { formatFraction, formatPercentage } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

function formatFigures({ percentage, completedCount, targetCount }: ProgressSummary): string {
  return percentage === null
    ? translate('common.noGoals')
    : `${formatPercentage(percentage)} · ${formatFraction(completedCount, targetCount)}`;
}

export function RoleComparisonRow({ comparison }: { comparison: RoleComparison }): ReactElement {
  const { role, current, previous, delta } = comparison;
  const { colors } = useTheme();
  const roleColor = useRoleColor(role);
  return (
    <View accessible testID={`role-comparison-${role.id}`} className="gap-1 py-3">
      <View className="flex-row flex-wrap items-start gap-x-2 gap-y-1">
        <View className="min-w-44 flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="label" font="semibold" className="max-w-full shrink">
            {role.name}
          </Text>
          {role.archived && <Badge label={translate('common.archived')} />}
        </View>
        {delta !== null && <DeltaBadge delta={delta} />}
      </View>
      <View className="flex-row gap-3">
        <View className="min-w-10 flex-1 justify-around">
          <ProgressBar percentage={current.percentage ?? 0} color={roleColor} />
          <ProgressBar percentage={previous.percentage ?? 0} color={colors.neutralFill} />
        </View>
        <View className="min-w-[120px] shrink">
          <Text variant="caption" className="text-right">
            {formatFigures(current)}
          </Text>
          <Text variant="caption" color="muted" className="text-right">
            {previous.percentage === null
              ? translate('progress.comparison.noPreviousGoals')
              : translate('progress.comparison.previousFigures', {
                  figures: formatFigures(previous),
                })}
          </Text>
        </View>
      </View>
    </View>
  );
}
