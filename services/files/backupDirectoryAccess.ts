export interface BackupDirectory {
  uri: string;
  /** Empty when the provider has no name that a user would recognize. */
  name: string;
}

export interface BackupDirectoryAccess {
  /** Opens the directory picker. Resolves null when the user cancels. */
  pickDirectory(): Promise<BackupDirectory | null>;
  /** Writes a new file, never overwriting one, and resolves the name that the system gave it. */
  createFile(directoryUri: string, fileName: string, text: string): Promise<string>;
  /** Deletes the file with exactly this name. No-op when it is absent. */
  deleteFile(directoryUri: string, fileName: string): Promise<void>;
}
