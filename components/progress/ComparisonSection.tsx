import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardHint } from '@/components/progress/CardHint';
import { DeltaBadge } from '@/components/progress/DeltaBadge';
import { RoleComparisonRow } from '@/components/progress/RoleComparisonRow';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/constants/theme';
import { compareWeeks } from '@/domain/comparison';
import type { ProgressSummary } from '@/domain/goalProgress';
import type { AppDocument } from '@/domain/schemas';
import { countRemainingDays } from '@/domain/weeks';
import { useCurrentWeek, useToday } from '@/hooks/useAppState';
import { formatFraction, formatPercentage } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';

interface WeekFigureProps {
  label: string;
  summary: ProgressSummary;
  color: ColorToken;
}

function WeekFigure({ label, summary, color }: WeekFigureProps): ReactElement {
  const { percentage, completedCount, targetCount } = summary;
  return (
    <View accessible>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="display" color={color}>
        {formatPercentage(percentage)}
      </Text>
      <Text variant="caption" color="muted">
        {percentage === null
          ? translate('common.noGoals')
          : formatFraction(completedCount, targetCount)}
      </Text>
    </View>
  );
}

export function ComparisonSection({ document }: { document: AppDocument }): ReactElement {
  const today = useToday();
  const remainingDayCount = countRemainingDays(useCurrentWeek(), today);
  const { overall, roles } = compareWeeks(document, today);
  const hint = roles.length > 0 ? 'noPreviousWeek' : 'noGoals';
  return (
    <>
      <SectionHeader
        title={translate('progress.comparison.title')}
        detail={translate('progress.comparison.daysLeft', { count: remainingDayCount })}
      />
      <Card>
        <DividedList>
          <View className="flex-row flex-wrap items-center justify-between gap-2 py-4">
            <View className="shrink flex-row flex-wrap gap-x-5 gap-y-2">
              <WeekFigure
                label={translate('common.thisWeek')}
                summary={overall.current}
                color="text"
              />
              <WeekFigure
                label={translate('common.lastWeek')}
                summary={overall.previous}
                color="muted"
              />
            </View>
            {overall.delta !== null && <DeltaBadge testID="week-delta" delta={overall.delta} />}
          </View>
          {roles.map((comparison) => (
            <RoleComparisonRow key={comparison.role.id} comparison={comparison} />
          ))}
        </DividedList>
        {overall.previous.percentage === null && (
          <CardHint message={translate(`progress.comparison.${hint}`)} />
        )}
      </Card>
    </>
  );
}
