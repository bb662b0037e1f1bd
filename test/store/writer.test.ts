import { calculateDailyStreak } from '@/domain/streaks';
import { createDocumentStorage } from '@/services/storage/chunkedDocumentStorage';
import {
  buildDates,
  buildDocument,
  buildDocumentWithActivity,
  buildDocumentWithGoals,
  TODAY,
} from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/fakeServices';
import { advanceTime, launchStore } from '@/test/support/launchStore';

const WRITE_DELAY_MS = 200;
const WRITE_FAILED = { message: 'Couldn’t save that change. Please try again.', isError: true };

async function launchWithSlowWrites(document) {
  const app = await launchStore({ document });
  app.services.keyValueStore.setWriteDelay(WRITE_DELAY_MS);
  return app;
}

function checkOffGoal({ actions }, goal) {
  return actions.addCompletion({ goalId: goal.id, date: TODAY });
}

it('commits to memory only after the save', async () => {
  const { actions, getDocument } = await launchWithSlowWrites(buildDocument());
  void actions.setTheme('dark');

  await advanceTime(WRITE_DELAY_MS - 1);
  expect(getDocument().profile.theme).toBe('system');
  await advanceTime(1);
  expect(getDocument().profile.theme).toBe('dark');
});

it('runs one write at a time, each on the result of the last', async () => {
  const { actions, saveSpy, readDocument } = await launchWithSlowWrites(buildDocument());
  void actions.setTheme('dark');
  void actions.updateReminderSettings({ morningTime: '08:00' });

  await advanceTime(WRITE_DELAY_MS - 1);
  expect(saveSpy).toHaveBeenCalledTimes(1);
  await advanceTime(WRITE_DELAY_MS + 1);
  expect(await readDocument()).toMatchObject({
    profile: { theme: 'dark' },
    reminders: { morningTime: '08:00' },
  });
});

it('leaves memory unchanged and shows a toast when the save fails', async () => {
  const { actions, services, state, getDocument } = await launchStore({
    document: buildDocument(),
  });
  const previous = getDocument();
  services.keyValueStore.failNextWrite();

  expect(await actions.setTheme('dark')).toEqual({ ok: false });
  expect(getDocument()).toBe(previous);
  expect(state.getState().toast).toEqual(WRITE_FAILED);
});

it('names the violated rule and saves nothing', async () => {
  const document = buildDocument();
  const { actions, state, saveSpy } = await launchStore({ document });

  expect(await actions.archiveRole(document.roles[0].id)).toEqual({ ok: false });
  expect(state.getState().toast.message).toMatch(/role/);
  expect(saveSpy).not.toHaveBeenCalled();
});

it('saves once for a double tap', async () => {
  const document = buildDocumentWithGoals([{}]);
  const app = await launchWithSlowWrites(document);
  void checkOffGoal(app, document.goals[0]);
  void checkOffGoal(app, document.goals[0]);
  await advanceTime(2 * WRITE_DELAY_MS);

  expect(app.getDocument().completions).toHaveLength(1);
  expect(app.saveSpy).toHaveBeenCalledTimes(1);
  expect(app.state.getState().toast).toBeNull();
});

it('runs the writes queued behind one that fails', async () => {
  const document = buildDocumentWithGoals([{}, {}, {}]);
  const app = await launchWithSlowWrites(document);
  const results = Promise.all(document.goals.map((goal) => checkOffGoal(app, goal)));
  await advanceTime(WRITE_DELAY_MS / 2);
  app.services.keyValueStore.failNextWrite();
  await advanceTime(3 * WRITE_DELAY_MS);

  expect((await results).map(({ ok }) => ok)).toEqual([true, false, true]);
  const goalIds = (await app.readDocument()).completions.map(({ goalId }) => goalId);
  expect(goalIds).toEqual([document.goals[0].id, document.goals[2].id]);
});

it('writes nothing after a failed read', async () => {
  const services = createFakeServices();
  await createDocumentStorage(services.keyValueStore).save(buildDocument());
  services.keyValueStore.failNextRead();
  const { actions, state, saveSpy } = await launchStore({ services });

  expect(state.getState().status).toBe('recovery');
  expect(await actions.setTheme('dark')).toEqual({ ok: false });
  expect(saveSpy).not.toHaveBeenCalled();
});

describe('milestones', () => {
  const getKeys = (document) => document.milestones.map(({ key }) => key);

  it('are saved in the write that earns them', async () => {
    const document = buildDocumentWithGoals([{ targetCount: 1 }]);
    const app = await launchStore({ document });
    await checkOffGoal(app, document.goals[0]);

    expect(app.saveSpy.mock.calls.map(([saved]) => getKeys(saved))).toEqual([['first_goal']]);
  });

  it('are evaluated at launch', async () => {
    const document = buildDocumentWithActivity(buildDates('2027-01-04', 7));
    const { readDocument } = await launchStore({ document });
    expect(getKeys(await readDocument())).toContain('daily_streak_7');
  });

  it('are evaluated when the day changes', async () => {
    const document = buildDocumentWithActivity(buildDates('2027-01-08', 7));
    const { getDocument, resumeApp } = await launchStore({ document });
    expect(calculateDailyStreak(getDocument(), TODAY).best).toBe(6);
    expect(getKeys(getDocument())).not.toContain('daily_streak_7');

    await resumeApp('2027-01-14T08:00');
    expect(getKeys(getDocument())).toContain('daily_streak_7');
  });

  it('show no toast when their background write fails', async () => {
    const document = buildDocumentWithActivity(buildDates('2027-01-08', 7));
    const { services, state, getDocument, resumeApp } = await launchStore({ document });
    services.keyValueStore.failNextWrite();
    await resumeApp('2027-01-14T08:00');

    expect(getKeys(getDocument())).not.toContain('daily_streak_7');
    expect(state.getState().toast).toBeNull();
  });
});
