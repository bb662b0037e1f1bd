import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const DATE_TEST_PATHS = [
  'dates',
  'weeks',
  'weekStartChange',
  'dayStatus',
  'streaks',
  'roleHealth',
  'heatmap',
].map((name) => path.join(__dirname, `${name}.test.ts`));

// Jest gives a test a copy of process.env, so only a new process can have another zone.
it.concurrent.each([
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Tokyo',
  'Pacific/Kiritimati',
  'America/Santiago',
])('passes the date tests in %s', async (timeZone) => {
  const { stderr } = await promisify(execFile)(
    process.execPath,
    [require.resolve('jest/bin/jest'), '--runInBand', '--runTestsByPath', ...DATE_TEST_PATHS],
    { env: { ...process.env, TEST_TIME_ZONE: timeZone, FORCE_COLOR: '0' } },
  );
  expect(stderr).toContain(`Test Suites: ${DATE_TEST_PATHS.length} passed`);
});
