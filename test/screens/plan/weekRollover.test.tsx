import { screen } from 'expo-router/testing-library';

import { buildReviewDocument, renderReview, REVIEW_URL } from '@/test/screens/review/reviewHelpers';
import { buildDocument, buildReview } from '@/test/support/builders';
import { press, pressButton, renderApp, resumeAt } from '@/test/support/renderApp';

const NEXT_MONDAY = '2027-01-18T08:00';

function expectWeekRange(range) {
  expect(screen.getByTestId('week-range')).toHaveTextContent(range);
}

it('follows the current week after it was opened from Today', async () => {
  const { services } = await renderApp({ document: buildDocument() });
  await pressButton('Plan your week');
  await resumeAt(services, NEXT_MONDAY);
  expectWeekRange('18 – 24 January');
});

it('follows the current week after a redirect from its saved review', async () => {
  const document = buildReviewDocument([], { reviews: [buildReview()] });
  const { services } = await renderApp({ document, url: REVIEW_URL });
  await resumeAt(services, NEXT_MONDAY);
  expectWeekRange('18 – 24 January');
});

it('follows the current week once the week planned in a review has started', async () => {
  const { services } = await renderReview({ stepIndex: 3 });
  await pressButton('Save review');
  await resumeAt(services, NEXT_MONDAY);
  await resumeAt(services, '2027-01-25T08:00');
  expectWeekRange('25 – 31 January');
});

it('opens the current week from Today after another week was selected', async () => {
  await renderApp({ document: buildDocument(), url: '/plan?week=2027-01-04' });
  await press(screen.getByTestId('tab-today'));
  await pressButton('Plan your week');
  expectWeekRange('11 – 17 January');
});

it('stays on a selected past week', async () => {
  const { services } = await renderApp({ document: buildDocument(), url: '/plan?week=2027-01-04' });
  await resumeAt(services, NEXT_MONDAY);
  expectWeekRange('4 – 10 January');
});
