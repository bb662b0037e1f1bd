import { fireEvent, screen } from 'expo-router/testing-library';

import { getActiveRoles } from '@/domain/lookups';
import { buildDocument, buildRole } from '@/test/support/builders';
import { advanceTime, pressButton, renderApp } from '@/test/support/renderApp';

const archivedRole = buildRole({ name: 'Coach', order: 20, archived: true });

function renderRoles(activeRoleCount) {
  const activeRoles = Array.from({ length: activeRoleCount }, (_, order) =>
    buildRole({ name: `Role ${order}`, order }),
  );
  return renderApp({
    document: buildDocument({ roles: [...activeRoles, archivedRole] }),
    url: '/roles',
  });
}

async function readActiveNames(app) {
  return getActiveRoles(await app.readDocument()).map((role) => role.name);
}

function getActionLabels(name) {
  return screen.getByRole('button', { name }).props.accessibilityActions.map(({ label }) => label);
}

it.each([
  ['moveUp', ['Role 1', 'Role 0', 'Role 2']],
  ['moveDown', ['Role 0', 'Role 2', 'Role 1']],
])('reorders with the %s screen-reader action', async (actionName, expected) => {
  const app = await renderRoles(3);

  const row = screen.getByRole('button', { name: 'Role 1' });
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();

  expect(await readActiveNames(app)).toEqual(expected);
});

it('offers no move past either end of the list', async () => {
  await renderRoles(2);

  expect(['Role 0', 'Role 1'].map(getActionLabels)).toEqual([['Move down'], ['Move up']]);
});

it('restores an archived role', async () => {
  const app = await renderRoles(1);

  await pressButton('Restore Coach');

  expect(await readActiveNames(app)).toEqual(['Role 0', 'Coach']);
});

it('refuses an eleventh role before opening the sheet', async () => {
  await renderRoles(10);

  await pressButton('Add role');

  expect(screen.getByText(/up to 10 active roles/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

it('opens Role Detail for an archived role', async () => {
  const { getPathname } = await renderRoles(1);

  await pressButton('Coach');

  expect(getPathname()).toBe(`/roles/${archivedRole.id}`);
});
