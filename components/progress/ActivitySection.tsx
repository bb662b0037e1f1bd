import type { ReactElement } from 'react';

import { DaySheet } from '@/components/progress/DaySheet';
import { HeatmapChart } from '@/components/progress/HeatmapChart';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/DividedList';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { LocalDate } from '@/domain/dates';
import { buildHeatmap, HEATMAP_WEEK_COUNT } from '@/domain/heatmap';
import type { AppDocument } from '@/domain/schemas';
import { useToday } from '@/hooks/useAppState';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';

export function ActivitySection({ document }: { document: AppDocument }): ReactElement {
  const today = useToday();
  const openOverlay = useOpenOverlay();
  const heatmap = buildHeatmap(document, today);
  const completions = translate('progress.completionCount', { count: heatmap.completionCount });
  const days = translate('progress.activity.days', { count: heatmap.activeDayCount });

  function openDay(date: LocalDate): void {
    openOverlay(<DaySheet initialDate={date} />);
  }

  return (
    <>
      <SectionHeader
        title={translate('progress.activity.title')}
        detail={translate('progress.lastWeeks', { count: HEATMAP_WEEK_COUNT })}
      />
      <Card>
        <HeatmapChart
          heatmap={heatmap}
          summary={translate('progress.activity.summary', {
            weekCount: HEATMAP_WEEK_COUNT,
            completions,
            days,
          })}
          onSelect={openDay}
        />
        <Divider />
        {heatmap.completionCount > 0 ? (
          <ListRow
            title={completions}
            subtitle={translate('progress.activity.browse', { days })}
            onPress={() => openDay(today)}
          />
        ) : (
          <ListRow
            title={translate('progress.activity.emptyTitle')}
            subtitle={translate('progress.activity.emptyMessage')}
          />
        )}
      </Card>
    </>
  );
}
