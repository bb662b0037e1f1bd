import { fireEvent, screen, within } from 'expo-router/testing-library';

import {
  buildReviewDocument,
  chooseOutcome,
  getHeading,
  getOutcomeOption,
  NEXT_WEEK_START_DATE,
  readNextWeekGoals,
  renderReview,
} from '@/test/screens/review/reviewHelpers';
import { buildRole, buildStatement } from '@/test/support/builders';
import { advanceTime, enterText, press, pressButton } from '@/test/support/renderApp';

describe('Look back', () => {
  it('points to the goal without an outcome until it is marked', async () => {
    const document = buildReviewDocument([{ title: 'Walk' }]);
    await renderReview({ document });
    await pressButton('Continue');
    expect(screen.getByTestId(`review-goal-${document.goals[0].id}`)).toHaveTextContent(
      /Choose one to continue/,
    );

    await chooseOutcome('Walk', 'Dropped');
    await pressButton('Continue');
    expect(getHeading('Reflect')).toBeOnTheScreen();
  });

  it('updates the ring and the preselection after a missed check-in is added', async () => {
    await renderReview({ document: buildReviewDocument([{ title: 'Walk', targetCount: 1 }]) });
    await pressButton('Check-ins for Walk, 0 of 1');
    await press(screen.getByRole('checkbox', { name: /Walk, Tuesday/ }));
    expect(within(screen.getByTestId('review-result')).getByText('100%')).toBeOnTheScreen();
    expect(getOutcomeOption('Walk', 'Done')).toBeChecked();
  });

  it.each([
    ['2027-01-16T18:00', 1],
    ['2027-01-17T00:00', 0],
  ])('at %s shows %i early-review notices', async (now, expectedCount) => {
    await renderReview({ now });
    expect(screen.queryAllByText(/Saving the review closes its plan/)).toHaveLength(expectedCount);
  });

  it('lets a week without goals continue', async () => {
    await renderReview({ document: buildReviewDocument([]) });
    expect(screen.getByText('No goals')).toBeOnTheScreen();
    await pressButton('Continue');
    expect(getHeading('Reflect')).toBeOnTheScreen();
  });

  it('badges the goal of an archived role', async () => {
    const roles = [buildRole({ archived: true }), buildRole({ name: 'Parent' })];
    const document = buildReviewDocument([{ title: 'Walk' }], { roles });
    await renderReview({ document });
    expect(screen.getByTestId(`review-goal-${document.goals[0].id}`)).toHaveTextContent(/Archived/);
  });
});

it('keeps an overlong reflection on its step with an error', async () => {
  await renderReview({ stepIndex: 1 });
  await enterText('What went well', 'a'.repeat(1001));
  await pressButton('Continue');
  expect(screen.getByText('Keep this to 1000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByText('Shorten “What went well” to continue.')).toBeOnTheScreen();
  expect(screen.getByLabelText('What went well')).toHaveDisplayValue('a'.repeat(1001));
});

it('continues once an overlong reflection is shortened', async () => {
  await renderReview({ stepIndex: 1, toChange: 'a'.repeat(1001) });
  await pressButton('Continue');
  await enterText('What to change', 'a'.repeat(1000));
  expect(screen.queryByText(/^Shorten/)).toBeNull();
  await pressButton('Continue');
  expect(getHeading('Reconnect')).toBeOnTheScreen();
});

it('saves a statement edit before the review is saved', async () => {
  const document = buildReviewDocument([], { statements: [buildStatement()] });
  const app = await renderReview({ document, stepIndex: 2 });
  await pressButton('Edit purpose');
  fireEvent.changeText(screen.getByDisplayValue('Be present.'), 'Be kind.');
  await pressButton(/^Save/);
  expect((await app.readDocument()).statements.at(-1)).toMatchObject({ text: 'Be kind.' });
});

describe('Plan next week', () => {
  it('keeps both of two quick taps', async () => {
    const app = await renderReview({ stepIndex: 3 });
    app.services.keyValueStore.setWriteDelay(100);
    fireEvent.press(screen.getByRole('button', { name: 'Repeat Read' }));
    fireEvent.press(screen.getByRole('button', { name: 'Copy Walk' }));
    await advanceTime();
    expect(screen.getAllByText('Added')).toHaveLength(2);
  });

  it('saves Copy all without the goal that was taken back', async () => {
    const app = await renderReview({ stepIndex: 3 });
    await pressButton('Copy all');
    await pressButton('Added Read, take back');
    await pressButton('Save review');
    expect(await readNextWeekGoals(app)).toMatchObject([{ title: 'Walk' }]);
  });

  it('saves a goal that was added and then edited', async () => {
    const app = await renderReview({ stepIndex: 3 });
    await pressButton('Add goal for Self');
    await enterText('What will you do?', 'Swim');
    await press(screen.getByTestId('goal-save'));
    await pressButton(/^Edit Swim/);
    await enterText('What will you do?', 'Row');
    await press(screen.getByTestId('goal-save'));
    await pressButton('Save review');
    expect(await readNextWeekGoals(app)).toMatchObject([{ title: 'Row' }]);
  });

  it('blocks saving until a role is back within the limit', async () => {
    const document = buildReviewDocument([{ title: 'Swim', weekStartDate: NEXT_WEEK_START_DATE }]);
    const roleId = document.roles[0].id;
    const newGoals = ['Row', 'Ski'].map((title) => ({ roleId, title, targetCount: 1 }));
    const app = await renderReview({ document, stepIndex: 3, newGoals });
    expect(screen.getByText('Too many goals for Self.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save review' })).toBeDisabled();

    await pressButton('Remove Row');
    await pressButton('Save review');
    expect(await readNextWeekGoals(app)).toMatchObject([{ title: 'Swim' }, { title: 'Ski' }]);
  });
});
