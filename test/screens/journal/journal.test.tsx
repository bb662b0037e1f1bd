import { screen } from 'expo-router/testing-library';

import { addCalendarDays } from '@/domain/dates';
import { buildReviewDocument } from '@/test/screens/review/reviewHelpers';
import { buildReview } from '@/test/support/builders';
import { enterText, press, pressButton, renderApp } from '@/test/support/renderApp';

const REVIEWS = [
  buildReview({ weekStartDate: '2026-12-28', wentWell: 'Café with Zoë', completionPct: 0 }),
  buildReview({ weekStartDate: '2027-01-04', toChange: 'Sleep earlier', completionPct: 50 }),
];

function renderJournal(reviews = REVIEWS) {
  const goals = [{ weekStartDate: '2027-01-04', targetCount: 2, dates: ['2027-01-05'] }];
  return renderApp({ document: buildReviewDocument(goals, { reviews }), url: '/journal' });
}

const getCards = () => screen.queryAllByTestId(/^journal-review-/);

it('lists each review’s week, result and reflections, newest first', async () => {
  await renderJournal();
  const [newestCard, oldestCard] = getCards();
  expect(newestCard).toHaveTextContent(/50%.*4 – 10 January.*Sleep earlier/);
  expect(oldestCard).toHaveTextContent(/28 Dec – 3 Jan.*No goals.*Café with Zoë/);
});

it('finds a review ignoring case and accents, and opens its week', async () => {
  await renderJournal();
  await enterText('Search your reflections', 'CAFE');
  expect(getCards()).toHaveLength(1);
  await press(getCards()[0]);
  expect(screen.getByTestId('week-range')).toHaveTextContent('28 Dec – 3 Jan');
});

it('says when nothing matches, until the search is cleared', async () => {
  await renderJournal();
  await enterText('Search your reflections', 'swim');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  await pressButton('Clear search');
  expect(getCards()).toHaveLength(2);
});

it('renders only a window of 520 reviews', async () => {
  const reviews = Array.from({ length: 520 }, (_, index) =>
    buildReview({ weekStartDate: addCalendarDays('2027-01-04', -7 * index) }),
  );
  await renderJournal(reviews);
  expect(screen.getByText('520 reviews')).toBeOnTheScreen();
  expect(getCards().length).toBeLessThan(30);
});
