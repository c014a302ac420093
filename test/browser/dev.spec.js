import { spawn } from 'node:child_process';
import { namesIn } from '../support/files.js';
import { createSchema, noDatabase } from '../support/postgres.js';
import { expect, MONDAY, test } from './support/fixtures.js';

test.describe.configure({ mode: 'default', timeout: 600_000 });

for (const store of ['the in-memory stand-in', 'PostgreSQL']) {
  test(`npm run dev on ${store}: drag, swipe, scan and send, with no warning`, async ({
    leader,
    page,
    device,
  }) => {
    test.skip(store === 'PostgreSQL' && noDatabase, 'DATABASE_URL is not set');
    const schema = store === 'PostgreSQL' ? await createSchema() : null;
    const dev = spawn(process.execPath, ['dev/main.js'], {
      env: { ...process.env, HOST: '127.0.0.1', DATABASE_URL: schema?.url ?? '' },
      stdio: ['ignore', 'pipe', 'ignore'],
    });
    let output = '';
    dev.stdout.on('data', (text) => (output += text));
    const warnings = [];
    const listen = (message) =>
      /error|warning/.test(message.type()) && warnings.push(message.text());

    try {
      await expect.poll(() => output, { timeout: 120_000 }).toContain(`in ${store}`);
      const address = /Browser +(\S+)/.exec(output)[1];
      await page.clock.setSystemTime(`${MONDAY}T09:00+01:00`);
      await page.on('console', listen).goto(address, { timeout: 400_000 });
      for (const name of ['Judo', 'Yoga']) await leader.createCourse(name);
      const rows = leader.button(/, Mon/);
      await leader.dragOnto(rows.last(), rows.first());
      await expect(rows).toContainText(['Yoga', 'Judo']);
      await leader.dragOnto(rows.last(), rows.first(), true);
      await expect(rows).toContainText(['Judo', 'Yoga']);

      await leader.open('Yoga');
      for (const name of ['By Hand', 'Mistake']) await leader.addPerson(name);
      await leader.swipe(leader.button(/^Mistake/));
      await leader.button('Remove').last().click();

      await leader.press('Show QR');
      const participant = await device({ sees: await leader.codePicture() });
      await participant.page.on('console', listen).goto(`${address}/scan`);
      await expect(participant.input('Name')).toBeVisible({ timeout: 120_000 });
      await participant.register('First Child');
      await participant.press('Register another person');
      await participant.register('Second Child');
      await leader.sees('3 participants');
      await leader.press('Close');
      expect(namesIn((await leader.endCourse()).text)).toEqual([
        'By Hand',
        'First Child',
        'Second Child',
      ]);
      await leader.press('History', 'Attendance', 'Back', 'Regulars', 'Import people');
      await page.goto(`${address}/settings`);
      await leader.choose('Deutsch');
      await leader.sees('Sprache');

      if (schema) expect(await schema.dump()).not.toMatch(/Child|By Hand/);
      expect(warnings).toEqual([]);
    } finally {
      dev.kill();
      await schema?.drop();
    }
  });
}
