import type { ReactElement } from 'react';

import { openWeekPlan } from '@/components/layout/navigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { findReview } from '@/domain/lookups';
import { getWeekAt, type Week } from '@/domain/weeks';
import { useAppState } from '@/hooks/useAppState';
import { useRepeatLastWeek } from '@/hooks/useRepeatLastWeek';
import { translate } from '@/i18n/translate';

export function TodayEmptyState({ week }: { week: Week }): ReactElement {
  const { goalCount, repeatLastWeek } = useRepeatLastWeek(week.index);
  const profile = useAppState((state) => state.document.profile);
  const isReviewed = useAppState((state) => findReview(state.document, week.index) !== undefined);
  // A reviewed week cannot be planned, so the action leads to the next one.
  const textKey = isReviewed ? 'today.closed' : 'today.empty';
  const planningWeek = isReviewed ? getWeekAt(profile, week.index + 1) : week;

  return (
    <EmptyState title={translate(`${textKey}.title`)} message={translate(`${textKey}.message`)}>
      <Button label={translate(`${textKey}.action`)} onPress={() => openWeekPlan(planningWeek)} />
      {goalCount > 0 && (
        <Button
          variant="ghost"
          icon="repeat"
          label={translate('plan.repeat.action')}
          onPress={repeatLastWeek}
        />
      )}
    </EmptyState>
  );
}
