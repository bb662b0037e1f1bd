import type { Services } from '@/services/services';
import type { AppStateStore } from '@/store/appState';
import type { Writer } from '@/store/writer';

/** Reads the stored document into memory, or enters recovery. Never writes. */
export function loadDocument(
  state: AppStateStore,
  writer: Writer,
  { storage, snapshotFiles }: Services,
): Promise<void> {
  return writer.enqueue(async () => {
    try {
      const document = await storage.load();
      if (document) {
        state.setState({ status: 'ready', document });
        return;
      }
      // AsyncStorage also returns null for a database that it lost and for a retried failed read.
      const isDataMissing =
        state.getState().status === 'recovery' || (await snapshotFiles.listNames()).length > 0;
      state.setState({ status: isDataMissing ? 'recovery' : 'ready' });
    } catch {
      state.setState({ status: 'recovery' });
    }
  });
}
