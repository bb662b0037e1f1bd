import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { getHeading, renderReview, REVIEW_URL } from '@/test/screens/review/reviewHelpers';
import { advanceTime, enterText, press, pressButton } from '@/test/support/renderApp';

const LONGER_THAN_AUTOSAVE_MS = 1000;

async function renderTypedReflection() {
  const app = await renderReview({ stepIndex: 1 });
  await enterText('What went well', 'Slept well');
  return app;
}

function expectTypedReflection() {
  expect(screen.getByLabelText('What went well')).toHaveDisplayValue('Slept well');
}

async function readDrafts(app) {
  return (await app.readDocument()).reviewDrafts;
}

it('resumes on the same step with its text after closing', async () => {
  await renderTypedReflection();
  await pressButton('Close');
  await press(screen.getByTestId('today-review'));
  expectTypedReflection();
});

it('resumes with the text that was autosaved before a kill', async () => {
  const app = await renderTypedReflection();
  await advanceTime(LONGER_THAN_AUTOSAVE_MS);
  // A killed process runs no unmount effects, so the text has to be stored already.
  expect(await readDrafts(app)).toMatchObject([{ wentWell: 'Slept well' }]);
  await app.relaunch(REVIEW_URL);
  expectTypedReflection();
});

it('saves the text as soon as the app leaves the foreground', async () => {
  const app = await renderTypedReflection();
  act(() => app.services.system.setForeground(false));
  await advanceTime(0);
  expect(await readDrafts(app)).toMatchObject([{ wentWell: 'Slept well' }]);
});

it('writes no draft after the review is saved', async () => {
  const app = await renderTypedReflection();
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Save review');
  await advanceTime(LONGER_THAN_AUTOSAVE_MS);
  expect(await readDrafts(app)).toEqual([]);
  expect(screen.queryByText(/has been reviewed/)).toBeNull();
});

it('stays on the step with its text after a failed write', async () => {
  const app = await renderTypedReflection();
  app.services.keyValueStore.failNextWrite();
  await pressButton('Continue');
  expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t save/);
  expectTypedReflection();
});

it('asks before closing with text that could not be saved', async () => {
  const app = await renderTypedReflection();
  app.services.keyValueStore.failNextWrite();
  await pressButton('Close');
  await pressButton('Keep editing');
  expectTypedReflection();
});

it('keeps each week’s text in its own draft when the week parameter changes', async () => {
  const app = await renderTypedReflection();
  act(() => router.navigate('/review/2027-01-04'));
  await advanceTime();
  await pressButton('Continue');
  await enterText('What to change', 'Plan ahead');
  await pressButton('Close');

  expect(app.getPathname()).toBe('/');
  expect(await readDrafts(app)).toMatchObject([
    { weekStartDate: '2027-01-11', wentWell: 'Slept well', toChange: '' },
    { weekStartDate: '2027-01-04', wentWell: '', toChange: 'Plan ahead' },
  ]);
});

it('goes back one step, then closes, with Android’s back button', async () => {
  const app = await renderReview({ stepIndex: 1 });
  act(() => void app.services.system.pressBackButton());
  await advanceTime();
  expect(getHeading('Look back')).toBeOnTheScreen();

  act(() => void app.services.system.pressBackButton());
  await advanceTime();
  expect(app.getPathname()).toBe('/');
});
