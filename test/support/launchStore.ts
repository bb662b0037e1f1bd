import { createDocumentStorage } from '@/services/storage/chunkedDocumentStorage';
import { createAppStore } from '@/store/appStore';
import { TODAY } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/fakeServices';

afterEach(() => jest.clearAllTimers());

/** Advances the fake clock and runs the background work that is due. */
export function advanceTime(milliseconds = 0) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

/** Starts the real store on fake services at the local time `now`, and waits until it is idle. */
export async function launchStore({
  document,
  now = `${TODAY}T10:00`,
  services = createFakeServices(),
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  if (document) await createDocumentStorage(services.keyValueStore).save(document);
  const saveSpy = jest.spyOn(services.storage, 'save');
  const { state, actions, start } = createAppStore(services);
  const stop = start();
  await advanceTime();

  return {
    state,
    actions,
    services,
    saveSpy,
    stop,
    scheduler: services.reminderScheduler,
    getDocument: () => state.getState().document,
    /** Reads the document from storage, as the next launch would. */
    readDocument: () => createDocumentStorage(services.keyValueStore).load(),
    /** Leaves the foreground, sets the clock to `resumeTime` if given, and returns to it. */
    async resumeApp(resumeTime) {
      services.system.setForeground(false);
      if (resumeTime) jest.setSystemTime(new Date(resumeTime));
      services.system.setForeground(true);
      await advanceTime();
    },
  };
}
