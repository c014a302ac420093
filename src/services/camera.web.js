import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

// Left alone, expo-camera's decoder fetches this file from a CDN.
const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

export async function prepareScanner() {
  if (!window.isSecureContext) return false;
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
  return true;
}

export const openCameraSettings = async () => false;
