import type { Services } from '@/services/services';
import type { AppStateStore } from '@/store/appState';
import type { Writer } from '@/store/writer';

/** The dependencies of every backup operation. */
export interface BackupContext {
  state: AppStateStore;
  writer: Writer;
  services: Services;
}
