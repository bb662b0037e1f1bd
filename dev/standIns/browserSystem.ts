import { noop } from 'es-toolkit/function';
import Constants from 'expo-constants';

import type { Clock } from '@/services/clock/clock';
import type { RegionalSettings, System } from '@/services/system/system';

/** Firefox has no `getWeekInfo`. */
type BrowserLocale = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

const ISO_SUNDAY = 7;

function getRegionalSettings(): RegionalSettings {
  const { locale, hour12 } = new Intl.DateTimeFormat([], { hour: 'numeric' }).resolvedOptions();
  const browserLocale: BrowserLocale = new Intl.Locale(locale);
  return {
    languageTag: locale,
    uses24HourClock: !hour12,
    weekStart: browserLocale.getWeekInfo?.().firstDay === ISO_SUNDAY ? 'sun' : 'mon',
  };
}

export const browserClock: Clock = {
  getNow: () => new Date(),
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  // A browser's `Date` follows the system's zone without a reload.
  applyTimeZone: async () => {},
};

export const browserSystem: System = {
  appVersion: Constants.expoConfig?.version ?? '',
  getRegionalSettings,
  applyTheme(theme, backgroundColor) {
    document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    document.body.style.backgroundColor = backgroundColor;
  },
  hideSplashScreen: noop,
  focusScreenReader: noop,
  subscribeToForeground(listener) {
    function reportVisibility(): void {
      listener(document.visibilityState === 'visible');
    }
    document.addEventListener('visibilitychange', reportVisibility);
    return () => document.removeEventListener('visibilitychange', reportVisibility);
  },
  subscribeToBackButton: () => noop,
};
