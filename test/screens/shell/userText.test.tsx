import { screen } from 'expo-router/testing-library';

import { buildReviewDocument, renderReview } from '@/test/screens/review/reviewHelpers';
import { buildRole, TODAY } from '@/test/support/builders';
import { press, renderApp } from '@/test/support/renderApp';

const ROLE_NAME = 'Семья 👨‍👩‍👧‍👦';
const GOAL_TITLES = ['読書 📚', '100% {{done}} %{x}'];

const role = buildRole({ name: ROLE_NAME });
const document = buildReviewDocument(
  GOAL_TITLES.map((title) => ({ title, dates: [TODAY] })),
  { roles: [role] },
);

function expectTexts(texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

it.each([
  ['Progress', '/progress', [ROLE_NAME]],
  ['Role Detail', `/roles/${role.id}`, [ROLE_NAME, ...GOAL_TITLES]],
  ['Roles', '/roles', [ROLE_NAME]],
])('shows user text unchanged on %s', async (_, url, texts) => {
  await renderApp({ document, url });
  expectTexts(texts);
});

it.each([
  ['Look back', 0, [ROLE_NAME, ...GOAL_TITLES]],
  ['Reconnect', 2, [ROLE_NAME]],
  ['Plan next week', 3, [ROLE_NAME, ...GOAL_TITLES]],
])('shows user text unchanged in the review step %s', async (_, stepIndex, texts) => {
  await renderReview({ document, stepIndex });
  expectTexts(texts);
});

it.each(GOAL_TITLES)('interpolates %j unchanged into a button label', async (title) => {
  await renderReview({ document, stepIndex: 3 });
  expect(screen.getByRole('button', { name: `Copy ${title}` })).toBeOnTheScreen();
});

it('shows user text unchanged in the day sheet', async () => {
  await renderApp({ document, url: '/progress' });
  await press(screen.getByTestId(`heatmap-cell-${TODAY}`));
  expectTexts([ROLE_NAME, ...GOAL_TITLES]);
});
