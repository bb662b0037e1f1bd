import { screen } from 'expo-router/testing-library';

import { buildDocumentWithGoals } from '@/test/support/builders';
import { advanceTime, press, renderApp, resumeAt } from '@/test/support/renderApp';

it('dates a check-off by the new day after a night in the background', async () => {
  const document = buildDocumentWithGoals([{}]);
  const { services, readDocument } = await renderApp({ document, now: '2027-01-12T22:00' });
  await press(screen.getByRole('checkbox'));

  await resumeAt(services, '2027-01-13T07:00');
  expect(screen.getByText(/Wednesday,? 13 January/)).toBeOnTheScreen();
  await press(screen.getByRole('checkbox', { name: 'Walk, 1 of 3', checked: false }));

  const { completions } = await readDocument();
  expect(completions.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-13']);
  expect(screen.getByTestId('today-streak')).toHaveTextContent('2');
});

it('changes the date and the list together at midnight', async () => {
  await renderApp({ document: buildDocumentWithGoals([{}]), now: '2027-01-17T23:59:50' });
  expect(screen.getByText('Walk')).toBeOnTheScreen();

  await advanceTime(20_000);

  expect(screen.getByText(/Monday,? 18 January/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Plan your week' })).toBeOnTheScreen();
  expect(screen.queryByText('Walk')).toBeNull();
});
