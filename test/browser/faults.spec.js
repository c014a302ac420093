import { namesIn } from '../support/files.js';
import { INSECURE_HOST } from './support/chromium.js';
import { expect, MONDAY, test } from './support/fixtures.js';

const BANNER = /You're offline, or the server/;

const FAULTS = {
  'a 10 s timeout': () => {},
  'a 503': (route) => route.fulfill({ status: 503 }),
  'a 429': (route) => route.fulfill({ status: 429, json: { error: 'rate_limited' } }),
  'a Wi-Fi login page': (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in</h1>' }),
  'going offline': null,
};

for (const [name, answer] of Object.entries(FAULTS)) {
  test(`${name} shows the banner, leaves "Add person" working and heals`, async ({
    leader,
    context,
    server,
  }) => {
    await leader.startYoga();
    const token = await leader.showCode();
    await (answer ? context.route('**/sessions/**', answer) : context.setOffline(true));
    await leader.press('Close');
    await expect(leader.text(BANNER)).toBeVisible({ timeout: 30_000 });
    await server.register(token, 'Waiting');
    await leader.addPerson('By Hand');
    await leader.sees('1 participant');

    await (answer ? context.unrouteAll() : context.setOffline(false));
    await expect(leader.text('2 participants')).toBeVisible({ timeout: 30_000 });
    await expect(leader.text(BANNER)).toBeHidden();
  });
}

test('a session left open overnight is badged, opens first and gets its rows', async ({
  leader,
  page,
  server,
}) => {
  await leader.startYoga();
  const token = await leader.showCode();
  await page.goto('about:blank');
  await server.register(token, 'Night Owl');
  await page.clock.setSystemTime('2027-01-12T08:00+01:00');
  await page.goto('/');
  await leader.sees('Not ended');
  await leader.open('Yoga');
  await leader.sees('Night Owl');
  expect((await leader.endCourse()).name).toBe(`Yoga_${MONDAY}.csv`);
});

test('after "Send anyway", the late ones go out in a second file', async ({
  leader,
  context,
  server,
}) => {
  await leader.startYoga();
  await leader.addPerson('Early');
  const token = await leader.showCode();
  await context.setOffline(true);
  await leader.press('Close', 'End course');
  await server.register(token, 'Late');
  await leader.answer('End course');
  await leader.press('Send anyway');
  const first = await leader.download(() => leader.answer('Send anyway'));
  await leader.answer('Yes, sent');

  await context.setOffline(false);
  await leader.press('Show their list');
  const second = await leader.download(() => leader.press('Send'));
  expect([namesIn(first.text), namesIn(second.text), second.name]).toEqual([
    ['Early'],
    ['Late'],
    `Yoga_${MONDAY}_2.csv`,
  ]);
});

test('an unanswered "Was the list sent?" comes back after a restart', async ({ leader, page }) => {
  await leader.startYoga();
  await leader.endCourse(null);
  await page.reload();
  await leader.answer('Not yet');
  await leader.sees('Ended');
  await expect(leader.button('Send')).toBeVisible();
});

test("where the browser reports a share's outcome, nothing is asked", async ({ leader, page }) => {
  await page.addInitScript(() => {
    const outcomes = [new DOMException('', 'AbortError')];
    navigator.canShare = () => true;
    navigator.share = () => (outcomes.length ? Promise.reject(outcomes.pop()) : Promise.resolve());
  });
  await leader.startYoga();
  await leader.press('End course');
  await leader.answer('End course');
  await expect(leader.button('Send')).not.toHaveAttribute('aria-busy', 'true');
  await leader.sees('Ended');
  await leader.press('Send');
  await leader.sees('Sent');
  await expect(leader.role('dialog')).toBeHidden();
});

test('full storage is shown, and the save goes through once there is room', async ({
  leader,
  page,
}) => {
  await leader.startYoga();
  await leader.addPerson('Ann');
  await leader.sees('1 participant');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? '') + 'x'.repeat(size);
      } catch {
        // Try half as much.
      }
    }
  });
  await leader.addPerson('Bo');
  await leader.sees('Not saved yet');
  await page.evaluate(() => localStorage.removeItem('filler'));
  await leader.sees('2 participants');
  await page.reload();
  await expect(leader.button(/By hand$/)).toContainText(['Ann', 'Bo']);
});

test('a failed read says so, and "Try again" opens everything', async ({ leader, page }) => {
  await leader.startYoga();
  await leader.addPerson('Ann');
  await leader.sees('1 participant');
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.mend = () => void (Storage.prototype.getItem = getItem);
    Storage.prototype.getItem = () => JSON.parse('broken');
  });
  await page.reload();
  await leader.sees(/could not be read from this device/);
  await page.evaluate(() => window.mend());
  await leader.press('Try again');
  await leader.sees('Ann');
});

test('after a crash, "Restart" brings back the app with its data', async ({ leader, page }) => {
  await leader.startYoga();
  await leader.sees('Open');
  await page.evaluate(() => void delete Intl.DateTimeFormat);
  await leader.press('History', 'Restart');
  await expect(leader.button(/^Yoga,/)).toHaveCount(2);
});

for (const host of ['127.0.0.1', INSECURE_HOST]) {
  test(`two tabs on ${host} that save in the same instant both keep their person`, async ({
    leader,
    page,
    context,
    watched,
    baseURL,
  }) => {
    await page.goto(baseURL.replace('127.0.0.1', host));
    await leader.createCourse('Yoga');
    await leader.press('Add person');
    await expect(page).toHaveURL(/person/);
    const tabs = [leader, watched(await context.newPage())];
    await tabs[1].page.goto(page.url());
    for (const tab of tabs) {
      await tab.button('Save and add another').evaluate((button) => {
        new BroadcastChannel('now').onmessage = () => button.click();
      });
    }

    const names = [];
    for (let round = 0; round < 15; round += 1) {
      for (const tab of tabs)
        await tab.fill({ Name: (names[names.length] = `Person ${names.length}`) });
      await page.evaluate(() => new BroadcastChannel('now').postMessage(''));
      for (const tab of tabs) await expect(tab.input('Name')).toHaveValue('');
    }
    await leader.press('Back');
    expect(namesIn((await leader.endCourse()).text).sort()).toEqual(names.sort());
  });
}
