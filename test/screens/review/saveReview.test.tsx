import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import {
  buildReviewDocument,
  chooseOutcome,
  continueToPlan,
  getHeading,
  readNextWeekGoals,
  renderReview,
  REVIEW_URL,
  SUNDAY_EVENING,
} from '@/test/screens/review/reviewHelpers';
import { buildReview } from '@/test/support/builders';
import { advanceTime, enterText, press, pressButton, renderApp } from '@/test/support/renderApp';

function expectWeekPlan(app, range) {
  expect(app.getPathname()).toBe('/plan');
  expect(screen.getByTestId('week-range')).toHaveTextContent(range);
  expect(router.canDismiss()).toBe(false);
}

it('acceptance check 5: saves 50%, copies the unfinished goal and locks the week', async () => {
  const document = buildReviewDocument([
    { title: 'Read', targetCount: 1, dates: ['2027-01-11'] },
    { title: 'Walk', targetCount: 1 },
  ]);
  const app = await renderApp({ document, now: SUNDAY_EVENING });

  await press(screen.getByTestId('today-review'));
  await chooseOutcome('Walk', 'Partly done');
  await pressButton('Continue');
  await enterText('What to change', 'Start earlier');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Copy Walk');
  await pressButton('Save review');

  expect((await app.readDocument()).reviews).toMatchObject([
    { completionPct: 50, toChange: 'Start earlier' },
  ]);
  expectWeekPlan(app, '18 – 24 January');
  expect(screen.getByRole('button', { name: 'Edit Walk, 0 of 1' })).toBeOnTheScreen();
  await press(screen.getByTestId('week-previous'));
  expect(screen.getByTestId('review-summary')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Add goal|Edit)/ })).toBeNull();
});

it.each([
  ['Week Plan', '/plan'],
  ['Progress', '/progress'],
  ['the journal', '/journal'],
])('leaves the back stack after a review opened from %s', async (_, url) => {
  const app = await renderApp({ document: buildReviewDocument(), now: SUNDAY_EVENING, url });
  await pressButton('Review week');
  await continueToPlan();
  await pressButton('Save review');
  expectWeekPlan(app, '18 – 24 January');
});

it('plans the current week after a late review that the app launched on', async () => {
  const app = await renderReview({ stepIndex: 3, now: '2027-01-26T10:00' });
  expect(getHeading('Plan this week')).toBeOnTheScreen();
  await pressButton('Save review');
  expectWeekPlan(app, '25 – 31 January');
});

it('keeps Today’s check-off working after a review of the running week', async () => {
  const document = buildReviewDocument();
  const app = await renderReview({ document, stepIndex: 3 });
  await pressButton('Save review');
  await press(screen.getByTestId('tab-today'));
  await press(screen.getByTestId(`goal-check-${document.goals[1].id}`));
  expect((await app.readDocument()).reviews).toMatchObject([{ completionPct: 75 }]);
});

it('does not duplicate a copied goal after the week is reopened', async () => {
  const app = await renderReview({ stepIndex: 3 });
  await pressButton('Copy Walk');
  await pressButton('Save review');
  await press(screen.getByTestId('week-previous'));
  await pressButton('Reopen week');
  await press(screen.getByTestId('dialog-confirm'));
  await pressButton('Review week');
  await continueToPlan();

  expect(screen.getByText('Added')).toBeOnTheScreen();
  await pressButton('Copy all');
  await pressButton('Save review');
  expect(await readNextWeekGoals(app)).toMatchObject([{ title: 'Walk' }, { title: 'Read' }]);
});

it('stays on the last step after a failed save, and saves on the next try', async () => {
  const app = await renderReview({ stepIndex: 3, toChange: 'Start earlier' });
  app.services.keyValueStore.failNextWrite();
  await pressButton('Save review');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save/);
  expect(getHeading('Plan next week')).toBeOnTheScreen();

  await pressButton('Save review');
  expect((await app.readDocument()).reviews).toMatchObject([{ toChange: 'Start earlier' }]);
});

it('does not save on a double tap of Continue', async () => {
  const app = await renderReview({ stepIndex: 2 });
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime(100);
  await pressButton('Save review');
  expect((await app.readDocument()).reviews).toEqual([]);
});

it('offers an export after saving', async () => {
  const document = buildReviewDocument([], { deviceState: {} });
  await renderReview({ document, stepIndex: 3 });
  await pressButton('Save review');
  expect(screen.getByRole('button', { name: 'Export a backup' })).toBeOnTheScreen();
});

it('redirects a late tap for a reviewed week to that week in Week Plan', async () => {
  const document = buildReviewDocument([], { reviews: [buildReview()] });
  const app = await renderApp({ document, now: '2027-01-18T10:00' });
  act(() => router.navigate(REVIEW_URL));
  await advanceTime();
  expectWeekPlan(app, '11 – 17 January');
});

it('redirects a launch on a reviewed week to that week in Week Plan', async () => {
  const document = buildReviewDocument([], { reviews: [buildReview()] });
  const app = await renderApp({ document, now: '2027-01-18T10:00', url: REVIEW_URL });
  expectWeekPlan(app, '11 – 17 January');
});

it.each([
  ['a future week', '2027-01-18', 'Too soon to look back'],
  ['an invalid week', '2027-02-30', 'Nothing here'],
])('offers no review for %s', async (_, week, title) => {
  await renderApp({ document: buildReviewDocument(), url: `/review/${week}` });
  expect(getHeading(title)).toBeOnTheScreen();
});
