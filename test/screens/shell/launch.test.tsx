import { screen } from 'expo-router/testing-library';

import { buildDocument, buildDocumentWithGoals } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/fakeServices';
import { pressButton, renderApp } from '@/test/support/renderApp';

it('keeps the splash screen until the document has loaded', async () => {
  const services = createFakeServices();
  services.storage.load = () => new Promise(() => {});

  await renderApp({ services });

  expect(services.system.hideSplashScreen).not.toHaveBeenCalled();
  expect(screen.queryByRole('button')).toBeNull();
});

it('hides the splash screen once Today is rendered', async () => {
  const { services } = await renderApp({ document: buildDocument() });

  expect(services.system.hideSplashScreen).toHaveBeenCalled();
});

it('leads from an unknown route to Today', async () => {
  const { getPathname } = await renderApp({ document: buildDocument(), url: '/unknown' });

  await pressButton('Go to Today');

  expect(getPathname()).toBe('/');
});

it('shows the error screen after a render error', async () => {
  // React logs every error that a boundary catches.
  console.error = jest.fn();
  const document = buildDocumentWithGoals([{ title: { isInvalidChild: true } }]);

  await renderApp({ document });

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
