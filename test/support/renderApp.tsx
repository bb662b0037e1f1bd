import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppProviders } from '@/providers/AppProviders';
import { createDocumentStorage } from '@/services/storage/chunkedDocumentStorage';
import { TODAY } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/fakeServices';

/** Longer than a sheet's close animation and shorter than a toast. */
const SETTLE_DURATION_MS = 300;

/** Advances the fake clock, running timers and the promises that follow them. */
export async function advanceTime(milliseconds = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function launchApp(services, url, onRender = () => {}) {
  const router = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        <AppProviders services={services}>{children}</AppProviders>
      </Profiler>
    ),
  });
  await advanceTime();

  return {
    services,
    getPathname: router.getPathname,
    /** Reads the document from storage, as the next launch would. */
    readDocument: () => createDocumentStorage(services.keyValueStore).load(),
    /** Kills the app and launches it again on the same device. */
    relaunch: (nextUrl = '/') => {
      router.unmount();
      const storage = createDocumentStorage(services.keyValueStore);
      return launchApp({ ...services, storage }, nextUrl);
    },
  };
}

/** Launches the whole app on fake services. Without `document` it is a fresh install. */
export async function renderApp({
  document,
  now = `${TODAY}T10:00`,
  url = '/',
  services = createFakeServices(),
  onRender,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  if (document) await createDocumentStorage(services.keyValueStore).save(document);
  return launchApp(services, url, onRender);
}

export async function press(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressButton(name) {
  return press(screen.getByRole('button', { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Sends the app to the background, sets the clock to the local time `now`, and resumes it. */
export async function resumeAt(services, now) {
  act(() => services.system.setForeground(false));
  jest.setSystemTime(new Date(now));
  act(() => services.system.setForeground(true));
  await advanceTime();
}
