import type {
  BackupDirectory,
  BackupDirectoryAccess,
} from '@/services/files/backupDirectoryAccess';

export interface InMemoryBackupDirectoryAccess extends BackupDirectoryAccess {
  /** The one directory that the picker offers. */
  directory: BackupDirectory;
  /** Text by file name. */
  files: Map<string, string>;
  cancelNextPick(): void;
  /** While false, every file operation rejects, as after a revoked permission. */
  setAvailable(isAvailable: boolean): void;
}

export function createInMemoryBackupDirectoryAccess(): InMemoryBackupDirectoryAccess {
  const directory = { uri: 'memory://Backups', name: 'Backups' };
  const files = new Map<string, string>();
  let isDirectoryAvailable = true;
  let isNextPickCancelled = false;

  function assertAvailable(directoryUri: string): void {
    if (!isDirectoryAvailable || directoryUri !== directory.uri) {
      throw new Error(`Directory ${directoryUri} is not available`);
    }
  }

  // Android resolves a name conflict with a number: "backup (1).json".
  function findUnusedName(fileName: string): string {
    let name = fileName;
    for (let copyNumber = 1; files.has(name); copyNumber += 1) {
      name = fileName.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
    }
    return name;
  }

  return {
    directory,
    files,
    cancelNextPick() {
      isNextPickCancelled = true;
    },
    setAvailable(isAvailable) {
      isDirectoryAvailable = isAvailable;
    },

    async pickDirectory() {
      const pickedDirectory = isNextPickCancelled ? null : directory;
      isNextPickCancelled = false;
      return pickedDirectory;
    },
    async createFile(directoryUri, fileName, text) {
      assertAvailable(directoryUri);
      const name = findUnusedName(fileName);
      files.set(name, text);
      return name;
    },
    async deleteFile(directoryUri, fileName) {
      assertAvailable(directoryUri);
      files.delete(fileName);
    },
  };
}
