import { screen } from 'expo-router/testing-library';

import { getSnapshotFileName } from '@/domain/backup/snapshots';
import { DOCUMENT_KEY } from '@/services/storage/chunkedDocumentStorage';
import {
  confirmDialog,
  createPlatformServices,
  eraseData,
  pickFile,
} from '@/test/screens/backup/backupHelpers';
import { buildBackupText, EXPORTED_AT } from '@/test/support/backupFixtures';
import { buildDocumentWithGoals } from '@/test/support/builders';
import { pressButton, renderApp } from '@/test/support/renderApp';

const document = buildDocumentWithGoals([{ title: 'Walk' }]);
const TRUNCATED_TEXT = JSON.stringify(document).slice(0, 300);

function renderRecovery(url = '/') {
  const services = createPlatformServices();
  services.keyValueStore.values.set(DOCUMENT_KEY, TRUNCATED_TEXT);
  return renderApp({ services, url });
}

it('replaces onboarding and leaves the stored value untouched, also after a retry', async () => {
  const { services } = await renderRecovery('/onboarding');
  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Your data couldn’t be opened' })).toBeOnTheScreen();
  expect(screen.getByText('Your data still couldn’t be opened.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Get started' })).toBeNull();
  expect([...services.keyValueStore.values]).toEqual([[DOCUMENT_KEY, TRUNCATED_TEXT]]);
});

it('opens Today when the read succeeds on a retry', async () => {
  const services = createPlatformServices();
  services.keyValueStore.failNextRead();
  await renderApp({ document, services });
  await pressButton('Try again');
  expect(screen.getByText('Walk')).toBeOnTheScreen();
});

it('restores a snapshot', async () => {
  const { services } = await renderRecovery();
  services.snapshotFiles.files.set(
    getSnapshotFileName('daily', EXPORTED_AT),
    buildBackupText(document),
  );
  await pressButton(/^Restore a snapshot/);
  await pressButton(/^Tuesday,? 12 January/);
  await confirmDialog();
  expect(screen.getByText('Walk')).toBeOnTheScreen();
});

it('opens Today after an import, whichever link launched the app', async () => {
  const app = await renderRecovery('/roles');
  await pickFile(app, buildBackupText(document), /^Import a backup/);
  await confirmDialog();
  expect(app.getPathname()).toBe('/');
  expect(screen.getByText('Walk')).toBeOnTheScreen();
});

it('says that automatic backups will be off, only where they exist', async () => {
  const app = await renderRecovery();
  await pickFile(app, buildBackupText(document), /^Import a backup/);
  const expectedCount = app.services.backupDirectoryAccess ? 1 : 0;
  expect(screen.queryAllByText(/^Automatic backups will be off/)).toHaveLength(expectedCount);
});

it('shares the unreadable data', async () => {
  const { services } = await renderRecovery();
  await pressButton(/^Save unreadable data/);
  expect(services.backupFiles.sharedFiles).toEqual([
    { fileName: 'weekstone-unreadable-2027-01-13.json', text: TRUNCATED_TEXT },
  ]);
});

it('opens onboarding after an erase', async () => {
  await renderRecovery();
  await eraseData();
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
