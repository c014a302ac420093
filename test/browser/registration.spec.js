import { namesIn } from '../support/files.js';
import { serve } from '../support/servers.js';
import { COURSE, EMAIL, EVERY_TYPE, field, NAME, publishOn } from '../support/sessions.js';
import { decodeCode, drawCode } from './support/codes.js';
import { expect, test } from './support/fixtures.js';

const NO_SCRIPTS = { javaScriptEnabled: false };
const MARKUP = '<img src=x onerror=alert(1)>';

for (const [where, path, options] of [
  ['in the app', '/join?t=', {}],
  ['on the page, with scripts off', '/j/', NO_SCRIPTS],
]) {
  test.describe(where, () => {
    async function setup(server, device, form) {
      const session = await publishOn(server.store, form);
      const user = await device(options);
      await user.page.goto(path + session.token);
      return { session, user };
    }

    test('errors are shown per field and keep what was typed', async ({ server, device }) => {
      const { session, user } = await setup(server, device, { fields: EVERY_TYPE });
      await user.choose('No');
      await user.register('Zoë "Z" O\'Neil', { Email: 'zoe', Phone: '12', Weight: '72,5' });
      await user.sees(/valid email/);
      await user.sees(/valid phone/);
      await user.fill({ Email: 'zoë@example.org ', Phone: '' });
      await user.press('Register');
      await user.sees("You're registered");
      expect((await session.rows()).rows[0].values).toEqual({
        name: 'Zoë "Z" O\'Neil',
        email: 'zoë@example.org',
        phone: '',
        weight: '72.5',
        member: 'false',
      });
    });

    test('an address with an umlaut in its domain arrives as typed', async ({ server, device }) => {
      const { session, user } = await setup(server, device);
      await user.register('Ann', { Email: 'ann@müller.de' });
      await user.sees("You're registered");
      expect((await session.rows()).rows[0].values.email).toBe('ann@müller.de');
    });

    test('each field has its keyboard and autofill', async ({ server, device }) => {
      const { user } = await setup(server, device, { fields: EVERY_TYPE });
      const hints = {
        Name: 'text name',
        Email: 'email email',
        Phone: 'tel tel',
        Weight: 'decimal off',
      };
      for (const [label, [keyboard, autofill]] of Object.entries(hints).map(([name, both]) => [
        name,
        both.split(' '),
      ])) {
        await expect(user.input(label)).toHaveAttribute('inputmode', keyboard);
        await expect(user.input(label)).toHaveAttribute('autocomplete', autofill);
      }
    });

    test('a double tap registers once, then come a sibling, a duplicate and the closing', async ({
      server,
      device,
    }) => {
      const { session, user } = await setup(server, device);
      await user.fill({ Name: 'Ann' });
      await user.button('Register').dblclick();
      await user.text('Register another person').click();
      await user.register('ANN');
      await user.sees('Already registered');
      await user.sees(/Add an initial/);
      await user.register('Bo');
      await user.text('Register another person').click();
      await user.fill({ Name: 'Cy' });
      expect(await session.names()).toEqual(['Ann', 'Bo']);
      await session.close();
      await user.press('Register');
      await user.sees('Registration closed');
    });

    test('"Remember me" is off at first, prefills another course, and forgets', async ({
      server,
      device,
    }) => {
      const { user } = await setup(server, device);
      async function nextWeek() {
        const fields = [NAME, EMAIL].map((one) => ({ ...one, id: `other-${one.id}` }));
        await user.page.goto(path + (await publishOn(server.store, { fields })).token);
      }
      await user.register('Ann');
      await user.sees("You're registered");
      await nextWeek();
      await expect(user.input('Name')).toHaveValue('');

      await user.role('checkbox', 'Remember me on this phone').check();
      await user.register('Jörg', { Email: 'j@example.org' });
      await user.text('Register another person').click();
      await expect(user.input('Name')).toHaveValue('');
      await user.register('His Child');
      await user.sees("You're registered");
      await nextWeek();
      await expect(user.input('Name')).toHaveValue('Jörg');
      await user.press('Register');
      await user.sees("You're registered");

      await nextWeek();
      await user.press('Forget me');
      await expect(user.input('Name')).toHaveValue('');
      await nextWeek();
      await expect(user.input('Email')).toHaveValue('');
    });

    test('markup in a name, label or value shows as text', async ({ server, device }) => {
      const form = { course: { ...COURSE, name: MARKUP }, fields: [field(MARKUP, 'email')] };
      const { user } = await setup(server, device, form);
      await user.fill({ [MARKUP]: `">${MARKUP}` });
      await user.press('Register');
      await user.sees(/valid email/);
      await expect(user.text(MARKUP)).toHaveCount(2);
      await expect(user.page.locator('img')).toHaveCount(0);
    });
  });
}

test('the "Any phone" code, read from a dark screenshot, gets someone into the CSV', async ({
  leader,
  page,
  device,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await leader.startYoga();
  const token = await leader.showCode();
  expect(await decodeCode(await page.screenshot())).toBe(`courselist://join?t=${token}`);
  await leader.role('tab', 'Any phone').click();
  await leader.sees(/No app needed/);
  await page.reload();
  await leader.codePicture();

  const participant = await device(NO_SCRIPTS);
  await participant.page.goto(await decodeCode(await page.screenshot()));
  await expect(participant.role('link', 'Open in the app')).toHaveAttribute(
    'href',
    new RegExp(`^courselist://join\\?t=${token}`),
  );
  await participant.register('李明');
  await leader.sees('1 participant');
  await expect(leader.text('李明')).toBeHidden();
  await leader.press('Close');
  expect(namesIn((await leader.endCourse()).text)).toEqual(['李明']);
});

test('on the page, a reload adds nobody, and Back with another name adds that person', async ({
  server,
  device,
}) => {
  const session = await publishOn(server.store);
  const user = await device(NO_SCRIPTS);
  await user.page.goto(`/j/${session.token}`);
  await user.register('Ann');
  await user.sees("You're registered");
  await user.page.reload();
  await user.sees("You're registered");
  await user.page.goBack();
  await user.register('Bo');
  await user.sees("You're registered");
  expect(await session.names()).toEqual(['Ann', 'Bo']);
});

test('the page is one request of under 15 KB with 30 fields, and allows no script', async ({
  server,
  page,
}) => {
  const fields = Array.from({ length: 30 }, () => ({
    ...field(crypto.randomUUID(), 'bool'),
    id: crypto.randomUUID(),
  }));
  const { token } = await publishOn(server.store, { fields });
  const [requests, complaints] = [[], []];
  page
    .on('request', (request) => requests.push(request))
    .on('console', (message) => complaints.push(message.text()));
  const headers = (await page.goto(`/j/${token}`, { waitUntil: 'networkidle' })).headers();

  expect([requests.length, complaints]).toEqual([1, []]);
  const { responseBodySize, responseHeadersSize } = await requests[0].sizes();
  expect(responseBodySize + responseHeadersSize).toBeLessThan(15_000);
  expect(headers['referrer-policy']).toBe('no-referrer');
  expect(headers['content-security-policy']).toContain("default-src 'none'");
  expect(headers['content-security-policy']).not.toMatch(/script-src|unsafe/);
});

test('in the app, a retry after a lost answer registers once', async ({
  server,
  leader: user,
  page,
}) => {
  const session = await publishOn(server.store);
  await page.goto(`/join?t=${session.token}`);
  await page.route('**/rows', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await user.register('Ann');
  await user.sees(/can't be reached/);
  await user.press('Try again');
  await user.sees("You're registered");
  expect(await session.names()).toEqual(['Ann']);
});

test('a scanned code that names another server asks before contacting it', async ({ device }) => {
  const other = await serve({ standIn: true });
  const session = await publishOn(other.store);
  const user = await device({ sees: await drawCode(`${other.url}/j/${session.token}`) });
  const contacted = [];
  user.page.on(
    'request',
    (request) => request.url().startsWith(other.url) && contacted.push(request),
  );

  await user.page.goto('/');
  await user.press('Scan');
  await user.sees(`Connect to ${new URL(other.url).host}?`);
  await user.answer('Cancel');
  await user.press('Scan');
  expect(contacted).toEqual([]);
  await user.answer('Connect');
  await user.register('Ann');
  await user.sees("You're registered");
  expect(await session.names()).toEqual(['Ann']);
  await other.stop();
});

test("with a server of one's own, the App tab says so, and the shared link leads there", async ({
  leader,
  page,
  context,
}) => {
  const other = await serve({ standIn: true });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/settings');
  await leader.fill({ 'Server address': 'not an address' });
  await page.keyboard.press('Enter');
  await leader.sees(/Enter a web address/);
  await leader.fill({ 'Server address': `${other.url}/` });
  await leader.press('Back');
  await leader.createCourse('Yoga');

  const token = await leader.showCode();
  await leader.sees(new RegExp(`need this server address.*${other.url}$`));
  await leader.press('Share link');
  await leader.sees('Link copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${other.url}/j/${token}`);
  await other.stop();
});
