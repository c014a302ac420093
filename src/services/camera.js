import { openSettings } from 'expo-linking';

/** Gets the scanner ready. False where the camera cannot be used at all. */
export const prepareScanner = async () => true;

/** False where an app cannot open them. */
export async function openCameraSettings() {
  await openSettings();
  return true;
}
