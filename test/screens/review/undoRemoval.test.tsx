import { screen } from 'expo-router/testing-library';

import {
  buildReviewDocument,
  readNextWeekGoals,
  renderReview,
} from '@/test/screens/review/reviewHelpers';
import { pressButton } from '@/test/support/renderApp';

const document = buildReviewDocument();
const [, walk] = document.goals;
const newGoal = { roleId: walk.roleId, title: 'Hike', note: 'With Sam', targetCount: 2 };
const editedCopy = { ...newGoal, copiedFromId: walk.id };

it.each([
  ['the Added pill', editedCopy, ['Added Hike, take back']],
  ['the remove button', newGoal, ['Remove Hike']],
  ['Delete goal', newGoal, [/^Edit Hike/, 'Delete goal']],
])('restores a drafted goal that was removed with %s', async (_, draftGoal, buttonNames) => {
  const app = await renderReview({ document, stepIndex: 3, newGoals: [draftGoal] });
  for (const name of buttonNames) await pressButton(name);
  await pressButton('Undo');
  await pressButton('Save review');
  expect(await readNextWeekGoals(app)).toMatchObject([draftGoal]);
});

it('adds no duplicate when the goal was copied again before Undo', async () => {
  const app = await renderReview({ document, stepIndex: 3 });
  for (const name of ['Copy Walk', 'Added Walk, take back', 'Copy Walk', 'Undo', 'Save review']) {
    await pressButton(name);
  }
  expect(await readNextWeekGoals(app)).toMatchObject([{ title: 'Walk' }]);
});

it('withdraws Undo once the review is saved', async () => {
  await renderReview({ document, stepIndex: 3, newGoals: [newGoal] });
  await pressButton('Remove Hike');
  await pressButton('Save review');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
