import { readdirSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { Dimensions, Linking } from 'react-native';
import { createHttpClient } from '@/lib/api/httpClient';
import { dateOf, weekdayOf } from '@/lib/time/calendar';
import { crowd, sampleDevice } from '../../../dev/sampleData.js';
import { createStandIn } from '../../../dev/standIn.js';

export const TODAY = dateOf(new Date());
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** The equivalent of Metro's `require.context('app')`. */
function requireRoute(path) {
  return jest.requireActual(`../../../app/${path}`);
}
requireRoute.keys = () =>
  readdirSync('app', { recursive: true })
    .filter((path) => path.endsWith('.jsx'))
    .map((path) => `./${path.replaceAll('\\', '/')}`);

/** Stores the course "yoga" with an open session today that has two participants. */
async function seedStorage(course, settings) {
  const yoga = {
    id: 'yoga',
    weekday: weekdayOf(TODAY),
    weeks: 1,
    attend: () => crowd(2),
    ...course,
  };
  const { device, disk } = await sampleDevice([yoga], TODAY);
  await device.settings.update({ server: 'https://server.test', ...settings });
  await AsyncStorage.clear();
  await AsyncStorage.multiSet([...disk.values]);
}

/** Cold-starts the whole app at `initialUrl`. Returns the stand-in that it uses as its server. */
export async function renderApp({
  initialUrl = 'courselist://course/yoga',
  course,
  settings,
  server = createStandIn(),
} = {}) {
  await seedStorage(course, settings);
  // With `wait: 0`, no long poll is pending when the test ends.
  createHttpClient.mockReturnValue({
    ...server,
    rows: (request) => server.rows({ ...request, wait: 0 }),
  });
  getLinkingURL.mockReturnValue(initialUrl);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl);
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  render(<ExpoRoot context={requireRoute} />);
  await screen.findAllByRole('button');
  return server;
}
