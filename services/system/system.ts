import type { HostInstance } from 'react-native';

import type { ThemePreference, WeekStart } from '@/domain/schemas';

export interface RegionalSettings {
  languageTag: string;
  uses24HourClock: boolean;
  weekStart: WeekStart;
}

export interface System {
  appVersion: string;
  getRegionalSettings(): RegionalSettings;
  /** Applies the theme to native UI: keyboard, pickers and the root view's background. */
  applyTheme(theme: ThemePreference, backgroundColor: string): void;
  hideSplashScreen(): void;
  /** Moves VoiceOver's or TalkBack's focus to `element`. */
  focusScreenReader(element: HostInstance): void;
  /** Calls `listener` whenever the app enters or leaves the foreground. Returns an unsubscriber. */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void;
  /** Consumes Android's back button until the returned function is called. Latest call wins. */
  subscribeToBackButton(listener: () => void): () => void;
}
