import { fireEvent, screen } from 'expo-router/testing-library';

import { renderReview } from '@/test/screens/review/reviewHelpers';
import { advanceTime, pressButton, renderApp } from '@/test/support/renderApp';

const DOUBLE_TAP_INTERVAL_MS = 100;

/** The second tap lands on the footer button of the next step. */
async function doubleTapFooter(firstName, secondName) {
  fireEvent.press(screen.getByRole('button', { name: firstName }));
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton(secondName);
}

it('advances onboarding by one step on a double tap', async () => {
  await renderApp();
  await doubleTapFooter('Get started', 'Skip for now');
  expect(screen.getByLabelText('Step 2 of 5')).toBeOnTheScreen();
});

it('advances the review by one step on a double tap', async () => {
  await renderReview();
  await doubleTapFooter('Continue', 'Continue');
  expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
});
