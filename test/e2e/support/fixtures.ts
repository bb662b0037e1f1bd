import { test as baseTest, expect } from '@playwright/test';

/** Thursday. */
const DEFAULT_NOW = '2027-01-14T09:41';

/** Playwright's `test`, failing on any console error, console warning or uncaught exception. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    await runTest(page);
    expect(problems).toEqual([]);
  },
});

function setClock(page, now) {
  return page.clock.setSystemTime(new Date(`${now}Z`));
}

/** Opens the preview at `path`, on the sample data of `scenario` or else as a fresh install. */
export async function openApp(page, { scenario, path = '/', now = DEFAULT_NOW } = {}) {
  await setClock(page, now);
  const separator = path.includes('?') ? '&' : '?';
  await page.goto(scenario ? `${path}${separator}scenario=${scenario}` : path);
  await page.getByRole('button').first().waitFor();
}

export async function relaunchAt(page, now) {
  await setClock(page, now);
  await page.reload();
}

/** Matches a string `name` exactly. Layers hidden from screen readers are skipped. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function clickButton(page, name) {
  return getButton(page, name).click();
}

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name });
}

export async function addGoal(page, roleName, title, targetCount = 1) {
  await clickButton(page, `Add goal for ${roleName}`);
  await getTextbox(page, 'What will you do?').fill(title);
  await page.getByRole('radio', { name: new RegExp(`^${targetCount} days?$`) }).click();
  await clickButton(page, 'Add goal');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
