import '@expo/metro-runtime';

import { Platform } from 'react-native';

type BrowserModule = typeof import('@/dev/startBrowserPreview');
type DeviceModule = typeof import('@/dev/startOnDevice');

// Required lazily, because the device modules have side effects on import that a browser lacks.
if (Platform.OS === 'web') {
  (require('@/dev/startBrowserPreview') as BrowserModule).startBrowserPreview();
} else {
  (require('@/dev/startOnDevice') as DeviceModule).startOnDevice();
}
