import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { BackupFiles, ReadableFile } from '@/services/files/backupFiles';
import {
  deleteCacheDirectory,
  ensureCacheDirectory,
  JSON_MIME_TYPE,
  toReadableFile,
} from '@/services/files/deviceFileSystem';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Where expo-document-picker puts its copies. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const PICKED_COPY_NAME = 'picked.tmp';

async function shareFile(fileName: string, text: string): Promise<void> {
  // The file outlives the call, because on Android the receiving app may read it later.
  const file = new File(ensureCacheDirectory(EXPORT_DIRECTORY_NAME), fileName);
  file.write(text);
  await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
}

/**
 * Some Android providers report size 0 for a file of any size. A copy is streamed to disk off the
 * UI thread and has a real size, so the size limit still applies before anything is in memory.
 */
async function copyToCache(file: File): Promise<File> {
  const copy = new File(ensureCacheDirectory(PICKER_DIRECTORY_NAME), PICKED_COPY_NAME);
  await file.copy(copy, { overwrite: true });
  return copy;
}

async function pickFile(): Promise<ReadableFile | null> {
  const { assets } = await getDocumentAsync({
    // Android often types JSON as application/octet-stream.
    type: '*/*',
    // Android would copy a file of any size on the UI thread, and its content URI is readable as is.
    copyToCacheDirectory: Platform.OS === 'ios',
  });
  const asset = assets?.[0];
  if (!asset) return null;
  // The size comes from the file, because `asset.size` can be null.
  const file = new File(asset.uri);
  return toReadableFile(file.size ? file : await copyToCache(file));
}

async function deleteTemporaryFiles(): Promise<void> {
  deleteCacheDirectory(EXPORT_DIRECTORY_NAME);
  deleteCacheDirectory(PICKER_DIRECTORY_NAME);
}

export function createDeviceBackupFiles(): BackupFiles {
  let isSheetOpen = false;

  /** The libraries throw on a second call while their sheet is open, so it counts as cancelled. */
  async function openSheet<Result>(open: () => Promise<Result>): Promise<Result | null> {
    if (isSheetOpen) return null;
    isSheetOpen = true;
    try {
      return await open();
    } finally {
      isSheetOpen = false;
    }
  }

  return {
    async shareFile(fileName, text) {
      await openSheet(() => shareFile(fileName, text));
    },
    pickFile: () => openSheet(pickFile),
    deleteTemporaryFiles,
  };
}
