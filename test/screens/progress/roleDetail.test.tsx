import { screen } from 'expo-router/testing-library';

import {
  buildDates,
  buildDocument,
  buildDocumentWithGoals,
  buildRole,
  TODAY,
} from '@/test/support/builders';
import { enterText, press, pressButton, renderApp } from '@/test/support/renderApp';

const role = buildRole({ description: 'A quiet mind.' });
const roles = [role, buildRole({ name: 'Parent', order: 1 })];
const url = `/roles/${role.id}`;

function buildHistory() {
  return buildDocumentWithGoals(
    [
      {
        title: 'Goal: swim',
        weekStartDate: '2027-01-04',
        targetCount: 4,
        outcome: 'partial',
        dates: buildDates('2027-01-04', 3),
      },
      { title: 'Goal: walk', dates: [TODAY] },
    ],
    { roles },
  );
}

it('shows the role, its health, its weeks and its goals newest first', async () => {
  await renderApp({ document: buildHistory(), url });

  expect(screen.getByText('A quiet mind.')).toBeOnTheScreen();
  expect(screen.getByText('Thriving')).toBeOnTheScreen();
  expect(screen.getByText('75% in the last 4 weeks')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/No goals; 4 – 10 January: 75%; 11 – 17 January: 33%/),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/^Goal: /).map((title) => title.props.children)).toEqual([
    'Goal: walk',
    'Goal: swim',
  ]);
  expect(screen.getByText('Partly done')).toBeOnTheScreen();
});

it('opens the week of a goal', async () => {
  await renderApp({ document: buildHistory(), url });
  await pressButton(/Goal: swim/);
  expect(screen.getByTestId('week-range')).toHaveTextContent('4 – 10 January');
});

it('shows an edited name', async () => {
  await renderApp({ document: buildHistory(), url });
  await pressButton('Edit role');
  await enterText('Name', 'Athlete');
  await pressButton('Save changes');
  expect(screen.getByRole('heading', { name: 'Athlete' })).toBeOnTheScreen();
});

it('archives and restores the role, keeping its history', async () => {
  await renderApp({ document: buildHistory(), url });

  await pressButton('Archive role');
  await press(screen.getByTestId('dialog-confirm'));
  expect(screen.getByText('Archived')).toBeOnTheScreen();
  expect(screen.getByText('Goal: swim')).toBeOnTheScreen();

  await pressButton('Restore role');
  expect(screen.getByText('Thriving')).toBeOnTheScreen();
});

it('leads from a role without goals to the plan', async () => {
  await renderApp({ document: buildDocument({ roles }), url });
  expect(screen.getByText('No goals yet')).toBeOnTheScreen();
  await pressButton('Plan a goal');
  expect(screen.getByTestId('week-range')).toHaveTextContent('11 – 17 January');
});

it('returns to Progress when the role is deleted from its sheet', async () => {
  const app = await renderApp({ document: buildDocument({ roles }), url: '/progress' });
  await press(screen.getByTestId(`role-health-${role.id}`));

  await pressButton('Edit role');
  await pressButton(/^Delete/);
  await press(screen.getByTestId('dialog-confirm'));

  expect(app.getPathname()).toBe('/progress');
  expect(screen.queryByText('Nothing here')).toBeNull();
});

it('says that an unknown role does not exist', async () => {
  await renderApp({ document: buildDocument(), url: '/roles/unknown' });
  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});
