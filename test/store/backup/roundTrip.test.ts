import { awardMilestones } from '@/domain/milestones';
import { buildHistory } from '@/test/storage/storageFixtures';
import { exportText, importText, relaunchStore } from '@/test/store/backup/backupHelpers';
import { buildBackupText, EXPORTED_AT } from '@/test/support/backupFixtures';
import {
  buildContext,
  buildDates,
  buildDocument,
  buildDocumentWithActivity,
  buildDocumentWithGoals,
  buildRole,
  createId,
} from '@/test/support/builders';
import { advanceTime, launchStore } from '@/test/support/launchStore';

async function expectRoundTrip(document, now) {
  const app = await launchStore({ document, now });
  const expected = app.getDocument();
  const text = await exportText(app);
  await app.actions.eraseAllData();
  await importText(app, text);
  expect(await app.readDocument()).toEqual(expected);
}

describe('export, erase and import', () => {
  it('keep absent optional fields, an unearned milestone and a copy of a deleted goal', () => {
    const milestones = [{ key: 'goals_10', shown: false }];
    return expectRoundTrip(buildDocumentWithGoals([{ copiedFromId: createId() }], { milestones }));
  });

  it('keep non-Latin text, emoji and placeholders', () => {
    const goals = [{ title: '読書 📚' }, { title: '100% {{done}} %{x}' }];
    const roles = [buildRole({ name: 'Семья 👨‍👩‍👧‍👦' })];
    return expectRoundTrip(buildDocumentWithGoals(goals, { roles }));
  });

  it('keep a completion that westward travel put after today', () =>
    expectRoundTrip(buildDocumentWithActivity(buildDates('2027-01-16', 3)), '2027-01-17T15:00'));

  it('keep 260 weeks of 20 goals in a store that cannot read a value over 1 MB', () =>
    expectRoundTrip(buildHistory(260)));
});

describe('export', () => {
  it('shares a dated file and claims nothing', async () => {
    const app = await launchStore({ document: buildDocument() });
    await app.actions.shareExport();
    expect(app.services.backupFiles.sharedFiles).toMatchObject([
      { fileName: 'weekstone-backup-2027-01-13.json' },
    ]);
    expect(app.state.getState().toast).toBeNull();
  });

  it('includes a write that was still pending', async () => {
    const app = await launchStore({ document: buildDocument() });
    void app.actions.setTheme('dark');
    expect(JSON.parse(await exportText(app)).profile.theme).toBe('dark');
  });

  it('shows an error when the file cannot be shared', async () => {
    const app = await launchStore({ document: buildDocument() });
    app.services.backupFiles.shareFile.mockRejectedValueOnce(new Error('No space'));
    await app.actions.shareExport();
    expect(app.state.getState().toast.message).toContain('Couldn’t export');
  });

  it('writes nothing and shows nothing when the directory picker is cancelled', async () => {
    const app = await launchStore({ document: buildDocument() });
    app.services.backupDirectoryAccess.cancelNextPick();
    await app.actions.saveExportToDirectory();
    expect(app.services.backupDirectoryAccess.files.size).toBe(0);
    expect(app.state.getState().toast).toBeNull();
  });

  it('shows an error when the picked directory is not writable', async () => {
    const app = await launchStore({ document: buildDocument() });
    app.services.backupDirectoryAccess.setAvailable(false);
    await app.actions.saveExportToDirectory();
    expect(app.state.getState().toast.message).toContain('Couldn’t save to that folder');
  });
});

describe('import', () => {
  it('keeps the state of this device', async () => {
    const deviceState = { exportOfferedAt: EXPORTED_AT };
    const app = await launchStore({ document: buildDocument({ deviceState }) });
    await importText(app, buildBackupText(buildDocument()));
    expect((await app.readDocument()).deviceState).toEqual(deviceState);
  });

  it('awards satisfied milestones as already shown, in its one write', async () => {
    const app = await launchStore({ document: buildDocument() });
    const imported = buildDocumentWithGoals([{ targetCount: 1, dates: ['2027-01-12'] }]);
    await importText(app, buildBackupText(imported));
    expect(app.getDocument().milestones).toMatchObject([{ key: 'first_goal', shown: true }]);
    expect(app.saveSpy).toHaveBeenCalledTimes(1);
  });

  it('removes an Undo toast of the previous data', async () => {
    const app = await launchStore({ document: buildDocument() });
    app.actions.showToast({ message: 'Deleted', action: { label: 'Undo', onPress: () => {} } });
    await importText(app, buildBackupText(buildDocument()));
    expect(app.state.getState().toast).toBeNull();
  });
});

describe('erase', () => {
  it('opens a new user at the next launch', async () => {
    const document = awardMilestones(buildHistory(12), { shown: true }, buildContext());
    const app = await launchStore({ document });
    await importText(app, await exportText(app));
    await app.actions.eraseAllData();

    const { state, services } = await relaunchStore(app);
    expect(state.getState()).toMatchObject({ status: 'ready', document: { roles: [], goals: [] } });
    expect([...services.keyValueStore.values.keys()]).toEqual(['weekstone:document:v1']);
    expect(services.snapshotFiles.files.size).toBe(0);
  });

  it('cancels the scheduled reminders', async () => {
    const app = await launchStore({ document: buildDocument() });
    await app.actions.enableReminder('morning');
    await advanceTime();
    expect(app.services.reminderScheduler.scheduled.size).toBeGreaterThan(0);

    await app.actions.eraseAllData();
    await advanceTime();
    expect(app.services.reminderScheduler.scheduled.size).toBe(0);
  });

  it('deletes temporary files and no file in the backup directory', async () => {
    const app = await launchStore({ document: buildDocument() });
    await app.actions.chooseBackupDirectory();
    app.services.backupFiles.deleteTemporaryFiles.mockClear();

    await app.actions.eraseAllData();
    expect(app.services.backupFiles.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
    expect(app.services.backupDirectoryAccess.files.size).toBe(1);
  });
});
