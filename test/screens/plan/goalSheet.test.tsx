import { act, screen } from 'expo-router/testing-library';

import { buildDocument, buildDocumentWithGoals, buildRole } from '@/test/support/builders';
import { advanceTime, enterText, press, pressButton, renderApp } from '@/test/support/renderApp';

const TITLE_LABEL = 'What will you do?';

async function openNewGoal(document = buildDocument()) {
  const app = await renderApp({ document, url: '/plan' });
  await pressButton('Add goal for Self');
  return app;
}

function buildRoleAtLimit() {
  const roles = [buildRole(), buildRole({ name: 'Friend', order: 1 })];
  return buildDocumentWithGoals([{ title: 'Walk' }, { title: 'Swim' }], { roles });
}

it('adds a goal with its target and note', async () => {
  const { readDocument } = await openNewGoal();

  await enterText(TITLE_LABEL, '  Read  ');
  await press(screen.getByRole('radio', { name: '4 days' }));
  await enterText('Note (optional)', 'Fiction');
  await pressButton('Add goal');

  expect(screen.getByRole('button', { name: 'Edit Read, 0 of 4' })).toBeOnTheScreen();
  expect((await readDocument()).goals).toMatchObject([{ title: 'Read', note: 'Fiction' }]);
});

it('acceptance check 2: a third goal for a role is blocked with the limit message', async () => {
  const { readDocument } = await openNewGoal(buildRoleAtLimit());

  await enterText(TITLE_LABEL, 'Cycle');
  await pressButton('Add goal');

  expect(screen.getByText(/Self already has 2 goals/)).toBeOnTheScreen();
  expect((await readDocument()).goals).toHaveLength(2);
});

it('saves a blocked goal once another role is chosen', async () => {
  const document = buildRoleAtLimit();
  const { readDocument } = await openNewGoal(document);

  await enterText(TITLE_LABEL, 'Call');
  await press(screen.getByRole('radio', { name: 'Friend' }));
  await pressButton('Add goal');

  const { goals } = await readDocument();
  expect(goals.at(-1)).toMatchObject({ title: 'Call', roleId: document.roles[1].id });
});

it.each([
  ['only spaces', '   ', 'Write a few words first.'],
  ['81 characters', 'a'.repeat(81), 'Keep this to 80 characters or fewer.'],
])('refuses a title of %s and keeps it in the field', async (_description, title, message) => {
  await openNewGoal();

  await enterText(TITLE_LABEL, title);
  await pressButton('Add goal');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText(TITLE_LABEL).props.value).toBe(title);
});

it('clears a field’s error once the text is valid', async () => {
  await openNewGoal();
  await pressButton('Add goal');

  await enterText(TITLE_LABEL, 'Read');

  expect(screen.queryByText('Write a few words first.')).toBeNull();
});

it('keeps the sheet and its text after a failed write', async () => {
  const { services } = await openNewGoal();
  await enterText(TITLE_LABEL, 'Read');
  services.keyValueStore.failNextWrite();

  await pressButton('Add goal');

  expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Read');
});

it('asks before the back button discards typed text', async () => {
  const { services } = await openNewGoal();
  await enterText(TITLE_LABEL, 'Read');

  act(() => void services.system.pressBackButton());
  await advanceTime();
  await pressButton('Keep editing');

  expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Read');
});

it('moves the screen reader’s focus to the sheet’s title', async () => {
  const { services } = await openNewGoal();

  await advanceTime();

  const [element] = services.system.focusScreenReader.mock.lastCall;
  expect(element.props.children).toBe('New goal');
});

it('opens empty again after being discarded', async () => {
  await openNewGoal();
  await enterText(TITLE_LABEL, 'Read');
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Add goal for Self');

  expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('');
});

it('sets the target from the planned days and lets it be changed', async () => {
  const { readDocument } = await openNewGoal();
  await enterText(TITLE_LABEL, 'Run');

  await press(screen.getByRole('checkbox', { name: 'Monday' }));
  await press(screen.getByRole('checkbox', { name: 'Sunday' }));
  expect(screen.getByRole('radio', { name: '2 days' })).toBeChecked();
  await press(screen.getByRole('radio', { name: '1 day' }));
  await pressButton('Add goal');

  expect((await readDocument()).goals).toMatchObject([{ plannedDays: [0, 1], targetCount: 1 }]);
});

it('fills in a recent goal of the role', async () => {
  await openNewGoal(buildDocumentWithGoals([{ weekStartDate: '2027-01-04', title: 'Swim' }]));

  await pressButton('Swim');

  expect(screen.getByLabelText(TITLE_LABEL)).toHaveDisplayValue('Swim');
  expect(screen.getByRole('radio', { name: '3 days' })).toBeChecked();
});

it('suggests examples for a suggested role without history', async () => {
  await openNewGoal();

  expect(screen.getByRole('button', { name: 'Walk for 20 minutes' })).toBeOnTheScreen();
});

it('edits a goal of a role that is at its limit', async () => {
  await renderApp({ document: buildRoleAtLimit(), url: '/plan' });

  await pressButton(/^Edit Walk/);
  await enterText(TITLE_LABEL, 'Hike');
  await pressButton('Save changes');

  expect(screen.getByRole('button', { name: /^Edit Hike/ })).toBeOnTheScreen();
});

it('states the check-in count before a delete, and restores everything on Undo', async () => {
  const document = buildDocumentWithGoals([{ dates: ['2027-01-11', '2027-01-12'] }]);
  const { readDocument } = await renderApp({ document, url: '/plan' });
  await pressButton(/^Edit Walk/);

  await pressButton('Delete goal');
  expect(screen.getByText('“Walk” and its 2 check-ins will be removed.')).toBeOnTheScreen();
  await press(screen.getByTestId('dialog-confirm'));
  expect((await readDocument()).goals).toEqual([]);
  await pressButton('Undo');

  expect(await readDocument()).toEqual(document);
});
