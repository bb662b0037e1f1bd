import { range } from 'es-toolkit/math';

import { createDocumentStorage, DOCUMENT_KEY } from '@/services/storage/chunkedDocumentStorage';
import {
  buildHistory,
  listChunkKeys,
  loadAfterRelaunch,
  storeDocument,
} from '@/test/storage/storageFixtures';
import { buildDocument } from '@/test/support/builders';

const chunkedDocument = buildHistory(12);
const editedDocument = {
  ...chunkedDocument,
  reviews: [],
  completions: chunkedDocument.completions.slice(0, -400),
  goals: [...chunkedDocument.goals, ...buildHistory(12, 0).goals],
};

describe.each([
  ['small to small', buildDocument(), buildDocument()],
  ['small to chunked', buildDocument(), chunkedDocument],
  ['chunked to chunked with shared chunks', chunkedDocument, editedDocument],
  ['chunked to chunked, as in an import', chunkedDocument, buildHistory(13)],
  ['chunked to small, as in an erase', chunkedDocument, buildDocument()],
])('saving %s', (_name, oldDocument, newDocument) => {
  const oldText = JSON.stringify(oldDocument);
  const newText = JSON.stringify(newDocument);

  async function countSaveSteps() {
    const { store, storage } = await storeDocument(oldDocument);
    const initialStepCount = store.getStepCount();
    await storage.save(newDocument);
    return store.getStepCount() - initialStepCount;
  }

  /** Runs the save once for each of its steps, with the fault injected at that step. */
  async function* interruptEachStep(faultMethod) {
    const stepCount = await countSaveSteps();
    expect(stepCount).toBeGreaterThanOrEqual(2);
    for (const stepOffset of range(stepCount)) {
      const { store, storage } = await storeDocument(oldDocument);
      store[faultMethod](stepOffset);
      const [{ status }] = await Promise.allSettled([storage.save(newDocument)]);
      store.clearFault();
      yield { store, storage, isSaved: status === 'fulfilled' };
    }
  }

  async function loadText(store) {
    return JSON.stringify(await loadAfterRelaunch(store));
  }

  it.each(['failAtStep', 'killAtStep'])(
    'loads the new document if the save resolved and the old one if not, with %s',
    async (faultMethod) => {
      for await (const { store, isSaved } of interruptEachStep(faultMethod)) {
        expect(await loadText(store)).toBe(isSaved ? newText : oldText);
      }
    },
  );

  it('loads a whole document when a step takes effect but reports a failure', async () => {
    for await (const { store } of interruptEachStep('failAfterEffectAtStep')) {
      expect([oldText, newText]).toContain(await loadText(store));
    }
  });

  it.each(['failAtStep', 'failAfterEffectAtStep'])(
    'saves correctly again in the same process after %s',
    async (faultMethod) => {
      for await (const { store, storage } of interruptEachStep(faultMethod)) {
        await storage.save(oldDocument);
        expect(await loadText(store)).toBe(oldText);
      }
    },
  );

  it('removes the orphan chunks of a kill with the first save after the relaunch', async () => {
    for await (const { store } of interruptEachStep('killAtStep')) {
      const storage = createDocumentStorage(store);
      await storage.save(await storage.load());

      const { chunks = [] } = JSON.parse(store.values.get(DOCUMENT_KEY));
      expect(listChunkKeys(store).sort()).toEqual(chunks.map(({ key }) => key).sort());
    }
  });
});
