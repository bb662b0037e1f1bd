import { difference } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';

import { createDocumentStorage, DOCUMENT_KEY } from '@/services/storage/chunkedDocumentStorage';
import {
  buildHistory,
  listChunkKeys,
  loadAfterRelaunch,
  storeDocument,
} from '@/test/storage/storageFixtures';
import { buildCompletions, buildDocument, buildGoal, buildRole } from '@/test/support/builders';
import { ANDROID_DEFAULT_SIZE_CAP_BYTES } from '@/test/support/fakes/fakeKeyValueStore';

const smallDocument = buildDocument();
const chunkedDocument = buildHistory(12);

function buildDocumentWithText(text) {
  return { ...smallDocument, reviewDrafts: [{ wentWell: text }] };
}

function buildDocumentOfLength(length, character = 'a') {
  const emptyLength = JSON.stringify(buildDocumentWithText('')).length;
  return buildDocumentWithText(character.repeat(length - emptyLength));
}

describe('stored format', () => {
  it('is plain JSON under the versioned key below 250,000 UTF-16 units', async () => {
    const document = buildDocumentOfLength(249_999);
    const { store } = await storeDocument(document);
    expect([...store.values]).toEqual([['weekstone:document:v1', JSON.stringify(document)]]);
  });

  it('is a manifest of chunks that join to the JSON from 250,000 units', async () => {
    const document = buildDocumentOfLength(250_000);
    const { store } = await storeDocument(document);
    const { chunks } = JSON.parse(store.values.get(DOCUMENT_KEY));
    expect(chunks.map(({ key }) => store.values.get(key)).join('')).toBe(JSON.stringify(document));
  });

  it('puts completions last, whatever the key order in memory', async () => {
    const { store } = await storeDocument({ completions: [], ...smallDocument });
    expect(store.values.get(DOCUMENT_KEY)).toMatch(/,"completions":\[\]}$/);
  });
});

describe('text', () => {
  it.each([
    ['plain', smallDocument],
    ['chunked', chunkedDocument],
  ])('survives in a %s document', async (_name, baseDocument) => {
    const role = buildRole({ name: 'Семья 👨‍👩‍👧‍👦' });
    const titles = ['読書 📚', '100% {{done}} %{x}', '{"chunks":[]}', 'half \uD83D pair'];
    const goals = [...baseDocument.goals, ...titles.map((title) => buildGoal(role, { title }))];
    const document = { ...baseDocument, roles: [role], goals };

    const { store } = await storeDocument(document);
    expect(await loadAfterRelaunch(store)).toEqual(document);
  });

  it.each([0, 1])('keeps surrogate pairs whole at offset %i', async (offset) => {
    const document = buildDocumentWithText('a'.repeat(offset) + '📚'.repeat(150_000));
    const { store } = await storeDocument(document);
    expect(await loadAfterRelaunch(store)).toEqual(document);
  });

  it.each([0, 1])('starts no chunk with a byte order mark at offset %i', async (offset) => {
    const document = buildDocumentWithText('a'.repeat(offset) + '\uFEFFa'.repeat(150_000));
    const { store } = await storeDocument(document);
    expect([...store.values.values()].map((text) => text[0])).not.toContain('\uFEFF');
  });
});

describe("Android's limits", () => {
  const fiveYearDocument = buildHistory(260);

  it('reloads 260 weeks of 20 goals with 7 completions under a 1 MB read limit', async () => {
    const { store } = await storeDocument(fiveYearDocument);
    expect(JSON.stringify(await loadAfterRelaunch(store))).toBe(JSON.stringify(fiveYearDocument));
  });

  it('reloads the largest plain document of three-byte characters', async () => {
    const document = buildDocumentOfLength(249_999, '読');
    const { store } = await storeDocument(document);
    expect(await loadAfterRelaunch(store)).toEqual(document);
  });

  it('keeps the old document and frees the space when a save exceeds the size cap', async () => {
    const limits = { sizeCapBytes: ANDROID_DEFAULT_SIZE_CAP_BYTES };
    const { store, storage } = await storeDocument(chunkedDocument, limits);
    const expectedValues = new Map(store.values);

    await expect(storage.save(fiveYearDocument)).rejects.toThrow('disk is full');
    expect(store.values).toEqual(expectedValues);
  });
});

describe('bytes written at ten years', () => {
  const document = buildHistory(522, 4);
  const [completion] = buildCompletions(document.goals.at(-1), ['2027-01-03']);
  const checkOff = { completions: [...document.completions, completion] };
  // The earliest completion of the current week is the costliest one to remove.
  const undo = { completions: document.completions.toSpliced(-80, 1) };
  const reviewAndMilestone = {
    reviews: document.reviews.with(-1, { ...document.reviews.at(-1), completionPct: 100 }),
    milestones: [{ key: 'daily_streak_7', earnedAt: completion.createdAt, shown: false }],
  };

  async function countBytesWritten(store, storage, nextDocument) {
    const previousWriteCount = store.writes.length;
    await storage.save(nextDocument);
    return sumBy(store.writes.slice(previousWriteCount), (write) => write.byteCount);
  }

  it.each([
    ['a check-off', checkOff],
    ['an undo', undo],
    ['a check-off that updates a review and a milestone', { ...checkOff, ...reviewAndMilestone }],
    ['an undo that updates a review and a milestone', { ...undo, ...reviewAndMilestone }],
  ])('are under 500 KB for %s', async (_name, changes) => {
    const { store, storage } = await storeDocument(document);
    const byteCount = await countBytesWritten(store, storage, { ...document, ...changes });
    expect(byteCount).toBeLessThan(500_000);
  });

  it('are under 500 KB for the first check-off after a launch', async () => {
    const { store } = await storeDocument(document);
    const storage = createDocumentStorage(store);
    const nextDocument = { ...(await storage.load()), ...checkOff };
    expect(await countBytesWritten(store, storage, nextDocument)).toBeLessThan(500_000);
  });
});

describe('serialization', () => {
  it('is not repeated for a field whose reference is unchanged', async () => {
    const toJSON = jest.fn(() => 'goal');
    const document = buildDocument({ goals: [{ toJSON }] });
    const { storage } = await storeDocument(document);

    await storage.save({ ...document, completions: [] });
    expect(toJSON).toHaveBeenCalledTimes(1);
  });

  it('keeps fields apart that share one array', async () => {
    const emptyArray = [];
    const document = buildDocument({ goals: emptyArray, reviews: emptyArray });
    const { store } = await storeDocument(document);
    expect(await loadAfterRelaunch(store)).toEqual(document);
  });
});

describe('cleanup', () => {
  it('removes every chunk when the document becomes small, and no other key', async () => {
    const { store, storage } = await storeDocument(chunkedDocument);
    store.values.set('unrelated', 'value');

    await storage.save(smallDocument);
    expect([...store.values.keys()]).toEqual([DOCUMENT_KEY, 'unrelated']);
  });

  it('does not accumulate chunks over repeated saves', async () => {
    const { store, storage } = await storeDocument(chunkedDocument);
    const expectedKeyCount = store.values.size;

    for (const removedCount of range(1, 6)) {
      const completions = chunkedDocument.completions.slice(0, -removedCount);
      await storage.save({ ...chunkedDocument, completions });
    }
    expect(store.values.size).toBe(expectedKeyCount);
  });

  it('does not fail a committed save', async () => {
    const { store, storage } = await storeDocument(chunkedDocument);
    store.failAtStep(1);

    await storage.save(smallDocument);
    expect(listChunkKeys(store)).not.toEqual([]);
    expect(await loadAfterRelaunch(store)).toEqual(smallDocument);
  });
});

describe('a save after a failed load', () => {
  async function failLoadOnMissingChunk() {
    const { store, storage } = await storeDocument(chunkedDocument);
    const previousKeys = listChunkKeys(store);
    store.values.delete(previousKeys.at(-1));
    await expect(storage.load()).rejects.toThrow('is missing');
    return { store, storage, previousKeys };
  }

  it('reuses no key of the unreadable document', async () => {
    const { store, storage, previousKeys } = await failLoadOnMissingChunk();
    await storage.save(chunkedDocument);

    expect(difference(previousKeys, listChunkKeys(store))).toEqual(previousKeys);
    expect(await loadAfterRelaunch(store)).toEqual(chunkedDocument);
  });

  it('leaves the unreadable document untouched until it commits', async () => {
    const { store, storage } = await failLoadOnMissingChunk();
    const previousEntries = [...store.values];
    store.killAtStep(5);

    await expect(storage.save(chunkedDocument)).rejects.toThrow('Injected kill');
    expect([...store.values]).toEqual(expect.arrayContaining(previousEntries));
  });
});
