import { expect } from '@playwright/test';

import { clickButton, getButton, getTextbox, openApp, test } from '@/test/e2e/support/fixtures';
import { continueReviewTo, continueToStep } from '@/test/e2e/support/flows';
import { waitForAnimations } from '@/test/e2e/support/screenStates';

// A browser shows no keyboard, so the viewport is the area that one leaves on a small phone.
const KEYBOARD_HEIGHT = 280;
test.use({ viewport: { width: 360, height: 640 - KEYBOARD_HEIGHT } });

const FIFTEEN_LINES = Array.from({ length: 15 }, (_, index) => `Line ${index + 1}`).join('\n');

/** Tells whether the last line of `textarea` is scrolled into view and covered by no element. */
function isLastLineExposed(textarea) {
  const { lineHeight, paddingBottom } = getComputedStyle(textarea);
  const { left, top, width } = textarea.getBoundingClientRect();
  const textBottom = top + textarea.scrollHeight - textarea.scrollTop - parseFloat(paddingBottom);
  const lineCenter = textBottom - parseFloat(lineHeight) / 2;
  return document.elementFromPoint(left + width / 2, lineCenter) === textarea;
}

async function typeFifteenLines(page, label) {
  const field = getTextbox(page, label);
  await field.click();
  await field.pressSequentially(FIFTEEN_LINES);
  await waitForAnimations(page);
  return field;
}

test('a long goal note stays in view, and the goal can be saved', async ({ page }) => {
  await openApp(page, { scenario: 'six-months', path: '/plan' });
  await clickButton(page, 'Add goal for Friend');
  await getTextbox(page, 'What will you do?').fill('Write to Sam');

  const field = await typeFifteenLines(page, 'Note (optional)');
  expect(await field.evaluate(isLastLineExposed)).toBe(true);

  await page.getByTestId('goal-save').click();
  await expect(getButton(page, /^Edit Write to Sam/)).toBeVisible();
});

test('a long reflection stays in view, and the review can continue', async ({ page }) => {
  await openApp(page, { scenario: 'review-due', path: '/review/2027-01-04' });
  await continueReviewTo(page, 2);

  const field = await typeFifteenLines(page, 'What to change');
  expect(await field.evaluate(isLastLineExposed)).toBe(true);

  await expect(getButton(page, 'Continue')).toBeInViewport({ ratio: 1 });
  await continueToStep(page, 3);
});
