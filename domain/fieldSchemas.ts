import * as z from 'zod';

import { getWeekday, MONDAY, SATURDAY, SUNDAY } from '@/domain/dates';
import { isWithinLength } from '@/domain/text';

/** Trimmed text. The issue message is a `RuleViolationCode`, which the UI translates. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => isWithinLength(text, maxLength), {
      error: 'textTooLong',
      params: { maxLength },
    });
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine((text) => text !== '', { error: 'textEmpty' });
}

type OptionalSchema<Schema extends z.ZodType> = z.ZodOptional<
  z.ZodType<z.output<Schema> | undefined, z.input<Schema> | null | undefined>
>;

/** Accepts an absent or `null` value, and outputs `undefined` for both. */
export function createOptionalSchema<Schema extends z.ZodType>(
  schema: Schema,
): OptionalSchema<Schema> {
  return schema
    .nullish()
    .transform((value) => value ?? undefined)
    .optional();
}

export const idSchema = z.guid().toLowerCase();
export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const weekdaySchema = z.int().min(SUNDAY).max(SATURDAY);
export const colorSchema = z.string().regex(/^#(?:[0-9a-f]{3}){1,2}$/i);

export const timestampSchema = z
  .string()
  // Other tools write a space for the "T", and an offset without its colon.
  .overwrite((value) => value.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .check(z.iso.datetime({ offset: true }))
  .transform((value) => new Date(value).toISOString())
  // An offset can move the UTC year outside 0000-9999, which the next import would reject.
  .pipe(z.iso.datetime());

export const weekStartDateSchema = localDateSchema.refine(
  (date) => [SUNDAY, MONDAY].includes(getWeekday(date)),
  { error: 'invalidWeekStartDate' },
);
