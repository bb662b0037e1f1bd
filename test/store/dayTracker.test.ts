import { calculateDailyStreak } from '@/domain/streaks';
import {
  buildDates,
  buildDocument,
  buildDocumentWithActivity,
  buildDocumentWithGoals,
} from '@/test/support/builders';
import { advanceTime, launchStore } from '@/test/support/launchStore';

const HOUR_MS = 3_600_000;

describe('today', () => {
  it.each([
    ['an ordinary day', '2027-01-13', 24, '2027-01-14'],
    ['the spring clock change', '2027-03-28', 23, '2027-03-29'],
    ['the autumn clock change', '2027-10-31', 25, '2027-11-01'],
  ])('advances at the midnight that ends %s', async (_name, date, hourCount, nextDate) => {
    const { state } = await launchStore({ now: `${date}T00:00` });

    await advanceTime(hourCount * HOUR_MS - 1);
    expect(state.getState().today).toBe(date);
    await advanceTime(1);
    expect(state.getState().today).toBe(nextDate);
  });

  it('advances on a return to the foreground, and again at the next midnight', async () => {
    const { state, resumeApp } = await launchStore();
    await resumeApp('2027-01-15T23:00');
    expect(state.getState().today).toBe('2027-01-15');

    await advanceTime(HOUR_MS);
    expect(state.getState().today).toBe('2027-01-16');
  });

  it('stops advancing once the store is stopped', async () => {
    const { state, stop } = await launchStore();
    stop();
    await advanceTime(24 * HOUR_MS);
    expect(state.getState().today).toBe('2027-01-13');
  });
});

it('stores one completion for two taps in the repeated hour of the autumn clock change', async () => {
  const document = buildDocumentWithGoals([{ weekStartDate: '2027-10-25', dates: ['2027-10-30'] }]);
  const { actions, state, getDocument } = await launchStore({
    document,
    now: '2027-10-31T02:30+02:00',
  });
  const checkOffGoal = () =>
    actions.addCompletion({ goalId: document.goals[0].id, date: state.getState().today });

  await checkOffGoal();
  await advanceTime(HOUR_MS);
  await checkOffGoal();

  expect(getDocument().completions.map(({ date }) => date)).toEqual(['2027-10-30', '2027-10-31']);
  expect(calculateDailyStreak(getDocument(), state.getState().today).current).toBe(2);
});

it('moves today back after westward travel and keeps the later completion', async () => {
  const document = buildDocumentWithActivity(buildDates('2027-01-16', 3));
  const app = await launchStore({ document, now: '2027-01-18T08:00' });
  app.services.clock.setTimeZone('America/Los_Angeles');
  await app.resumeApp('2027-01-17T15:00');
  await app.actions.setTheme('dark');

  const { today } = app.state.getState();
  expect(today).toBe('2027-01-17');
  expect(calculateDailyStreak(app.getDocument(), today).current).toBe(2);
  expect((await app.readDocument()).completions).toEqual(document.completions);
});

it('reads the regional settings again on a return to the foreground', async () => {
  const { state, services, resumeApp } = await launchStore();
  services.system.setRegionalSettings({ uses24HourClock: false });
  await resumeApp();
  expect(state.getState().regionalSettings.uses24HourClock).toBe(false);
});

describe('a change of time zone', () => {
  it('is applied only after pending writes', async () => {
    const { actions, services, resumeApp } = await launchStore({ document: buildDocument() });
    services.keyValueStore.setWriteDelay(200);
    void actions.setTheme('dark');
    services.clock.setTimeZone('America/New_York');

    await resumeApp();
    expect(services.clock.applyTimeZone).not.toHaveBeenCalled();
    await advanceTime(200);
    expect(services.clock.applyTimeZone).toHaveBeenCalledTimes(1);
  });

  it('is applied once', async () => {
    const { services, resumeApp } = await launchStore();
    services.clock.setTimeZone('America/New_York');
    await resumeApp();
    await resumeApp();
    expect(services.clock.applyTimeZone).toHaveBeenCalledTimes(1);
  });

  it('is retried on the next return to the foreground after a failure', async () => {
    const { state, services, resumeApp } = await launchStore();
    services.clock.applyTimeZone.mockRejectedValueOnce(new Error('The reload failed'));
    services.clock.setTimeZone('America/New_York');

    await resumeApp();
    expect(state.getState().timeZone).toBe('Europe/Berlin');
    await resumeApp();
    expect(state.getState().timeZone).toBe('America/New_York');
  });
});
