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

  async function applyChangedTimeZone(): Promise<void> {
    const timeZone = clock.getTimeZone();
    const current = state.getState();
    if (timeZone === current.timeZone || current.unsavedFormCount > 0) return;
    await clock.applyTimeZone();
    state.setState({ timeZone });
    refreshToday();
  }

  /**
   * Applying a zone reloads the app, so it waits for pending writes and unsaved input. After a
   * failure `timeZone` is unchanged, so the next call retries.
   */
  function refreshTimeZone(): void {
    writer.enqueue(applyChangedTimeZone).catch(noop);
  }

  refreshToday();
  const unsubscribeFromState = state.subscribe(({ unsavedFormCount }, previous) => {
    if (unsavedFormCount === 0 && previous.unsavedFormCount > 0) refreshTimeZone();
  });
  const unsubscribeFromForeground = system.subscribeToForeground((isForeground) => {
    if (!isForeground) return;
    refreshTimeZone();
    refreshRegionalSettings();
    refreshToday();
  });

  return () => {
    unsubscribeFromState();
    unsubscribeFromForeground();
    clearTimeout(midnightTimer);
  };
}
