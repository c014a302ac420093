import { onTestFinished } from 'vitest';
import { createSchema } from './postgres.js';
import { openStore } from './servers.js';

/** Opens `storeCount` stores on one temporary schema. `initialSql` runs before they migrate it. */
export async function setupStores({ storeCount = 1, initialSql } = {}) {
  const schema = await createSchema();
  if (initialSql) await schema.query(initialSql);
  const stores = await Promise.all(Array.from({ length: storeCount }, () => openStore(schema.url)));
  onTestFinished(() => Promise.all(stores.map((store) => store.stop())).then(schema.drop));
  return { schema, stores, store: stores[0] };
}
