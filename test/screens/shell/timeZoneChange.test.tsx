import { ONBOARDING_STEPS } from '@/domain/onboarding';
import { renderReview, SUNDAY_EVENING } from '@/test/screens/review/reviewHelpers';
import { buildDocument, TODAY } from '@/test/support/builders';
import { enterText, pressButton, renderApp, resumeAt } from '@/test/support/renderApp';

function resumeInNewTimeZone(services, now = `${TODAY}T18:00`) {
  services.clock.setTimeZone('America/New_York');
  return resumeAt(services, now);
}

async function openGoalSheet() {
  const app = await renderApp({ document: buildDocument(), url: '/plan' });
  await pressButton('Add goal for Self');
  return app;
}

it('reloads over a sheet without input', async () => {
  const { services } = await openGoalSheet();
  await resumeInNewTimeZone(services);
  expect(services.clock.applyTimeZone).toHaveBeenCalledTimes(1);
});

it('defers the reload until the input of a sheet is saved', async () => {
  const { services } = await openGoalSheet();
  await enterText('What will you do?', 'Swim');
  await resumeInNewTimeZone(services);
  expect(services.clock.applyTimeZone).not.toHaveBeenCalled();

  await pressButton('Add goal');
  expect(services.clock.applyTimeZone).toHaveBeenCalledTimes(1);
});

it('defers the reload until an overlong onboarding statement is corrected and saved', async () => {
  const profile = { onboardingDone: false, onboardingStep: ONBOARDING_STEPS.indexOf('statement') };
  const { services } = await renderApp({ document: buildDocument({ profile }) });
  await enterText('In your own words', 'a'.repeat(2001));
  await resumeInNewTimeZone(services);
  expect(services.clock.applyTimeZone).not.toHaveBeenCalled();

  await enterText('In your own words', 'Be kind.');
  await pressButton('Continue');
  expect(services.clock.applyTimeZone).toHaveBeenCalledTimes(1);
});

it('defers the reload while a reflection is unsaved after a failed write', async () => {
  const { services } = await renderReview({ stepIndex: 1 });
  await enterText('What went well', 'Calm mornings');
  services.keyValueStore.failNextWrite();
  await resumeInNewTimeZone(services, SUNDAY_EVENING);
  expect(services.clock.applyTimeZone).not.toHaveBeenCalled();

  await pressButton('Continue');
  expect(services.clock.applyTimeZone).toHaveBeenCalledTimes(1);
});
