import { noop } from 'es-toolkit/function/noop';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DialogIcon } from '@/components/backup/DialogIcon';
import { FailureNotice } from '@/components/backup/FailureNotice';
import { Dialog } from '@/components/overlays/Dialog';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { useActions } from '@/hooks/useAppState';
import { useCloseOverlay } from '@/hooks/useOverlay';
import { translate } from '@/i18n/translate';

export function EraseDialog(): ReactElement {
  const { eraseAllData } = useActions();
  const closeOverlay = useCloseOverlay();
  // On a small phone the field and its button fit above the keyboard only without the explanation.
  const isCompact = useKeyboardState((keyboard) => keyboard.isVisible);
  const [text, setText] = useState('');
  const [phase, setPhase] = useState<'confirming' | 'erasing' | 'failed'>('confirming');
  const isErasing = phase === 'erasing';
  // Some keyboards append a space to a completed word.
  const isConfirmed = text.trim() === translate('backup.erase.keyword');
  const fieldLabel = translate('backup.erase.field');

  function eraseData(): Promise<void> {
    setPhase('erasing');
    return eraseAllData().catch(() => setPhase('failed'));
  }

  return (
    <Dialog
      title={translate('backup.erase.confirmTitle')}
      message={isCompact ? undefined : translate('backup.erase.message')}
      illustration={!isCompact && <DialogIcon icon="delete" accent="red" />}
      onDismiss={isErasing ? noop : closeOverlay}
    >
      <View className="mb-2 gap-3">
        <Field label={fieldLabel}>
          <Input
            aria-label={fieldLabel}
            isOnSurface
            value={text}
            onChangeText={setText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Field>
        {phase === 'failed' && <FailureNotice message={translate('backup.erase.failed')} />}
      </View>
      <Button
        testID="dialog-confirm"
        label={translate('backup.erase.confirm')}
        variant="danger"
        disabled={!isConfirmed || isErasing}
        onPress={eraseData}
      />
      <Button
        label={translate('common.cancel')}
        variant="ghost"
        disabled={isErasing}
        onPress={closeOverlay}
      />
    </Dialog>
  );
}
