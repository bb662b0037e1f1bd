import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useConfirm } from '@/components/overlays/useConfirm';
import { Reflections } from '@/components/plan/Reflections';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Text } from '@/components/ui/Text';
import { getTimestampDate } from '@/domain/dates';
import { getWeekGoals } from '@/domain/lookups';
import type { Review } from '@/domain/schemas';
import { isDateInWeek, type Week } from '@/domain/weeks';
import { useActions, useAppState, useFormatters, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function ReviewSummaryCard({ review, week }: { review: Review; week: Week }): ReactElement {
  const { reopenReview } = useActions();
  const confirm = useConfirm();
  const { formatDate } = useFormatters();
  const hasGoals = useAppState((state) => getWeekGoals(state.document, week.index).length > 0);
  const isRunning = useToday() <= week.endDate;
  const reviewDate = getTimestampDate(review.completedAt);
  const day = formatDate(reviewDate, isDateInWeek(reviewDate, week) ? 'weekday' : 'dayMonth');

  async function confirmReopen(): Promise<void> {
    const isConfirmed = await confirm({
      title: translate('plan.reviewed.reopenTitle'),
      message: translate('plan.reviewed.reopenMessage'),
      confirmLabel: translate('plan.reviewed.reopen'),
    });
    if (isConfirmed) await reopenReview(week.index);
  }

  return (
    <Card testID="review-summary" className="gap-3 py-4">
      <View className="flex-row items-center gap-4">
        <ProgressRing percentage={hasGoals ? review.completionPct : null} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {translate('plan.reviewed.title', { day })}
          </Text>
          {!hasGoals && <Text color="muted">{translate('common.noGoals')}</Text>}
          <View className="flex-row gap-1">
            <Icon name="lock" size={16} />
            <Text variant="caption" color="muted" className="flex-1">
              {translate(isRunning && hasGoals ? 'plan.reviewed.running' : 'plan.reviewed.closed')}
            </Text>
          </View>
        </View>
      </View>
      <Reflections review={review} />
      {isRunning && (
        <Button
          variant="secondary"
          label={translate('plan.reviewed.reopen')}
          onPress={confirmReopen}
        />
      )}
    </Card>
  );
}
