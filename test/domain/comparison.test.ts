import { compareWeeks } from '@/domain/comparison';
import { buildDates, buildDocumentWithGoals, buildRole } from '@/test/support/builders';

const SUNDAY = '2027-01-17';

function buildEntry(weekStartDate, completedCount, targetCount, role) {
  return { weekStartDate, targetCount, role, dates: buildDates(weekStartDate, completedCount) };
}
const buildCurrentEntry = (...values) => buildEntry('2027-01-11', ...values);
const buildPreviousEntry = (...values) => buildEntry('2027-01-04', ...values);

function compareEntries(entries, documentOverrides) {
  return compareWeeks(buildDocumentWithGoals(entries, documentOverrides), SUNDAY);
}

it('compares this week with last week', () => {
  expect(compareEntries([buildCurrentEntry(3, 5), buildPreviousEntry(2, 5)]).overall).toEqual({
    current: { completedCount: 3, targetCount: 5, percentage: 60 },
    previous: { completedCount: 2, targetCount: 5, percentage: 40 },
    delta: 20,
  });
});

it('subtracts the rounded percentages: 67 - 33 is 34', () => {
  expect(compareEntries([buildCurrentEntry(2, 3), buildPreviousEntry(1, 3)]).overall.delta).toBe(
    34,
  );
});

it('has a negative delta after a better week', () => {
  expect(compareEntries([buildCurrentEntry(0, 2), buildPreviousEntry(1, 2)]).overall.delta).toBe(
    -50,
  );
});

it('has a delta of 0 for equal percentages', () => {
  expect(compareEntries([buildCurrentEntry(1, 2), buildPreviousEntry(2, 4)]).overall.delta).toBe(0);
});

it.each([
  ['this week', buildPreviousEntry(1, 2)],
  ['last week', buildCurrentEntry(1, 2)],
])('has no delta when %s has no goals', (_name, entry) => {
  expect(compareEntries([entry]).overall.delta).toBeNull();
});

it('compares each role, in role order', () => {
  const roles = [buildRole({ name: 'Self', order: 1 }), buildRole({ name: 'Parent', order: 0 })];
  const entries = [
    buildCurrentEntry(1, 4, roles[0]),
    buildPreviousEntry(2, 4, roles[0]),
    buildCurrentEntry(1, 1, roles[1]),
  ];
  expect(compareEntries(entries, { roles }).roles).toMatchObject([
    { role: { name: 'Parent' }, delta: null },
    { role: { name: 'Self' }, delta: -25 },
  ]);
});

it('includes an archived role in the total and the list', () => {
  const roles = [buildRole({ archived: true }), buildRole({ order: 1 })];
  const comparison = compareEntries([buildPreviousEntry(1, 2, roles[0])], { roles });
  expect(comparison.overall.previous.percentage).toBe(50);
  expect(comparison.roles).toMatchObject([{ role: roles[0] }]);
});

it('leaves out a role without goals in both weeks', () => {
  expect(compareEntries([buildEntry('2026-12-28', 1, 2)]).roles).toEqual([]);
});
