import type * as z from 'zod';

type FileErrorCode =
  'unreadable' | 'tooLarge' | 'emptyFile' | 'notJson' | 'notBackup' | 'newerVersion';

type FieldErrorCode =
  | 'invalidRecord'
  | 'missingField'
  | 'expectedText'
  | 'expectedInteger'
  | 'expectedBoolean'
  | 'expectedList'
  | 'expectedObject'
  | 'invalidDate'
  | 'invalidDateTime'
  | 'invalidTime'
  | 'invalidId'
  | 'invalidColor'
  | 'invalidChoice'
  | 'invalidWeekStartDate'
  | 'numberTooSmall'
  | 'numberTooLarge'
  | 'textEmpty'
  | 'textTooLong'
  | 'invalidField';

type ConsistencyErrorCode =
  | 'duplicateId'
  | 'duplicateCompletion'
  | 'duplicateReview'
  | 'duplicateReviewDraft'
  | 'duplicateMilestone'
  | 'duplicateCurrentStatement'
  | 'missingRole'
  | 'missingGoal'
  | 'completionOutsideWeek'
  | 'tooManyCompletions'
  | 'tooManyRoles'
  | 'noActiveRole';

export type BackupErrorCode = FileErrorCode | FieldErrorCode | ConsistencyErrorCode;

export const COLLECTION_NAMES = [
  'statements',
  'roles',
  'goals',
  'reviews',
  'reviewDrafts',
  'milestones',
  'completions',
] as const;

export type CollectionName = (typeof COLLECTION_NAMES)[number];

export interface RecordLocation {
  collection: CollectionName;
  index: number;
  /** The record as it is in the file. */
  record: unknown;
}

type BackupErrorValues = Record<string, string | number>;

/** Thrown for a file that cannot be imported. `values` fill the translated cause. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly values: BackupErrorValues = {},
    readonly location?: RecordLocation,
  ) {
    super(`Invalid backup: code=${code} values=${JSON.stringify(values)}`);
    this.name = 'BackupError';
  }
}

const CODES_BY_TYPE: Partial<Record<string, FieldErrorCode>> = {
  string: 'expectedText',
  number: 'expectedInteger',
  integer: 'expectedInteger',
  boolean: 'expectedBoolean',
  array: 'expectedList',
  object: 'expectedObject',
};

type IssueCause = [FieldErrorCode, BackupErrorValues?];

function classifyTypeIssue({ expected, received }: z.ZodInvalidTypeIssue): IssueCause {
  if (received === 'undefined' || received === 'null') return ['missingField'];
  // An enum reports its options as the expected type, in the form "'a' | 'b'".
  if (expected.startsWith("'")) {
    return ['invalidChoice', { choices: expected.slice(1, -1).split("' | '").join(', ') }];
  }
  return [CODES_BY_TYPE[expected] ?? 'invalidField'];
}

function classifyIssue(issue: z.ZodIssue): IssueCause {
  switch (issue.code) {
    case 'invalid_type':
      return classifyTypeIssue(issue);
    case 'invalid_enum_value':
      return ['invalidChoice', { choices: issue.options.join(', ') }];
    case 'invalid_literal':
      if (issue.received === undefined || issue.received === null) return ['missingField'];
      return ['invalidChoice', { choices: String(issue.expected) }];
    case 'too_small':
      return ['numberTooSmall', { minimum: Number(issue.minimum) }];
    case 'too_big':
      return ['numberTooLarge', { maximum: Number(issue.maximum) }];
    // The formats and refinements of the field schemas use a code as their message.
    case 'invalid_string':
      return [issue.message as FieldErrorCode];
    case 'custom':
      return [issue.message as FieldErrorCode, issue.params];
    default:
      return ['invalidField'];
  }
}

/** Returns `value` as normalized by `schema`, or throws the first issue as a `BackupError`. */
export function parseBackupValue<Schema extends z.ZodTypeAny>(
  schema: Schema,
  value: unknown,
  location?: RecordLocation,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const [issue] = result.error.issues as [z.ZodIssue];
  if (issue.path.length === 0) throw new BackupError('invalidRecord', {}, location);
  const [code, values] = classifyIssue(issue);
  throw new BackupError(code, { ...values, field: issue.path.join('.') }, location);
}
