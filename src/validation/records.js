// What the device stores and a backup holds. See docs/architecture.md before changing a shape.
import { z } from 'zod';
import { dateSchema, fieldsSchema, headingSchema, idSchema } from './course.js';
import { leaderKeySchema, rowIdSchema, tokenSchema } from './protocol.js';
import { storedValuesSchema } from './values.js';

export const STATUSES = ['open', 'ended', 'sent'];
export const EXPORT_FORMATS = ['csv', 'semicolon', 'xlsx'];
export const APPEARANCES = ['system', 'light', 'dark'];

export const timestamp = z.iso.datetime();

/** One token of a session, kept until the server has erased it. */
const link = z.object({
  token: tokenSchema,
  leaderKey: leaderKeySchema,
  // Null until the session is published.
  server: z.string().nullable(),
  // The server accepted the token, so its code may have been on screen.
  accepted: z.boolean(),
  cursor: rowIdSchema,
  // Row ids of removed people: first while Undo is offered, then until the server is told.
  undoable: z.array(rowIdSchema),
  removed: z.array(rowIdSchema),
});

/** A record that has people. */
const list = z.object({
  id: idSchema,
  courseId: idSchema,
  fieldSnapshot: fieldsSchema,
  createdAt: timestamp,
  count: z.int().min(0),
  damaged: z.boolean().optional(),
});

export const personSchema = z.object({
  id: idSchema,
  values: storedValuesSchema,
  source: z.enum(['manual', 'qr']),
  createdAt: timestamp,
  remoteRowId: rowIdSchema.nullable(),
});

export const RECORD_SCHEMAS = {
  // Only what the user has changed.
  settings: z
    .object({
      safeMode: z.boolean(),
      defaultRecipient: z.string().nullable(),
      server: z.string().nullable(),
      exportFormat: z.enum(EXPORT_FORMATS),
      appearance: z.enum(APPEARANCES),
      language: z.string(),
      codeKind: z.enum(['app', 'page']),
    })
    .partial()
    .extend({ id: idSchema }),

  course: headingSchema.extend({
    id: idSchema,
    weekday: z.int().min(1).max(7),
    date: dateSchema.nullable(),
    recipient: z.string().nullable(),
    fields: fieldsSchema,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),

  // Every course's sort index in one value, so that a drag is one write.
  order: z.object({ id: idSchema, sortIndex: z.record(z.string(), z.int()) }),

  session: list.extend({
    date: dateSchema,
    // 2 for the second list of one date, and so on.
    number: z.int().min(1),
    course: headingSchema,
    status: z.enum(STATUSES),
    endedAt: timestamp.nullable(),
    sentAt: timestamp.nullable(),
    // The file was handed over and its fate is not known yet.
    sending: z.boolean(),
    // Holds people who arrived after an earlier list of this date was sent.
    followUp: z.boolean(),
    replaces: z.array(idSchema),
    joinToken: tokenSchema,
    published: z.boolean(),
    links: z.array(link),
  }),

  // One import of regulars.
  roster: list,

  // A deleted session that the server has yet to erase.
  discard: z.object({ id: idSchema, links: z.array(link) }),

  // A participant's "Remember me".
  memory: z.object({ id: idSchema, answers: z.record(z.string(), z.string()) }),
};
