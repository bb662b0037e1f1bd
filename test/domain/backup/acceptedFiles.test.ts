import { parseBackup } from '@/domain/backup/parseBackup';
import { buildHistory } from '@/test/storage/storageFixtures';
import { buildBackupText, EXPORTED_AT, parseBackupText } from '@/test/support/backupFixtures';
import {
  buildDates,
  buildDocument,
  buildDocumentWithGoals,
  buildReview,
  buildRole,
  createId,
  WEEK_START_DATE,
} from '@/test/support/builders';

function parseDocument(document) {
  return parseBackupText(buildBackupText(document));
}

function buildDraft(overrides) {
  const fields = { stepIndex: 1, outcomes: {}, wentWell: 'Calm', toChange: '', newGoals: [] };
  return { weekStartDate: WEEK_START_DATE, ...fields, ...overrides };
}

describe('device state', () => {
  const document = buildDocument({
    deviceState: { exportOfferedAt: EXPORTED_AT },
    reminders: { scheduledIds: ['foreign'] },
  });

  it('is not exported', () => {
    const file = JSON.parse(buildBackupText(document));
    expect(file).not.toHaveProperty('deviceState');
    expect(file.reminders.scheduledIds).toEqual([]);
  });

  it('is discarded from a file', async () => {
    const backup = await parseBackupText(JSON.stringify({ ...document, exportedAt: EXPORTED_AT }));
    expect(backup.document.deviceState).toEqual({});
    expect(backup.document.reminders.scheduledIds).toEqual([]);
  });
});

it.each([
  '2027-01-12T09:30:00Z',
  '2027-01-12T04:30:00-05:00',
  '2027-01-12T10:30:00.000000+0100',
  '2027-01-12 09:30:00+00:00',
])('stores the datetime %s as UTC', async (createdAt) => {
  const { document } = await parseDocument(buildDocument({ profile: { createdAt } }));
  expect(document.profile.createdAt).toBe('2027-01-12T09:30:00.000Z');
});

it('matches ids that differ only in case', async () => {
  const role = buildRole({ id: 'ABCDEF00-0000-4000-8000-00000000000A' });
  const roleId = role.id.toLowerCase();
  const { document } = await parseDocument(buildDocumentWithGoals([{ roleId }], { roles: [role] }));
  expect(document.roles[0].id).toBe(roleId);
});

it.each([
  ['a completion 1 day before its week', [{ dates: ['2027-01-10'] }]],
  ['a completion 7 days after its week starts', [{ dates: ['2027-01-18'] }]],
  ['7 completions of a goal', [{ dates: buildDates(WEEK_START_DATE, 7) }]],
  ['a copy of a deleted goal', [{ copiedFromId: createId() }]],
  ['a title of 80 emoji', [{ title: '👨‍👩‍👧‍👦'.repeat(80) }]],
  ['no role before onboarding ends', [], { roles: [], profile: { onboardingDone: false } }],
  ['a duplicate role name', [], { roles: [buildRole(), buildRole()] }],
  ['an unknown milestone', [], { milestones: [{ key: 'future', shown: false }] }],
])('accepts %s unchanged', async (_description, goals, overrides = {}) => {
  const expected = buildDocumentWithGoals(goals, overrides);
  expect((await parseDocument(expected)).document).toEqual(expected);
});

describe('goals over the limit', () => {
  const early = { title: 'Early', targetCount: 1, createdAt: '2027-01-11T08:00:00.000Z' };
  const middle = { title: 'Middle', targetCount: 1, createdAt: '2027-01-11T09:00:00.000Z' };
  const late = { title: 'Late', targetCount: 2, createdAt: '2027-01-11T10:00:00.000Z' };
  const dates = ['2027-01-12'];

  it('are left out by creation time, with their completions', async () => {
    const backup = await parseDocument(buildDocumentWithGoals([{ ...late, dates }, middle, early]));
    expect(backup.omittedGoalCount).toBe(1);
    expect(backup.document.goals.map(({ title }) => title)).toEqual(['Middle', 'Early']);
    expect(backup.document.completions).toEqual([]);
  });

  it('are counted across the Sunday and Monday start dates of one week', async () => {
    const goals = [early, middle, { ...late, weekStartDate: '2027-01-10' }];
    expect((await parseDocument(buildDocumentWithGoals(goals))).omittedGoalCount).toBe(1);
  });

  it('change the review percentage of their week only', async () => {
    const reviews = [
      buildReview({ completionPct: 25 }),
      buildReview({ weekStartDate: '2027-01-04', completionPct: 80 }),
    ];
    const { document } = await parseDocument(
      buildDocumentWithGoals([{ ...early, dates }, middle, late], { reviews }),
    );
    expect(document.reviews.map(({ completionPct }) => completionPct)).toEqual([50, 80]);
  });
});

describe('a review draft', () => {
  it('is dropped when its week has a review', async () => {
    const source = buildDocument({ reviews: [buildReview()], reviewDrafts: [buildDraft()] });
    expect((await parseDocument(source)).document.reviewDrafts).toEqual([]);
  });

  it('keeps its text but loses a goal whose role is missing', async () => {
    const newGoals = [{ roleId: createId(), title: 'Swim', targetCount: 1 }];
    const source = buildDocument({ reviewDrafts: [buildDraft({ newGoals })] });
    expect((await parseDocument(source)).document.reviewDrafts).toEqual([buildDraft()]);
  });
});

it('reports rising progress at least once for every 1,000 records', async () => {
  const fractions = [];
  await parseBackup(buildBackupText(buildHistory(25)), async (fraction) => {
    fractions.push(fraction);
  });
  expect([...new Set(fractions)].map((fraction) => Math.round(100 * fraction))).toEqual([
    25, 50, 74, 99, 100,
  ]);
});
