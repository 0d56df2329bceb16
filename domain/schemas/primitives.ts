import { z } from 'zod';
import type { ErrorReason } from '../errors';
import { LIMITS, type Range } from '../limits';
import { countDays, type DateRange } from '../time/calendar-date';

/** Schema parameters that make a check fail with `reason`. */
export function failWith(reason: ErrorReason): { error: ErrorReason } {
  return { error: reason };
}

interface FirestoreTimestamp {
  toMillis: () => number;
}

// Each Firestore SDK has its own Timestamp class, so this tests the shape.
const timestampSchema = z.custom<FirestoreTimestamp>(
  value =>
    typeof value === 'object' &&
    value !== null &&
    typeof (value as Partial<FirestoreTimestamp>).toMillis === 'function',
);

/**
 * An instant is epoch milliseconds in code and a timestamp in Firestore:
 * `schema.parse` reads a document and `schema.encode` prepares one for writing.
 */
export const instantSchema = z.codec(
  z.union([timestampSchema, z.number(), z.date()]),
  z.number(),
  {
    decode: value =>
      typeof value === 'number' || !('toMillis' in value)
        ? Number(value)
        : Math.floor(value.toMillis()),
    encode: milliseconds => new Date(milliseconds),
  },
);

/** Safe as a Firestore document id and as a map key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const dateSchema = z.iso.date(failWith('dateInvalid'));

export const timeSchema = z
  .string(failWith('timeInvalid'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, failWith('timeInvalid'));

export const nameSchema = z
  .string(failWith('nameRequired'))
  .overwrite(name => name.normalize('NFC').replace(/\s+/g, ' ').trim())
  .min(1, failWith('nameRequired'))
  .max(LIMITS.nameLength, failWith('nameTooLong'));

export const emailSchema = z
  .string(failWith('emailInvalid'))
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength, failWith('emailInvalid'))
  .check(z.email(failWith('emailInvalid')));

export const newPasswordSchema = z
  .string(failWith('passwordTooShort'))
  .min(LIMITS.minPasswordLength, failWith('passwordTooShort'))
  .max(LIMITS.maxPasswordLength, failWith('passwordTooLong'));

export const noteSchema = z
  .string()
  .trim()
  .max(LIMITS.noteLength, failWith('noteTooLong'));

export const reasonSchema = noteSchema.min(1, failWith('reasonRequired'));

export const LANGUAGES = ['en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.output<typeof languageSchema>;

export const coordinateShape = {
  lat: z
    .number(failWith('coordinateInvalid'))
    .min(-90, failWith('coordinateInvalid'))
    .max(90, failWith('coordinateInvalid')),
  lng: z
    .number(failWith('coordinateInvalid'))
    .min(-180, failWith('coordinateInvalid'))
    .max(180, failWith('coordinateInvalid')),
};

/** Who did something, with the name that they had then. */
export const actorSchema = z.object({ id: idSchema, name: z.string() });
export type Actor = z.output<typeof actorSchema>;

export function createIntegerSchema({ min, max }: Range, reason: ErrorReason) {
  return z
    .int(failWith(reason))
    .min(min, failWith(reason))
    .max(max, failWith(reason));
}

export const dateRangeShape = { startDate: dateSchema, endDate: dateSchema };

/** Adds the checks of a range that a person chooses to a schema with `dateRangeShape`. */
export function checkDateRange<Schema extends z.ZodType<DateRange>>(
  schema: Schema,
): Schema {
  return schema
    .refine(range => range.startDate <= range.endDate, {
      ...failWith('rangeReversed'),
      path: ['endDate'],
    })
    .refine(range => countDays(range) <= LIMITS.rangeDays, {
      ...failWith('rangeTooLong'),
      path: ['endDate'],
    });
}
