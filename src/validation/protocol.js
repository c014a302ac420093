import { z } from 'zod';
import { dateSchema, fieldsSchema, headingSchema } from './course.js';
import { LIMITS } from './limits.js';
import { storedValuesSchema } from './values.js';

export const tokenSchema = z.string().regex(/^[\w-]{22}$/);
export const leaderKeySchema = z.string().regex(/^[\w-]{43}$/);
export const rowIdSchema = z.string().regex(/^\d{1,18}$/);

export const STATUS_BY_ERROR = {
  invalid_request: 400,
  key_missing: 401,
  key_wrong: 403,
  not_found: 404,
  duplicate: 409,
  session_full: 409,
  rows_waiting: 409,
  closed: 410,
  too_large: 413,
  invalid_values: 422,
  rate_limited: 429,
  unreachable: 503,
};

export const formSchema = z.object({
  course: headingSchema.omit({ trainer: true }).extend({ date: dateSchema }),
  fields: fieldsSchema,
});

export const publishSchema = formSchema.extend({
  token: tokenSchema,
  removed: z.array(rowIdSchema).max(LIMITS.people).optional(),
});

export const submissionSchema = z.object({
  values: z.custom(
    (values) => Boolean(values) && typeof values === 'object' && !Array.isArray(values),
  ),
  submissionId: z.string().max(64).nullish(),
});

export const closeSchema = z.object({ after: rowIdSchema.optional() });

export const pollSchema = closeSchema.extend({
  wait: z.coerce.number().min(0).max(LIMITS.waitSeconds).optional(),
});

export const receiptSchema = z.object({ id: rowIdSchema });

export const rowsSchema = z.object({
  rows: z.array(
    receiptSchema.extend({
      values: storedValuesSchema,
      createdAt: z.iso.datetime({ offset: true }),
    }),
  ),
});

export const refusalSchema = z.object({
  error: z.enum(Object.keys(STATUS_BY_ERROR)),
  fields: z.record(z.string(), z.string()).optional(),
});

/** Row ids are decimal strings that may pass 2^53. */
export const isLaterRow = (id, than) => BigInt(id) > BigInt(than);
