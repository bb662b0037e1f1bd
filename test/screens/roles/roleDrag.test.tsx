import { act, screen } from 'expo-router/testing-library';

import { getActiveRoles } from '@/domain/lookups';
import { buildDocument, buildRole } from '@/test/support/builders';
import { advanceTime, renderApp } from '@/test/support/renderApp';

const STORED_NAMES = ['Role 0', 'Role 1', 'Role 2'];
const DROPPED_NAMES = ['Role 1', 'Role 2', 'Role 0'];
const DROP_EVENT = { from: 0, to: 2 };

function renderRoles() {
  const roles = STORED_NAMES.map((name, order) => buildRole({ name, order }));
  return renderApp({ document: buildDocument({ roles }), url: '/roles' });
}

/** The test renderer has no layout to drag through, so the list's events are emitted directly. */
async function emitListEvents(...handlerNames) {
  for (const name of handlerNames) {
    const [list] = screen.UNSAFE_root.findAll(({ props }) => 'onReorder' in props);
    await act(async () => list.props[name](DROP_EVENT));
    await advanceTime(20);
  }
  await advanceTime(1000);
}

function getDisplayedNames() {
  return screen
    .getAllByRole('button', { name: /^Role \d$/ })
    .map((row) => row.props.accessibilityLabel);
}

async function readStoredNames(app) {
  return getActiveRoles(await app.readDocument()).map((role) => role.name);
}

it('saves the dropped order', async () => {
  const app = await renderRoles();

  await emitListEvents('onDragEnd', 'onReorder');

  expect(await readStoredNames(app)).toEqual(DROPPED_NAMES);
  expect(getDisplayedNames()).toEqual(DROPPED_NAMES);
});

it('saves a drop for which the list omits onReorder', async () => {
  const app = await renderRoles();

  await emitListEvents('onDragEnd');

  expect(await readStoredNames(app)).toEqual(DROPPED_NAMES);
});

it('restores the stored order after a failed write', async () => {
  const app = await renderRoles();
  app.services.keyValueStore.failNextWrite();

  await emitListEvents('onDragEnd', 'onReorder');

  expect(getDisplayedNames()).toEqual(STORED_NAMES);
});

it('plays a haptic when the drag starts and when the index changes', async () => {
  const app = await renderRoles();

  await emitListEvents('onDragStart', 'onIndexChange');

  expect(app.services.haptics.playSelection).toHaveBeenCalledTimes(2);
});
