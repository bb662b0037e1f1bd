import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openWeekPlan } from '@/components/layout/navigation';
import { Reflections } from '@/components/plan/Reflections';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { summarizeWeek } from '@/domain/goalProgress';
import type { Review } from '@/domain/schemas';
import { getWeekOfRecord } from '@/domain/weeks';
import { useAppState, useFormatters, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function JournalCard({ review }: { review: Review }): ReactElement {
  const today = useToday();
  const { formatWeekRange } = useFormatters();
  const week = useAppState((state) => getWeekOfRecord(state.document.profile, review));
  const { completedCount, targetCount } = useAppState((state) =>
    summarizeWeek(state.document, week.index),
  );
  const hasGoals = targetCount > 0;

  return (
    <Touchable
      testID={`journal-review-${review.weekStartDate}`}
      accessibilityHint={translate('journal.openHint')}
      className="mb-3"
      onPress={() => openWeekPlan(week)}
    >
      <Card className="gap-3 py-4">
        <View className="flex-row items-center gap-3.5">
          {/* The key stops a recycled cell from easing out of another week's percentage. */}
          <ProgressRing key={review.id} percentage={hasGoals ? review.completionPct : null} />
          <View className="flex-1 gap-0.5">
            <Text variant="heading">{formatWeekRange(week, today)}</Text>
            <Text variant="caption" color="muted">
              {hasGoals
                ? translate('review.completionCount', { completedCount, count: targetCount })
                : translate('common.noGoals')}
            </Text>
          </View>
          <Icon name="chevronRight" />
        </View>
        <Reflections review={review} />
      </Card>
    </Touchable>
  );
}
