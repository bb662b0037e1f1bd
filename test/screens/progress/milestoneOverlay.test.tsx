import { screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildDates,
  buildDocument,
  buildDocumentWithActivity,
  buildShownMilestones,
  TODAY,
} from '@/test/support/builders';
import { advanceTime, press, pressButton, renderApp } from '@/test/support/renderApp';

const OVERLAY_TIMEOUT_MS = 1000;

const queryOverlay = () => screen.queryByTestId('milestone-overlay');

async function expectOverlay(title) {
  await advanceTime(OVERLAY_TIMEOUT_MS);
  expect(within(screen.getByTestId('milestone-overlay')).getByText(title)).toBeOnTheScreen();
}

async function expectNoOverlay() {
  await advanceTime(OVERLAY_TIMEOUT_MS);
  expect(queryOverlay()).toBeNull();
}

async function checkSeventhDay() {
  const document = buildDocumentWithActivity(buildDates('2027-01-07', 6), {
    milestones: buildShownMilestones(['first_goal']),
  });
  const app = await renderApp({ document });
  await press(screen.getByTestId(`goal-check-${document.goals.at(-1).id}`));
  return app;
}

function renderPending(keys) {
  const earnedAt = `${TODAY}T08:00:00.000Z`;
  const milestones = keys.map((key) => ({ key, earnedAt, shown: false }));
  return renderApp({ document: buildDocument({ milestones }) });
}

it('acceptance check 9: the 7-day overlay appears once and is listed with today’s date', async () => {
  const app = await checkSeventhDay();
  await expectOverlay('7-day streak');

  await pressButton('Keep going');
  await expectNoOverlay();

  await app.relaunch('/progress');
  await expectNoOverlay();
  expect(screen.getByLabelText('7-day streak, earned on 13 Jan 2027')).toBeOnTheScreen();
});

it('waits for the burst, and appears on any screen after a kill in between', async () => {
  const app = await checkSeventhDay();
  expect(queryOverlay()).toBeNull();

  await app.relaunch('/plan');
  await expectOverlay('7-day streak');
});

it('celebrates with confetti, a haptic and an announcement', async () => {
  const { services } = await renderPending(['goals_10']);
  await expectOverlay('10 goals');

  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('10 goals');
});

it('appears without confetti under reduce-motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await renderPending(['goals_10']);
  await expectOverlay('10 goals');
  expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
});

it('shows several milestones in turn', async () => {
  await renderPending(['first_review', 'first_goal']);

  await expectOverlay('First goal');
  await pressButton('Keep going');
  await expectOverlay('First review');
  await pressButton('Keep going');
  await expectNoOverlay();
});

it('closes and moves on when the dismissal cannot be saved', async () => {
  const { services } = await renderPending(['first_goal', 'first_review']);
  await expectOverlay('First goal');

  services.keyValueStore.failNextWrite();
  await pressButton('Keep going');
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();

  await expectOverlay('First review');
  await pressButton('Keep going');
  await expectNoOverlay();
});

it('awards a backfill that joins two runs once, and keeps the milestone after an undo', async () => {
  const document = buildDocumentWithActivity(
    [...buildDates('2027-01-11', 3), ...buildDates('2027-01-15', 3)],
    { milestones: buildShownMilestones(['first_goal']) },
  );
  const [goal] = document.goals;
  await renderApp({ document, now: '2027-01-17T10:00' });
  const getStreak = (days) => within(screen.getByTestId('today-streak')).getByText(days);
  expect(getStreak('3')).toBeOnTheScreen();

  await press(screen.getByTestId('tab-week-plan'));
  await press(screen.getByTestId(`goal-day-${goal.id}-2027-01-14`));
  await expectOverlay('7-day streak');
  await pressButton('Keep going');
  await press(screen.getByTestId('tab-today'));
  expect(getStreak('7')).toBeOnTheScreen();

  fireGestureHandler(getByGestureTestId(`goal-undo-${goal.id}`));
  await expectNoOverlay();
  await press(screen.getByTestId('tab-progress'));
  expect(screen.getByTestId('daily-streak-current')).toHaveTextContent('6');
  expect(screen.getByLabelText('7-day streak, earned on 17 Jan 2027')).toBeOnTheScreen();
});
