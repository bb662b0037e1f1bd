import { range } from 'es-toolkit/math';

import { buildHistory } from '@/test/storage/storageFixtures';
import { relaunchStore, runBackgroundWork } from '@/test/store/backup/backupHelpers';
import { createFakeServices } from '@/test/support/fakes/fakeServices';
import { launchStore } from '@/test/support/launchStore';

const oldDocument = buildHistory(10);
const importedDocument = buildHistory(11);

/** Makes each file operation a step of the key-value store, so that one fault covers both. */
function createSteppedServices() {
  const services = createFakeServices();
  const { keyValueStore, snapshotFiles, backupFiles } = services;
  const { listNames, write, delete: deleteFile, deleteAll } = snapshotFiles;
  for (const mock of [listNames, write, deleteFile, deleteAll, backupFiles.deleteTemporaryFiles]) {
    const runOperation = mock.getMockImplementation();
    mock.mockImplementation(async (...parameters) => {
      await keyValueStore.getAllKeys();
      return runOperation(...parameters);
    });
  }
  return services;
}

async function launchWithSnapshot() {
  const app = await launchStore({ document: oldDocument, services: createSteppedServices() });
  await runBackgroundWork();
  return app;
}

/** Runs `operation` once for each of its steps, with the fault injected at that step. */
async function* interruptEachStep(operation, faultMethod) {
  const reference = await launchWithSnapshot();
  const oldText = JSON.stringify(reference.getDocument());
  const initialStepCount = reference.services.keyValueStore.getStepCount();
  await operation(reference.actions);
  const stepCount = reference.services.keyValueStore.getStepCount() - initialStepCount;
  const newText = JSON.stringify(await reference.readDocument());
  reference.stop();
  expect(stepCount).toBeGreaterThan(10);

  for (const stepOffset of range(stepCount)) {
    const app = await launchWithSnapshot();
    app.services.keyValueStore[faultMethod](stepOffset);
    const [{ status }] = await Promise.allSettled([operation(app.actions)]);
    app.services.keyValueStore.clearFault();
    const nextApp = await relaunchStore(app);
    nextApp.stop();
    yield { app, nextApp, oldText, newText, isDone: status === 'fulfilled' };
  }
}

const importDocument = (actions) => actions.importDocument(importedDocument);
const eraseAllData = (actions) => actions.eraseAllData();

describe.each([
  ['an import', importDocument],
  ['an erase', eraseAllData],
])('%s', (_name, operation) => {
  it.each(['failAtStep', 'killAtStep'])(
    'leaves the whole new document if it resolved and the whole old one if not, with %s',
    async (faultMethod) => {
      for await (const run of interruptEachStep(operation, faultMethod)) {
        const expectedText = run.isDone ? run.newText : run.oldText;
        expect(JSON.stringify(run.nextApp.getDocument())).toBe(expectedText);
        expect(run.app.getDocument().goals).toEqual(run.nextApp.getDocument().goals);
      }
    },
  );
});

it('an import never replaces the data without a snapshot of it', async () => {
  for await (const { nextApp, oldText } of interruptEachStep(
    importDocument,
    'failAfterEffectAtStep',
  )) {
    const isReplaced = JSON.stringify(nextApp.getDocument()) !== oldText;
    const kinds = (await nextApp.actions.listSnapshots()).map(({ kind }) => kind);
    if (isReplaced) expect(kinds).toContain('import');
  }
});

it('an erase never removes the data and leaves a snapshot', async () => {
  for await (const { nextApp, isDone } of interruptEachStep(eraseAllData, 'killAtStep')) {
    if (isDone) expect(await nextApp.actions.listSnapshots()).toEqual([]);
  }
});
