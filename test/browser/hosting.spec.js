import { readdirSync, readFileSync } from 'node:fs';
import { publishOn } from '../support/sessions.js';
import { BUILD } from './support/build.js';
import { INSECURE_HOST } from './support/chromium.js';
import { drawCode } from './support/codes.js';
import { expect, test } from './support/fixtures.js';

for (const platform of ['web', 'android', 'ios']) {
  test(`the ${platform} bundle holds the app and nothing from dev/`, () => {
    const folder = `${BUILD}/_expo/static/js/${platform}`;
    const scripts = readdirSync(folder).filter((file) => file.endsWith('.js'));
    const code = scripts.map((file) => readFileSync(`${folder}/${file}`, 'utf8')).join();
    const phrases = ['Not a course code', 'acceptsUntil', 'beforeWrite', 'Aqua Fit'];
    expect(phrases.filter((phrase) => code.includes(phrase))).toEqual(['Not a course code']);
  });
}

test('the app contacts no host but its own server, scanner included', async ({
  device,
  server,
}) => {
  const { token } = await publishOn(server.store);
  const user = await device({
    sees: await drawCode(`${server.url}/j/${token}`),
    serviceWorkers: 'allow',
  });
  const requested = [];
  user.page.context().on('request', (request) => requested.push(request.url()));
  await user.startYoga();
  await user.showCode();
  await user.press('Close');
  await user.endCourse();
  await user.press('Back', 'Scan');
  await user.register('Ann');
  await user.sees("You're registered");
  expect([...new Set(requested.map((url) => new URL(url).origin))]).toEqual([server.url]);
});

test('the app is served compressed, and cached only where its name changes with it', async ({
  page,
}) => {
  const [script, home] = await Promise.all([
    page.waitForResponse(/entry-/),
    page.goto('/settings'),
  ]);
  expect(script.headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(home.headers()['cache-control']).toBe('no-cache');
  const gone = await page.request.get(script.url().replace(/-\w{32}/, `-${'0'.repeat(32)}`));
  expect([gone.status(), gone.headers()['cache-control']]).toEqual([404, 'no-store']);
});

test('it can be installed, asks to keep its storage, and starts with no network', async ({
  device,
}) => {
  const user = await device({ serviceWorkers: 'allow' });
  const { page } = user;
  await page.addInitScript(
    () => (navigator.storage.persist = async () => (window.askedToKeep = true)),
  );
  await user.startYoga();
  expect(await page.evaluate(() => window.askedToKeep)).toBe(true);

  const devtools = await page.context().newCDPSession(page);
  const { errors, data } = await devtools.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
  for (const { src } of JSON.parse(data).icons) await expect(await page.request.get(src)).toBeOK();

  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.goto('/j/closed');
  await user.sees('Registration closed');
  await devtools.send('Network.clearBrowserCache');
  await page.context().setOffline(true);
  await page.goto('/settings');
  await expect(user.input('Server address')).toHaveValue(new URL(page.url()).origin);
  const fonts = await page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
  );
  expect(fonts).toEqual(Array(5).fill('loaded'));
});

test('on plain http, Scan asks for https and the rest works', async ({ leader, page, baseURL }) => {
  await page.goto(`${baseURL.replace('127.0.0.1', INSECURE_HOST)}/scan`);
  await leader.sees('The camera needs https');
  await leader.press('Back');
  await leader.createCourse('Yoga');
  const token = await leader.showCode();
  await leader.press('Share link');
  await expect(leader.role('dialog')).toContainText(`/j/${token}`);
});
