import { Directory, File } from 'expo-file-system';

import { androidBackupDirectoryAccess as access } from '@/services/files/androidBackupDirectoryAccess';

const PROVIDER_URI = 'content://com.android.externalstorage.documents';
const DIRECTORY_URI = `${PROVIDER_URI}/tree/primary%3ABackups/document/primary%3ABackups/`;

const nativeDirectory = Object.getPrototypeOf(Directory.prototype);
const nativeFile = Object.getPrototypeOf(File.prototype);

/** Text by content URI. */
let files;
let existsSpy;

function getFileUri(name) {
  const documentId = encodeURIComponent(`primary:Backups/${name}`);
  return `${PROVIDER_URI}/tree/primary%3ABackups/document/${documentId}`;
}

// The library's in-memory module has no content URIs, so this models Android's storage provider.
beforeEach(() => {
  files = new Map();
  existsSpy = jest.spyOn(nativeDirectory, 'exists', 'get').mockReturnValue(true);
  jest
    .spyOn(nativeDirectory, 'listAsRecords')
    .mockImplementation(() => [...files.keys()].map((uri) => ({ uri, isDirectory: false })));
  jest.spyOn(nativeDirectory, 'createFile').mockImplementation((name) => {
    const uri = getFileUri(files.has(getFileUri(name)) ? name.replace('.', ' (1).') : name);
    files.set(uri, '');
    return { uri };
  });
  jest.spyOn(nativeFile, 'write').mockImplementation(function (text) {
    files.set(this.uri, text);
  });
  jest.spyOn(nativeFile, 'delete').mockImplementation(function () {
    files.delete(this.uri);
  });
});

afterEach(() => jest.restoreAllMocks());

describe('pickDirectory', () => {
  it.each([
    ['primary:Backups', 'Backups'],
    ['primary:Documents/Мои копии', 'Мои копии'],
    ['1A2B-3C4D:Backups', 'Backups'],
  ])('names the directory %s as %s', async (documentId, expectedName) => {
    const uri = `${PROVIDER_URI}/tree/${encodeURIComponent(documentId)}/`;
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(uri));
    expect(await access.pickDirectory()).toEqual({ uri, name: expectedName });
  });

  it.each([
    ['the root of a volume', `${PROVIDER_URI}/tree/primary%3A/`],
    ['a provider with opaque ids', 'content://cloud/tree/acc%3D1%3Bdoc%3D42/'],
  ])('gives no name for %s', async (_description, uri) => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(uri));
    expect(await access.pickDirectory()).toEqual({ uri, name: '' });
  });

  it('resolves null when the user cancels', async () => {
    const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);
    expect(await access.pickDirectory()).toBeNull();
  });

  it('rejects on any other error', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(new Error('No activity'));
    await expect(access.pickDirectory()).rejects.toThrow('No activity');
  });
});

describe('createFile', () => {
  it('writes a JSON file and resolves its name', async () => {
    expect(await access.createFile(DIRECTORY_URI, 'backup.json', '{}')).toBe('backup.json');
    expect(nativeDirectory.createFile).toHaveBeenCalledWith('backup.json', 'application/json');
    expect([...files]).toEqual([[getFileUri('backup.json'), '{}']]);
  });

  it("resolves the provider's name on a conflict and keeps the existing file", async () => {
    files.set(getFileUri('backup.json'), 'existing');

    expect(await access.createFile(DIRECTORY_URI, 'backup.json', '{}')).toBe('backup (1).json');
    expect(files.get(getFileUri('backup.json'))).toBe('existing');
  });

  it('leaves no file when the write fails', async () => {
    nativeFile.write.mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await expect(access.createFile(DIRECTORY_URI, 'backup.json', '{}')).rejects.toThrow('No space');
    expect(files.size).toBe(0);
  });
});

describe('deleteFile', () => {
  it('deletes only the file with exactly that name', async () => {
    const otherUris = ['my backup.json', 'backup (1).json', 'old:backup.json'].map(getFileUri);
    [...otherUris, getFileUri('backup.json')].forEach((uri) => files.set(uri, ''));

    await access.deleteFile(DIRECTORY_URI, 'backup.json');
    expect([...files.keys()]).toEqual(otherUris);
  });

  it('deletes a created file on a provider with opaque ids', async () => {
    nativeDirectory.createFile.mockReturnValue({ uri: 'content://cloud/tree/7/document/id%3D42' });
    const name = await access.createFile(DIRECTORY_URI, 'backup.json', '{}');

    await access.deleteFile(DIRECTORY_URI, name);
    expect(files.size).toBe(0);
  });

  it('ignores an absent file', async () => {
    await expect(access.deleteFile(DIRECTORY_URI, 'backup.json')).resolves.toBeUndefined();
  });

  it('rejects when the directory is gone', async () => {
    existsSpy.mockReturnValue(false);
    await expect(access.deleteFile(DIRECTORY_URI, 'backup.json')).rejects.toThrow('not available');
  });
});
