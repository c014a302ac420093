import { z } from 'zod';
import { LIMITS } from './limits.js';
import { fitsLength, oneLine } from './text.js';
import { checkValue, FIELD_TYPES } from './values.js';

const line = (max) =>
  z
    .string()
    .overwrite(oneLine)
    .refine((text) => fitsLength(text, max), 'name_too_long');

// Ids become object keys, so none may be a name that every object already has.
export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine((id) => !(id in Object.prototype));

export const dateSchema = z.iso.date('invalid_date').regex(/^(19|2\d)/, 'invalid_date');

const durationSchema = z
  .int('invalid_duration')
  .min(LIMITS.minDuration, 'invalid_duration')
  .max(LIMITS.maxDuration, 'invalid_duration');

/** What a session snapshots of its course. */
export const headingSchema = z.object({
  name: line(LIMITS.name).min(1, 'required'),
  trainer: line(LIMITS.name),
  startTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time'),
  durationMin: durationSchema,
});

export const fieldsSchema = z
  .array(
    z.object({
      id: idSchema,
      label: line(LIMITS.label).min(1, 'required'),
      type: z.enum(FIELD_TYPES),
      required: z.boolean(),
    }),
  )
  .min(1, 'required')
  .max(LIMITS.fields, 'too_many_fields')
  .refine((fields) => new Set(fields.map((field) => field.id)).size === fields.length);

export const recipientSchema = z
  .string()
  .nullable()
  .transform((typed, context) => {
    const { value, error } = checkValue({ type: 'email' }, typed);
    if (error) context.addIssue(error);
    return value || null;
  });

/** A course as the editor hands it in. `date` is set for a one-off event. */
export const courseInputSchema = headingSchema.extend({
  weekday: z.int().min(1).max(7),
  date: dateSchema.nullable(),
  durationMin: z.preprocess(Number, durationSchema),
  recipient: recipientSchema,
  fields: fieldsSchema,
});
