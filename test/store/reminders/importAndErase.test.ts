import { serializeBackup } from '@/domain/backup/backupFile';
import {
  clearCalls,
  getScheduledIds,
  getScheduledTimes,
  launchWithReminders,
} from '@/test/store/reminders/reminderFixtures';
import { buildDocumentWithGoals, buildRole } from '@/test/support/builders';
import { advanceTime } from '@/test/support/launchStore';

async function importBackupOf({ actions, services }, document) {
  const text = serializeBackup(document, '2027-01-13T08:00:00.000Z');
  const backup = { ...JSON.parse(text), reminders: document.reminders };
  const file = services.backupFiles.setNextPickedFile(JSON.stringify(backup));
  const parsing = actions.readBackup(file, () => {});
  await advanceTime(100);
  await actions.importDocument((await parsing).document);
  await advanceTime();
}

it('schedules only the imported time, counting the goals of active roles', async () => {
  const app = await launchWithReminders();
  const roles = [buildRole(), buildRole({ name: 'Learner', order: 1, archived: true })];
  const reminders = { morningOn: true, morningTime: '09:00', scheduledIds: ['foreign'] };
  await importBackupOf(
    app,
    buildDocumentWithGoals([{}, {}, { role: roles[1] }], { roles, reminders }),
  );

  const { scheduler } = app;
  expect(getScheduledTimes(scheduler)).toEqual(['09:00']);
  expect(scheduler.scheduled.get('morning-2027-01-14').body).toBe('Today: 2 goals to move forward');
  expect(app.getDocument().reminders.scheduledIds).toEqual(getScheduledIds(scheduler));
});

it('restores scheduledIds after an import that leaves the schedule unchanged', async () => {
  const app = await launchWithReminders();
  clearCalls(app);
  await importBackupOf(app, app.getDocument());

  expect(app.scheduler.calls).toEqual([]);
  expect((await app.readDocument()).reminders.scheduledIds).toHaveLength(54);
});

it('cancels everything after an erase, with no further write', async () => {
  const app = await launchWithReminders();
  clearCalls(app);
  await app.actions.eraseAllData();
  await advanceTime();

  expect(app.scheduler.scheduled.size).toBe(0);
  expect(app.saveSpy).toHaveBeenCalledTimes(1);
});

it('cancels everything when the erase happens during a sync', async () => {
  const app = await launchWithReminders();
  app.scheduler.setLatency(10);
  await app.actions.updateReminderSettings({ morningTime: '08:00' });
  await app.actions.eraseAllData();
  await advanceTime(2000);

  expect(app.scheduler.scheduled.size).toBe(0);
  expect((await app.readDocument()).reminders.scheduledIds).toEqual([]);
});
