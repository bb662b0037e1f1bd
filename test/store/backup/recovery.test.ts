import { DOCUMENT_KEY } from '@/services/storage/chunkedDocumentStorage';
import {
  exportText,
  relaunchStore,
  restoreSnapshot,
  resumeOn,
  runBackgroundWork,
} from '@/test/store/backup/backupHelpers';
import { buildDocumentWithGoals } from '@/test/support/builders';
import { launchStore } from '@/test/support/launchStore';

const document = buildDocumentWithGoals([{ title: 'Walk' }]);

const FAULTS = {
  'is cut short': ({ values }) => values.set(DOCUMENT_KEY, values.get(DOCUMENT_KEY).slice(0, 200)),
  'cannot be read': (store) => store.failNextRead(),
  'is missing': ({ values }) => values.clear(),
};

/** Uses the app for a day, damages the store, and launches again. */
async function launchWithFault(name) {
  const app = await launchStore({ document });
  await runBackgroundWork();
  FAULTS[name](app.services.keyValueStore);
  return relaunchStore(app);
}

function getStatus(app) {
  return app.state.getState().status;
}

describe.each(Object.keys(FAULTS))('when the stored document %s', (name) => {
  it('the app enters recovery and writes nothing', async () => {
    const app = await launchWithFault(name);
    app.services.snapshotFiles.write.mockClear();
    await app.actions.setTheme('dark');
    await resumeOn(app, '2027-01-14');

    expect(getStatus(app)).toBe('recovery');
    expect(app.saveSpy).not.toHaveBeenCalled();
    expect(app.services.snapshotFiles.write).not.toHaveBeenCalled();
  });

  it('a snapshot restores the data', async () => {
    const app = await launchWithFault(name);
    await restoreSnapshot(app, (await app.actions.listSnapshots())[0]);
    expect((await relaunchStore(app)).getDocument()).toEqual(document);
  });
});

it('opens the data when a retry succeeds', async () => {
  const app = await launchWithFault('cannot be read');
  await app.actions.loadDocument();
  expect(app.state.getState()).toMatchObject({ status: 'ready', document });
});

it('stays in recovery when a retry finds neither a document nor a snapshot', async () => {
  const app = await launchWithFault('is missing');
  app.services.snapshotFiles.files.clear();
  await app.actions.loadDocument();
  expect(getStatus(app)).toBe('recovery');
});

it('stays in recovery when the erase fails', async () => {
  const app = await launchWithFault('is cut short');
  app.services.keyValueStore.failNextWrite();
  await expect(app.actions.eraseAllData()).rejects.toThrow('Injected failure');
  expect(getStatus(app)).toBe('recovery');
});

it('exports the unreadable text as it is stored', async () => {
  const app = await launchWithFault('is cut short');
  expect(await exportText(app)).toBe(app.services.keyValueStore.values.get(DOCUMENT_KEY));
});

it('says so when there is no text to export', async () => {
  const app = await launchWithFault('is missing');
  await app.actions.shareExport();
  expect(app.services.backupFiles.sharedFiles).toEqual([]);
  expect(app.state.getState().toast.message).toContain('nothing to save');
});
