import { screen } from 'expo-router/testing-library';

import {
  buildDocument,
  buildDocumentWithGoals,
  buildRole,
  buildStatement,
} from '@/test/support/builders';
import { press, pressButton, renderApp } from '@/test/support/renderApp';

const WEDNESDAY = 3;

it('opens Week Plan from the empty state', async () => {
  const { getPathname } = await renderApp({ document: buildDocument() });

  await pressButton('Plan your week');

  expect(getPathname()).toBe('/plan');
});

it('puts last week’s plan in place with one tap from the empty state', async () => {
  await renderApp({ document: buildDocumentWithGoals([{ weekStartDate: '2027-01-04' }]) });

  await pressButton('Repeat last week');

  expect(screen.getByRole('checkbox', { name: 'Walk, 0 of 3' })).toBeOnTheScreen();
});

it('shows the first sentence of the statement', async () => {
  const statements = [buildStatement({ text: 'Be present for my family. Do good work.' })];
  await renderApp({ document: buildDocument({ statements }) });

  expect(screen.getByText('Be present for my family.')).toBeOnTheScreen();
});

it('invites the user to write a statement when there is none', async () => {
  await renderApp({ document: buildDocument() });

  expect(screen.getByRole('button', { name: /Write your purpose/ })).toBeOnTheScreen();
});

it('badges a goal that is due today', async () => {
  const document = buildDocumentWithGoals([
    { targetCount: 6, dates: ['2027-01-11', '2027-01-12'] },
  ]);
  await renderApp({ document, now: '2027-01-14T10:00' });

  expect(screen.getByText('Due today')).toBeOnTheScreen();
});

it('counts a goal planned for today until it is checked', async () => {
  await renderApp({ document: buildDocumentWithGoals([{ plannedDays: [WEDNESDAY] }]) });
  expect(screen.getByText('Planned today')).toBeOnTheScreen();
  expect(screen.getByTestId('today-focus')).toHaveTextContent('1 planned for today');

  await press(screen.getByRole('checkbox'));

  expect(screen.getByTestId('today-focus')).toHaveTextContent('All done for today');
});

it('counts both a planned goal and another that is due', async () => {
  const goals = [{ plannedDays: [WEDNESDAY] }, { title: 'Swim', targetCount: 5 }];
  await renderApp({ document: buildDocumentWithGoals(goals) });

  expect(screen.getByTestId('today-focus')).toHaveTextContent('1 planned for today · 1 due');
});

it('hides the goals of an archived role', async () => {
  const roles = [buildRole(), buildRole({ name: 'Coach', order: 1, archived: true })];
  const goals = [{ title: 'Walk' }, { role: roles[1], title: 'Run practice' }];
  await renderApp({ document: buildDocumentWithGoals(goals, { roles }) });

  expect(screen.getByText('Walk')).toBeOnTheScreen();
  expect(screen.queryByText('Run practice')).toBeNull();
});

it.each(['tab-today', 'tab-week-plan'])('shows user text unchanged on %s', async (tabId) => {
  const roles = [buildRole({ name: 'Семья 👨‍👩‍👧‍👦' })];
  const titles = ['読書 📚', '100% {{done}} %{x}'];
  const goals = titles.map((title) => ({ title }));
  await renderApp({ document: buildDocumentWithGoals(goals, { roles }) });

  await press(screen.getByTestId(tabId));

  for (const text of [roles[0].name, ...titles]) expect(screen.getByText(text)).toBeOnTheScreen();
});
