import { difference } from 'es-toolkit/array/difference';
import { noop } from 'es-toolkit/function/noop';
import { sumBy } from 'es-toolkit/math/sumBy';
import { attempt } from 'es-toolkit/util/attempt';

import { type AppDocument, SCHEMA_VERSION } from '@/domain/schemas';
import type { DocumentStorage } from '@/services/storage/documentStorage';
import { parseDocument, serializeDocument } from '@/services/storage/documentText';
import type { KeyValueStore } from '@/services/storage/keyValueStore';

/** Holds the document's JSON or, for a large document, the manifest that lists its chunks. */
export const DOCUMENT_KEY = `weekstone:document:v${SCHEMA_VERSION}`;
const CHUNK_KEY_PREFIX = `${DOCUMENT_KEY}:chunk:`;
const MANIFEST_PREFIX = '{"chunks":';

/**
 * In UTF-16 units, so at most 750 KB in UTF-8. On Android a value over 2 MB (1 MB on some devices)
 * is written without an error and fails on the next read.
 */
const PLAIN_DOCUMENT_LENGTH_LIMIT = 250_000;

interface Chunk {
  key: string;
  text: string;
}

interface Manifest {
  chunks: { key: string; length: number }[];
}

function serializeManifest(chunks: Chunk[]): string {
  const manifest: Manifest = {
    chunks: chunks.map(({ key, text }) => ({ key, length: text.length })),
  };
  return JSON.stringify(manifest);
}

/** Returns null when `storedText` is a plain document. Throws on a truncated manifest. */
function parseManifest(storedText: string): Manifest | null {
  return storedText.startsWith(MANIFEST_PREFIX) ? (JSON.parse(storedText) as Manifest) : null;
}

// A counter could repeat a key of the stored manifest when that manifest failed to load.
function createChunkKey(): string {
  return `${CHUNK_KEY_PREFIX}${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

async function listChunkKeys(store: KeyValueStore): Promise<string[]> {
  const keys = await store.getAllKeys();
  return keys.filter((key) => key.startsWith(CHUNK_KEY_PREFIX));
}

function readChunks(store: KeyValueStore, manifest: Manifest): Promise<Chunk[]> {
  return Promise.all(
    manifest.chunks.map(async ({ key, length }) => {
      const text = await store.getItem(key);
      if (text === null) throw new Error(`Chunk ${key} is missing`);
      if (text.length !== length) {
        throw new Error(`Chunk ${key} has length ${text.length}, expected ${length}`);
      }
      return { key, text };
    }),
  );
}

async function writeChunks(store: KeyValueStore, chunks: Chunk[]): Promise<void> {
  try {
    for (const { key, text } of chunks) await store.setItem(key, text);
  } catch (error) {
    // On a full disk, the chunks written so far would make every smaller save fail too.
    await store.multiRemove(chunks.map(({ key }) => key)).catch(noop);
    throw error;
  }
}

async function removeOrphanChunks(store: KeyValueStore, committedChunks: Chunk[]): Promise<void> {
  const committedKeys = committedChunks.map(({ key }) => key);
  const orphanKeys = difference(await listChunkKeys(store), committedKeys);
  // AsyncStorage rejects an empty list of keys.
  if (orphanKeys.length > 0) await store.multiRemove(orphanKeys);
}

async function readRawText(store: KeyValueStore): Promise<string | null> {
  async function readAvailableTexts(keys: string[]): Promise<string[]> {
    const texts = await Promise.all(keys.map((key) => store.getItem(key).catch(() => null)));
    return texts.filter((text) => text !== null);
  }

  const [storedText = ''] = await readAvailableTexts([DOCUMENT_KEY]);
  const [, orderedKeys] = attempt(() => parseManifest(storedText)?.chunks.map(({ key }) => key));
  if (orderedKeys) return (await readAvailableTexts(orderedKeys)).join('') || null;

  // Without a readable manifest the order is unknown, but the chunks still hold the user's text.
  const chunkTexts = await readAvailableTexts(await listChunkKeys(store).catch(() => []));
  return [storedText, ...chunkTexts].join('\n') || null;
}

/**
 * Stores one document in `store`. A save never changes a stored chunk, and commits with a single
 * `setItem` of `DOCUMENT_KEY`, so an interruption leaves the whole old or the whole new document.
 */
export function createDocumentStorage(store: KeyValueStore): DocumentStorage {
  let committedChunks: Chunk[] = [];
  let hasLoadFailed = false;

  async function readDocument(): Promise<AppDocument | null> {
    const storedText = await store.getItem(DOCUMENT_KEY);
    if (storedText === null) {
      // On iOS, retrying a failed read resolves null, exactly as on a first launch.
      if (hasLoadFailed) throw new Error(`${DOCUMENT_KEY} is missing after a failed load`);
      return null;
    }
    const manifest = parseManifest(storedText);
    if (manifest === null) return parseDocument([storedText]);

    const chunks = await readChunks(store, manifest);
    const document = parseDocument(chunks.map(({ text }) => text));
    committedChunks = chunks;
    return document;
  }

  async function load(): Promise<AppDocument | null> {
    committedChunks = [];
    try {
      return await readDocument();
    } catch (error) {
      hasLoadFailed = true;
      throw error;
    }
  }

  function findOrCreateChunk(text: string): Chunk {
    return committedChunks.find((chunk) => chunk.text === text) ?? { key: createChunkKey(), text };
  }

  async function save(document: AppDocument): Promise<void> {
    const texts = serializeDocument(document);
    const isPlain = sumBy(texts, (text) => text.length) < PLAIN_DOCUMENT_LENGTH_LIMIT;
    const chunks = isPlain ? [] : texts.map(findOrCreateChunk);

    await writeChunks(store, difference(chunks, committedChunks));
    await store.setItem(DOCUMENT_KEY, isPlain ? texts.join('') : serializeManifest(chunks));
    committedChunks = chunks;

    // The document is already committed, and the next save retries the cleanup.
    await removeOrphanChunks(store, chunks).catch(noop);
  }

  return { load, save, readRawText: () => readRawText(store) };
}
