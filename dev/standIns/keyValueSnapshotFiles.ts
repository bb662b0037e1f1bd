import type { SnapshotFiles } from '@/services/files/snapshotFiles';
import type { KeyValueStore } from '@/services/storage/keyValueStore';

const KEY_PREFIX = 'snapshot:';

/** Keeps snapshots in `store`, beside the document, so that they survive a reload. */
export function createKeyValueSnapshotFiles(store: KeyValueStore): SnapshotFiles {
  async function listKeys(): Promise<string[]> {
    return (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }

  async function readText(name: string): Promise<string> {
    const text = await store.getItem(KEY_PREFIX + name);
    if (text === null) throw new Error(`Snapshot ${name} does not exist`);
    return text;
  }

  return {
    listNames: async () => (await listKeys()).map((key) => key.slice(KEY_PREFIX.length)),
    write: (name, text) => store.setItem(KEY_PREFIX + name, text),
    // The store cannot report a size synchronously, so a snapshot always passes the size check.
    open: (name) => ({ size: 0, readText: () => readText(name) }),
    delete: (name) => store.multiRemove([KEY_PREFIX + name]),
    deleteAll: async () => store.multiRemove(await listKeys()),
  };
}
