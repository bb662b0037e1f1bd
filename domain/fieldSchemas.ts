import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import * as z from 'zod';

import { getWeekday, MONDAY, SATURDAY, SUNDAY } from '@/domain/dates';
import { isWithinLength } from '@/domain/text';

// Each issue message in this file is an error code, which the UI translates.

type TextSchema = z.ZodType<string>;

/** Trimmed text of at most `maxLength` characters. */
export function createTextSchema(maxLength: number): TextSchema {
  return z
    .string()
    .trim()
    .refine((text) => isWithinLength(text, maxLength), {
      message: 'textTooLong',
      params: { maxLength },
    });
}

export function createRequiredTextSchema(maxLength: number): TextSchema {
  return createTextSchema(maxLength).refine((text) => text !== '', 'textEmpty');
}

type OptionalSchema<Schema extends z.ZodTypeAny> = z.ZodOptional<
  z.ZodType<z.output<Schema> | undefined, z.ZodTypeDef, z.input<Schema> | null | undefined>
>;

/** Accepts an absent or `null` value, and outputs `undefined` for both. */
export function createOptionalSchema<Schema extends z.ZodTypeAny>(
  schema: Schema,
): OptionalSchema<Schema> {
  return schema
    .nullish()
    .transform((value) => value ?? undefined)
    .optional();
}

export const integerSchema = z.number().int().safe();
export const idSchema = z.string().uuid('invalidId').toLowerCase();
export const localDateSchema = z.string().date('invalidDate');
// Zod's `time()` also accepts seconds.
export const localTimeSchema = z.string().regex(/^(?:[01]\d|2[0-3]):[0-5]\d$/, 'invalidTime');
export const weekdaySchema = integerSchema.min(SUNDAY).max(SATURDAY);
export const colorSchema = z.string().regex(/^#(?:[0-9a-f]{3}){1,2}$/i, 'invalidColor');

function omitPrototypeKey(value: unknown): unknown {
  if (!isPlainObject(value)) return value;
  return Object.fromEntries(Object.entries(value).filter(([key]) => key !== '__proto__'));
}

/** An object whose keys are ids, in lower case. A `__proto__` key is dropped. */
export function createIdRecordSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Record<string, Value>, z.ZodTypeDef, unknown> {
  const keySchema = z.string().uuid('invalidField').toLowerCase();
  return z.preprocess(omitPrototypeKey, z.record(keySchema, valueSchema));
}

// Zod's `datetime()` compiles this pattern for each value, and accepts any digits as an offset.
const DATETIME_PATTERN = z.datetimeRegex({ offset: true });
const OFFSET_PATTERN = /(?:Z|[+-](?:[01]\d|2[0-3]):[0-5]\d)$/;

/** Returns the ISO datetime `text` in UTC, or `undefined` if it is invalid. */
function normalizeTimestamp(text: string): string | undefined {
  // Other tools write a space for the "T", and an offset without its colon.
  const isoText = text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
  if (!DATETIME_PATTERN.test(isoText) || !OFFSET_PATTERN.test(isoText)) return undefined;
  const timestamp = new Date(isoText).toISOString();
  // An offset can move the UTC year outside 0000-9999, which the next import would reject.
  return DATETIME_PATTERN.test(timestamp) ? timestamp : undefined;
}

export const timestampSchema = z.string().transform((text, context) => {
  const timestamp = normalizeTimestamp(text);
  if (timestamp !== undefined) return timestamp;
  context.addIssue({ code: 'custom', message: 'invalidDateTime' });
  return z.NEVER;
});

// Without the pipe, the refinement would also run on text that is not a date.
export const weekStartDateSchema = localDateSchema.pipe(
  z.string().refine((date) => [SUNDAY, MONDAY].includes(getWeekday(date)), 'invalidWeekStartDate'),
);
