import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { onForeground } from './foreground';

// Left on, NetInfo polls an address of Google's. Our own requests say whether our server answers.
configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(online)` when the connection changes and when the app comes to the front. */
  subscribe(listener) {
    const stops = [
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
      onForeground(refresh),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
