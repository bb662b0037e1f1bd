import type { BackupFiles, ReadableFile } from '@/services/files/backupFiles';

const downloadUrls: string[] = [];

async function downloadFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  downloadUrls.push(link.href);
  link.click();
}

async function readText(file: File): Promise<string> {
  return new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer());
}

function chooseFile(): Promise<ReadableFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // A detached input can be garbage collected while its chooser is open.
  document.body.append(input);

  return new Promise((resolve) => {
    function resolveChoice(): void {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { size: file.size, readText: () => readText(file) } : null);
    }
    input.addEventListener('change', resolveChoice);
    input.addEventListener('cancel', resolveChoice);
    input.click();
  });
}

export const browserBackupFiles: BackupFiles = {
  shareFile: downloadFile,
  pickFile: chooseFile,
  async deleteTemporaryFiles() {
    downloadUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
