import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { serializeBackup } from '@/domain/backup/backupFile';
import { ONBOARDING_STEPS } from '@/domain/onboarding';
import { buildDocument, buildDocumentWithGoals, buildRole } from '@/test/support/builders';
import { advanceTime, enterText, press, pressButton, renderApp } from '@/test/support/renderApp';

const STATEMENT_LABEL = 'In your own words';

function renderStep(step, roles = []) {
  const profile = { onboardingDone: false, onboardingStep: ONBOARDING_STEPS.indexOf(step) };
  return renderApp({ document: buildDocument({ profile, roles }) });
}

async function addGoal(roleName, title) {
  await pressButton(`Add goal for ${roleName}`);
  await enterText('What will you do?', title);
  await pressButton('Add goal');
}

it('acceptance check 1: onboarding with 3 roles and 2 goals leads to Today, also after a relaunch', async () => {
  const app = await renderApp();
  await pressButton('Get started');
  await pressButton('Skip for now');
  for (const name of ['Parent', 'Professional', 'Self']) await pressButton(`Add ${name}`);
  await pressButton('Continue');
  await addGoal('Parent', 'Build a kite');
  await addGoal('Self', 'Swim');
  await pressButton('Continue');
  await pressButton('Turn on and finish');
  expect(app.getPathname()).toBe('/');

  const relaunchedApp = await app.relaunch();

  const [parent, , self] = (await app.readDocument()).roles;
  expect(relaunchedApp.getPathname()).toBe('/');
  expect(
    within(screen.getByTestId(`role-card-${parent.id}`)).getByText('Build a kite'),
  ).toBeOnTheScreen();
  expect(within(screen.getByTestId(`role-card-${self.id}`)).getByText('Swim')).toBeOnTheScreen();
});

it('resumes at the unfinished step after a kill', async () => {
  const app = await renderStep('statement');
  await pressButton('Skip for now');
  await pressButton('Add Friend');

  await app.relaunch();

  expect(screen.getByLabelText('Step 3 of 5')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit Friend' })).toBeOnTheScreen();
});

it('opens Today after restoring a backup from the introduction', async () => {
  const { services, getPathname } = await renderApp();
  const backup = serializeBackup(buildDocumentWithGoals([{}]), '2027-01-12T08:00:00.000Z');
  services.backupFiles.setNextPickedFile(backup);

  await pressButton('Restore from a backup');
  await press(screen.getByTestId('dialog-confirm'));

  expect(getPathname()).toBe('/');
});

describe('statement step', () => {
  it('saves the text when Android’s back button goes back one step', async () => {
    const { services, readDocument } = await renderStep('statement');
    await enterText(STATEMENT_LABEL, 'Be kind.');

    act(() => void services.system.pressBackButton());
    await advanceTime();

    expect(screen.getByLabelText('Step 1 of 5')).toBeOnTheScreen();
    expect((await readDocument()).statements).toMatchObject([{ text: 'Be kind.' }]);
  });

  it.each([
    ['valid', 'Be kind.', [{ text: 'Be kind.' }]],
    ['blank', '  ', []],
    ['overlong', 'a'.repeat(2001), []],
  ])('saves only valid text on leaving the foreground: %s', async (_, text, expected) => {
    const { services, readDocument } = await renderStep('statement');
    await enterText(STATEMENT_LABEL, text);

    act(() => services.system.setForeground(false));
    await advanceTime();

    expect((await readDocument()).statements).toMatchObject(expected);
    expect(screen.getByLabelText(STATEMENT_LABEL).props.value).toBe(text);
  });

  it('appends a starter sentence to the typed text', async () => {
    await renderStep('statement');
    await enterText(STATEMENT_LABEL, 'Be kind.');

    await pressButton('I make time for…');

    expect(screen.getByLabelText(STATEMENT_LABEL).props.value).toBe('Be kind.\nI make time for ');
  });

  it('stays on the step with overlong text', async () => {
    await renderStep('statement');
    await enterText(STATEMENT_LABEL, 'a'.repeat(2001));

    await pressButton('Back');

    expect(screen.getByText('Keep this to 2000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText(STATEMENT_LABEL)).toHaveDisplayValue('a'.repeat(2001));
  });

  it('stays on the step with its text after a failed write', async () => {
    const { services } = await renderStep('statement');
    await enterText(STATEMENT_LABEL, 'Be kind.');
    services.keyValueStore.failNextWrite();

    await pressButton('Continue');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText(STATEMENT_LABEL)).toHaveDisplayValue('Be kind.');
  });
});

describe('roles step', () => {
  it('disables Continue once the only role is removed', async () => {
    await renderStep('roles', [buildRole()]);

    await pressButton('Remove Self');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('stops offering roles at the tenth', async () => {
    const roles = Array.from({ length: 9 }, (_, order) =>
      buildRole({ name: `Role ${order}`, order }),
    );
    await renderStep('roles', roles);

    await pressButton('Add Parent');

    expect(screen.getByText('10 of 10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Your own' })).toBeNull();
  });
});

describe('reminder step', () => {
  it('schedules the reminder at the chosen time', async () => {
    const { services } = await renderStep('reminder', [buildRole()]);
    fireEvent(screen.getByLabelText('Morning reminder time'), 'change', '06:45');
    await advanceTime();

    await pressButton('Turn on and finish');

    const [firstReminder] = services.reminderScheduler.scheduled.values();
    expect(firstReminder.trigger).toEqual({ date: '2027-01-14', time: '06:45' });
  });

  it('finishes without a reminder and without asking for permission', async () => {
    const { services, readDocument } = await renderStep('reminder', [buildRole()]);

    await pressButton('Finish without a reminder');

    expect(await readDocument()).toMatchObject({
      profile: { onboardingDone: true },
      reminders: { morningOn: false },
    });
    expect(services.reminderScheduler.calls).not.toContainEqual({ method: 'requestPermission' });
  });

  it('explains a denied permission and still finishes', async () => {
    const { services, getPathname } = await renderStep('reminder', [buildRole()]);
    services.reminderScheduler.setPromptAnswer('denied');

    await pressButton('Turn on and finish');
    expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
    await pressButton('Finish');

    expect(getPathname()).toBe('/');
  });
});
