import { nativePicker, nativeSharing } from '@/test/services/nativeModules';

// jest-expo backs this library with its own in-memory native module.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createDeviceBackupFiles } from '@/services/files/deviceBackupFiles';
import { deviceSnapshotFiles } from '@/services/files/deviceSnapshotFiles';

const TEXT = '{"name":"Семья 👨‍👩‍👧‍👦"}';

let backupFiles;

function listCacheNames() {
  return Paths.cache.list().map((entry) => entry.name);
}

function setNextPickedFile(content) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy');
  file.create({ intermediates: true });
  file.write(content);
  nativePicker.getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: file.uri, name: 'backup', size: null, mimeType: 'application/octet-stream' }],
  });
  return file;
}

beforeEach(() => {
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
  backupFiles = createDeviceBackupFiles();
});

describe('shareFile', () => {
  it('shares a JSON file from the cache under the given name', async () => {
    await backupFiles.shareFile('backup.json', TEXT);

    const [uri, options] = nativeSharing.shareAsync.mock.lastCall;
    expect(uri).toBe(`${Paths.cache.uri}exports/backup.json`);
    expect(options.mimeType).toBe('application/json');
    expect(await new File(uri).text()).toBe(TEXT);
  });

  it('opens one sheet for two calls at once', async () => {
    await Promise.all([
      backupFiles.shareFile('backup.json', TEXT),
      backupFiles.shareFile('backup.json', TEXT),
    ]);
    expect(nativeSharing.shareAsync).toHaveBeenCalledTimes(1);
  });

  it('works again after a failure', async () => {
    nativeSharing.shareAsync.mockRejectedValueOnce(new Error('Failed to share'));
    await expect(backupFiles.shareFile('backup.json', TEXT)).rejects.toThrow('Failed to share');

    await backupFiles.shareFile('backup.json', TEXT);
    expect(nativeSharing.shareAsync).toHaveBeenCalledTimes(2);
  });
});

describe('pickFile', () => {
  it('offers every file type, and asks for a copy on iOS only', async () => {
    setNextPickedFile(TEXT);
    await backupFiles.pickFile();
    expect(nativePicker.getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ type: ['*/*'], copyToCacheDirectory: Platform.OS === 'ios' }),
    );
  });

  it('resolves null when the user cancels', async () => {
    nativePicker.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await backupFiles.pickFile()).toBeNull();
  });

  it('resolves null for a second call while the picker is open', async () => {
    setNextPickedFile(TEXT);
    const files = await Promise.all([backupFiles.pickFile(), backupFiles.pickFile()]);
    expect(files).toEqual([expect.anything(), null]);
  });

  it('reports the size in bytes when the picker gives none', async () => {
    setNextPickedFile('読書');
    expect((await backupFiles.pickFile()).size).toBe(6);
  });

  it('reads UTF-8 and drops a byte order mark', async () => {
    setNextPickedFile(`\uFEFF${TEXT}`);
    const file = await backupFiles.pickFile();
    expect(await file.readText()).toBe(TEXT);
  });

  it('measures a copy when the provider reports size 0', async () => {
    setNextPickedFile('読書');
    const nativeFile = Object.getPrototypeOf(File.prototype);
    const sizeSpy = jest.spyOn(nativeFile, 'size', 'get').mockReturnValueOnce(0);

    const file = await backupFiles.pickFile();
    sizeSpy.mockRestore();
    expect(file.size).toBe(6);
    expect(await file.readText()).toBe('読書');
  });

  it('refuses to read Latin-1 text rather than garble it', async () => {
    setNextPickedFile(Uint8Array.from(Buffer.from('Père', 'latin1')));
    const file = await backupFiles.pickFile();
    await expect(file.readText()).rejects.toThrow();
  });

  it('rejects when the picked file does not exist', async () => {
    setNextPickedFile(TEXT).delete();
    await expect(backupFiles.pickFile()).rejects.toThrow('does not exist');
  });

  it('gives a file whose read rejects when it is unreadable', async () => {
    const pickedFile = setNextPickedFile(TEXT);
    const file = await backupFiles.pickFile();
    pickedFile.delete();
    await expect(file.readText()).rejects.toThrow('does not exist');
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes shared and picked copies and keeps snapshots', async () => {
    setNextPickedFile(TEXT);
    await backupFiles.pickFile();
    await backupFiles.shareFile('backup.json', TEXT);
    await deviceSnapshotFiles.write('daily.json', TEXT);

    await backupFiles.deleteTemporaryFiles();
    expect(listCacheNames()).toEqual(['snapshots']);
  });

  it('resolves when there are none', async () => {
    await expect(backupFiles.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});

describe('snapshots', () => {
  it('are listed and read back', async () => {
    await deviceSnapshotFiles.write('daily.json', TEXT);

    expect(await deviceSnapshotFiles.listNames()).toEqual(['daily.json']);
    expect(await deviceSnapshotFiles.open('daily.json').readText()).toBe(TEXT);
  });

  it('are replaced by a write with the same name', async () => {
    await deviceSnapshotFiles.write('daily.json', 'old');
    await deviceSnapshotFiles.write('daily.json', 'new');
    expect(await deviceSnapshotFiles.open('daily.json').readText()).toBe('new');
  });

  it('are unchanged by an interrupted write', async () => {
    await deviceSnapshotFiles.write('daily.json', 'old');
    const writeSpy = jest.spyOn(File.prototype, 'write').mockImplementationOnce(function () {
      this.create();
      throw new Error('No space left on device');
    });

    await expect(deviceSnapshotFiles.write('daily.json', 'new')).rejects.toThrow('No space');
    writeSpy.mockRestore();
    expect(await deviceSnapshotFiles.listNames()).toEqual(['daily.json']);
    expect(await deviceSnapshotFiles.open('daily.json').readText()).toBe('old');
  });

  it('list as empty after the system purges the cache', async () => {
    await deviceSnapshotFiles.write('daily.json', TEXT);
    new Directory(Paths.cache, 'snapshots').delete();
    expect(await deviceSnapshotFiles.listNames()).toEqual([]);
  });

  it('are deleted by name, ignoring an absent one', async () => {
    await deviceSnapshotFiles.write('first.json', TEXT);
    await deviceSnapshotFiles.write('second.json', TEXT);

    await deviceSnapshotFiles.delete('first.json');
    await deviceSnapshotFiles.delete('absent.json');
    expect(await deviceSnapshotFiles.listNames()).toEqual(['second.json']);
  });

  it('are all deleted together', async () => {
    await deviceSnapshotFiles.write('daily.json', TEXT);
    await deviceSnapshotFiles.deleteAll();
    expect(listCacheNames()).toEqual([]);
  });
});
