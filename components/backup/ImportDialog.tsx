import { type ReactElement, useEffect, useState } from 'react';

import {
  ImportConfirmationDialog,
  type ImportSource,
} from '@/components/backup/ImportConfirmationDialog';
import { CheckingDialog } from '@/components/backup/ImportProgressDialogs';
import { InvalidBackupDialog } from '@/components/backup/InvalidBackupDialog';
import type { ParsedBackup } from '@/domain/backup/parseBackup';
import { useActions } from '@/hooks/useAppState';
import type { ReadableFile } from '@/services/files/backupFiles';

type ReadState = { percentage: number } | { backup: ParsedBackup } | { error: unknown };

interface ImportDialogProps {
  file: ReadableFile;
  source: ImportSource;
}

/** Validates `file` with visible progress, then asks to confirm or shows why it is invalid. */
export function ImportDialog({ file, source }: ImportDialogProps): ReactElement {
  const { readBackup } = useActions();
  const [readState, setReadState] = useState<ReadState>({ percentage: 0 });

  useEffect(() => {
    readBackup(file, (fraction) => setReadState({ percentage: Math.round(100 * fraction) })).then(
      (backup) => setReadState({ backup }),
      (error: unknown) => setReadState({ error }),
    );
  }, [file, readBackup]);

  if ('percentage' in readState) return <CheckingDialog percentage={readState.percentage} />;
  if ('error' in readState) return <InvalidBackupDialog error={readState.error} />;
  return <ImportConfirmationDialog backup={readState.backup} source={source} />;
}
