import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { SCENARIOS } from '@/dev/sampleData/scenarios';
import {
  confirmDialog,
  createPlatformServices,
  eraseData,
  pickFile,
  renderSettings,
} from '@/test/screens/backup/backupHelpers';
import { buildBackupText, readFixture } from '@/test/support/backupFixtures';
import {
  buildDocument,
  buildDocumentWithGoals,
  buildStatement,
  TODAY,
} from '@/test/support/builders';
import { advanceTime, enterText, press, pressButton, renderApp } from '@/test/support/renderApp';

const PLAIN_TEXT = readFixture('backups/valid-plain.json');
const RESTORE_BUTTON = 'Restore from a backup';
const INVALID_TITLE = "This file isn't a valid backup";
const document = buildDocumentWithGoals([{ title: 'Walk' }]);

it('acceptance check 11: restores identical data after export, erase and import', async () => {
  const app = await renderSettings(SCENARIOS['six-months'](TODAY));
  const { roles, goals, completions, reviews, statements } = await app.readDocument();

  await pressButton('Export backup');
  await eraseData();
  expect(await app.readDocument()).toMatchObject({ roles: [], goals: [], statements: [] });
  await pickFile(app, app.services.backupFiles.sharedFiles[0].text, RESTORE_BUTTON);
  await confirmDialog();

  const restored = await app.readDocument();
  expect(restored).toEqual({ ...restored, roles, goals, completions, reviews, statements });
  expect(app.getPathname()).toBe('/');
  expect(screen.getByTestId('today-streak')).toBeOnTheScreen();
});

describe('import', () => {
  it('shows the export date, the contents and the goals left out before any change', async () => {
    const app = await renderSettings(document);
    await pickFile(app, readFixture('backups/over-limit.json'));

    expect(screen.getByText('Exported 12 Jan 2027 at 10:30')).toBeOnTheScreen();
    expect(screen.getByTestId('backup-count-goals')).toHaveTextContent('Goals4');
    expect(screen.getByText(/^2 goals will be left out/)).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(await app.readDocument()).toEqual(document);
  });

  it('shows progress that can be cancelled while the file is read', async () => {
    const app = await renderSettings(document);
    const file = app.services.backupFiles.setNextPickedFile(PLAIN_TEXT);
    file.readText.mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Import backup');
    expect(screen.getByRole('progressbar', { name: 'Checking the backup' })).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(screen.queryByText('Checking the backup')).toBeNull();
  });

  it('opens Today with the imported data and says so', async () => {
    const app = await renderSettings(document);
    await pickFile(app, PLAIN_TEXT);
    await confirmDialog();

    expect(app.getPathname()).toBe('/');
    expect(router.canDismiss()).toBe(false);
    expect(screen.getByText('Practice piano')).toBeOnTheScreen();
    expect(screen.getByTestId('toast')).toHaveTextContent('Backup imported.');
  });

  it('shows the cause of an invalid file and changes nothing', async () => {
    const app = await renderSettings(document);
    await pickFile(app, readFixture('backups/invalid-missing-role.json'));

    expect(screen.getByRole('heading', { name: INVALID_TITLE })).toBeOnTheScreen();
    expect(
      screen.getByText('Goal 2 (Practice piano): Its role isn’t in the file.'),
    ).toBeOnTheScreen();
    expect(await app.readDocument()).toEqual(document);
  });

  it('treats a failed pick as an unreadable file', async () => {
    const app = await renderSettings(document);
    app.services.backupFiles.pickFile.mockRejectedValueOnce(new Error('Provider failed'));
    await pressButton('Import backup');
    expect(screen.getByText(/^The file couldn’t be read/)).toBeOnTheScreen();
  });

  it('shows nothing when the picker is cancelled', async () => {
    await renderSettings(document);
    await pressButton('Import backup');
    expect(screen.getByRole('heading', { name: 'Your data' })).toBeOnTheScreen();
  });

  it('can be confirmed again after a failed write', async () => {
    const app = await renderSettings(document);
    await pickFile(app, PLAIN_TEXT);
    app.services.keyValueStore.failNextWrite();
    await confirmDialog();
    expect(screen.getByText(/^Couldn’t save it, so nothing was changed/)).toBeOnTheScreen();

    await confirmDialog();
    expect(screen.getByText('Practice piano')).toBeOnTheScreen();
  });

  it('asks for notification permission when the file has a reminder on', async () => {
    const app = await renderSettings(document);
    await pickFile(app, buildBackupText(buildDocument({ reminders: { morningOn: true } })));
    await confirmDialog();
    expect(app.services.reminderScheduler.calls).toContainEqual({ method: 'requestPermission' });
  });

  it('resumes the onboarding of the imported profile, with its statement', async () => {
    const app = await renderApp({ services: createPlatformServices() });
    const profile = { onboardingDone: false, onboardingStep: 1 };
    const text = buildBackupText(buildDocument({ profile, statements: [buildStatement()] }));
    await pickFile(app, text, RESTORE_BUTTON);
    await confirmDialog();
    expect(screen.getByDisplayValue('Be present.')).toBeOnTheScreen();
  });

  it('is undone from the snapshot list', async () => {
    const app = await renderSettings(document);
    await pickFile(app, PLAIN_TEXT);
    await confirmDialog();
    await advanceTime(5000);

    await press(screen.getByTestId('tab-settings'));
    await pressButton(/^Snapshots/);
    await pressButton(/Before import/);
    await confirmDialog();
    expect(screen.getByText('Walk')).toBeOnTheScreen();
    expect(await app.readDocument()).toEqual(document);
  });
});

describe('erase', () => {
  it('is disabled until DELETE is typed', async () => {
    await renderSettings(document);
    await pressButton('Erase all data');
    await enterText('Type DELETE to confirm', 'delete');
    expect(screen.getByTestId('dialog-confirm')).toBeDisabled();
    await enterText('Type DELETE to confirm', 'DELETE ');
    expect(screen.getByTestId('dialog-confirm')).toBeEnabled();
  });

  it('opens the first onboarding step with no way back', async () => {
    await renderSettings(document);
    await eraseData();
    expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('shows a failed write and keeps the data', async () => {
    const app = await renderSettings(document);
    app.services.keyValueStore.failNextWrite();
    await eraseData();
    expect(screen.getByText(/^Couldn’t erase your data.*snapshots may be gone/)).toBeOnTheScreen();
    expect(await app.readDocument()).toEqual(document);
  });
});
