import { getScheduledIds, launchWithReminders } from '@/test/store/reminders/reminderFixtures';
import { createFakeServices } from '@/test/support/fakes/fakeServices';
import { advanceTime } from '@/test/support/launchStore';

const SCHEDULER_ERROR = new Error('Injected scheduler failure');

it.each(['getPermissionStatus', 'cancelAll', 'schedule'])(
  'completes the schedule by the next foreground after %s rejects at launch',
  async (method) => {
    const services = createFakeServices();
    jest.spyOn(services.reminderScheduler, method).mockRejectedValueOnce(SCHEDULER_ERROR);
    const { state, scheduler, resumeApp } = await launchWithReminders({ services });
    await resumeApp();

    expect(scheduler.scheduled.size).toBe(54);
    expect(state.getState().toast).toBeNull();
  },
);

it('schedules the other reminders, and lists only those, when one keeps failing', async () => {
  const services = createFakeServices();
  const { schedule } = services.reminderScheduler;
  services.reminderScheduler.schedule = (id, ...rest) =>
    id === 'morning-2027-01-15' ? Promise.reject(SCHEDULER_ERROR) : schedule(id, ...rest);
  const { scheduler, saveSpy, getDocument } = await launchWithReminders({ services });

  expect(scheduler.scheduled.size).toBe(53);
  expect(getDocument().reminders.scheduledIds).toEqual(getScheduledIds(scheduler));
  expect(saveSpy).toHaveBeenCalledTimes(1);
});

it('repeats a failed cancellation', async () => {
  const { actions, scheduler, resumeApp } = await launchWithReminders();
  jest.spyOn(scheduler, 'cancel').mockRejectedValueOnce(SCHEDULER_ERROR);
  await actions.updateReminderSettings({ morningOn: false, reviewOn: false });
  await advanceTime();
  await resumeApp();

  expect(scheduler.scheduled.size).toBe(0);
});

it('shows no toast when scheduledIds cannot be saved, and saves them on foreground', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'save').mockRejectedValueOnce(new Error('The disk is full'));
  const { state, saveSpy, getDocument, resumeApp } = await launchWithReminders({ services });
  expect(saveSpy).toHaveBeenCalledTimes(1);
  expect(state.getState().toast).toBeNull();

  await resumeApp();
  expect(getDocument().reminders.scheduledIds).toHaveLength(54);
});
