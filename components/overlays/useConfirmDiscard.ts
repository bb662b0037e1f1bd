import { useConfirm } from '@/components/overlays/useConfirm';
import { translate } from '@/i18n/translate';

/** Returns a function that asks whether to discard unsaved input, and resolves the answer. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: translate('common.discard.title'),
      message: translate('common.discard.message'),
      confirmLabel: translate('common.discard.confirm'),
      cancelLabel: translate('common.discard.cancel'),
      isDestructive: true,
    });
}
