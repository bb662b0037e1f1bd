import { expect } from '@playwright/test';

import { clickButton, getTextbox, openApp, relaunchAt, test } from '@/test/e2e/support/fixtures';
import {
  checkGoal,
  continueReviewTo,
  continueToStep,
  runOnboarding,
} from '@/test/e2e/support/flows';

test('two weeks: plan, check in, review, copy a goal and compare', async ({ page }) => {
  await openApp(page, { now: '2027-01-16T09:00' });
  await runOnboarding(page);
  await checkGoal(page, 'Read a story');

  await relaunchAt(page, '2027-01-17T18:00');
  await checkGoal(page, 'Read a story');
  await clickButton(page, 'Keep going');
  await page.getByTestId('today-review').click();
  await continueReviewTo(page, 2);
  await getTextbox(page, 'What to change').fill('Run before work');
  await continueToStep(page, 3);
  await continueToStep(page, 4);
  await clickButton(page, 'Copy Run');
  await clickButton(page, 'Save review');
  await clickButton(page, 'Keep going');
  await clickButton(page, 'Not now');
  await expect(page.getByTestId('week-range')).toHaveText('18 – 24 January');
  await expect(page.getByText('Run before work')).toBeVisible();
  await page.getByTestId('tab-today').click();

  for (const now of ['2027-01-18T08:00', '2027-01-19T08:00']) {
    await relaunchAt(page, now);
    await checkGoal(page, 'Run');
  }
  await page.getByTestId('tab-progress').click();

  await expect(page.getByTestId('daily-streak-current')).toHaveText('4');
  await expect(page.getByTestId('weekly-streak-current')).toHaveText('1');
  await expect(page.getByTestId('week-delta')).toContainText('+50');
});

test('a journal search leads to the reviewed week', async ({ page }) => {
  await openApp(page, { scenario: 'six-months', path: '/progress' });
  await clickButton(page, /^Journal/);

  await page.getByLabel('Search your reflections').fill('BÍKE RIDE');
  await page.getByTestId('journal-review-2027-01-04').click();

  await expect(page.getByTestId('week-range')).toHaveText('4 – 10 January');
  await expect(page.getByTestId('review-summary')).toContainText('bike ride');
});

test('dragging a role changes its position on Today', async ({ page }) => {
  await openApp(page, { scenario: 'six-months', path: '/roles' });
  const handle = page.getByTestId(/^role-drag-/).first();
  await handle.hover();
  const { x, y, height } = await handle.boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(x + 20, y + height * 1.9, { steps: 20 });
  await page.waitForTimeout(500);
  await page.mouse.up();
  await clickButton(page, 'Back');

  await expect(page.getByTestId(/^role-card-/).first()).toContainText('Self');
});
