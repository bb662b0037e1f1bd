import { Console } from 'node:console';

import { measureItemLayout } from '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
import { median, round } from 'es-toolkit/math';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createHistory } from '@/dev/sampleData/history';
import { TODAY, WEEK_START_DATE } from '@/test/support/builders';
import { advanceTime, renderApp } from '@/test/support/renderApp';

// A benchmark that borrows the screen tests' renderer. `npm run bench:screens` runs it.

const SAMPLE_COUNT = 5;
const ONE_MONTH = createHistory({ today: TODAY, weekCount: 5, roleCount: 10, seed: 1 });
const TEN_YEARS = createHistory({ today: TODAY, weekCount: 520, roleCount: 10, seed: 1 });

/** Row heights in a 390-point preview. The mocked layout decides how many rows a list mounts. */
const LIST_ROW_HEIGHTS = { Journal: 250, Purpose: 100, 'Role Detail': 65 };

const SCREENS = {
  Today: () => '/',
  'Week Plan': () => '/plan',
  Progress: () => '/progress',
  Settings: () => '/settings',
  Review: () => `/review/${WEEK_START_DATE}`,
  Journal: () => '/journal',
  Purpose: () => '/purpose',
  Roles: () => '/roles',
  'Role Detail': (document) => `/roles/${document.roles[0].id}`,
};

/** Returns React's render time for mounting the screen: at launch for Today, else from Today. */
async function measureMount(document, getPath) {
  let duration = 0;
  await renderApp({
    document,
    onRender: (_id, _phase, actualDuration) => (duration += actualDuration),
  });
  const path = getPath(document);
  if (path !== '/') {
    duration = 0;
    act(() => router.navigate(path));
    await advanceTime();
  }
  const mountDuration = duration;
  expect(screen).toHavePathname(path);
  screen.unmount();
  return mountDuration;
}

it('mounts every screen with one month and with ten years of data', async () => {
  const rows = {};
  for (const [name, getPath] of Object.entries(SCREENS)) {
    measureItemLayout.mockReturnValue({ x: 0, y: 0, width: 390, height: LIST_ROW_HEIGHTS[name] });
    const samples = [];
    while (samples.length < SAMPLE_COUNT) {
      samples.push([
        await measureMount(ONE_MONTH, getPath),
        await measureMount(TEN_YEARS, getPath),
      ]);
    }
    const [oneMonth, tenYears] = [0, 1].map((index) =>
      median(samples.map((sample) => sample[index])),
    );
    rows[name] = {
      '1 month ms': round(oneMonth),
      '10 years ms': round(tenYears),
      ratio: round(tenYears / oneMonth, 2),
      target: 1.5,
    };
  }
  new Console(process.stdout).table(rows);
});
