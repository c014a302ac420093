import { screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import { appLink } from '@/validation/links';
import { publishOn } from '../support/sessions.js';
import { emitEvent, emitForegroundEvent, pressButton } from './support/events';
import { renderApp } from './support/renderApp';

async function renderScanScreen({ granted }) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const server = await renderApp({ initialUrl: 'courselist://scan' });
  await screen.findByLabelText(granted ? 'Torch' : 'Open settings');
  return server;
}

const getBarcodeListener = () => screen.UNSAFE_getByType('CameraView').props.onBarcodeScanned;

test('a denied camera permission links to the system settings', async () => {
  await renderScanScreen({ granted: false });

  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the camera starts when the app returns with the permission granted', async () => {
  await renderScanScreen({ granted: false });
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });

  await emitForegroundEvent();

  expect(screen.UNSAFE_queryAllByType('CameraView')).toHaveLength(1);
});

test('an unrelated code shows "Not a course code"', async () => {
  await renderScanScreen({ granted: true });

  await emitEvent(() => getBarcodeListener()({ data: 'https://example.org' }));

  expect(screen.getByText('Not a course code')).toBeOnTheScreen();
});

test('a code that the camera reports twice navigates once', async () => {
  const server = await renderScanScreen({ granted: true });
  const { token } = await publishOn(server);
  const replaceRoute = jest.spyOn(router, 'replace');
  const onBarcodeScanned = getBarcodeListener();

  await emitEvent(() => {
    onBarcodeScanned({ data: appLink(token) });
    onBarcodeScanned({ data: appLink(token) });
  });

  await screen.findByText('Register');
  expect(replaceRoute).toHaveBeenCalledTimes(1);
});
