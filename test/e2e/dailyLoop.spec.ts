import { expect } from '@playwright/test';

import { clickButton, getTextbox, openApp, test } from '@/test/e2e/support/fixtures';
import { checkGoal, runOnboarding } from '@/test/e2e/support/flows';

test('a new user onboards, checks a goal off and finds it checked after a reload', async ({
  page,
}) => {
  await openApp(page);
  await runOnboarding(page);
  await expect(page.getByTestId(/^goal-row-/)).toHaveCount(2);

  await checkGoal(page, 'Run');
  await page.reload();

  await expect(page.getByRole('checkbox', { name: 'Run, 1 of 2' })).toBeChecked();
});

test('a long press undoes a check-off, and the next tap counts again', async ({ page }) => {
  await openApp(page, { scenario: 'six-months' });
  const checkbox = page.getByRole('checkbox', { name: /^Read a bedtime story/ });

  await checkbox.click({ delay: 900 });
  await expect(page.getByText('Check-in removed')).toBeVisible();
  await expect(checkbox).not.toBeChecked();

  await checkGoal(page, 'Read a bedtime story');
});

test('a goal planned for Thursday is badged on Thursday', async ({ page }) => {
  await openApp(page, { scenario: 'empty-week', path: '/plan' });
  await clickButton(page, 'Add goal for Self');
  await getTextbox(page, 'What will you do?').fill('Swim');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await clickButton(page, 'Add goal');

  await page.getByTestId('tab-today').click();

  await expect(page.getByTestId(/^goal-row-/)).toHaveText(/Swim.*0\/2.*Planned today/);
  await expect(page.getByTestId('today-focus')).toHaveText('1 planned for today');
});

test('one tap on the empty Today repeats last week', async ({ page }) => {
  await openApp(page, { scenario: 'empty-week' });

  await clickButton(page, 'Repeat last week');

  await expect(page.getByRole('checkbox', { name: /^Walk to school, 0 of/ })).toBeVisible();
});

test('dragging the sheet down closes it', async ({ page }) => {
  await openApp(page, { scenario: 'six-months', path: '/plan' });
  await clickButton(page, 'Add goal for Friend');
  const heading = page.getByRole('heading', { name: 'New goal' });
  await heading.click();
  const { y } = await heading.boundingBox();

  await page.mouse.move(195, y - 16);
  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: 10 });
  await page.mouse.up();

  await expect(heading).toBeHidden();
});
