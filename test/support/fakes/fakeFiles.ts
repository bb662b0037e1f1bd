/** `content` is a string or bytes; undefined makes the file unreadable. */
function createReadableFile(content, size = Buffer.byteLength(content ?? '')) {
  return {
    size,
    readText: jest.fn(async () => {
      if (content === undefined) throw new Error('The file is unreadable');
      // Buffer keeps a byte order mark, which the device implementation drops.
      return Buffer.from(content)
        .toString()
        .replace(/^\uFEFF/, '');
    }),
  };
}

/** The picker is cancelled unless a file was set for it. The methods are Jest mock functions. */
export function createFakeBackupFiles() {
  const sharedFiles = [];
  let nextPickedFile = null;

  return {
    /** Every shared file as `{ fileName, text }`, oldest first. */
    sharedFiles,
    /** Sets the next pick's content, and returns the file. `size` overrides the real size. */
    setNextPickedFile(content, { size } = {}) {
      nextPickedFile = createReadableFile(content, size);
      return nextPickedFile;
    },
    setNextPickedFileUnreadable() {
      nextPickedFile = createReadableFile(undefined);
    },

    shareFile: jest.fn(async (fileName, text) => {
      sharedFiles.push({ fileName, text });
    }),
    pickFile: jest.fn(async () => {
      const file = nextPickedFile;
      nextPickedFile = null;
      return file;
    }),
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
}

/** The methods are Jest mock functions, so `write.mockRejectedValueOnce` injects a failure. */
export function createFakeSnapshotFiles() {
  const files = new Map();

  return {
    /** Text by file name. */
    files,

    listNames: jest.fn(async () => [...files.keys()]),
    write: jest.fn(async (name, text) => {
      files.set(name, text);
    }),
    open: jest.fn((name) => createReadableFile(files.get(name))),
    delete: jest.fn(async (name) => {
      files.delete(name);
    }),
    deleteAll: jest.fn(async () => files.clear()),
  };
}
