import { launchWithReminders } from '@/test/store/reminders/reminderFixtures';
import { buildDocument } from '@/test/support/builders';
import { advanceTime, launchStore } from '@/test/support/launchStore';

describe('enableReminder', () => {
  it.each([
    ['morning', 42],
    ['review', 12],
  ])('asks for permission and schedules the %s reminders', async (kind, expectedCount) => {
    const { actions, scheduler } = await launchStore({ document: buildDocument() });
    await actions.enableReminder(kind);
    await advanceTime();
    expect(scheduler.scheduled.size).toBe(expectedCount);
  });

  it('saves the setting but no ids when the user refuses', async () => {
    const { actions, state, scheduler, readDocument } = await launchStore();
    scheduler.setPromptAnswer('denied');
    await actions.enableReminder('morning');
    await advanceTime();

    expect(state.getState().notificationPermission).toBe('denied');
    expect((await readDocument()).reminders).toMatchObject({ morningOn: true, scheduledIds: [] });
  });

  it('saves the setting when the prompt fails', async () => {
    const { actions, scheduler, getDocument } = await launchStore();
    jest.spyOn(scheduler, 'requestPermission').mockRejectedValue(new Error('No activity'));
    await actions.enableReminder('morning');
    expect(getDocument().reminders.morningOn).toBe(true);
  });
});

describe('requestReminderPermission', () => {
  it('schedules the reminders that are on', async () => {
    const { actions, scheduler } = await launchWithReminders({ permission: 'undetermined' });
    await actions.requestReminderPermission();
    await advanceTime();
    expect(scheduler.scheduled.size).toBe(54);
  });

  it('does not prompt while both reminders are off', async () => {
    const { actions, scheduler } = await launchStore({ document: buildDocument() });
    await actions.requestReminderPermission();
    expect(scheduler.calls).not.toContainEqual({ method: 'requestPermission' });
  });
});

it('schedules when the user returns having allowed notifications', async () => {
  const { scheduler, resumeApp } = await launchWithReminders({ permission: 'denied' });
  scheduler.setPermission('granted');
  await resumeApp();
  expect(scheduler.scheduled.size).toBe(54);
});

it('empties the schedule when the user returns having turned notifications off', async () => {
  const { scheduler, getDocument, resumeApp } = await launchWithReminders();
  scheduler.setPermission('denied');
  await resumeApp();
  expect(scheduler.scheduled.size).toBe(0);
  expect(getDocument().reminders.scheduledIds).toEqual([]);
});

it('shows a toast when the system settings cannot be opened', async () => {
  const { actions, state, scheduler } = await launchStore();
  jest.spyOn(scheduler, 'openSystemSettings').mockRejectedValue(new Error('No activity'));
  await actions.openNotificationSettings();
  expect(state.getState().toast.message).toMatch(/^Couldn’t open settings/);
});
