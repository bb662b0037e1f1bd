import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { buildDocument, buildDocumentWithGoals } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/fakeServices';
import { advanceTime, enterText, pressButton, renderApp, resumeAt } from '@/test/support/renderApp';

const MORNING_ID = 'morning-2027-01-13';
const REVIEW_ID = 'review-2027-01-11-on-2027-01-17';

async function tapReminder({ reminderScheduler }, id) {
  act(() => reminderScheduler.tap(id));
  await advanceTime();
}

async function openRoute(url) {
  act(() => router.navigate(url));
  await advanceTime();
}

function renderFromTap(id, options) {
  const services = createFakeServices();
  services.reminderScheduler.tap(id);
  return renderApp({ services, ...options });
}

it('opens Today from a morning reminder and closes the screens above the tabs', async () => {
  const { services, getPathname } = await renderApp({
    document: buildDocument(),
    url: '/settings',
  });
  await pressButton('Purpose');
  await tapReminder(services, MORNING_ID);

  expect(getPathname()).toBe('/');
  expect(router.canDismiss()).toBe(false);
});

it('opens the reminder’s week when it is tapped a day later', async () => {
  const document = buildDocumentWithGoals([{}], { reminders: { reviewOn: true } });
  const services = createFakeServices();
  services.reminderScheduler.setPermission('granted');
  const { getPathname } = await renderApp({ document, services });
  const [sundayReminderId] = services.reminderScheduler.scheduled.keys();

  await resumeAt(services, '2027-01-18T09:00');
  await tapReminder(services, sundayReminderId);
  expect(getPathname()).toBe('/review/2027-01-11');
});

it('opens the review from a cold start, above Today', async () => {
  const document = buildDocumentWithGoals([{}]);
  const { getPathname } = await renderFromTap(REVIEW_ID, { document, now: '2027-01-18T09:00' });
  expect(getPathname()).toBe('/review/2027-01-11');

  await pressButton('Close');
  expect(getPathname()).toBe('/');
});

it('ignores a tap before onboarding is done', async () => {
  const { getPathname } = await renderFromTap(REVIEW_ID);
  expect(getPathname()).toBe('/onboarding');
});

it('keeps a typed reflection when a morning reminder closes the review', async () => {
  const { services, getPathname, readDocument } = await renderApp({ document: buildDocument() });
  await openRoute('/review/2027-01-11');
  await pressButton('Continue');
  await enterText(/went well/i, 'Long walks');
  await tapReminder(services, MORNING_ID);

  expect(getPathname()).toBe('/');
  expect((await readDocument()).reviewDrafts[0].wentWell).toBe('Long walks');
});

it('keeps an open sheet and its typed text', async () => {
  const { services, getPathname } = await renderApp({ document: buildDocument(), url: '/plan' });
  await pressButton(/^Add goal/);
  await enterText('What will you do?', 'Call home');
  await tapReminder(services, MORNING_ID);

  expect(getPathname()).toBe('/');
  expect(screen.getByDisplayValue('Call home')).toBeOnTheScreen();
});

it('leaves a replay of onboarding open', async () => {
  const { services, getPathname } = await renderApp({ document: buildDocument() });
  await openRoute('/replay');
  await tapReminder(services, MORNING_ID);
  expect(getPathname()).toBe('/replay');
});
