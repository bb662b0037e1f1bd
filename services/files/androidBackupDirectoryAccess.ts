import { attempt } from 'es-toolkit/util/attempt';
import { Directory, File } from 'expo-file-system';

import type { BackupDirectoryAccess } from '@/services/files/backupDirectoryAccess';
import { JSON_MIME_TYPE } from '@/services/files/deviceFileSystem';

const DEVICE_STORAGE_URI = 'content://com.android.externalstorage.documents/';

/**
 * For a content URI, `name` is the last segment of the document id. That is the display name on
 * device storage, after a volume prefix at the top level ("primary:Backups"). Other providers use
 * an opaque id, which identifies the entry just as well.
 */
function getEntryName(entry: File | Directory): string {
  return entry.name.replace(/^(primary|home|[0-9A-F]{4}-[0-9A-F]{4}):/, '');
}

function openDirectory(directoryUri: string): Directory {
  const directory = new Directory(directoryUri);
  // A deleted directory, or one whose permission was revoked, would list as empty.
  if (!directory.exists) throw new Error(`Directory ${directoryUri} is not available`);
  return directory;
}

function isPickerCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PICKER_CANCELLED';
}

/** Uses the Storage Access Framework. The picker takes a permission that lasts across launches. */
export const androidBackupDirectoryAccess: BackupDirectoryAccess = {
  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      const hasDisplayName = directory.uri.startsWith(DEVICE_STORAGE_URI);
      return { uri: directory.uri, name: hasDisplayName ? getEntryName(directory) : '' };
    } catch (error) {
      if (isPickerCancellation(error)) return null;
      throw error;
    }
  },

  async createFile(directoryUri, fileName, text) {
    // The provider never overwrites: on a conflict it picks another name, such as "a (1).json".
    const file = openDirectory(directoryUri).createFile(fileName, JSON_MIME_TYPE);
    try {
      file.write(text);
    } catch (error) {
      // `File.write` is not atomic, and a truncated file would pass for a backup.
      attempt(() => file.delete());
      throw error;
    }
    return getEntryName(file);
  },

  async deleteFile(directoryUri, fileName) {
    // A child's content URI cannot be built from its name; only a listing provides it.
    const entries = openDirectory(directoryUri).list();
    entries.find((entry) => entry instanceof File && getEntryName(entry) === fileName)?.delete();
  },
};
