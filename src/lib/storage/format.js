import { z } from 'zod';

const DEVICE_FORMAT = 1;

/** Forty people with thirty full fields of four-byte characters stay under 1 MB. */
const CHUNK_SIZE = 40;

/** Its `code` is `read_failed`, `write_failed` or `newer_data`. */
export class StorageError extends Error {
  constructor(code, cause) {
    super(code, { cause });
    this.code = code;
  }
}

export const encode = (content) => JSON.stringify({ format: DEVICE_FORMAT, ...content });

/** Gives the content of a stored value, or undefined if it is corrupt. */
export function decode(text, schema) {
  let stored;
  try {
    stored = JSON.parse(text);
  } catch {
    return undefined;
  }
  if (stored?.format > DEVICE_FORMAT) throw new StorageError('newer_data');
  return stored?.format === DEVICE_FORMAT ? schema?.safeParse(stored).data : undefined;
}

const chunkIds = z.array(z.string()).default([]);

/** A record with the chunks that hold its people, and those kept aside as unreadable. */
export const entrySchema = (record) => z.object({ record, chunks: chunkIds, kept: chunkIds });

// Rows instead of objects: a browser gives the whole app 5 MB.
const chunkSchema = z.object({
  rows: z.array(
    z.tuple(
      [z.string(), z.enum(['manual', 'qr']), z.int().min(0).max(8e15), z.string().nullable()],
      z.string(),
    ),
  ),
});

export function encodeChunk(fields, people) {
  const rows = people.map(({ id, source, createdAt, remoteRowId, values }) => [
    id,
    source,
    Date.parse(createdAt),
    remoteRowId,
    ...fields.map((field) => values[field.id] ?? ''),
  ]);
  return encode({ rows });
}

export function decodeChunk(fields, text) {
  const rows = decode(text, chunkSchema)?.rows;
  if (!rows?.every((row) => row.length === 4 + fields.length)) return undefined;
  return rows.map((row) => {
    const values = {};
    fields.forEach((field, index) => (values[field.id] = row[4 + index]));
    const [id, source, joined, remoteRowId] = row;
    return { id, values, source, createdAt: new Date(joined).toISOString(), remoteRowId };
  });
}

/** Cuts `people` into chunks. An untouched one keeps its `id`; the rest have yet to be written. */
export function cutIntoChunks(people, stored) {
  const byFirstPerson = new Map(stored.map((chunk) => [chunk.people[0], chunk]));
  const chunks = [];
  for (let at = 0; at < people.length;) {
    const old = byFirstPerson.get(people[at]);
    const untouched = old?.people.every((person, index) => people[at + index] === person);
    const next = untouched && people[at + old.people.length];
    const takesMore = next && !byFirstPerson.has(next) && old.people.length < CHUNK_SIZE;
    if (untouched && !takesMore) {
      chunks.push(old);
      at += old.people.length;
    } else {
      const last = chunks.at(-1);
      if (last && !last.id && last.people.length < CHUNK_SIZE) last.people.push(people[at]);
      else chunks.push({ people: [people[at]] });
      at += 1;
    }
  }
  return chunks;
}
