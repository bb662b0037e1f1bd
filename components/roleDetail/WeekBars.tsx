import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { RoleWeek } from '@/domain/roleHistory';
import { useFormatters, useToday } from '@/hooks/useAppState';
import { formatPercentage } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

const BAR_HEIGHT = 96;
const BAR_RADIUS = 8;
/** Sets the week that is still running apart from the completed ones. */
const CURRENT_WEEK_OPACITY = 0.55;

interface WeekBarProps {
  roleWeek: RoleWeek;
  color: string;
  isCurrent: boolean;
}

function WeekBar({ roleWeek: { week, percentage }, color, isCurrent }: WeekBarProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const fillHeight = (BAR_HEIGHT * (percentage ?? 0)) / 100;
  return (
    <View className="flex-1 items-center">
      <Text variant="micro" color="muted" numberOfLines={1} adjustsFontSizeToFit>
        {formatPercentage(percentage)}
      </Text>
      <View className="my-1.5 w-3/4 max-w-9">
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_RADIUS} fill={colors.surfaceVariant} />
          <Rect
            y={BAR_HEIGHT - fillHeight}
            width="100%"
            height={fillHeight}
            rx={Math.min(BAR_RADIUS, fillHeight / 2)}
            fill={color}
            fillOpacity={isCurrent ? CURRENT_WEEK_OPACITY : 1}
          />
        </Svg>
      </View>
      <Text variant="micro" font="semibold">
        {isCurrent ? translate('progress.roleDetail.now') : formatDate(week.startDate, 'day')}
      </Text>
      {!isCurrent && (
        <Text variant="micro" color="muted" numberOfLines={1} adjustsFontSizeToFit>
          {formatDate(week.startDate, 'monthShort')}
        </Text>
      )}
    </View>
  );
}

/** The last of `weeks` is the current week. */
export function WeekBars({ weeks, color }: { weeks: RoleWeek[]; color: string }): ReactElement {
  const today = useToday();
  const { formatWeekRange } = useFormatters();
  const descriptions = weeks.map(({ week, percentage }) =>
    translate('progress.roleDetail.chartWeek', {
      week: formatWeekRange(week, today),
      value: percentage === null ? translate('common.noGoals') : formatPercentage(percentage),
    }),
  );

  return (
    <Card
      accessible
      role="img"
      aria-label={translate('progress.roleDetail.chartSummary', { weeks: descriptions.join('; ') })}
    >
      <View className="-mx-2 flex-row py-4">
        {weeks.map((roleWeek, index) => (
          <WeekBar
            key={roleWeek.week.index}
            roleWeek={roleWeek}
            color={color}
            isCurrent={index === weeks.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}
