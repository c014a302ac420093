import { createDevice } from '@/features/device';
import { createHttpClient } from '@/lib/api/httpClient';
import { tabs } from '@/services/tabs';

/** AsyncStorage in a Map. `beforeWrite` and `beforeRead` may throw or hang to act as a fault. */
export function memoryDisk(entries) {
  const disk = {
    values: new Map(entries),
    beforeWrite() {},
    beforeRead() {},
    getAllKeys: async () => [...disk.values.keys()],
    async multiGet(keys) {
      await disk.beforeRead(keys);
      return keys.map((key) => [key, disk.values.get(key) ?? null]);
    },
    async setItem(key, value) {
      await disk.beforeWrite(key, value);
      disk.values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        await disk.beforeWrite(key, null);
        disk.values.delete(key);
      }
    },
  };
  return disk;
}

/** The app's own stores and sync code, run by Node on stand-ins for a phone's parts. */
export function nodeDevice(parts) {
  return createDevice({
    disk: memoryDisk(),
    tabs,
    network: { subscribe: () => () => {} },
    connect: createHttpClient,
    getRandomValues: (bytes) => crypto.getRandomValues(bytes),
    defaultServer: null,
    ...parts,
  });
}
