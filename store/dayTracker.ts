import { isEqual } from 'es-toolkit/predicate';

import { addCalendarDays, toInstant, toLocalDate } from '@/domain/dates';
import type { Services } from '@/services/services';
import type { AppStateStore } from '@/store/appState';
import type { Writer } from '@/store/writer';

/**
 * Keeps `today` and `regionalSettings` current, at midnight and on every return to the
 * foreground. Returns a function that stops tracking.
 */
export function startDayTracker(
  state: AppStateStore,
  writer: Writer,
  { clock, system }: Services,
): () => void {
  let timeZone = clock.getTimeZone();
  let midnightTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshToday(): void {
    const now = clock.getNow();
    const today = toLocalDate(now);
    if (today !== state.getState().today) state.setState({ today });

    const nextMidnight = toInstant(addCalendarDays(today, 1), '00:00');
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(refreshToday, nextMidnight.getTime() - now.getTime());
  }

  function refreshRegionalSettings(): void {
    const regionalSettings = system.getRegionalSettings();
    if (!isEqual(regionalSettings, state.getState().regionalSettings)) {
      state.setState({ regionalSettings });
    }
  }

  function refreshTimeZone(): void {
    if (clock.getTimeZone() === timeZone) return;
    timeZone = clock.getTimeZone();
    // Applying the zone reloads the app, so it waits for pending writes.
    void writer.enqueue(() => clock.applyTimeZone()).then(refreshToday);
  }

  refreshToday();
  const unsubscribe = system.subscribeToForeground((isForeground) => {
    if (!isForeground) return;
    refreshTimeZone();
    refreshRegionalSettings();
    refreshToday();
  });

  return () => {
    unsubscribe();
    clearTimeout(midnightTimer);
  };
}
