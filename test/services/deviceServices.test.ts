import { nativeHaptics, nativeSplashScreen, nativeSystemUi } from '@/test/services/nativeModules';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, AppState, BackHandler, Platform } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';
import { DOCUMENT_KEY } from '@/services/storage/chunkedDocumentStorage';
import { buildDocument } from '@/test/support/builders';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));

let services;

beforeEach(() => {
  jest.clearAllMocks();
  services = createDeviceServices();
});

describe('createDeviceServices', () => {
  it('stores the document in AsyncStorage', async () => {
    const document = buildDocument();
    await services.storage.save(document);
    expect(await AsyncStorage.getItem(DOCUMENT_KEY)).toBe(JSON.stringify(document));
  });

  it('offers a backup directory on Android only', () => {
    expect(services.backupDirectoryAccess !== null).toBe(Platform.OS === 'android');
  });
});

describe('clock', () => {
  it("asks the system for the zone on each call, not the runtime's Date", () => {
    getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Tokyo' }]);
    getCalendars.mockReturnValueOnce([{ timeZone: 'America/New_York' }]);

    expect(services.clock.getTimeZone()).toBe('Asia/Tokyo');
    expect(services.clock.getTimeZone()).toBe('America/New_York');
  });

  it('applies a new zone by reloading the app', async () => {
    const reloadSpy = jest.spyOn(globalThis.expo, 'reloadAppAsync').mockResolvedValue();
    await services.clock.applyTimeZone();
    expect(reloadSpy).toHaveBeenCalledTimes(1);
  });
});

describe('haptics', () => {
  it.each([
    ['playImpact', 'impactAsync'],
    ['playSuccess', 'notificationAsync'],
    ['playSelection', 'selectionAsync'],
  ])('%s calls %s', (methodName, nativeMethodName) => {
    services.haptics[methodName]();
    expect(nativeHaptics[nativeMethodName]).toHaveBeenCalledTimes(1);
  });
});

describe('system', () => {
  it('holds the splash screen from the start', () => {
    expect(nativeSplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
    expect(nativeSplashScreen.hide).not.toHaveBeenCalled();
  });

  it('hides the splash screen on request', () => {
    services.system.hideSplashScreen();
    expect(nativeSplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['en-US', 1, false, 'sun'],
    ['de-DE', 2, true, 'mon'],
    ['ar-EG', 7, false, 'mon'],
  ])('reads the settings of %s', (languageTag, firstWeekday, uses24HourClock, weekStart) => {
    getLocales.mockReturnValueOnce([{ languageTag }]);
    getCalendars.mockReturnValueOnce([{ firstWeekday, uses24hourClock: uses24HourClock }]);

    const expectedSettings = { languageTag, uses24HourClock, weekStart };
    expect(services.system.getRegionalSettings()).toEqual(expectedSettings);
  });

  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('applies the %s theme as the color scheme %s', (theme, expectedColorScheme) => {
    const colorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');
    services.system.applyTheme(theme, '#111827');

    expect(colorSchemeSpy).toHaveBeenCalledWith(expectedColorScheme);
    expect(nativeSystemUi.setBackgroundColorAsync).toHaveBeenCalledTimes(1);
  });

  it('reports leaving and entering the foreground once each', () => {
    const listener = jest.fn();
    services.system.subscribeToForeground(listener);

    const [, emitChange] = AppState.addEventListener.mock.lastCall;
    ['inactive', 'background', 'active'].forEach((state) => emitChange(state));
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  it('consumes the back button', () => {
    const subscribeSpy = jest.spyOn(BackHandler, 'addEventListener');
    const listener = jest.fn();
    services.system.subscribeToBackButton(listener);

    const [, pressBackButton] = subscribeSpy.mock.lastCall;
    expect(pressBackButton()).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
