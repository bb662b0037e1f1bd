import { DOCUMENT_KEY } from '@/services/storage/chunkedDocumentStorage';
import { clickButton } from '@/test/e2e/support/fixtures';
import { chooseFile, exportBackup } from '@/test/e2e/support/flows';

const SETTINGS = { scenario: 'six-months', path: '/settings' };

/** Replaces the sample document's stored text with `transform(text)`, then relaunches. */
async function damageStoredText(page, transform) {
  const key = `sandbox/${DOCUMENT_KEY}`;
  const text = await page.evaluate((key) => window.devControls.store.getItem(key), key);
  await page.evaluate(
    (entry) => window.devControls.store.setItem(...entry),
    [key, transform(text)],
  );
  await page.reload();
}

async function importOwnExport(page) {
  await chooseFile(page, /^Import backup/, await exportBackup(page));
}

export const SETTINGS_STATES = {
  settings: SETTINGS,
  'settings-reminders-on': {
    ...SETTINGS,
    isCrowded: true,
    prepare: async (page) => {
      await page.getByRole('switch', { name: /Morning reminder/ }).click();
      await page.getByRole('switch', { name: /Review reminder/ }).click();
    },
  },
  'settings-permission-denied': {
    ...SETTINGS,
    prepare: async (page) => {
      await page.evaluate(() => window.devControls.scheduler.setPermission('denied'));
      await page.getByRole('switch', { name: /Morning reminder/ }).click();
    },
  },
  'settings-week-start': {
    ...SETTINGS,
    prepare: (page) => page.getByRole('radio', { name: 'Sunday' }).click(),
  },
  'settings-erase': {
    ...SETTINGS,
    isCrowded: true,
    prepare: (page) => clickButton(page, /^Erase all data/),
  },
  'settings-snapshots': {
    ...SETTINGS,
    prepare: async (page) => {
      await importOwnExport(page);
      await page.getByTestId('dialog-confirm').click();
      await page.getByText('Backup imported.').waitFor();
      await page.getByTestId('tab-settings').click();
      await clickButton(page, /^Snapshots/);
    },
  },
  'settings-automatic-backups': {
    ...SETTINGS,
    prepare: (page) => clickButton(page, /^Automatic backups/),
  },
  'import-progress': {
    scenario: 'ten-years',
    path: '/settings',
    prepare: async (page) => {
      const content = await exportBackup(page);
      // Validation yields through zero-delay timers, so stretching them holds the progress dialog.
      await page.evaluate(() => {
        const setTimer = window.setTimeout;
        window.setTimeout = (callback, delay) => setTimer(callback, delay === 0 ? 500 : delay);
      });
      await chooseFile(page, /^Import backup/, content);
      await page.getByRole('dialog', { name: 'Checking the backup' }).waitFor();
    },
  },
  'import-confirmation': {
    ...SETTINGS,
    isCrowded: true,
    prepare: async (page) => {
      await importOwnExport(page);
      await page.getByTestId('dialog-confirm').waitFor();
    },
  },
  'import-success': {
    ...SETTINGS,
    prepare: async (page) => {
      await importOwnExport(page);
      await page.getByTestId('dialog-confirm').click();
      await page.getByText('Backup imported.').waitFor();
    },
  },
  'import-failure': {
    ...SETTINGS,
    prepare: (page) => chooseFile(page, /^Import backup/, '{"schemaVersion":1,'),
  },
};

async function openErrorScreen(page) {
  // React logs every error that a boundary catches.
  await page.addInitScript(() => Object.assign(console, { error: () => {} }));
  await damageStoredText(page, (text) => text.replace(/"title":"[^"]*"/, '"title":{}'));
  await page.getByText('Something went wrong').waitFor();
}

export const FAILURE_STATES = {
  recovery: {
    scenario: 'first-day',
    isCrowded: true,
    prepare: async (page) => {
      await damageStoredText(page, (text) => text.slice(0, 100));
      await page.getByText('Your data couldn’t be opened').waitFor();
    },
  },
  'unknown-route': { scenario: 'first-day', path: '/unknown' },
  'render-error': { scenario: 'first-day', prepare: openErrorScreen },
  'render-error-options': {
    scenario: 'first-day',
    isCrowded: true,
    prepare: async (page) => {
      await openErrorScreen(page);
      await clickButton(page, 'More options');
    },
  },
};
