import { router } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { openWeekPlan } from '@/components/layout/navigation';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { ReviewFlow } from '@/components/review/ReviewFlow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { findReview } from '@/domain/lookups';
import type { Week } from '@/domain/weeks';
import { useAppState, useFormatters, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

function WeekPlanRedirect({ week: { startDate } }: { week: Week }): ReactElement {
  // `openWeekPlan` relies on `canDismiss`, which is false during the first render of a launch.
  useEffect(
    () => router.dismissTo({ pathname: '/plan', params: { week: startDate } }),
    [startDate],
  );
  return <Screen />;
}

function FutureWeekScreen({ week }: { week: Week }): ReactElement {
  const range = useFormatters().formatWeekRange(week, useToday());
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <EmptyState
          icon="clock"
          title={translate('review.future.title')}
          message={translate('review.future.message', { range })}
        >
          <Button label={translate('review.future.action')} onPress={() => openWeekPlan(week)} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

/** Holds state for one week, so the caller keys it by `week.index`. */
export function WeekReview({ week }: { week: Week }): ReactElement {
  const today = useToday();
  const isReviewed = useAppState((state) => findReview(state.document, week.index) !== undefined);
  // A review that is saved on this screen opens the planned week instead of the reviewed one.
  const [wasReviewedOnMount] = useState(isReviewed);

  if (wasReviewedOnMount) return <WeekPlanRedirect week={week} />;
  return week.startDate > today ? <FutureWeekScreen week={week} /> : <ReviewFlow week={week} />;
}
