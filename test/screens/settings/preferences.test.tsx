import { screen } from 'expo-router/testing-library';

import { THEME_COLORS } from '@/constants/theme';
import { buildDocument, buildDocumentWithGoals, buildRole } from '@/test/support/builders';
import { press, pressButton, renderApp } from '@/test/support/renderApp';

function renderSettings(document, now) {
  return renderApp({ document, now, url: '/settings' });
}

function pressRadio(name) {
  return press(screen.getByRole('radio', { name }));
}

function expectDarkHeading(name) {
  expect(screen.getByRole('heading', { name })).toHaveStyle({ color: THEME_COLORS.dark.text });
}

it('acceptance check 12: the dark theme applies to all screens at once and persists', async () => {
  const { services, relaunch } = await renderApp({ document: buildDocument() });
  await press(screen.getByTestId('tab-settings'));
  await pressRadio('Dark');

  expectDarkHeading('Settings');
  expect(services.system.applyTheme).toHaveBeenLastCalledWith('dark', THEME_COLORS.dark.background);
  await press(screen.getByTestId('tab-today'));
  expectDarkHeading('Today');

  await relaunch('/plan');
  expectDarkHeading('Week Plan');
});

it('opens Purpose', async () => {
  const { getPathname } = await renderSettings(buildDocument());
  await pressButton('Purpose');
  expect(getPathname()).toBe('/purpose');
});

it('counts the active roles and opens their manager', async () => {
  const roles = [buildRole(), buildRole({ name: 'Friend' }), buildRole({ archived: true })];
  const { getPathname } = await renderSettings(buildDocument({ roles }));
  expect(screen.getByRole('button', { name: 'Roles' })).toHaveTextContent(/Roles2/);
  await pressButton('Roles');
  expect(getPathname()).toBe('/roles');
});

describe('the week start dialog', () => {
  it('states the effect, names the goals that no longer fit, and applies the change', async () => {
    const goals = [{ title: 'Meditate', targetCount: 7 }, { targetCount: 6 }];
    const { readDocument } = await renderSettings(buildDocumentWithGoals(goals));
    await pressRadio('Sunday');

    expect(screen.getByText(/^This week ends on Saturday,? 16 January/)).toBeOnTheScreen();
    expect(screen.getByText('Meditate')).toBeOnTheScreen();
    expect(screen.queryByText('Walk')).toBeNull();

    await pressButton('Start on Sunday');
    expect((await readDocument()).profile.weekStart).toBe('sun');
    expect(screen.getByText('From 17 January')).toBeOnTheScreen();
  });

  it('names next week when the new start would be today, and changes nothing on Cancel', async () => {
    await renderSettings(buildDocumentWithGoals([{}]), '2027-01-17T10:00');
    await pressRadio('Sunday');
    expect(screen.getByText(/^Next week ends on Saturday,? 23 January/)).toBeOnTheScreen();

    await pressButton('Cancel');
    expect(screen.getByRole('radio', { name: 'Monday' })).toBeChecked();
  });

  it('describes changing back as undoing the pending change', async () => {
    const { readDocument } = await renderSettings(buildDocumentWithGoals([{}]));
    await pressRadio('Sunday');
    await pressButton('Start on Sunday');
    await pressRadio('Monday');
    expect(screen.getByText(/undoes it. This week ends on Sunday,? 17 January/)).toBeOnTheScreen();

    await pressButton('Keep Monday');
    expect((await readDocument()).profile.weekStartChanges).toBeUndefined();
  });
});
