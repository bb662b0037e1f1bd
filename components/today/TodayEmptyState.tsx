import type { ReactElement } from 'react';

import { openWeekPlan } from '@/components/layout/navigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getPlanningWeek } from '@/domain/reviewSchedule';
import type { Week } from '@/domain/weeks';
import { useAppState } from '@/hooks/useAppState';
import { useRepeatLastWeek } from '@/hooks/useRepeatLastWeek';
import { translate } from '@/i18n/translate';

export function TodayEmptyState({ week }: { week: Week }): ReactElement {
  const { goalCount, repeatLastWeek } = useRepeatLastWeek(week.index);
  const planningWeek = useAppState(({ document, today }) =>
    getPlanningWeek(document, week.index - 1, today),
  );
  // A reviewed week cannot be planned, so the action leads to the next one.
  const textKey = planningWeek.index === week.index ? 'today.empty' : 'today.closed';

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
