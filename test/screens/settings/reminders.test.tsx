import { fireEvent, screen, within } from 'expo-router/testing-library';

import { buildDocument, TODAY } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/fakeServices';
import { advanceTime, press, pressButton, renderApp, resumeAt } from '@/test/support/renderApp';

const DENIED_MESSAGE = 'Notifications are off in system settings';

async function renderSettings({ permission = 'granted', reminders } = {}) {
  const services = createFakeServices();
  services.reminderScheduler.setPermission(permission);
  const app = await renderApp({
    document: buildDocument({ reminders }),
    url: '/settings',
    services,
  });
  return { ...app, scheduler: services.reminderScheduler };
}

function pressSwitch(name) {
  return press(screen.getByRole('switch', { name }));
}

it('acceptance check 10: enabling a reminder without permission explains and offers settings', async () => {
  const { scheduler } = await renderSettings({ permission: 'denied' });
  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();

  await pressSwitch('Morning reminder');
  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  await pressButton('Open settings');

  expect(scheduler.calls).toContainEqual({ method: 'openSystemSettings' });
  expect(scheduler.scheduled.size).toBe(0);
});

it('clears the notice when the user returns having allowed notifications', async () => {
  const { scheduler, services } = await renderSettings({
    permission: 'denied',
    reminders: { morningOn: true },
  });
  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();

  scheduler.setPermission('granted');
  await resumeAt(services, `${TODAY}T10:01`);
  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
});

it('shows the notice after a refusal that leaves the status undetermined, and can ask again', async () => {
  const { scheduler, services } = await renderSettings({ permission: 'undetermined' });
  jest.spyOn(scheduler, 'requestPermission').mockResolvedValueOnce('denied');
  await pressSwitch('Morning reminder');
  await resumeAt(services, `${TODAY}T10:01`);
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

  await pressButton('Allow notifications');
  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
});

it('schedules the review on the chosen day and time', async () => {
  const { scheduler } = await renderSettings({ permission: 'undetermined' });
  await pressSwitch('Review reminder');
  await press(within(screen.getByLabelText('Review reminder day')).getByLabelText('Friday'));
  fireEvent(screen.getByLabelText('Review reminder time'), 'change', '16:45');
  await advanceTime();

  expect(screen.getByText('Every Friday at 16:45')).toBeOnTheScreen();
  const [nextReminder] = scheduler.scheduled.values();
  expect(nextReminder.trigger).toEqual({ date: '2027-01-15', time: '16:45' });
});

it('turns a reminder off and hides its time picker', async () => {
  const { scheduler } = await renderSettings({ reminders: { morningOn: true } });
  await pressSwitch('Morning reminder');

  expect(screen.getByRole('switch', { name: 'Morning reminder' })).not.toBeChecked();
  expect(screen.queryByLabelText('Morning reminder time')).toBeNull();
  expect(scheduler.scheduled.size).toBe(0);
});

it.each([
  ['00:05', /^Every day at 12:05\sam$/i],
  ['12:05', /^Every day at 12:05\spm$/i],
  ['18:30', /^Every day at 6:30\spm$/i],
])(
  'labels %s by the device’s 12 or 24-hour setting and stores it as HH:mm',
  async (time, label) => {
    const { services, readDocument } = await renderSettings({ reminders: { morningOn: true } });
    fireEvent(screen.getByLabelText('Morning reminder time'), 'change', time);
    await advanceTime();
    expect(screen.getByText(`Every day at ${time}`)).toBeOnTheScreen();

    services.system.setRegionalSettings({ uses24HourClock: false });
    await resumeAt(services, `${TODAY}T10:01`);
    expect(screen.getByText(label)).toBeOnTheScreen();
    expect((await readDocument()).reminders.morningTime).toBe(time);
  },
);
