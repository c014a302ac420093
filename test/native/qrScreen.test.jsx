import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { Share } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { readCode } from '@/validation/links';
import { emitEvent, emitForegroundEvent, pressButton } from './support/events';
import { renderApp } from './support/renderApp';
import '@/services/network';

// NetInfo is configured at import time, and mock calls are cleared before each test.
const [netInfoOptions] = configure.mock.lastCall;

function setConnected(isConnected) {
  const [listener] = addEventListener.mock.lastCall;
  listener({ isConnected });
}

async function renderQrScreen() {
  const server = await renderApp();
  await pressButton('Show QR');
  const container = await screen.findByTestId('code-space');
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 300, height: 300 } } });
  const { token } = readCode(screen.UNSAFE_getByType(QRCode).props.value);
  return { server, token };
}

test('"Share link" shares the URL of the registration page', async () => {
  const { token } = await renderQrScreen();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await pressButton('Share link');

  expect(share).toHaveBeenCalledWith({ message: `https://server.test/j/${token}` });
});

test('a lost connection shows the offline message', async () => {
  await renderQrScreen();

  await emitEvent(() => setConnected(false));

  expect(
    screen.getByText('Self-registration needs internet; add people by hand'),
  ).toBeOnTheScreen();
});

test('polling resumes when the connection came back while the app was in the background', async () => {
  const { server, token } = await renderQrScreen();
  await emitEvent(() => setConnected(false));
  await server.register({ token, values: { name: 'Newcomer' } });
  refresh.mockImplementationOnce(() => setConnected(true));

  await emitForegroundEvent();

  expect(await screen.findByText('3 participants')).toBeOnTheScreen();
});

test('a new registration triggers the light haptic', async () => {
  const { server, token } = await renderQrScreen();

  await server.register({ token, values: { name: 'Newcomer' } });

  await screen.findByText('3 participants');
  expect(impactAsync).toHaveBeenCalledWith('light');
});

test("NetInfo's reachability request to a third party is disabled", () => {
  expect(netInfoOptions.reachabilityShouldRun()).toBe(false);
});
