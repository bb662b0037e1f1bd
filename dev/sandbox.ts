import { SCENARIOS } from '@/dev/sampleData/scenarios';
import { createKeyValueSnapshotFiles } from '@/dev/standIns/keyValueSnapshotFiles';
import { toLocalDate } from '@/domain/dates';
import type { Services } from '@/services/services';
import { createDocumentStorage } from '@/services/storage/chunkedDocumentStorage';
import type { KeyValueStore } from '@/services/storage/keyValueStore';

const KEY_PREFIX = 'sandbox/';
const SCENARIO_KEY = 'scenario';

export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

export interface Sandbox {
  /** Reads and writes the selected scenario's data, or the real data when none is selected. */
  services: Services;
  /** Replaces the sample data, or with null removes it. Takes effect at the next load. */
  selectScenario: (name: ScenarioName | null) => Promise<void>;
  failNextWrite: () => void;
}

function createPrefixedStore(store: KeyValueStore): KeyValueStore {
  return {
    getItem: (key) => store.getItem(KEY_PREFIX + key),
    setItem: (key, value) => store.setItem(KEY_PREFIX + key, value),
    multiRemove: (keys) => store.multiRemove(keys.map((key) => KEY_PREFIX + key)),
    getAllKeys: async () =>
      (await store.getAllKeys())
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length)),
  };
}

/** Keeps sample data under its own keys in `store`, apart from the real document and snapshots. */
export function createSandbox(realServices: Services, store: KeyValueStore): Sandbox {
  const sampleStore = createPrefixedStore(store);
  const sampleServices = {
    storage: createDocumentStorage(sampleStore),
    snapshotFiles: createKeyValueSnapshotFiles(sampleStore),
  };
  let active: typeof sampleServices = realServices;
  let pendingSelection = Promise.resolve();
  let shouldFailNextWrite = false;

  async function writeScenario(name: ScenarioName | null): Promise<void> {
    await sampleStore.multiRemove(await sampleStore.getAllKeys());
    if (name === null) return;
    const document = SCENARIOS[name](toLocalDate(realServices.clock.getNow()));
    await createDocumentStorage(sampleStore).save(document);
    await sampleStore.setItem(SCENARIO_KEY, name);
  }

  const services: Services = {
    ...realServices,
    storage: {
      async load() {
        await pendingSelection;
        active = (await sampleStore.getItem(SCENARIO_KEY)) === null ? realServices : sampleServices;
        return active.storage.load();
      },
      async save(document) {
        if (!shouldFailNextWrite) return active.storage.save(document);
        shouldFailNextWrite = false;
        throw new Error('Write failure injected by failNextWrite');
      },
      readRawText: () => active.storage.readRawText(),
    },
    snapshotFiles: {
      listNames: () => active.snapshotFiles.listNames(),
      write: (name, text) => active.snapshotFiles.write(name, text),
      open: (name) => active.snapshotFiles.open(name),
      delete: (name) => active.snapshotFiles.delete(name),
      deleteAll: () => active.snapshotFiles.deleteAll(),
    },
  };

  return {
    services,
    selectScenario(name) {
      pendingSelection = writeScenario(name);
      return pendingSelection;
    },
    failNextWrite() {
      shouldFailNextWrite = true;
    },
  };
}
