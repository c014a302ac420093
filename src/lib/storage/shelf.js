import { RECORD_SCHEMAS } from '@/validation/records';
import {
  cutIntoChunks,
  decode,
  decodeChunk,
  encode,
  encodeChunk,
  entrySchema,
  StorageError,
} from './format';

const PREFIX = 'hallroll:';
const ENTRY_SCHEMAS = new Map(
  Object.entries(RECORD_SCHEMAS).map(([kind, record]) => [kind, entrySchema(record)]),
);

const keyOf = (...parts) => PREFIX + parts.join(':');
const partsOf = (key) => key.slice(PREFIX.length).split(':');
const isChunk = (key) => key.startsWith(keyOf('people', ''));
const isAside = (key) => key.startsWith(keyOf('aside', ''));
const chunkKeys = (id, chunks) => chunks.map((chunk) => keyOf('people', id, chunk));
const allChunks = (entry) => (entry ? [...entry.chunks, ...entry.kept] : []);

export const emptyTables = () =>
  Object.fromEntries([...ENTRY_SCHEMAS.keys()].map((kind) => [kind, new Map()]));

const failAs = (code) => (cause) => {
  throw new StorageError(code, cause);
};

/**
 * Records and their people on a key-value `disk`. Chunks are never changed in place: new ones are
 * written first and the record that names them last, so a kill leaves the old state or the new.
 */
export function createShelf(disk, ids) {
  let entries = new Map();
  let unreadable = new Map();
  const chunkCache = new Map();

  const listKeys = () => disk.getAllKeys().catch(failAs('read_failed'));
  const read = async (keys) =>
    keys.length > 0 ? disk.multiGet(keys).catch(failAs('read_failed')) : [];
  const write = (key, text) => disk.setItem(key, text).catch(failAs('write_failed'));

  async function erase(keys) {
    keys.forEach((key) => chunkCache.delete(key));
    if (keys.length > 0) await disk.multiRemove(keys).catch(failAs('write_failed'));
  }

  // No record names these chunks, so a failure loses nothing, and the next start sweeps again.
  const sweep = (keys) => erase(keys).catch(() => {});

  async function readRecords() {
    const keys = (await listKeys()).filter((key) => key.startsWith(PREFIX));
    const tables = emptyTables();
    const [good, bad] = [new Map(), new Map()];
    const recordKeys = keys.filter((key) => !isChunk(key) && !isAside(key));
    for (const [key, text] of await read(recordKeys)) {
      const [kind, id] = partsOf(key);
      const entry = decode(text, ENTRY_SCHEMAS.get(kind));
      if (entry?.record.id === id) {
        good.set(key, entry);
        tables[kind].set(id, entry.record);
      } else {
        bad.set(key, text);
      }
    }
    [entries, unreadable] = [good, bad];

    const named = new Set([...good.values()].flatMap((e) => chunkKeys(e.record.id, allChunks(e))));
    const unknownOwners = new Set(
      [...bad.keys(), ...keys.filter(isAside)].map((key) => partsOf(key).at(-1)),
    );
    await sweep(
      keys.filter((key) => isChunk(key) && !named.has(key) && !unknownOwners.has(partsOf(key)[1])),
    );
    return { tables, unreadable: bad.size };
  }

  /** Gives a record's readable people, and whether any were not. */
  async function readPeople(kind, id) {
    const { record, chunks } = entries.get(keyOf(kind, id));
    const keys = chunkKeys(id, chunks);
    for (const [key, text] of await read(keys.filter((key) => !chunkCache.has(key)))) {
      const people = decodeChunk(record.fieldSnapshot, text);
      if (people) chunkCache.set(key, people);
    }
    const readable = keys.filter((key) => chunkCache.has(key)).map((key) => chunkCache.get(key));
    return { people: [].concat(...readable), damaged: readable.length < keys.length };
  }

  /** Saves a record and, if given, its people. They must have been read first. */
  async function save(kind, record, people) {
    const key = keyOf(kind, record.id);
    const before = entries.get(key) ?? { chunks: [], kept: [] };
    const entry = { ...before, record };
    const written = [];
    try {
      if (unreadable.has(key)) {
        await write(keyOf('aside', ids.short(), kind, record.id), unreadable.get(key) ?? '');
        unreadable.delete(key);
      }
      if (people) {
        const stored = before.chunks.map((id) => ({
          id,
          people: chunkCache.get(keyOf('people', record.id, id)),
        }));
        entry.kept = [...before.kept, ...stored.filter((c) => !c.people).map((c) => c.id)];
        entry.chunks = [];
        for (const chunk of cutIntoChunks(
          people,
          stored.filter((c) => c.people),
        )) {
          entry.chunks.push(chunk.id ?? ids.short());
          if (chunk.id) continue;
          const chunkKey = keyOf('people', record.id, entry.chunks.at(-1));
          await write(chunkKey, encodeChunk(record.fieldSnapshot, chunk.people));
          chunkCache.set(chunkKey, chunk.people);
          written.push(chunkKey);
        }
      }
      await write(key, encode(entry));
    } catch (error) {
      await sweep(written);
      throw error;
    }
    entries.set(key, entry);
    const named = new Set(allChunks(entry));
    await sweep(
      chunkKeys(
        record.id,
        before.chunks.filter((id) => !named.has(id)),
      ),
    );
  }

  async function remove(kind, id) {
    const key = keyOf(kind, id);
    const chunks = allChunks(entries.get(key));
    await erase([key]);
    entries.delete(key);
    await sweep(chunkKeys(id, chunks));
  }

  /** Every stored text that the app cannot show, by key, for a backup. */
  async function readLeftovers() {
    const shown = new Set(entries.keys());
    for (const { record, chunks } of entries.values()) {
      chunkKeys(record.id, chunks).forEach((key) => shown.add(key));
    }
    const keys = (await listKeys()).filter((key) => key.startsWith(PREFIX) && !shown.has(key));
    return Object.fromEntries(await read(keys));
  }

  return { readRecords, readPeople, readLeftovers, save, remove };
}
