import { noop } from 'es-toolkit/function/noop';
import Constants from 'expo-constants';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, AppState, BackHandler } from 'react-native';

import type { ThemePreference } from '@/domain/schemas';
import type { RegionalSettings, System } from '@/services/system/system';

function getRegionalSettings(): RegionalSettings {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: uses24hourClock === true,
    weekStart: firstWeekday === Weekday.SUNDAY ? 'sun' : 'mon',
  };
}

function applyTheme(theme: ThemePreference, backgroundColor: string): void {
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  // Rejects on Android while no activity is attached; the color shows only behind transitions.
  setBackgroundColorAsync(backgroundColor).catch(noop);
}

function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  let wasForeground: boolean | null = null;
  // iOS reports 'inactive' before 'background', and the app switcher can end an inactive app.
  const subscription = AppState.addEventListener('change', (state) => {
    const isForeground = state === 'active';
    if (isForeground === wasForeground) return;
    wasForeground = isForeground;
    listener(isForeground);
  });
  return () => subscription.remove();
}

function subscribeToBackButton(listener: () => void): () => void {
  // BackHandler calls the latest handler first and stops at one that returns true.
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function createDeviceSystem(): System {
  SplashScreen.preventAutoHideAsync().catch(noop);
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getRegionalSettings,
    applyTheme,
    hideSplashScreen: SplashScreen.hide,
    focusScreenReader: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
    subscribeToForeground,
    subscribeToBackButton,
  };
}
