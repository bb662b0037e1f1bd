import { Directory, type File, Paths } from 'expo-file-system';

import type { ReadableFile } from '@/services/files/backupFiles';

export const JSON_MIME_TYPE = 'application/json';

/** Returns the named directory in the cache, creating it: the system may purge it at any time. */
export function ensureCacheDirectory(name: string): Directory {
  const directory = new Directory(Paths.cache, name);
  directory.create({ idempotent: true });
  return directory;
}

/** The library throws when asked to delete a path that does not exist. */
export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function deleteCacheDirectory(name: string): void {
  deleteIfExists(new Directory(Paths.cache, name));
}

export function toReadableFile(file: File): ReadableFile {
  return {
    // The native size of a missing file is null, despite its declared type.
    size: file.size ?? 0,
    // On Android, `file.text()` keeps a byte order mark and garbles other encodings silently.
    readText: async () => new TextDecoder('utf-8', { fatal: true }).decode(await file.bytes()),
  };
}
