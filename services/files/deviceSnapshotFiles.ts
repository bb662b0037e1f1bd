import { File } from 'expo-file-system';

import {
  deleteCacheDirectory,
  deleteIfExists,
  ensureCacheDirectory,
  toReadableFile,
} from '@/services/files/deviceFileSystem';
import type { SnapshotFiles } from '@/services/files/snapshotFiles';

const DIRECTORY_NAME = 'snapshots';
const PARTIAL_FILE_NAME = 'partial.tmp';

function getFile(name: string): File {
  return new File(ensureCacheDirectory(DIRECTORY_NAME), name);
}

export const deviceSnapshotFiles: SnapshotFiles = {
  async listNames() {
    const entries = ensureCacheDirectory(DIRECTORY_NAME).list();
    return entries.map((entry) => entry.name).filter((name) => name !== PARTIAL_FILE_NAME);
  },
  // `File.write` is not atomic, so the file gets its name only when it is complete. Both steps are
  // synchronous, so two writes cannot interleave on the partial file.
  async write(name, text) {
    const partialFile = getFile(PARTIAL_FILE_NAME);
    partialFile.write(text);
    partialFile.moveSync(getFile(name), { overwrite: true });
  },
  open: (name) => toReadableFile(getFile(name)),
  delete: async (name) => deleteIfExists(getFile(name)),
  deleteAll: async () => deleteCacheDirectory(DIRECTORY_NAME),
};
