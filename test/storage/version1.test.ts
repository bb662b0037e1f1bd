// The fixtures are what released versions have written. Never edit them to make a test pass.
import { documentSchema } from '@/domain/schemas';
import { loadAfterRelaunch } from '@/test/storage/storageFixtures';
import { buildBackupText, parseBackupText, readFixture } from '@/test/support/backupFixtures';
import { createFakeKeyValueStore } from '@/test/support/fakes/fakeKeyValueStore';

const BACKUP_TEXT = readFixture('version1/backup.json');

it('imports a version 1 backup without losing a field', async () => {
  const { document } = await parseBackupText(BACKUP_TEXT);
  expect(JSON.parse(buildBackupText(document))).toEqual(JSON.parse(BACKUP_TEXT));
});

describe.each(['storedPlain.json', 'storedChunks.json'])('the version 1 store in %s', (name) => {
  function loadFixture() {
    const store = createFakeKeyValueStore();
    const values = JSON.parse(readFixture(`version1/${name}`));
    Object.entries(values).forEach(([key, text]) => store.values.set(key, text));
    return loadAfterRelaunch(store);
  }

  it('loads the same data as the backup', async () => {
    expect(JSON.parse(buildBackupText(await loadFixture()))).toEqual(JSON.parse(BACKUP_TEXT));
  });

  it('passes the current schema unchanged, device state included', async () => {
    const document = await loadFixture();
    expect(documentSchema.parse(document)).toEqual(document);
  });
});
