import { useWindowDimensions } from 'react-native';

/** How much larger than usual the user wants text. */
export const useTextScale = () => Math.min(useWindowDimensions().fontScale, 2);
