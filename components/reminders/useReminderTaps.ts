import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { openReview, openToday } from '@/components/layout/navigation';
import { parseReviewId } from '@/domain/reminder';
import { getWeekOfRecord } from '@/domain/weeks';
import { useServices } from '@/providers/ServicesProvider';
import { useAppStore } from '@/providers/StoreProvider';

/**
 * Opens the screen of a tapped reminder. The tap that launched the app is reported on
 * subscribing, so the caller must be the component that renders the root navigator.
 */
export function useReminderTaps(): void {
  const { reminderScheduler } = useServices();
  const { state } = useAppStore();
  const pathname = usePathname();

  const openReminder = useEffectEvent((id: string) => {
    const { profile } = state.getState().document;
    // A replay can hold an unsaved statement. A review saves its draft, and sheets stay open.
    if (!profile.onboardingDone || pathname === '/replay') return;
    const weekStartDate = parseReviewId(id);
    if (weekStartDate === undefined) openToday();
    else openReview(getWeekOfRecord(profile, { weekStartDate }));
  });

  useEffect(() => reminderScheduler.subscribeToTaps((id) => openReminder(id)), [reminderScheduler]);
}
