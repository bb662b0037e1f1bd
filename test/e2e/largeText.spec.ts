import { expect } from '@playwright/test';

import { DOUBLED_TEXT_CSS } from '@/test/e2e/support/doubledText';
import { getTextbox, test } from '@/test/e2e/support/fixtures';
import { openState, SCREEN_STATES, waitForAnimations } from '@/test/e2e/support/screenStates';

test.use({ viewport: { width: 320, height: 568 } });

async function openWithDoubledText(page, state) {
  await openState(page, state);
  await page.addStyleTag({ content: DOUBLED_TEXT_CSS });
  await waitForAnimations(page);
}

/** Returns the text of each label or control that extends past a side of the viewport. */
function findOverflowingTexts() {
  return [...document.querySelectorAll('[dir="auto"], [role="button"], [role="checkbox"]')]
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .map((element) => element.textContent);
}

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  if (state.scenario !== 'max-length-text') continue;
  test(`${name} does not overflow horizontally`, async ({ page }) => {
    await openWithDoubledText(page, state);
    expect(await page.evaluate(findOverflowingTexts)).toEqual([]);
  });
}

test('a goal can be checked, and its count is in view', async ({ page }) => {
  await openWithDoubledText(page, SCREEN_STATES['today-longest-text']);
  const rowId = await page
    .getByTestId(/^goal-row-/)
    .filter({ has: page.getByRole('checkbox', { checked: false }) })
    .first()
    .getAttribute('data-testid');
  const row = page.getByTestId(rowId);
  const count = row.getByText(/^\d\/\d$/);
  const [completedCount, targetCount] = (await count.textContent()).split('/').map(Number);

  await row.getByRole('checkbox').click();

  await expect(count).toHaveText(`${completedCount + 1}/${targetCount}`);
  await count.scrollIntoViewIfNeeded();
  await expect(count).toBeInViewport({ ratio: 1 });
});

test('a goal can be saved', async ({ page }) => {
  await openWithDoubledText(page, SCREEN_STATES['goal-longest-text']);
  const title = 'W'.repeat(80);
  await getTextbox(page, 'What will you do?').fill(title);

  await page.getByTestId('goal-save').click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: `Edit ${title}` })).toBeVisible();
});
