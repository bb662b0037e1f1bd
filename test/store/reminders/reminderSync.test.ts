import { createDocumentStorage } from '@/services/storage/chunkedDocumentStorage';
import {
  BOTH_ON,
  clearCalls,
  getScheduledIds,
  getScheduledTimes,
  launchWithReminders,
} from '@/test/store/reminders/reminderFixtures';
import { buildDocument, buildDocumentWithGoals, TODAY, WEEK_INDEX } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/fakeServices';
import { advanceTime, launchStore } from '@/test/support/launchStore';

const MORNING_ON = { reminders: { morningOn: true } };

async function checkOffFirstGoal({ actions, getDocument }) {
  await actions.addCompletion({ goalId: getDocument().goals[0].id, date: TODAY });
  await advanceTime();
}

describe('at launch', () => {
  it('schedules 42 mornings and 12 reviews and stores their ids in one write', async () => {
    const { scheduler, saveSpy, readDocument } = await launchWithReminders();
    expect(scheduler.scheduled.size).toBe(54);
    expect((await readDocument()).reminders.scheduledIds).toEqual(getScheduledIds(scheduler));
    expect(saveSpy).toHaveBeenCalledTimes(1);
  });

  it('schedules again, without a write, when the system lost its schedule', async () => {
    const first = await launchWithReminders();
    const { scheduler, saveSpy } = await launchWithReminders({ document: first.getDocument() });
    expect(getScheduledIds(scheduler)).toEqual(first.getDocument().reminders.scheduledIds);
    expect(saveSpy).not.toHaveBeenCalled();
  });

  it('cancels a reminder that scheduledIds does not list', async () => {
    const services = createFakeServices();
    services.reminderScheduler.scheduled.set('stale', {});
    const { scheduler } = await launchWithReminders({ services });
    expect(scheduler.scheduled.has('stale')).toBe(false);
  });

  it('neither writes nor prompts on a fresh install', async () => {
    const { scheduler, saveSpy } = await launchStore();
    expect(saveSpy).not.toHaveBeenCalled();
    expect(scheduler.calls).not.toContainEqual({ method: 'requestPermission' });
  });

  it('leaves the scheduler alone while loading', async () => {
    const services = createFakeServices();
    services.storage.load = () => new Promise(() => {});
    const { scheduler, resumeApp } = await launchWithReminders({ services });
    await resumeApp('2027-01-14T10:00');
    expect(scheduler.calls).toEqual([]);
  });

  it('leaves the scheduler alone in recovery, and syncs after a successful retry', async () => {
    const services = createFakeServices();
    await createDocumentStorage(services.keyValueStore).save(buildDocument(BOTH_ON));
    services.reminderScheduler.setPermission('granted');
    services.keyValueStore.failNextRead();
    const { actions, scheduler, resumeApp } = await launchStore({ services });
    await resumeApp('2027-01-14T10:00');
    expect(scheduler.calls).toEqual([]);

    await actions.loadDocument();
    await advanceTime();
    expect(scheduler.scheduled.size).toBe(54);
  });
});

describe('the notification text', () => {
  it.each([
    ['Today: 2 goals to move forward', [{}, {}]],
    ['Today: 1 goal to move forward', [{}]],
    ['Plan your week', []],
    ['All of this week’s goals are done', [{ targetCount: 1, dates: [TODAY] }]],
  ])('reads "%s"', async (body, goals) => {
    const document = buildDocumentWithGoals(goals, MORNING_ON);
    const { scheduler } = await launchWithReminders({ document });
    expect(scheduler.scheduled.get('morning-2027-01-14').body).toBe(body);
  });

  it('asks to open the app on the last morning', async () => {
    const { scheduler } = await launchWithReminders();
    expect(scheduler.scheduled.get('morning-2027-02-24').body).toMatch(/^Open Weekstone/);
  });

  it('holds no goal title or role name', async () => {
    const { scheduler } = await launchWithReminders();
    expect(JSON.stringify([...scheduler.scheduled])).not.toMatch(/Walk|Self/);
  });
});

describe('after a write', () => {
  it('adds no scheduler call and no write to an ordinary check-off', async () => {
    const app = await launchWithReminders();
    clearCalls(app);
    await checkOffFirstGoal(app);
    expect(app.scheduler.calls).toEqual([]);
    expect(app.saveSpy).toHaveBeenCalledTimes(1);
  });

  it('replaces only the remaining mornings of the week when a goal is completed', async () => {
    const document = buildDocumentWithGoals([{ targetCount: 1 }], BOTH_ON);
    const app = await launchWithReminders({ document });
    clearCalls(app);
    await checkOffFirstGoal(app);

    expect(app.scheduler.calls).toEqual(
      [14, 15, 16, 17].map((day) => ({ method: 'schedule', id: `morning-2027-01-${day}` })),
    );
    expect(app.saveSpy).toHaveBeenCalledTimes(1);
  });

  it('cancels the mornings and keeps the reviews when the morning is turned off', async () => {
    const { actions, scheduler, getDocument } = await launchWithReminders();
    await actions.updateReminderSettings({ morningOn: false });
    await advanceTime();
    expect(getScheduledTimes(scheduler)).toEqual(['18:00']);
    expect(getDocument().reminders.scheduledIds).toEqual(getScheduledIds(scheduler));
  });

  it('cancels today’s reminder when its time moves into the past', async () => {
    const document = buildDocument({ reminders: { morningOn: true, morningTime: '11:00' } });
    const { actions, scheduler } = await launchWithReminders({ document });
    await actions.updateReminderSettings({ morningTime: '09:00' });
    await advanceTime();
    expect(getScheduledTimes(scheduler)).toEqual(['09:00']);
  });

  it('leaves one notification for each morning after quick changes of time', async () => {
    const { actions, scheduler } = await launchWithReminders({
      document: buildDocument(MORNING_ON),
    });
    scheduler.setLatency(10);
    for (const morningTime of ['07:30', '08:00', '07:30']) {
      await actions.updateReminderSettings({ morningTime });
    }
    await advanceTime(2000);

    expect(scheduler.scheduled.size).toBe(42);
    expect(getScheduledTimes(scheduler)).toEqual(['07:30']);
  });

  it('coalesces the changes made during a sync into one more sync', async () => {
    const app = await launchWithReminders({ document: buildDocument(MORNING_ON) });
    app.scheduler.setLatency(10);
    clearCalls(app);
    for (const morningTime of ['08:00', '08:10', '08:20', '08:30']) {
      await app.actions.updateReminderSettings({ morningTime });
    }
    await advanceTime(2000);

    expect(app.scheduler.calls).toHaveLength(2 * 42);
    expect(getScheduledTimes(app.scheduler)).toEqual(['08:30']);
  });

  it('skips the reminder of a week once it is reviewed', async () => {
    const document = buildDocumentWithGoals([{ dates: [TODAY] }], BOTH_ON);
    const { actions, scheduler } = await launchWithReminders({ document, now: '2027-01-17T10:00' });
    await actions.saveReview(WEEK_INDEX);
    await advanceTime();

    const firstReviewId = getScheduledIds(scheduler).find((id) => id.startsWith('review-'));
    expect(scheduler.scheduled.get(firstReviewId).trigger.date).toBe('2027-01-24');
    expect(scheduler.scheduled.get('morning-2027-01-18').body).toBe('Plan your week');
  });
});

describe('as time passes', () => {
  it('extends the schedule on foreground without repeating a delivered reminder', async () => {
    const app = await launchWithReminders({ now: '2027-01-13T07:00' });
    app.scheduler.scheduled.delete('morning-2027-01-13');
    clearCalls(app);
    await app.resumeApp('2027-01-13T07:30');

    const scheduleCalls = app.scheduler.calls.filter(({ method }) => method === 'schedule');
    expect(scheduleCalls.map(({ id }) => id)).toEqual(['morning-2027-02-23', 'morning-2027-02-24']);
    expect(app.getDocument().reminders.scheduledIds).toEqual(getScheduledIds(app.scheduler));
  });

  it('extends the schedule at midnight', async () => {
    const { scheduler } = await launchWithReminders({ now: '2027-01-13T07:00' });
    await advanceTime(17 * 3_600_000);
    expect(scheduler.scheduled.has('morning-2027-02-24')).toBe(true);
  });

  it('only reads the permission on a foreground that changes nothing', async () => {
    const app = await launchWithReminders();
    clearCalls(app);
    await app.resumeApp('2027-01-13T12:00');
    expect(app.scheduler.calls).toEqual([{ method: 'getPermissionStatus' }]);
    expect(app.saveSpy).not.toHaveBeenCalled();
  });

  it('schedules everything again in local time after a change of zone', async () => {
    const app = await launchWithReminders({ document: buildDocument(MORNING_ON) });
    clearCalls(app);
    // 10:00 in Berlin is 04:00 in New York, where today's reminder is still ahead.
    app.services.clock.applyTimeZone.mockImplementation(async () => {
      jest.setSystemTime(new Date('2027-01-13T04:00'));
    });
    app.services.clock.setTimeZone('America/New_York');
    await app.resumeApp();

    const [nextReminder] = app.scheduler.scheduled.values();
    expect(nextReminder.trigger).toEqual({ date: TODAY, time: '07:30' });
    expect(app.scheduler.calls.filter(({ method }) => method === 'schedule')).toHaveLength(42);
  });
});
