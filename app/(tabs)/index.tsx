import type { ReactElement } from 'react';

import { TabScreen } from '@/components/layout/TabScreen';
import { DayFocusLine } from '@/components/today/DayFocusLine';
import { ReviewCard } from '@/components/today/ReviewCard';
import { StatementLink } from '@/components/today/StatementLink';
import { StreakPill } from '@/components/today/StreakPill';
import { TodayEmptyState } from '@/components/today/TodayEmptyState';
import { TodayGoals } from '@/components/today/TodayGoals';
import { WeekOverview } from '@/components/today/WeekOverview';
import { GradientCard } from '@/components/ui/GradientCard';
import { getActiveWeekGoals } from '@/domain/lookups';
import { useAppState, useCurrentWeek, useFormatters, useToday } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export default function TodayScreen(): ReactElement {
  const today = useToday();
  const week = useCurrentWeek();
  const { formatDate } = useFormatters();
  const goals = useAppState((state) => getActiveWeekGoals(state.document, week.index));
  const hasGoals = goals.length > 0;

  return (
    <TabScreen
      title={translate('common.tabs.today')}
      overline={formatDate(today, 'weekdayDayMonth')}
      accessory={<StreakPill />}
    >
      <GradientCard>
        <StatementLink />
        {hasGoals && <WeekOverview week={week} />}
      </GradientCard>
      <ReviewCard />
      {hasGoals ? (
        <>
          <DayFocusLine />
          <TodayGoals week={week} goals={goals} />
        </>
      ) : (
        <TodayEmptyState week={week} />
      )}
    </TabScreen>
  );
}
