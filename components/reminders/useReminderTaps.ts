import { useEffect } from 'react';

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

  useEffect(
    () =>
      reminderScheduler.subscribeToTaps((id) => {
        const { profile } = state.getState().document;
        if (!profile.onboardingDone) return;
        const weekStartDate = parseReviewId(id);
        if (weekStartDate === undefined) openToday();
        else openReview(getWeekOfRecord(profile, { weekStartDate }));
      }),
    [reminderScheduler, state],
  );
}
