import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TabScreen } from '@/components/layout/TabScreen';
import { IntendedChangeCard } from '@/components/plan/IntendedChangeCard';
import { PlanRoleCards } from '@/components/plan/PlanRoleCards';
import { RepeatWeekCard } from '@/components/plan/RepeatWeekCard';
import { ReviewSummaryCard } from '@/components/plan/ReviewSummaryCard';
import { useSelectedWeek } from '@/components/plan/useSelectedWeek';
import { WeekSelector } from '@/components/plan/WeekSelector';
import { ReviewWeekButton } from '@/components/review/ReviewWeekButton';
import { findReview } from '@/domain/lookups';
import { getIntendedChange } from '@/domain/reviewSchedule';
import { getWeekAt } from '@/domain/weeks';
import { useAppState, useCurrentWeek } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export default function WeekPlanScreen(): ReactElement {
  const currentWeek = useCurrentWeek();
  const week = useSelectedWeek();
  const profile = useAppState((state) => state.document.profile);
  const review = useAppState((state) => findReview(state.document, week.index));
  const intendedChange = useAppState((state) => getIntendedChange(state.document, week.index));
  const canReview = !review && week.index <= currentWeek.index;

  function selectWeek(index: number): void {
    router.setParams({ week: getWeekAt(profile, index).startDate });
  }

  return (
    <TabScreen
      title={translate('common.tabs.plan')}
      accessory={canReview && <ReviewWeekButton week={week} />}
    >
      <WeekSelector week={week} onSelect={selectWeek} />
      {review ? (
        <ReviewSummaryCard review={review} week={week} />
      ) : (
        <IntendedChangeCard text={intendedChange} />
      )}
      <RepeatWeekCard weekIndex={week.index} />
      <PlanRoleCards week={week} />
    </TabScreen>
  );
}
