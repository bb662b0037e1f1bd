import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from '@/test/e2e/support/fixtures';
import { openState, SCREEN_STATES } from '@/test/e2e/support/screenStates';

const MIN_TARGET_SIZE = 44;

async function findSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${colorScheme} ${id}: ${node.html} ${node.failureSummary}`),
    );
}

/** Days and segments share their row's width, so only their height is checked. */
async function findSmallTargets(page) {
  const smallTargets = [];
  for (const role of ['button', 'tab', 'switch', 'textbox', 'checkbox', 'radio']) {
    const sizes = await page.getByRole(role).evaluateAll((elements) =>
      elements.map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => ({
        name: ariaLabel ?? textContent,
        width: offsetWidth,
        height: offsetHeight,
      })),
    );
    const minWidth = role === 'checkbox' || role === 'radio' ? 0 : MIN_TARGET_SIZE;
    smallTargets.push(
      ...sizes.filter(({ width, height }) => width < minWidth || height < MIN_TARGET_SIZE),
    );
  }
  return smallTargets;
}

for (const [name, state] of Object.entries(SCREEN_STATES)) {
  test(`${name} is accessible in both themes`, async ({ page }) => {
    await openState(page, state);

    expect.soft(await findSmallTargets(page)).toEqual([]);
    expect.soft(await findSeriousViolations(page, 'light')).toEqual([]);
    expect.soft(await findSeriousViolations(page, 'dark')).toEqual([]);
  });
}
