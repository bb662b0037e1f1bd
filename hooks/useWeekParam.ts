import { useLocalSearchParams } from 'expo-router';

import { weekStartDateSchema } from '@/domain/fieldSchemas';
import { getWeekOfRecord, type Week } from '@/domain/weeks';
import { useAppState } from '@/hooks/useAppState';

/** Returns the week named by the route's `week` parameter, or undefined if absent or invalid. */
export function useWeekParam(): Week | undefined {
  const { week } = useLocalSearchParams();
  const profile = useAppState((state) => state.document.profile);
  const { data: weekStartDate } = weekStartDateSchema.safeParse(week);
  return weekStartDate === undefined ? undefined : getWeekOfRecord(profile, { weekStartDate });
}
