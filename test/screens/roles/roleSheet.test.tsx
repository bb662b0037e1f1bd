import { screen } from 'expo-router/testing-library';

import { buildDocument, buildDocumentWithGoals, buildRole, TODAY } from '@/test/support/builders';
import { enterText, press, pressButton, renderApp } from '@/test/support/renderApp';

const self = buildRole({ color: '#db2777', icon: 'self' });
const friend = buildRole({ name: 'Friend', color: '#123456', order: 1 });
const roles = [self, friend];

async function openSheet(buttonName, document = buildDocument({ roles })) {
  const app = await renderApp({ document, url: '/roles' });
  await pressButton(buttonName);
  return app;
}

function pressRadio(name) {
  return press(screen.getByRole('radio', { name }));
}

function confirmDialog() {
  return press(screen.getByTestId('dialog-confirm'));
}

it('adds a role in the first unused color', async () => {
  const { readDocument } = await openSheet('Add role');

  await enterText('Name', 'Coach');
  await pressRadio('Runner');
  await pressButton('Add role');

  const expected = { name: 'Coach', icon: 'athlete', color: '#2563EB' };
  expect((await readDocument()).roles.at(-1)).toMatchObject(expected);
});

it('shows a duplicate name error and keeps the name', async () => {
  await openSheet('Edit Self');

  await enterText('Name', 'FRIEND');
  await pressButton('Save changes');

  expect(screen.getByText('You already have a role called Friend.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('FRIEND');
});

it('removes the icon', async () => {
  const { readDocument } = await openSheet('Edit Self');

  await pressRadio('No icon');
  await pressButton('Save changes');

  expect((await readDocument()).roles[0].icon).toBeUndefined();
});

it('keeps a color outside the palette selectable', async () => {
  const { readDocument } = await openSheet('Edit Friend');

  await pressRadio('Red');
  await pressRadio('Original color');
  await enterText('Name', 'Ally');
  await pressButton('Save changes');

  expect((await readDocument()).roles[1]).toMatchObject({ name: 'Ally', color: '#123456' });
});

it('deletes a role without goals after a confirmation', async () => {
  const { readDocument } = await openSheet('Edit Friend');

  await pressButton('Delete');
  await confirmDialog();

  expect((await readDocument()).roles).toEqual([self]);
});

it('offers to archive a role with goals instead of deleting it', async () => {
  const document = buildDocumentWithGoals([{}], { roles });
  const { readDocument } = await openSheet('Edit Self', document);

  await pressButton('Delete');
  expect(screen.getByText(/Its goal this week still counts/)).toBeOnTheScreen();
  await confirmDialog();

  const expected = { roles: [{ archived: true }, friend], goals: document.goals };
  expect(await readDocument()).toMatchObject(expected);
});

it('removes unstarted goals on request when archiving', async () => {
  const goals = [{ title: 'Started', dates: [TODAY] }, { title: 'Unstarted' }];
  const { readDocument } = await openSheet('Edit Self', buildDocumentWithGoals(goals, { roles }));

  await pressButton('Archive');
  await press(screen.getByRole('checkbox', { name: /Also remove 1 goal/ }));
  await confirmDialog();

  expect((await readDocument()).goals).toMatchObject([{ title: 'Started' }]);
});

it('asks before archiving discards unsaved edits', async () => {
  await openSheet('Edit Self');
  await enterText('Name', 'Myself');

  await pressButton('Archive');
  await confirmDialog();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it.each(['Archive', 'Delete'])(
  'refuses %s for the last active role without a dialog',
  async (action) => {
    await openSheet('Edit Self', buildDocument());

    await pressButton(action);

    expect(screen.getByText('You need at least one active role.')).toBeOnTheScreen();
    expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  },
);
