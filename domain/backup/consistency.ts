import { memoize } from 'es-toolkit/function/memoize';

import {
  BackupError,
  type BackupErrorCode,
  type CollectionName,
} from '@/domain/backup/backupError';
import { toDayNumber } from '@/domain/dates';
import { MAX_ACTIVE_ROLE_COUNT, MAX_COMPLETIONS_PER_GOAL } from '@/domain/limits';
import { getActiveRoles, getCompletionDates } from '@/domain/lookups';
import type { AppDocument } from '@/domain/schemas';
import { getWeekIndex } from '@/domain/weeks';

/** Days from a goal's `weekStartDate`. A change of week start moves its week by up to one day. */
const MIN_COMPLETION_OFFSET = -1;
const MAX_COMPLETION_OFFSET = 7;

const COLLECTIONS_WITH_IDS = ['statements', 'roles', 'goals', 'reviews', 'completions'] as const;

/** Throws `code` for the first record of `collection` for which `isInvalid` is true. */
function assertNoRecord<Name extends CollectionName>(
  document: AppDocument,
  collection: Name,
  code: BackupErrorCode,
  isInvalid: (record: AppDocument[Name][number]) => boolean,
): void {
  const records: AppDocument[Name][number][] = document[collection];
  const index = records.findIndex(isInvalid);
  if (index !== -1) throw new BackupError(code, {}, { collection, index, record: records[index] });
}

/** Returns a predicate that is true for a record whose key it has already received. */
function createDuplicateTest<Item>(getKey: (record: Item) => unknown): (record: Item) => boolean {
  const keys = new Set<unknown>();
  return (record) => keys.size === keys.add(getKey(record)).size;
}

function getRecordWeekIndex(record: { weekStartDate: string }): number {
  return getWeekIndex(record.weekStartDate);
}

function assertUniqueIds(document: AppDocument): void {
  const isDuplicate = createDuplicateTest(({ id }: { id: string }) => id);
  for (const name of COLLECTIONS_WITH_IDS)
    assertNoRecord(document, name, 'duplicateId', isDuplicate);
}

function assertUniqueKeys(document: AppDocument): void {
  assertNoRecord(document, 'reviews', 'duplicateReview', createDuplicateTest(getRecordWeekIndex));
  assertNoRecord(
    document,
    'reviewDrafts',
    'duplicateReviewDraft',
    createDuplicateTest(getRecordWeekIndex),
  );
  assertNoRecord(
    document,
    'milestones',
    'duplicateMilestone',
    createDuplicateTest(({ key }) => key),
  );
  assertNoRecord(
    document,
    'completions',
    'duplicateCompletion',
    createDuplicateTest(({ goalId, date }) => goalId + date),
  );
  if (document.statements.filter((statement) => statement.isCurrent).length > 1) {
    throw new BackupError('duplicateCurrentStatement');
  }
}

function assertRoles(document: AppDocument): void {
  const count = getActiveRoles(document).length;
  if (count > MAX_ACTIVE_ROLE_COUNT) {
    throw new BackupError('tooManyRoles', { count, maximum: MAX_ACTIVE_ROLE_COUNT });
  }
  if (count === 0 && document.profile.onboardingDone) throw new BackupError('noActiveRole');

  const roleIds = new Set(document.roles.map((role) => role.id));
  assertNoRecord(document, 'goals', 'missingRole', (goal) => !roleIds.has(goal.roleId));
}

function assertCompletions(document: AppDocument): void {
  const getDayNumber = memoize(toDayNumber);
  const startDayNumbers = new Map(
    document.goals.map((goal) => [goal.id, getDayNumber(goal.weekStartDate)]),
  );
  assertNoRecord(
    document,
    'completions',
    'missingGoal',
    ({ goalId }) => !startDayNumbers.has(goalId),
  );
  assertNoRecord(document, 'completions', 'completionOutsideWeek', ({ goalId, date }) => {
    const offset = getDayNumber(date) - (startDayNumbers.get(goalId) as number);
    return offset < MIN_COMPLETION_OFFSET || offset > MAX_COMPLETION_OFFSET;
  });
  assertNoRecord(
    document,
    'goals',
    'tooManyCompletions',
    (goal) => getCompletionDates(document, goal).length > MAX_COMPLETIONS_PER_GOAL,
  );
}

/** The rules that span records. Each is linear in the document and throws a `BackupError`. */
export const CONSISTENCY_CHECKS = [
  assertUniqueIds,
  assertUniqueKeys,
  assertRoles,
  assertCompletions,
];
