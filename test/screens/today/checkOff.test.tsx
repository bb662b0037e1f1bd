import { fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildDates,
  buildDocumentWithActivity,
  buildDocumentWithGoals,
  buildRole,
  buildShownMilestones,
} from '@/test/support/builders';
import { advanceTime, press, pressButton, renderApp } from '@/test/support/renderApp';

const milestones = buildShownMilestones(['first_goal']);

async function renderGoal(goalOverrides = {}) {
  const document = buildDocumentWithGoals([goalOverrides], { milestones });
  return { ...(await renderApp({ document })), goal: document.goals[0] };
}

function getCheck(goal) {
  return screen.getByTestId(`goal-check-${goal.id}`);
}

function getRow(goal) {
  return within(screen.getByTestId(`goal-row-${goal.id}`));
}

async function longPress(goal) {
  fireGestureHandler(getByGestureTestId(`goal-undo-${goal.id}`));
  await advanceTime();
}

it('acceptance check 3: a tap counts once with a burst, and a long press undoes it', async () => {
  const { goal } = await renderGoal({ targetCount: 3 });

  await press(getCheck(goal));
  expect(getRow(goal).getByText('1/3')).toBeOnTheScreen();
  expect(screen.getByTestId('check-burst')).toBeOnTheScreen();

  await press(getCheck(goal));
  expect(getRow(goal).getByText('1/3')).toBeOnTheScreen();

  await longPress(goal);
  expect(getRow(goal).getByText('0/3')).toBeOnTheScreen();
});

it('acceptance check 4: a check-off after 3 active days shows a streak of 4', async () => {
  const document = buildDocumentWithActivity(buildDates('2027-01-10', 3), { milestones });
  await renderApp({ document });

  await press(getCheck(document.goals.at(-1)));

  expect(screen.getByTestId('today-streak')).toHaveTextContent('4');
});

it('keeps a completion after a relaunch, without replaying the burst', async () => {
  const { goal, relaunch } = await renderGoal();
  await press(getCheck(goal));

  await relaunch();

  expect(getCheck(goal)).toBeChecked();
  expect(screen.queryByTestId('check-burst')).toBeNull();
});

it('offers Undo when a checked goal is tapped again', async () => {
  const { goal } = await renderGoal({ dates: ['2027-01-13'] });

  await press(getCheck(goal));
  expect(screen.getByText('Already checked in today')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(getCheck(goal)).not.toBeChecked();
});

it('undoes through the screen-reader action', async () => {
  const { goal } = await renderGoal({ dates: ['2027-01-13'] });

  fireEvent(getCheck(goal), 'accessibilityAction', { nativeEvent: { actionName: 'undo' } });
  await advanceTime();

  expect(getCheck(goal)).not.toBeChecked();
});

it('plays the success haptic only on reaching the target', async () => {
  const { goal, services } = await renderGoal({ targetCount: 2, dates: ['2027-01-12'] });

  await press(getCheck(goal));

  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  expect(services.haptics.playImpact).not.toHaveBeenCalled();
});

it('shows an error and plays nothing when the write fails', async () => {
  const { goal, services } = await renderGoal();
  services.keyValueStore.failNextWrite();

  await press(getCheck(goal));

  expect(screen.getByText(/Couldn’t save that change/)).toBeOnTheScreen();
  expect(getCheck(goal)).not.toBeChecked();
  expect(screen.queryByTestId('check-burst')).toBeNull();
  expect(services.haptics.playImpact).not.toHaveBeenCalled();
});

it('omits the burst under reduce-motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  const { goal } = await renderGoal();

  await press(getCheck(goal));

  expect(getCheck(goal)).toBeChecked();
  expect(screen.queryByTestId('check-burst')).toBeNull();
});

it('stores one completion for two taps during a pending write', async () => {
  const { goal, services, readDocument } = await renderGoal();
  services.keyValueStore.setWriteDelay(200);

  fireEvent.press(getCheck(goal));
  fireEvent.press(getCheck(goal));
  await advanceTime(1000);

  expect((await readDocument()).completions).toHaveLength(1);
});

it('keeps the other taps and the row order when the second of three writes fails', async () => {
  const roles = ['A', 'B', 'C'].map((name, order) => buildRole({ name, order }));
  const document = buildDocumentWithGoals(
    roles.map((role) => ({ role, title: role.name })),
    { roles },
  );
  const { services } = await renderApp({ document });
  services.keyValueStore.setWriteDelay(200);
  const save = services.storage.save;
  jest
    .spyOn(services.storage, 'save')
    .mockImplementationOnce(save)
    .mockRejectedValueOnce(new Error('disk full'));

  document.goals.forEach((goal) => fireEvent.press(getCheck(goal)));
  await advanceTime(1000);

  const labels = screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['A, 1 of 3', 'B, 0 of 3', 'C, 1 of 3']);
  expect(screen.getAllByTestId('toast')).toHaveLength(1);
});

it('changes nothing when a scroll takes over a touch on the check button', async () => {
  const { goal, readDocument } = await renderGoal();
  const touch = { persist: jest.fn(), nativeEvent: {}, currentTarget: { measure: jest.fn() } };

  fireEvent(getCheck(goal), 'responderGrant', touch);
  fireEvent(getCheck(goal), 'responderTerminate', touch);
  await advanceTime(1000);

  expect((await readDocument()).completions).toEqual([]);
});
