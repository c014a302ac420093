import { useWindowDimensions } from 'react-native';

/** A tablet, or a window with room for the course list beside the session. */
export function useIsWide() {
  return useWindowDimensions().width >= 740;
}
