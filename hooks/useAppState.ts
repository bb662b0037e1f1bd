import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { LocalDate } from '@/domain/dates';
import type { AppDocument } from '@/domain/schemas';
import { getWeekOfDate, type Week } from '@/domain/weeks';
import { type Formatters, getFormatters } from '@/i18n/formatters';
import { useAppStore } from '@/providers/StoreProvider';
import type { AppState } from '@/store/appState';
import type { AppActions } from '@/store/appStore';

/**
 * Re-renders only when the selected value changes by shallow comparison, so `selector` may
 * return a new flat object or array but not a new nested one.
 */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore().state, useShallow(selector));
}

export function useActions(): AppActions {
  return useAppStore().actions;
}

/** Re-renders on every write. A screen that stays mounted uses `useFocusedDocument` instead. */
export function useDocument(): AppDocument {
  return useStore(useAppStore().state, (state) => state.document);
}

export function useToday(): LocalDate {
  return useAppState((state) => state.today);
}

export function useCurrentWeek(): Week {
  const profile = useAppState((state) => state.document.profile);
  return getWeekOfDate(profile, useToday());
}

export function useFormatters(): Formatters {
  return getFormatters(useAppState((state) => state.regionalSettings));
}
