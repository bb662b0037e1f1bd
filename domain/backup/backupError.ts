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
  int: 'expectedInteger',
  boolean: 'expectedBoolean',
  array: 'expectedList',
  object: 'expectedObject',
  record: 'expectedObject',
};

const CODES_BY_FORMAT: Partial<Record<string, FieldErrorCode>> = {
  date: 'invalidDate',
  datetime: 'invalidDateTime',
  time: 'invalidTime',
  guid: 'invalidId',
  regex: 'invalidColor',
};

function classifyIssue(issue: z.core.$ZodIssue): [FieldErrorCode, BackupErrorValues?] {
  if (issue.input === undefined || issue.input === null) return ['missingField'];
  switch (issue.code) {
    case 'invalid_type':
      return [CODES_BY_TYPE[issue.expected] ?? 'invalidField'];
    case 'invalid_format':
      return [CODES_BY_FORMAT[issue.format] ?? 'invalidField'];
    case 'invalid_value':
      return ['invalidChoice', { choices: issue.values.join(', ') }];
    case 'too_small':
      return ['numberTooSmall', { minimum: Number(issue.minimum) }];
    case 'too_big':
      return ['numberTooLarge', { maximum: Number(issue.maximum) }];
    case 'custom':
      // The refinements of the field schemas use a code as their message.
      return [issue.message as FieldErrorCode, issue.params];
    default:
      return ['invalidField'];
  }
}

/** Returns `value` as normalized by `schema`, or throws the first issue as a `BackupError`. */
export function parseBackupValue<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  location?: RecordLocation,
): z.output<Schema> {
  const result = schema.safeParse(value, { reportInput: true });
  if (result.success) return result.data;

  const [issue] = result.error.issues as [z.core.$ZodIssue];
  if (issue.path.length === 0) throw new BackupError('invalidRecord', {}, location);
  const [code, values] = classifyIssue(issue);
  throw new BackupError(code, { ...values, field: issue.path.join('.') }, location);
}
