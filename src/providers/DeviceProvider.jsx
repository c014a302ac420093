import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { defaultServer } from '@/config/build';
import { createDevice } from '@/features/device';
import { createHttpClient } from '@/lib/api/httpClient';
import { network } from '@/services/network';
import { clearSharedFiles } from '@/services/share';
import { tabs } from '@/services/tabs';

const DeviceContext = createContext(null);

const parts = {
  disk: AsyncStorage,
  connect: createHttpClient,
  tabs,
  network,
  getRandomValues,
  defaultServer,
};

export function DeviceProvider({ children }) {
  const [device] = useState(() => createDevice(parts));

  useEffect(() => {
    device.start();
    clearSharedFiles();
    return device.stop;
  }, [device]);

  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export const useDevice = () => use(DeviceContext);

export const useRecords = (select) => useStore(useDevice().db.state, select);

export const useRecord = (kind, id) => useRecords(({ tables }) => tables[kind].get(id));
