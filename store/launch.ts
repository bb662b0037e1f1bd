import type { AppDocument } from '@/domain/schemas';
import { translate } from '@/i18n/translate';
import type { Services } from '@/services/services';
import { type AppState, type AppStateStore, showErrorToast } from '@/store/appState';
import type { Writer } from '@/store/writer';

/** Resolves the stored document, or the placeholder for a new user. Rejects when data is lost. */
async function readDocument(
  { status, document: placeholder }: AppState,
  { storage, snapshotFiles }: Services,
): Promise<AppDocument> {
  const document = await storage.load();
  if (document) return document;
  // AsyncStorage also returns null for a database that it lost and for a retried failed read.
  if (status === 'recovery' || (await snapshotFiles.listNames()).length > 0) {
    throw new Error('The stored document is missing, and this is not a first launch');
  }
  return placeholder;
}

/** Reads the stored document into memory, or enters recovery. Never writes. */
export function loadDocument(
  state: AppStateStore,
  writer: Writer,
  services: Services,
): Promise<void> {
  return writer.enqueue(async () => {
    const document = await readDocument(state.getState(), services).catch(() => null);
    if (document) {
      state.setState({ status: 'ready', document, toast: null });
    } else if (state.getState().status === 'recovery') {
      showErrorToast(state, translate('backup.recovery.retryFailed'));
    } else {
      state.setState({ status: 'recovery' });
    }
  });
}
