import { expect } from '@playwright/test';

import { addGoal, clickButton, getButton, getTextbox } from '@/test/e2e/support/fixtures';

const ONBOARDING_STEPS = [
  (page) => clickButton(page, 'Get started'),
  async (page) => {
    await getTextbox(page, 'In your own words').fill('Be present for the people I love.');
    await clickButton(page, 'Continue');
  },
  async (page) => {
    for (const name of ['Parent', 'Professional', 'Self']) await clickButton(page, `Add ${name}`);
    await expect(getButton(page, 'Remove Self')).toBeVisible();
    await clickButton(page, 'Continue');
  },
  async (page) => {
    await addGoal(page, 'Parent', 'Read a story', 2);
    await addGoal(page, 'Self', 'Run', 2);
    await clickButton(page, 'Continue');
  },
  (page) => clickButton(page, 'Turn on and finish'),
];

/** Completes the first `stepCount` steps, by default all: 3 roles and 2 goals with target 2. */
export async function runOnboarding(page, stepCount = ONBOARDING_STEPS.length) {
  for (const runStep of ONBOARDING_STEPS.slice(0, stepCount)) await runStep(page);
}

export async function checkGoal(page, title) {
  const checkbox = page.getByRole('checkbox', { name: new RegExp(`^${title}, \\d of`) });
  await checkbox.click();
  await expect(checkbox).toBeChecked();
}

/** From the review's first step, marks unmarked goals as dropped and continues to `stepNumber`. */
export async function continueReviewTo(page, stepNumber) {
  await page.getByRole('heading', { name: 'Look back', exact: true }).waitFor();
  for (const group of await page.getByRole('radiogroup').all()) {
    if ((await group.getByRole('radio', { checked: true }).count()) > 0) continue;
    await group.getByRole('radio', { name: 'Dropped' }).click();
    await expect(group.getByRole('radio', { name: 'Dropped' })).toBeChecked();
  }
  for (let step = 2; step <= stepNumber; step += 1) await continueToStep(page, step);
}

export async function continueToStep(page, stepNumber) {
  await clickButton(page, 'Continue');
  await page.getByRole('img', { name: `Step ${stepNumber} of 4` }).waitFor();
}

export async function chooseFile(page, buttonName, content) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

/** Exports from Settings and returns the file's bytes. */
export async function exportBackup(page) {
  const download = page.waitForEvent('download');
  await clickButton(page, /^Export backup/);
  return Buffer.concat(await (await (await download).createReadStream()).toArray());
}
