import { ImportDialog } from '@/components/backup/ImportDialog';
import { InvalidBackupDialog } from '@/components/backup/InvalidBackupDialog';
import { useOpenOverlay } from '@/hooks/useOverlay';
import { useServices } from '@/providers/ServicesProvider';

/** Returns a function that opens the document picker and starts the import of the picked file. */
export function useImportBackup(): () => Promise<void> {
  const { backupFiles } = useServices();
  const openOverlay = useOpenOverlay();
  return () =>
    backupFiles.pickFile().then(
      (file) => {
        if (file) openOverlay(<ImportDialog file={file} source="file" />);
      },
      (error: unknown) => {
        openOverlay(<InvalidBackupDialog error={error} />);
      },
    );
}
