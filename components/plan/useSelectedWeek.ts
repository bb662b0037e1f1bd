import { router, useFocusEffect } from 'expo-router';

import type { Week } from '@/domain/weeks';
import { useCurrentWeek } from '@/hooks/useAppState';
import { useWeekParam } from '@/hooks/useWeekParam';

/**
 * Returns the week that Week Plan shows. Removes the `week` parameter whenever it names the
 * current week, whichever caller set it, so that the tab follows the next rollover.
 */
export function useSelectedWeek(): Week {
  const currentWeek = useCurrentWeek();
  const paramWeek = useWeekParam();
  const isParamRedundant = paramWeek?.index === currentWeek.index;

  useFocusEffect(() => {
    if (isParamRedundant) router.setParams({ week: undefined });
  });

  return paramWeek ?? currentWeek;
}
