import type { ReadableFile } from '@/services/files/backupFiles';

/** Named files in the app's cache directory, which neither system uploads. */
export interface SnapshotFiles {
  listNames(): Promise<string[]>;
  /** Creates or replaces the file. An interrupted write never leaves a partial file listed. */
  write(name: string, text: string): Promise<void>;
  open(name: string): ReadableFile;
  delete(name: string): Promise<void>;
  deleteAll(): Promise<void>;
}
