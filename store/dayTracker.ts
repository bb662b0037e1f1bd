import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { addCalendarDays, toInstant, toLocalDate } from '@/domain/dates';
import type { Services } from '@/services/services';
import type { AppStateStore } from '@/store/appState';
import type { Writer } from '@/store/writer';

/**
 * Keeps `today`, `timeZone` and `regionalSettings` current, at midnight and on every return to
 * the foreground. Returns a function that stops tracking.
 */
export function startDayTracker(
  state: AppStateStore,
  writer: Writer,
  { clock, system }: Services,
): () => void {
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

  async function refreshTimeZone(): Promise<void> {
    const timeZone = clock.getTimeZone();
    if (timeZone === state.getState().timeZone) return;
    await clock.applyTimeZone();
    state.setState({ timeZone });
    refreshToday();
  }

  refreshToday();
  const unsubscribe = system.subscribeToForeground((isForeground) => {
    if (!isForeground) return;
    // Applying a zone reloads the app, so it waits for pending writes. After a failure `timeZone`
    // is unchanged, so the next return to the foreground retries.
    writer.enqueue(refreshTimeZone).catch(noop);
    refreshRegionalSettings();
    refreshToday();
  });

  return () => {
    unsubscribe();
    clearTimeout(midnightTimer);
  };
}
