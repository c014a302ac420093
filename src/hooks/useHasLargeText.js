import { useTextScale } from './useTextScale';

export const useHasLargeText = () => useTextScale() >= 1.4;
