import {
  importText,
  restoreSnapshot,
  resumeOn,
  runBackgroundWork,
} from '@/test/store/backup/backupHelpers';
import { buildBackupText } from '@/test/support/backupFixtures';
import { buildDates, buildDocument, buildRole } from '@/test/support/builders';
import { advanceTime, launchStore } from '@/test/support/launchStore';

function buildNamedDocument(name) {
  return buildDocument({ roles: [buildRole({ name })] });
}

function getRoleName(app) {
  return app.getDocument().roles[0].name;
}

async function listSnapshotDates(app) {
  return (await app.actions.listSnapshots()).map(({ createdAt }) => createdAt.slice(0, 10));
}

it('deletes temporary files at launch', async () => {
  const { services } = await launchStore();
  expect(services.backupFiles.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

describe('the daily snapshot', () => {
  it('is written after the launch, not during it', async () => {
    const app = await launchStore({ document: buildDocument() });
    expect(await listSnapshotDates(app)).toEqual([]);
    await runBackgroundWork();
    expect(await listSnapshotDates(app)).toEqual(['2027-01-13']);
  });

  it('is written once a day', async () => {
    const app = await launchStore({ document: buildDocument() });
    await runBackgroundWork();
    await resumeOn(app, '2027-01-13');
    expect(app.services.snapshotFiles.write).toHaveBeenCalledTimes(1);
  });

  it('waits until onboarding is finished', async () => {
    const app = await launchStore({
      document: buildDocument({ profile: { onboardingDone: false } }),
    });
    await runBackgroundWork();
    expect(await listSnapshotDates(app)).toEqual([]);

    await app.actions.finishOnboarding();
    await runBackgroundWork();
    expect(await listSnapshotDates(app)).toEqual(['2027-01-13']);
  });

  it('is kept for the last 7 days of use', async () => {
    const app = await launchStore({ document: buildDocument() });
    for (const date of buildDates('2027-01-13', 9)) await resumeOn(app, date);
    expect(await listSnapshotDates(app)).toEqual(buildDates('2027-01-15', 7).reverse());
  });

  it('is kept when it is older than the others, after the clock was set back', async () => {
    const app = await launchStore({ document: buildDocument() });
    for (const date of [...buildDates('2030-01-01', 7), '2027-01-13']) await resumeOn(app, date);
    expect(await listSnapshotDates(app)).toContain('2027-01-13');
  });

  it('is retried silently after a failure', async () => {
    const app = await launchStore({ document: buildDocument() });
    app.services.snapshotFiles.write.mockRejectedValueOnce(new Error('No space'));
    await runBackgroundWork();
    await resumeOn(app, '2027-01-13');
    expect(await listSnapshotDates(app)).toEqual(['2027-01-13']);
    expect(app.state.getState().toast).toBeNull();
  });

  it('is not written when it becomes due during an erase', async () => {
    const app = await launchStore({ document: buildDocument() });
    app.services.keyValueStore.setWriteDelay(5000);
    void app.actions.eraseAllData();
    await advanceTime(20_000);
    expect(await listSnapshotDates(app)).toEqual([]);
  });
});

describe('the snapshot before an import', () => {
  async function launchAndImport(names) {
    const app = await launchStore({ document: buildNamedDocument('Original') });
    await runBackgroundWork();
    for (const name of names) await importText(app, buildBackupText(buildNamedDocument(name)));
    return app;
  }

  async function restoreNewestSnapshot(app) {
    await restoreSnapshot(app, (await app.actions.listSnapshots())[0]);
  }

  it('undoes the import', async () => {
    const app = await launchAndImport(['Imported']);
    await restoreNewestSnapshot(app);
    expect(getRoleName(app)).toBe('Original');
  });

  it('undoes a restore', async () => {
    const app = await launchAndImport(['Imported']);
    await restoreNewestSnapshot(app);
    await restoreNewestSnapshot(app);
    expect(getRoleName(app)).toBe('Imported');
  });

  it('is kept for the last 3 imports, apart from the daily ones', async () => {
    const app = await launchAndImport(['A', 'B', 'C', 'D']);
    const kinds = (await app.actions.listSnapshots()).map(({ kind }) => kind);
    expect(kinds).toEqual(['import', 'import', 'import', 'daily']);
  });

  it('is skipped on a new install', async () => {
    const app = await launchStore();
    await importText(app, buildBackupText(buildDocument()));
    expect(await listSnapshotDates(app)).toEqual([]);
  });
});
