import { DOCUMENT_KEY } from '@/services/storage/chunkedDocumentStorage';
import {
  buildHistory,
  listChunkKeys,
  loadAfterRelaunch,
  storeDocument,
} from '@/test/storage/storageFixtures';
import { buildDocument } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/fakeServices';

const smallDocument = buildDocument();
const chunkedDocument = buildHistory(12);

function serializeWith(changes) {
  return JSON.stringify({ ...smallDocument, ...changes });
}

describe('load', () => {
  it('resolves null on a first launch', async () => {
    expect(await createFakeServices().storage.load()).toBeNull();
  });

  it.each([
    ['truncated JSON', serializeWith({}).slice(0, -20), /JSON/],
    ['an empty value', '', /JSON/],
    ['a truncated manifest', '{"chunks":[{"key":"a', /JSON/],
    ['a JSON null', 'null', /not an object/],
    ['a newer version', serializeWith({ schemaVersion: 2 }), /schemaVersion is 2, expected 1/],
    ['a missing field', serializeWith({ goals: undefined }), /goals is not an array/],
    ['a mistyped field', serializeWith({ profile: [] }), /profile is not an object/],
  ])('rejects %s and leaves the stored value untouched', async (_name, storedText, message) => {
    const { storage, keyValueStore } = createFakeServices();
    keyValueStore.values.set(DOCUMENT_KEY, storedText);

    await expect(storage.load()).rejects.toThrow(message);
    expect([...keyValueStore.values]).toEqual([[DOCUMENT_KEY, storedText]]);
  });

  it('does not validate individual records', async () => {
    const { store } = await storeDocument(buildDocument({ goals: [{ title: 7 }] }));
    expect((await loadAfterRelaunch(store)).goals).toEqual([{ title: 7 }]);
  });

  it('succeeds on a retry after the read throws once', async () => {
    const { store, storage } = await storeDocument(smallDocument);
    store.failNextRead();

    await expect(storage.load()).rejects.toThrow('Injected failure');
    expect(await storage.load()).toEqual(smallDocument);
  });

  it('does not take null after a failed read for a first launch', async () => {
    const { storage, keyValueStore } = createFakeServices();
    keyValueStore.failNextRead();

    await expect(storage.load()).rejects.toThrow('Injected failure');
    await expect(storage.load()).rejects.toThrow('missing after a failed load');
  });

  it('rejects when a chunk is missing', async () => {
    const { store } = await storeDocument(chunkedDocument);
    store.values.delete(listChunkKeys(store)[4]);
    await expect(loadAfterRelaunch(store)).rejects.toThrow('is missing');
  });

  it('rejects when a chunk has the wrong length, even if the JSON still parses', async () => {
    const { store } = await storeDocument(chunkedDocument);
    const [key, text] = [...store.values].find(([, value]) => value.includes('Walk'));
    store.values.set(key, text.replace('Walk', 'Wal'));
    await expect(loadAfterRelaunch(store)).rejects.toThrow(/has length \d+, expected \d+/);
  });

  it('leaves orphan chunks in place', async () => {
    const { store } = await storeDocument(chunkedDocument);
    store.values.set(`${DOCUMENT_KEY}:chunk:orphan`, 'orphan');
    const expectedValues = new Map(store.values);

    await loadAfterRelaunch(store);
    expect(store.values).toEqual(expectedValues);
  });
});

describe('readRawText', () => {
  it('resolves null when nothing is stored', async () => {
    expect(await createFakeServices().storage.readRawText()).toBeNull();
  });

  it('resolves null when the only value is unreadable', async () => {
    const { store, storage } = await storeDocument(smallDocument);
    store.failNextRead();
    expect(await storage.readRawText()).toBeNull();
  });

  it('returns a truncated document unchanged', async () => {
    const { storage, keyValueStore } = createFakeServices();
    keyValueStore.values.set(DOCUMENT_KEY, '{"schemaVersion":1,"prof');
    expect(await storage.readRawText()).toBe('{"schemaVersion":1,"prof');
  });

  it('joins the remaining chunks in order when one is missing', async () => {
    const { store, storage } = await storeDocument(chunkedDocument);
    const [key, text] = [...store.values].find(([, value]) => value.startsWith(',"roles":'));
    store.values.delete(key);
    expect(await storage.readRawText()).toBe(JSON.stringify(chunkedDocument).replace(text, ''));
  });

  it('includes the chunks when the manifest is truncated', async () => {
    const { store, storage } = await storeDocument(chunkedDocument);
    store.values.set(DOCUMENT_KEY, '{"chunks":[');
    expect(await storage.readRawText()).toContain(JSON.stringify(chunkedDocument.reviews));
  });
});
