import { crowd } from '../../dev/sampleData.js';
import { addDays } from '../../src/lib/time/calendar.js';
import { namesIn, parseCsv } from '../support/files.js';
import { expect, MONDAY, test } from './support/fixtures.js';

const COURSES = [
  { name: 'Yoga', day: 'Mon', offset: 0, regulars: crowd(5) },
  { name: 'Judo', day: 'Wed', offset: 2, regulars: crowd(3, 20) },
  { name: 'Swim', day: 'Fri', offset: 4, regulars: crowd(3, 4) },
];

/** Every session of a course as the screen shows it: date, status, people, values and times. */
async function readHistory(user, course) {
  await user.page.goto('/');
  await user.open(course);
  await user.press('History');
  const rows = user.button(/2027, .*participants?$/);
  await expect(rows).toHaveCount(course === 'Yoga' ? 13 : 12);
  const shown = [];
  for (const row of await rows.all()) {
    const summary = await row.getAttribute('aria-label');
    await row.click();
    await expect(user.text(/(By hand|· QR)$/)).toHaveCount(
      Number(/(\d+) participant/.exec(summary)[1]),
    );
    shown.push(summary, await user.role('main').innerText());
    await user.press('Back');
  }
  return shown;
}

test('a whole term, then a move to another browser', async ({ leader, page, server, device }) => {
  test.setTimeout(600_000);
  const viewport = { width: 390, height: 1600 };
  await page.setViewportSize(viewport);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  /** The test's own count: course, then date, then who came. */
  const register = Object.fromEntries(COURSES.map(({ name }) => [name, {}]));
  const tick = async (names) => {
    for (const name of names) await leader.role('checkbox', new RegExp(`^${name},`)).click();
  };

  await page.clock.setSystemTime(new Date(`${MONDAY}T09:00`));
  for (const { name, day, regulars } of COURSES) {
    await page.goto('/');
    await leader.createCourse(name, { day, fields: [['Email', 'Email']] });
    await leader.open(name);
    await leader.press('History', 'Regulars', 'Import people');
    const rows = regulars.map((person) => `${person.email};${person.name}\r\n`).join('');
    await leader.upload(
      'Choose a CSV file',
      'members.csv',
      `\ufeffMembers\r\n\r\nE-MAIL;NAME\r\n${rows}`,
    );
    await leader.press(`Import ${regulars.length} people`);
    await leader.sees(/joined the regulars/);
  }
  await page.goto('/');

  for (let week = 1; week <= 12; week += 1) {
    for (const { name, offset, regulars } of COURSES) {
      const date = addDays(MONDAY, 7 * (week - 1) + offset);
      const getsField = name === 'Yoga' && week === 5;
      if (getsField) {
        await leader.open(name);
        await leader.press('Edit course');
        await leader.addField('Phone', 'Phone', true);
        await leader.press('Save');
      }

      await page.clock.setSystemTime(new Date(`${date}T17:55`));
      await leader.role('region', 'Current course').getByRole('button', { name }).click();
      const came = regulars
        .map((person) => person.name)
        .filter((_, at) => week === 5 || (week + at) % 4);
      await leader.press('Add regulars');
      await tick(came);
      await leader.press('Save');
      for (let asked = 0; getsField && asked < came.length; asked += 1) {
        await expect(leader.input('Phone')).toHaveValue('');
        await leader.fill({ Phone: `0170 12345${asked}` });
        await leader.press('Save');
      }

      if ((week + offset) % 5 === 0) {
        const token = await leader.showCode();
        const { fields } = await server.store.form({ token });
        const answers = [`Newcomer ${week}`, '', '0170 999999'];
        await server.store.register({
          token,
          values: Object.fromEntries(fields.map(({ id }, at) => [id, answers[at]])),
        });
        came.push(answers[0]);
        await leader.press('Close');
      }
      await leader.sees(`${came.length} participants`);
      register[name][date] = came;

      if (name === 'Judo' && week === 7) {
        await leader.press('Back');
        await page.clock.setSystemTime(new Date(`${addDays(date, 1)}T10:00`));
        await leader.press(/^Judo.*Not ended/);
      }
      const file = await leader.endCourse();
      expect([file.name, namesIn(file.text).sort()]).toEqual([
        `${name}_${date}.csv`,
        came.toSorted(),
      ]);
      await leader.press('Back');
    }
  }

  await leader.open('Yoga');
  await leader.press('History', 'Add session');
  await leader.fill({ Date: '2027-02-20' });
  await leader.answer('Add session');
  await leader.press('Add regulars', 'Same as last time', 'Save');
  register.Yoga['2027-02-20'] = register.Yoga['2027-02-15'];
  await leader.endCourse();

  for (const { name } of COURSES) {
    await page.goto('/');
    await leader.open(name);
    await leader.press('History', 'Attendance');
    const [header, ...rows] = parseCsv(
      (await leader.download(() => leader.press('Export table'))).text,
    );
    const visits = Object.values(register[name]).flat();
    const totals = [...new Set(visits)].map((person) => [
      person,
      `${visits.filter((visit) => visit === person).length}`,
    ]);
    expect(rows.map((row) => [row[0], row.at(-1)]).sort()).toEqual(
      [...totals, ['Total', `${visits.length}`]].sort(),
    );
    for (const [date, came] of Object.entries(register[name])) {
      expect(rows.at(-1)[header.indexOf(date)]).toBe(`${came.length}`);
    }
    await leader.sees(`${visits.length}`);
  }

  await page.goto('/settings');
  await leader.press('Back up');
  await leader.sees(/holds personal data/);
  const backup = await leader.download(() => leader.answer('Back up'));

  const successor = await device({ viewport, reducedMotion: 'reduce' });
  await successor.page.clock.setSystemTime(await page.evaluate(() => Date.now()));
  await successor.page.goto('/settings');
  await successor.upload('Restore', backup.name, backup.bytes);
  await successor.sees(/3 courses, 37 sessions/);
  await successor.answer('Restore');
  await successor.sees('Backup restored');
  for (const { name } of COURSES) {
    const [before, after] = await Promise.all(
      [leader, successor].map((user) => readHistory(user, name)),
    );
    expect(after).toEqual(before);
  }
});
