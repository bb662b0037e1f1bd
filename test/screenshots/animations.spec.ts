import { clickButton, openApp, test } from '@/test/e2e/support/fixtures';

const OUTPUT_DIRECTORY = 'dist/screenshots/frames';
const FRAME_COUNT = 8;

/** Freezes the page's clock, runs `start`, and captures a frame every `intervalMs`. */
async function captureFrames(page, name, intervalMs, start) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await start();
  // Storage is not on the page's clock.
  await page.waitForTimeout(500);
  for (let frame = 1; frame <= FRAME_COUNT; frame += 1) {
    await page.clock.runFor(intervalMs);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}-${frame}.png` });
  }
}

function tapFirstUncheckedGoal(page) {
  return page.getByRole('checkbox', { checked: false }).first().click();
}

test('check-off', async ({ page }) => {
  await openApp(page, { scenario: 'six-months' });
  await captureFrames(page, 'check-off', 50, () => tapFirstUncheckedGoal(page));
});

test('sheet', async ({ page }) => {
  await openApp(page, { scenario: 'six-months', path: '/plan' });
  await captureFrames(page, 'sheet', 50, () => clickButton(page, 'Add goal for Parent'));
});

test('confetti', async ({ page }) => {
  await openApp(page, { scenario: 'six-day-streak' });
  await captureFrames(page, 'confetti', 400, () => tapFirstUncheckedGoal(page));
});
