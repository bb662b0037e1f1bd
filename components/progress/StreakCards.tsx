import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AccentTile } from '@/components/ui/AccentTile';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { AppDocument } from '@/domain/schemas';
import {
  calculateDailyStreak,
  calculateWeeklyStreak,
  MIN_STREAK_PERCENTAGE,
  type Streak,
} from '@/domain/streaks';
import { useToday } from '@/hooks/useAppState';
import { formatPercentage } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';

const TILES = {
  daily: { icon: 'flame', accent: 'orange' },
  weekly: { icon: 'calendarCheck', accent: 'violet' },
} as const;

interface StreakCardProps {
  kind: keyof typeof TILES;
  streak: Streak;
}

function StreakCard({ kind, streak }: StreakCardProps): ReactElement {
  return (
    <Card accessible className="flex-1 py-4">
      <View className="flex-row items-center gap-2">
        <AccentTile {...TILES[kind]} size={30} />
        <Text variant="glyph" font="medium" color="muted" className="flex-1">
          {translate(`progress.streaks.${kind}.title`)}
        </Text>
      </View>
      <View className="mt-2 flex-row flex-wrap items-baseline gap-x-1.5">
        <Text testID={`${kind}-streak-current`} variant="display" isNumeric>
          {streak.current}
        </Text>
        <Text color="muted">
          {translate(`progress.streaks.${kind}.unit`, { count: streak.current })}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {translate('progress.streaks.best')}{' '}
        <Text testID={`${kind}-streak-best`} variant="caption" font="semibold">
          {streak.best}
        </Text>
      </Text>
      {streak.current === 0 && (
        <Text variant="caption" font="regular" color="muted" className="mt-2">
          {translate(`progress.streaks.${kind}.hint`, {
            percentage: formatPercentage(MIN_STREAK_PERCENTAGE),
          })}
        </Text>
      )}
    </Card>
  );
}

export function StreakCards({ document }: { document: AppDocument }): ReactElement {
  const today = useToday();
  return (
    <View className="flex-row gap-3">
      <StreakCard kind="daily" streak={calculateDailyStreak(document, today)} />
      <StreakCard kind="weekly" streak={calculateWeeklyStreak(document, today)} />
    </View>
  );
}
