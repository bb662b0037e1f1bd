import { expect } from '@playwright/test';

import { clickButton, getTextbox, openApp, test } from '@/test/e2e/support/fixtures';
import {
  checkGoal,
  chooseFile,
  continueReviewTo,
  exportBackup,
  runOnboarding,
} from '@/test/e2e/support/flows';

async function exportData(page) {
  await page.getByTestId('tab-settings').click();
  return { ...JSON.parse(await exportBackup(page)), exportedAt: '2027-01-14T00:00:00.000Z' };
}

test('an export restores identically from onboarding after an erase', async ({ page }) => {
  await openApp(page, { scenario: 'six-months' });
  const expected = await exportData(page);

  await clickButton(page, /^Erase all data/);
  await getTextbox(page, 'Type DELETE to confirm').fill('DELETE');
  await clickButton(page, 'Erase everything');
  await chooseFile(page, 'Restore from a backup', JSON.stringify(expected));
  await page.getByTestId('dialog-confirm').click();

  expect(await exportData(page)).toEqual(expected);
});

test('a scenario leaves the real data untouched', async ({ page }) => {
  await openApp(page);
  await runOnboarding(page);
  await expect(page.getByTestId(/^goal-row-/)).toHaveCount(2);

  await openApp(page, { scenario: 'six-months' });
  await checkGoal(page, 'Stretch for ten minutes');
  await openApp(page);

  await expect(page.getByTestId(/^goal-row-/)).toHaveText([/Read a story/, /Run/]);
});

test('using the app requests nothing but its own bundle and assets', async ({ page, baseURL }) => {
  const requests = [];
  page.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(`WEBSOCKET ${socket.url()}`));

  await openApp(page);
  await runOnboarding(page);
  await checkGoal(page, 'Run');
  await page.getByTestId('tab-progress').click();
  await clickButton(page, 'Review week');
  await continueReviewTo(page, 4);
  await clickButton(page, 'Save review');
  await clickButton(page, 'Keep going');
  await clickButton(page, 'Not now');
  await exportData(page);

  const ownFile = new RegExp(`^GET ${baseURL}/($|_expo/static/|assets/|favicon.ico$)`);
  expect(requests).toContain(`GET ${baseURL}/`);
  expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
});
