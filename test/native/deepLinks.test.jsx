import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { addEventListener } from 'expo-linking';
import { createStandIn } from '../../dev/standIn.js';
import { COURSE, publishOn } from '../support/sessions.js';
import { emitEvent, pressButton, typeText } from './support/events';
import { renderApp } from './support/renderApp';

const getJoinUrl = (session) => `courselist://join?t=${session.token}`;

async function emitUrlEvent(url) {
  const [, listener] = addEventListener.mock.lastCall;
  await emitEvent(() => listener({ url }));
}

async function submitName(name) {
  await typeText('Name', name);
  await pressButton('Register');
}

async function renderJoinScreen() {
  const server = createStandIn();
  const session = await publishOn(server);
  await renderApp({ server, initialUrl: getJoinUrl(session) });
  return { server, session };
}

test('a join link registers a participant from a cold start', async () => {
  const { session } = await renderJoinScreen();

  await submitName('Ann');

  expect(await screen.findByText("You're registered")).toBeOnTheScreen();
  expect(await session.names()).toEqual(['Ann']);
});

test('a join link opens the form while the app is running', async () => {
  const server = await renderApp();
  const session = await publishOn(server, { course: { ...COURSE, name: 'Judo' } });

  await emitUrlEvent(getJoinUrl(session));

  expect(await screen.findByText('Judo')).toBeOnTheScreen();
});

test("a second join link does not show the first link's confirmation", async () => {
  const { server } = await renderJoinScreen();
  await submitName('Ann');
  await screen.findByText("You're registered");
  const secondSession = await publishOn(server, { course: { ...COURSE, name: 'Judo' } });

  await emitUrlEvent(getJoinUrl(secondSession));

  await screen.findByText('Judo');
  expect(screen.queryByText("You're registered")).not.toBeOnTheScreen();
});

test('a duplicate registration triggers the warning haptic', async () => {
  const { session } = await renderJoinScreen();
  await session.register({ name: 'Ann' });

  await submitName('ann');

  await screen.findByText('Already registered');
  expect(notificationAsync).toHaveBeenCalledWith('warning');
});
