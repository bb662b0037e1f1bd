import { randomUUID } from 'expo-crypto';
import { noop } from 'es-toolkit/function';
import { TextInput } from 'react-native';

import { browserBackupFiles } from '@/dev/standIns/browserBackupFiles';
import { browserClock, browserSystem } from '@/dev/standIns/browserSystem';
import { BrowserTimePicker } from '@/dev/standIns/BrowserTimePicker';
import { createIndexedDbKeyValueStore } from '@/dev/standIns/indexedDbKeyValueStore';
import { createInMemoryBackupDirectoryAccess } from '@/dev/standIns/inMemoryBackupDirectoryAccess';
import {
  createInMemoryReminderScheduler,
  type InMemoryReminderScheduler,
} from '@/dev/standIns/inMemoryReminderScheduler';
import { createKeyValueSnapshotFiles } from '@/dev/standIns/keyValueSnapshotFiles';
import type { Services } from '@/services/services';
import { createDocumentStorage } from '@/services/storage/chunkedDocumentStorage';
import type { KeyValueStore } from '@/services/storage/keyValueStore';

interface BrowserServices extends Services {
  reminderScheduler: InMemoryReminderScheduler;
}

/** Supplies two methods that BottomSheetTextInput calls and react-native-web lacks. */
function installSheetInputShims(): void {
  function getScrollableNode(this: HTMLElement): HTMLElement {
    return this;
  }
  Object.assign(HTMLInputElement.prototype, { getScrollableNode });
  Object.assign(HTMLTextAreaElement.prototype, { getScrollableNode });

  const { State } = TextInput;
  Object.assign(State, { currentlyFocusedInput: () => State.currentlyFocusedField() });
}

/** A browser scrolls a clipping view to reveal a focused element, which a phone never does. */
function preventClippedViewScrolling(): void {
  function resetScroll({ target }: Event): void {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
      Object.assign(target, { scrollTop: 0, scrollLeft: 0 });
    }
  }
  document.addEventListener('scroll', resetScroll, { capture: true });
}

/** The document and the snapshots both live in `store`, so wrapping it isolates them together. */
export function createBrowserServices(
  store: KeyValueStore = createIndexedDbKeyValueStore(),
): BrowserServices {
  installSheetInputShims();
  preventClippedViewScrolling();
  return {
    storage: createDocumentStorage(store),
    reminderScheduler: createInMemoryReminderScheduler(),
    backupFiles: browserBackupFiles,
    snapshotFiles: createKeyValueSnapshotFiles(store),
    backupDirectoryAccess: createInMemoryBackupDirectoryAccess(),
    clock: browserClock,
    haptics: { playImpact: noop, playSuccess: noop, playSelection: noop },
    system: browserSystem,
    TimePicker: BrowserTimePicker,
    createId: randomUUID,
  };
}
