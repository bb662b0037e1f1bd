import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { calculateDailyStreak } from '@/domain/streaks';
import { useAppState } from '@/hooks/useAppState';
import { translate } from '@/i18n/translate';

export function StreakPill(): ReactElement {
  const count = useAppState(({ document, today }) => calculateDailyStreak(document, today).current);
  const color = count > 0 ? 'streak' : 'muted';
  return (
    <Touchable
      aria-label={translate('today.streak', { count })}
      className={clsx(
        'flex-row items-center gap-1 rounded-full pl-3 pr-4',
        count > 0 ? 'bg-streakSoft' : 'bg-neutralSoft',
      )}
      onPress={() => router.navigate('/progress')}
    >
      <Icon name="flame" size={22} color={color} />
      <Text testID="today-streak" variant="heading" color={color} isNumeric>
        {count}
      </Text>
    </Touchable>
  );
}
