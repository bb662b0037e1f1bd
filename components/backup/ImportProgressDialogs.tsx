import { noop } from 'es-toolkit/function/noop';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { DialogIcon } from '@/components/backup/DialogIcon';
import { Dialog } from '@/components/overlays/Dialog';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useCloseOverlay } from '@/hooks/useOverlay';
import { formatPercentage } from '@/i18n/formatters';
import { translate } from '@/i18n/translate';
import { useTheme } from '@/providers/ThemeProvider';

export function CheckingDialog({ percentage }: { percentage: number }): ReactElement {
  const { colors } = useTheme();
  const closeOverlay = useCloseOverlay();
  const title = translate('backup.import.checking');
  return (
    <Dialog
      title={title}
      illustration={<DialogIcon icon="import" accent="cyan" />}
      onDismiss={closeOverlay}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuenow={percentage}
        aria-valuemin={0}
        aria-valuemax={100}
        className="gap-2"
      >
        <ProgressBar percentage={percentage} color={colors.primary} height={8} />
        <Text variant="caption" color="muted" isNumeric className="text-center">
          {formatPercentage(percentage)}
        </Text>
      </View>
      <Button label={translate('common.cancel')} variant="ghost" onPress={closeOverlay} />
    </Dialog>
  );
}

/** Cannot be dismissed: the write is under way, and nothing may queue behind it. */
export function SavingDialog(): ReactElement {
  const { colors } = useTheme();
  const title = translate('backup.import.saving');
  return (
    <Dialog
      title={title}
      illustration={<DialogIcon icon="import" accent="cyan" />}
      onDismiss={noop}
    >
      {/* A native spinner keeps turning while serialization blocks the JavaScript thread. */}
      <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
    </Dialog>
  );
}
