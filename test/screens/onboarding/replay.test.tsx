import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildDocumentWithGoals, buildRole, buildStatement } from '@/test/support/builders';
import { advanceTime, enterText, pressButton, renderApp } from '@/test/support/renderApp';

const STATEMENT_LABEL = 'In your own words';
const archivedRole = buildRole({ name: 'Friend', order: 1, archived: true });
const document = buildDocumentWithGoals([{ title: 'Walk' }], {
  roles: [buildRole(), archivedRole],
  statements: [buildStatement({ text: 'Be present.' })],
});

async function openStatementStep() {
  const app = await renderApp({ document, url: '/settings' });
  act(() => router.push('/replay'));
  await advanceTime();
  await pressButton('Get started');
  return app;
}

it('shows the existing data and reaches Today without changing the document', async () => {
  const { getPathname, readDocument } = await openStatementStep();

  expect(screen.getByLabelText(STATEMENT_LABEL)).toHaveDisplayValue('Be present.');
  await pressButton('Continue');
  expect(screen.getByRole('button', { name: 'Edit Self' })).toBeOnTheScreen();
  await pressButton('Continue');
  expect(screen.getByText('Walk')).toBeOnTheScreen();
  await pressButton('Continue');
  await pressButton('Finish');

  expect(getPathname()).toBe('/');
  expect(await readDocument()).toEqual(document);
});

it('saves an edited statement when it is closed', async () => {
  const { getPathname, readDocument } = await openStatementStep();
  await enterText(STATEMENT_LABEL, 'Be kind.');

  await pressButton('Close');

  expect(getPathname()).toBe('/settings');
  expect((await readDocument()).statements.at(-1)).toMatchObject({ text: 'Be kind.' });
});

it('asks to discard overlong text before closing', async () => {
  const { getPathname } = await openStatementStep();
  await enterText(STATEMENT_LABEL, 'a'.repeat(2001));

  await pressButton('Close');
  await pressButton('Discard');

  expect(getPathname()).toBe('/settings');
});

it('restores an archived role from its suggestion instead of duplicating it', async () => {
  const { readDocument } = await openStatementStep();
  await pressButton('Continue');

  await pressButton('Add Friend');

  expect((await readDocument()).roles.slice(1)).toEqual([{ ...archivedRole, archived: false }]);
});
