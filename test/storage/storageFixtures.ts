import { range } from 'es-toolkit/math';

import { addCalendarDays } from '@/domain/dates';
import { createDocumentStorage } from '@/services/storage/chunkedDocumentStorage';
import {
  buildCompletions,
  buildDocument,
  buildGoal,
  buildReview,
  buildRole,
} from '@/test/support/builders';
import { createFakeKeyValueStore } from '@/test/support/fakes/fakeKeyValueStore';

/** Builds `weekCount` reviewed weeks of 20 goals. Reflections take 3 bytes per UTF-16 unit. */
export function buildHistory(weekCount, completionsPerGoal = 7) {
  const roles = range(10).map((order) => buildRole({ name: `Role ${order}`, order }));
  const weeks = range(weekCount).map((weekOffset) => {
    const weekStartDate = addCalendarDays('2017-01-02', 7 * weekOffset);
    const dates = range(completionsPerGoal).map((day) => addCalendarDays(weekStartDate, day));
    const goals = [...roles, ...roles].map((role) => buildGoal(role, { weekStartDate }));
    const reflection = '読'.repeat(1000);
    return {
      goals,
      completions: goals.flatMap((goal) => buildCompletions(goal, dates)),
      review: buildReview({ weekStartDate, wentWell: reflection, toChange: reflection }),
    };
  });
  return buildDocument({
    roles,
    goals: weeks.flatMap((week) => week.goals),
    completions: weeks.flatMap((week) => week.completions),
    reviews: weeks.map((week) => week.review),
  });
}

/** Returns a store that holds `document`, and the storage that saved it. */
export async function storeDocument(document, limits) {
  const store = createFakeKeyValueStore(limits);
  const storage = createDocumentStorage(store);
  await storage.save(document);
  return { store, storage };
}

export function loadAfterRelaunch(store) {
  return createDocumentStorage(store).load();
}

export function listChunkKeys(store) {
  return [...store.values.keys()].filter((key) => key.includes(':chunk:'));
}
