// Import this file before any Expo library: they look up their native modules as they load.

// jest-expo presents itself as Expo Go, where expo-notifications warns about push as it loads.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

/** Registers a native module. Its `emit` sends an event from the native side. */
function installNativeModule(name, members) {
  const emitter = new globalThis.expo.EventEmitter();
  const nativeModule = {
    __expo_module_name__: name,
    addListener: (eventName, listener) => emitter.addListener(eventName, listener),
    emit: (eventName, payload) => emitter.emit(eventName, payload),
    ...members,
  };
  globalThis.expo.modules[name] = nativeModule;
  return nativeModule;
}

function installMockModule(name, methodNames) {
  const methods = methodNames.map((methodName) => [methodName, jest.fn(async () => {})]);
  return installNativeModule(name, Object.fromEntries(methods));
}

export const nativePermissions = installMockModule('ExpoNotificationPermissionsModule', [
  'getPermissionsAsync',
  'requestPermissionsAsync',
]);
export const nativeChannels = installMockModule('ExpoNotificationChannelManager', [
  'setNotificationChannelAsync',
]);
export const nativeScheduler = installMockModule('ExpoNotificationScheduler', [
  'scheduleNotificationAsync',
  'cancelScheduledNotificationAsync',
  'cancelAllScheduledNotificationsAsync',
]);
export const nativeHandler = installMockModule('ExpoNotificationsHandlerModule', [
  'handleNotificationAsync',
]);
export const nativeSharing = installMockModule('ExpoSharing', ['shareAsync']);
export const nativePicker = installMockModule('ExpoDocumentPicker', ['getDocumentAsync']);
export const nativeSystemUi = installMockModule('ExpoSystemUI', ['setBackgroundColorAsync']);
export const nativeSplashScreen = installMockModule('ExpoSplashScreen', [
  'preventAutoHideAsync',
  'hide',
]);
export const nativeHaptics = installMockModule('ExpoHaptics', [
  'impactAsync',
  'notificationAsync',
  'selectionAsync',
]);

// Unused by the app, but expo-notifications requires it on Android.
installMockModule('ExpoNotificationChannelGroupManager', []);

let lastResponse = null;

const nativeEmitter = installNativeModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse() {
    lastResponse = null;
  },
});

/** Stores the response and sends the event, as both native emitters do. */
export function tapNativeNotification(identifier, date = 1) {
  lastResponse = { notification: { date, request: { identifier, content: {} } } };
  nativeEmitter.emit('onDidReceiveNotificationResponse', lastResponse);
}
