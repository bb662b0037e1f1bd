import { set } from 'es-toolkit/compat';

import { describeBackupError } from '@/store/backup/describeBackupError';
import { readBackup } from '@/store/backup/readBackup';
import { readFixture } from '@/test/support/backupFixtures';
import { buildCompletions, buildDates, buildRole, createId } from '@/test/support/builders';
import { createFakeBackupFiles } from '@/test/support/fakes/fakeFiles';

const PLAIN_TEXT = readFixture('backups/valid-plain.json');
const PLAIN = JSON.parse(PLAIN_TEXT);
const DRAFT = JSON.parse(readFixture('version1/backup.json')).reviewDrafts[0];

function createFile(content, options) {
  return createFakeBackupFiles().setNextPickedFile(content, options);
}

function readText(text) {
  return readBackup(createFile(text), () => {});
}

function readCause(file) {
  return readBackup(file, () => {}).then(() => 'accepted', describeBackupError);
}

function readCauseOfChange(path, value) {
  return readCause(createFile(JSON.stringify(set(JSON.parse(PLAIN_TEXT), path, value))));
}

describe('the fixture files', () => {
  it.each([
    'valid-plain.json',
    'valid-bom-crlf.txt',
    'valid-nulls-and-unknown-fields.json',
    'valid-offset-datetimes.json',
  ])('%s imports as the plain data', async (name) => {
    const { exportedAt, ...data } = PLAIN;
    expect(await readText(readFixture(`backups/${name}`))).toEqual({
      exportedAt,
      omittedGoalCount: 0,
      document: { ...data, reviewDrafts: [], deviceState: {} },
    });
  });

  it('over-limit.json imports with 2 goals left out', async () => {
    const { document, omittedGoalCount } = await readText(readFixture('backups/over-limit.json'));
    expect(omittedGoalCount).toBe(2);
    expect(document.goals.slice(3).map(({ title }) => title)).toEqual(['Read a chapter']);
  });

  it.each([
    ['empty', 'The file is empty.'],
    ['field-type', 'Goal 2 (Practice piano): “targetCount” should be a whole number.'],
    ['impossible-date', 'Check-in 1 (2027-02-29): “date” should be a real date, like 2027-01-31.'],
    ['missing-role', 'Goal 2 (Practice piano): Its role isn’t in the file.'],
    ['newer-version', 'It was made by a newer version of Weekstone. Update the app and try again.'],
    ['other-app', 'The file wasn’t made by Weekstone.'],
    ['truncated', 'The file is cut short, damaged or not in JSON format.'],
  ])('invalid-%s.json is rejected with its cause', async (name, cause) => {
    expect(await readCause(createFile(readFixture(`backups/invalid-${name}.json`)))).toBe(cause);
  });
});

describe('the file itself', () => {
  it('is rejected without being read when it is over 64 MB', async () => {
    const file = createFile(PLAIN_TEXT, { size: 64 * 1024 * 1024 + 1 });
    expect(await readCause(file)).toBe('The file is larger than 64 MB.');
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('is accepted at exactly 64 MB', async () => {
    expect(await readCause(createFile(PLAIN_TEXT, { size: 64 * 1024 * 1024 }))).toBe('accepted');
  });

  it('is rejected when it is unreadable', async () => {
    expect(await readCause(createFile(undefined))).toContain('The file couldn’t be read.');
  });

  it.each(['null', '[]', '42'])('is rejected when it holds only %s', async (text) => {
    expect(await readCause(createFile(text))).toBe('The file wasn’t made by Weekstone.');
  });
});

it.each([
  ['exportedAt', undefined, '“exportedAt” is missing.'],
  ['goals', null, '“goals” is missing.'],
  ['goals', {}, '“goals” should be a list.'],
  ['profile', 'me', '“profile” should be a group of fields.'],
  ['profile.theme', 'blue', '“profile.theme” should be one of: system, light, dark.'],
  ['profile.onboardingDone', 1, '“profile.onboardingDone” should be true or false.'],
  [
    'profile.createdAt',
    '2027-01-01T10:00:00',
    '“profile.createdAt” should be a date and time with',
  ],
  ['reminders.morningTime', '24:00', '“reminders.morningTime” should be a time, like 07:30.'],
  ['roles.0', 7, 'Role 1: It has no fields.'],
  ['roles.0.name', '  ', 'Role 1: “name” is empty.'],
  ['roles.0.name', 7, 'Role 1: “name” should be text.'],
  ['roles.1.color', 'red', 'Role 2 (Learner): “color” should be a color, like #2563EB.'],
  ['roles.1.id', '3', 'Role 2 (Learner): “id” isn’t a valid ID.'],
  ['goals.0.title', 'x'.repeat(81), 'Goal 1 (2027-01-04): “title” is longer than 80 characters.'],
  ['goals.0.targetCount', 0, '“targetCount” should be at least 1.'],
  ['goals.0.targetCount', 8, '“targetCount” should be at most 7.'],
  ['goals.0.targetCount', 1.5, '“targetCount” should be a whole number.'],
  ['goals.0.weekStartDate', '2027-01-06', '“weekStartDate” should be a Sunday or a Monday.'],
  ['goals.0.weekStartDate', 'soon', '“weekStartDate” should be a real date'],
])('rejects the field %s set to %j', async (path, value, cause) => {
  expect(await readCauseOfChange(path, value)).toContain(cause);
});

it.each([
  [
    'Goal 3 (Practice piano): It has the same ID as another entry.',
    'goals.2.id',
    PLAIN.goals[0].id,
  ],
  ['Check-in 1 (2027-01-05): Its goal isn’t in the file.', 'completions.0.goalId', createId()],
  [
    'Check-in 1 (2027-01-02): Its date is outside its goal’s week.',
    'completions.0.date',
    '2027-01-02',
  ],
  [
    'Check-in 1 (2027-01-12): Its date is outside its goal’s week.',
    'completions.0.date',
    '2027-01-12',
  ],
  [
    'Check-in 4 (2027-01-05): Its goal already has a check-in on that day.',
    'completions.3',
    { ...PLAIN.completions[0], id: createId() },
  ],
  [
    'Goal 1 (Call Inès): It has more than 7 check-ins.',
    'completions',
    buildCompletions(PLAIN.goals[0], buildDates('2027-01-04', 8)),
  ],
  [
    'Review 2 (2027-01-03): That week already has a review.',
    'reviews.1',
    { ...PLAIN.reviews[0], id: createId(), weekStartDate: '2027-01-03' },
  ],
  [
    'Unfinished review 2 (2027-01-11): That week already has an unfinished review.',
    'reviewDrafts',
    [DRAFT, DRAFT],
  ],
  ['Milestone 2 (first_goal): It’s listed twice.', 'milestones.1.key', 'first_goal'],
  [
    'More than one version of the purpose is marked as current.',
    'statements.1',
    { ...PLAIN.statements[0], id: createId() },
  ],
  [
    'The file has 11 active roles, and the limit is 10.',
    'roles',
    [...PLAIN.roles, ...Array.from({ length: 9 }, () => buildRole())],
  ],
  [
    'The file has no active role.',
    'roles',
    PLAIN.roles.map((role) => ({ ...role, archived: true })),
  ],
])('rejects inconsistent records: %s', async (cause, path, value) => {
  expect(await readCauseOfChange(path, value)).toBe(cause);
});
