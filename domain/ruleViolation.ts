import type * as z from 'zod';

export type RuleViolationCode =
  | 'textEmpty'
  | 'textTooLong'
  | 'invalidValue'
  | 'goalNotFound'
  | 'goalLimit'
  | 'weekReviewed'
  | 'weekNotEmpty'
  | 'nothingToRepeat'
  | 'futureDate'
  | 'dateOutsideWeek'
  | 'completionLimit'
  | 'roleNotFound'
  | 'roleArchived'
  | 'roleLimit'
  | 'roleRequired'
  | 'roleHasGoals'
  | 'duplicateRoleName'
  | 'futureReview'
  | 'outcomeMissing'
  | 'reviewNotReopenable';

type RuleViolationValues = Record<string, string | number>;

/** Thrown by a command that refuses its input. `values` fill the translated message. */
export class RuleViolation extends Error {
  constructor(
    readonly code: RuleViolationCode,
    readonly values: RuleViolationValues = {},
  ) {
    super(`Rule violation: code=${code} values=${JSON.stringify(values)}`);
    this.name = 'RuleViolation';
  }
}

/** Returns `value` as normalized by `schema`, or throws the first issue as a `RuleViolation`. */
export function parseRecord<Schema extends z.ZodTypeAny>(
  schema: Schema,
  value: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const isTextIssue = issue?.message === 'textEmpty' || issue?.message === 'textTooLong';
  if (issue?.code === 'custom' && isTextIssue) {
    throw new RuleViolation(issue.message as RuleViolationCode, issue.params);
  }
  throw new RuleViolation('invalidValue', { path: issue?.path.join('.') ?? '' });
}
