import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useDevice } from '@/providers/DeviceProvider';
import { haptics } from '@/services/haptics';

/** Polls while the screen is in front. Gives the last `error`, and the `token` that may be drawn. */
export function useLiveSession(session, showCode = false) {
  const { sync } = useDevice();
  const { id, joinToken } = session ?? {};
  const online = useStore(sync.state, (state) => state.online);
  const status = useStore(sync.state, (state) => state.sessions[id]);

  useFocusEffect(
    useCallback(
      () => (id ? sync.watch(id, { showCode, onArrival: haptics.arrival }) : undefined),
      [sync, id, showCode],
    ),
  );

  return {
    error: online ? status?.error : 'unreachable',
    token: status?.token === joinToken ? joinToken : undefined,
  };
}
