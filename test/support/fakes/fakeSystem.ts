import { pull } from 'es-toolkit/array';

/** Follows Jest's fake timers. `setTimeZone` changes the reported zone only, as on Hermes. */
export function createFakeClock() {
  let timeZone = process.env.TZ;

  return {
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
    },

    getNow: () => new Date(),
    getTimeZone: () => timeZone,
    applyTimeZone: jest.fn(async () => {}),
  };
}

export function createFakeSystem() {
  const foregroundListeners = new Set();
  const backButtonListeners = [];
  let regionalSettings = { languageTag: 'en-GB', uses24HourClock: true, weekStart: 'mon' };

  return {
    setRegionalSettings(changes) {
      regionalSettings = { ...regionalSettings, ...changes };
    },
    setForeground(isForeground) {
      [...foregroundListeners].forEach((listener) => listener(isForeground));
    },
    /** Returns whether a listener consumed the press. */
    pressBackButton() {
      const listener = backButtonListeners.at(-1);
      listener?.();
      return listener !== undefined;
    },

    appVersion: '1.0.0',
    getRegionalSettings: () => regionalSettings,
    applyTheme: jest.fn(),
    hideSplashScreen: jest.fn(),
    focusScreenReader: jest.fn(),
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    subscribeToBackButton(listener) {
      backButtonListeners.push(listener);
      return () => void pull(backButtonListeners, [listener]);
    },
  };
}
