import { screen } from 'expo-router/testing-library';

import {
  buildDocument,
  buildDocumentWithGoals,
  buildReview,
  buildRole,
  buildShownMilestones,
} from '@/test/support/builders';
import { press, pressButton, renderApp } from '@/test/support/renderApp';

const LAST_WEEK = '2027-01-04';

function getDay(datePattern) {
  return screen.getByRole('checkbox', { name: datePattern });
}

function buildReviewedLastWeek() {
  return buildDocumentWithGoals([{ weekStartDate: LAST_WEEK, outcome: 'partial' }], {
    reviews: [buildReview({ weekStartDate: LAST_WEEK, wentWell: 'Calm', toChange: 'Sleep more' })],
    milestones: buildShownMilestones(['first_review']),
  });
}

it('warns gently about a role without goals', async () => {
  await renderApp({ document: buildDocument(), url: '/plan' });

  expect(screen.getByText(/One small step is enough/)).toBeOnTheScreen();
});

it('moves to another week and back to this week', async () => {
  await renderApp({ document: buildDocument(), url: '/plan' });

  await press(screen.getByTestId('week-next'));
  expect(screen.getByTestId('week-range')).toHaveTextContent('18 – 24 January');
  await pressButton('Back to this week');

  expect(screen.getByTestId('week-range')).toHaveTextContent('11 – 17 January');
});

it('adds and removes a past day’s completion', async () => {
  await renderApp({ document: buildDocumentWithGoals([{}]), url: '/plan' });

  await press(getDay(/11 January/));
  expect(screen.getByText('1/3')).toBeOnTheScreen();
  await press(getDay(/11 January/));

  expect(screen.getByText('0/3')).toBeOnTheScreen();
});

it('disables future days', async () => {
  await renderApp({ document: buildDocumentWithGoals([{}]), url: '/plan' });

  expect(getDay(/14 January/)).toBeDisabled();
});

it('marks planned days', async () => {
  await renderApp({ document: buildDocumentWithGoals([{ plannedDays: [5] }]), url: '/plan' });

  expect(getDay(/planned$/)).toHaveAccessibleName(/Friday,? 15 January/);
});

it('shows a reviewed week read-only, with its outcome and reflections', async () => {
  await renderApp({ document: buildReviewedLastWeek(), url: `/plan?week=${LAST_WEEK}` });

  for (const text of ['Partly done', 'Calm', 'Sleep more']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(getDay(/ 5 January/)).toBeDisabled();
  expect(screen.queryByRole('button', { name: /^(Add goal|Edit)/ })).toBeNull();
});

it('quotes what the user wanted to change above the following week', async () => {
  await renderApp({ document: buildReviewedLastWeek(), url: '/plan' });

  expect(screen.getByText('You wanted to change')).toBeOnTheScreen();
  expect(screen.getByText('Sleep more')).toBeOnTheScreen();
});

it('badges an archived role in a past week', async () => {
  const roles = [buildRole(), buildRole({ name: 'Coach', order: 1, archived: true })];
  const document = buildDocumentWithGoals([{ role: roles[1], weekStartDate: LAST_WEEK }], {
    roles,
  });
  await renderApp({ document, url: `/plan?week=${LAST_WEEK}` });

  expect(screen.getByText('Archived')).toBeOnTheScreen();
});

it('takes back “Repeat last week” with Undo', async () => {
  const document = buildDocumentWithGoals([{ weekStartDate: LAST_WEEK }]);
  const { readDocument } = await renderApp({ document, url: '/plan' });

  await pressButton('Repeat last week');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  await pressButton('Undo');

  expect((await readDocument()).goals).toEqual(document.goals);
});
