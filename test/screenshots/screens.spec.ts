import { DOUBLED_TEXT_CSS } from '@/test/e2e/support/doubledText';
import { test } from '@/test/e2e/support/fixtures';
import { openState, SCREEN_STATES, waitForAnimations } from '@/test/e2e/support/screenStates';

const OUTPUT_DIRECTORY = 'dist/screenshots';
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };
const MAX_PAGE_COUNT = 4;

/** Scrolls the topmost scrolling region down by one page, and returns whether it moved. */
function scrollOnePage() {
  const region = [...document.querySelectorAll('div')].findLast(
    (element) =>
      element.scrollHeight > element.clientHeight + 24 &&
      ['auto', 'scroll'].includes(getComputedStyle(element).overflowY) &&
      !element.closest('[aria-hidden="true"]'),
  );
  if (!region) return false;
  const previousTop = region.scrollTop;
  region.scrollTop += region.clientHeight - 40;
  return region.scrollTop > previousTop;
}

/** Captures the first pages of the screen as `<variant>/<name>-<page>.png`. */
async function capturePages(page, name, variant) {
  for (let pageNumber = 1; pageNumber <= MAX_PAGE_COUNT; pageNumber += 1) {
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant}/${name}-${pageNumber}.png` });
    if (!(await page.evaluate(scrollOnePage))) return;
    await waitForAnimations(page);
  }
}

const VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: SMALL_PHONE, isCrowdedOnly: true },
  'doubled-text': {
    viewport: SMALL_PHONE,
    colorScheme: 'dark',
    css: DOUBLED_TEXT_CSS,
    isCrowdedOnly: true,
  },
  tablet: { viewport: TABLET, isCrowdedOnly: true },
};

for (const [variant, { isCrowdedOnly, css, ...contextOptions }] of Object.entries(VARIANTS)) {
  test.describe(variant, () => {
    test.use(contextOptions);
    for (const [name, state] of Object.entries(SCREEN_STATES)) {
      if (isCrowdedOnly && !state.isCrowded) continue;
      test(name, async ({ page }) => {
        await openState(page, state);
        if (css) await page.addStyleTag({ content: css }).then(() => waitForAnimations(page));
        await capturePages(page, name, variant);
      });
    }
  });
}
