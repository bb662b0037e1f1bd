export interface ReadableFile {
  /** Size in bytes, known before reading. */
  size: number;
  /** Decodes the file as UTF-8 without a byte order mark. Rejects when unreadable or not UTF-8. */
  readText(): Promise<string>;
}

export interface BackupFiles {
  /** Opens the share sheet. Resolves the same way whether the user saves or cancels. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Opens the document picker. Resolves null when the user cancels. Can reject. */
  pickFile(): Promise<ReadableFile | null>;
  /** Deletes the copies that sharing and picking leave in the cache directory. */
  deleteTemporaryFiles(): Promise<void>;
}
