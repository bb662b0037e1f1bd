import type { ReactElement } from 'react';

import { DevMenu } from '@/dev/DevMenu';
import { createSandbox, SCENARIO_NAMES } from '@/dev/sandbox';
import { createBrowserServices } from '@/dev/standIns/browserServices';
import { createIndexedDbKeyValueStore } from '@/dev/standIns/indexedDbKeyValueStore';
import { registerApp } from '@/registerApp';

export function startBrowserPreview(): void {
  const store = createIndexedDbKeyValueStore();
  const services = createBrowserServices(store);
  const sandbox = createSandbox(services, store);
  const scheduler = services.reminderScheduler;

  // A reload keeps the current data, sample or real. Any other visit follows `?scenario=`.
  if (navigation.activation?.navigationType !== 'reload') {
    const requestedName = new URLSearchParams(location.search).get('scenario');
    void sandbox.selectScenario(SCENARIO_NAMES.find((name) => name === requestedName) ?? null);
  }

  function tapReminder(kind: string): void {
    const id = [...scheduler.scheduled.keys()].find((candidate) => candidate.startsWith(kind));
    if (id) scheduler.tap(id);
  }

  const commands = {
    'Deny notifications': () => scheduler.setPermission('denied'),
    'Allow notifications': () => scheduler.setPermission('granted'),
    'Fire the morning reminder': () => tapReminder('morning'),
    'Fire the review reminder': () => tapReminder('review'),
  };

  // Under automation the menu stays out of screenshots, and tests reach its controls directly.
  Object.assign(window, {
    devControls: { scheduler, store, failNextWrite: sandbox.failNextWrite },
  });
  function BrowserDevMenu(): ReactElement | null {
    return navigator.webdriver ? null : <DevMenu sandbox={sandbox} commands={commands} />;
  }

  registerApp(sandbox.services, BrowserDevMenu);
}
