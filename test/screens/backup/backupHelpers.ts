import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { createFakeServices } from '@/test/support/fakes/fakeServices';
import { enterText, press, pressButton, renderApp } from '@/test/support/renderApp';

/** As on a device, only Android has access to a backup directory. */
export function createPlatformServices() {
  return createFakeServices(Platform.OS === 'ios' ? { backupDirectoryAccess: null } : {});
}

export function renderSettings(document, services = createPlatformServices()) {
  return renderApp({ document, services, url: '/settings' });
}

export function pickFile(app, text, buttonName = 'Import backup') {
  app.services.backupFiles.setNextPickedFile(text);
  return pressButton(buttonName);
}

export function confirmDialog() {
  return press(screen.getByTestId('dialog-confirm'));
}

export async function eraseData() {
  await pressButton('Erase all data');
  await enterText('Type DELETE to confirm', 'DELETE');
  await confirmDialog();
}
