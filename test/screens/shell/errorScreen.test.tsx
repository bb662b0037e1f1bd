import { screen } from 'expo-router/testing-library';

import { getSnapshotFileName } from '@/domain/backup/snapshots';
import { confirmDialog, eraseData, pickFile } from '@/test/screens/backup/backupHelpers';
import { buildBackupText, EXPORTED_AT } from '@/test/support/backupFixtures';
import { buildDocumentWithGoals, buildRole } from '@/test/support/builders';
import { pressButton, renderApp } from '@/test/support/renderApp';

/** Today throws into the boundary of the tabs, and Roles into that of the root layout. */
const URLS = ['/', '/roles'];

const validDocument = buildDocumentWithGoals([{ title: 'Walk' }]);
/** Passes the launch check, and throws on every render of the role. */
const invalidDocument = buildDocumentWithGoals([{ title: 'Swim' }], {
  roles: [buildRole({ name: null })],
});

function renderErrorScreen(url = '/') {
  // React logs every error that a boundary catches.
  console.error = jest.fn();
  return renderApp({ document: invalidDocument, url });
}

function getSnapshotGoals({ services }) {
  return [...services.snapshotFiles.files.values()].flatMap((text) => JSON.parse(text).goals);
}

it('exports the stored data', async () => {
  const { services } = await renderErrorScreen();
  await pressButton('Export backup');
  expect(JSON.parse(services.backupFiles.sharedFiles[0].text).goals).toEqual(invalidDocument.goals);
});

it.each(URLS)('on %s shows a failed export', async (url) => {
  const { services } = await renderErrorScreen(url);
  services.backupFiles.shareFile.mockRejectedValueOnce(new Error('The disk is full'));
  await pressButton('Export backup');
  expect(screen.getByText(/^Couldn’t export the file/)).toBeOnTheScreen();
});

it('opens Today after restoring a snapshot', async () => {
  const { services } = await renderErrorScreen();
  const fileName = getSnapshotFileName('daily', EXPORTED_AT);
  services.snapshotFiles.files.set(fileName, buildBackupText(validDocument));
  await pressButton('More options');
  await pressButton(/^Restore a snapshot/);
  await pressButton(/^Tuesday,? 12 January/);
  await confirmDialog();
  expect(screen.getByText('Walk')).toBeOnTheScreen();
});

it.each(URLS)('on %s keeps the replaced data in a snapshot after an import', async (url) => {
  const app = await renderErrorScreen(url);
  await pressButton('More options');
  await pickFile(app, buildBackupText(validDocument), /^Import a backup/);
  await confirmDialog();
  expect(screen.getByText('Walk')).toBeOnTheScreen();
  expect(getSnapshotGoals(app)).toContainEqual(invalidDocument.goals[0]);
});

it.each(URLS)('on %s erases everything and opens onboarding', async (url) => {
  const app = await renderErrorScreen(url);
  await pressButton('More options');
  await eraseData();
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(await app.services.snapshotFiles.listNames()).toEqual([]);
});
