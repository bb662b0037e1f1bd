import { randomUUID } from 'node:crypto';

import { createInMemoryBackupDirectoryAccess } from '@/dev/standIns/inMemoryBackupDirectoryAccess';
import { createInMemoryReminderScheduler } from '@/dev/standIns/inMemoryReminderScheduler';
import { createDocumentStorage } from '@/services/storage/chunkedDocumentStorage';
import { createFakeBackupFiles, createFakeSnapshotFiles } from '@/test/support/fakes/fakeFiles';
import { createFakeKeyValueStore } from '@/test/support/fakes/fakeKeyValueStore';
import { createFakeClock, createFakeSystem } from '@/test/support/fakes/fakeSystem';
import { FakeTimePicker } from '@/test/support/fakes/FakeTimePicker';

/**
 * Returns `Services` whose members also expose their test controls, plus the `keyValueStore` under
 * the real `storage`. To simulate a relaunch, pass the previous `keyValueStore` and `snapshotFiles`.
 */
export function createFakeServices({
  keyValueStore = createFakeKeyValueStore(),
  ...overrides
} = {}) {
  return {
    keyValueStore,
    storage: createDocumentStorage(keyValueStore),
    reminderScheduler: createInMemoryReminderScheduler(),
    backupFiles: createFakeBackupFiles(),
    snapshotFiles: createFakeSnapshotFiles(),
    backupDirectoryAccess: createInMemoryBackupDirectoryAccess(),
    clock: createFakeClock(),
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn(), playSelection: jest.fn() },
    system: createFakeSystem(),
    TimePicker: FakeTimePicker,
    createId: () => randomUUID(),
    ...overrides,
  };
}
