import { readSheet } from 'read-excel-file/node';
import { crowd, sampleClub, sampleDevice } from '../../dev/sampleData.js';
import { expect, MONDAY, test } from './support/fixtures.js';

const people = (leader) => leader.button(/(By hand|· QR)$/);
const yogaWith = (attend) => sampleDevice([{ id: 'yoga', weeks: 2, attend }], MONDAY);

test('twelve regulars take fourteen taps and no typing', async ({ leader }) => {
  await leader.startWith(await yogaWith((ago) => crowd(12 * ago)), '/course/yoga');
  await leader.press('Add regulars');
  for (let at = 0; at < 12; at += 1) await leader.role('checkbox').nth(at).click();
  await leader.press('Save');
  await leader.sees('12 participants');
});

test('"Add person" suggests a regular, with their other answers', async ({ leader }) => {
  await leader.startWith(await yogaWith((ago) => crowd(3 * ago)), '/course/yoga');
  await leader.press('Add person');
  await leader.fill({ Name: 'muller' });
  await leader.press(/^Jörg Müller/);
  await expect(leader.input('Email')).toHaveValue('jörg1@example.org');
  await leader.press('Save and add another');
  await expect(leader.input('Email')).toHaveValue('');
  await expect(leader.input('Name')).toBeFocused();
  await leader.press('Back');
  await expect(people(leader)).toContainText(['Jörg Müller']);
});

for (const touch of [false, true]) {
  test(`a row is swiped away by ${touch ? 'touch' : 'mouse'}, and Undo brings it back`, async ({
    device,
  }) => {
    const leader = await device({ hasTouch: touch });
    await leader.page.clock.setSystemTime(`${MONDAY}T18:00+01:00`);
    await leader.startWith(await yogaWith(() => crowd(2)), '/course/yoga');
    await leader.swipe(people(leader).first(), { touch });
    await leader.button('Remove').first().click();
    await leader.sees('1 participant');
    await leader.press('Undo');
    await expect(people(leader)).toContainText(['Ann Lee', 'Jörg Müller']);
  });
}

test('long lists scroll under a finger, though their rows drag and swipe', async ({ device }) => {
  const leader = await device({ hasTouch: true, isMobile: true });
  await leader.page.clock.setSystemTime(`${MONDAY}T09:00+01:00`);
  const others = Array.from({ length: 14 }, (_, at) => ({ id: `c${at}`, name: `Course ${at}` }));
  await leader.startWith(
    await sampleDevice([{ id: 'yoga', weeks: 1, attend: () => crowd(20) }, ...others], MONDAY),
  );

  const rows = leader.button(/, Mon/);
  await leader.swipe(rows.nth(5), { x: 0, y: -400, touch: true });
  await expect(rows.first()).not.toBeInViewport();
  await leader.button(/^Course 13,/).scrollIntoViewIfNeeded();
  await leader.dragOnto(leader.button(/^Course 10,/), leader.button(/^Course 8,/), true);
  await expect(rows).toContainText(['Course 7', 'Course 10', 'Course 8', 'Course 9']);

  await leader.dragOnto(leader.button(/^Course 9,/), leader.button(/^Course 7,/), true);
  await expect(rows).toContainText(['Course 6', 'Course 9', 'Course 7', 'Course 10']);

  await leader.page.goto('/course/yoga');
  await leader.swipe(people(leader).nth(3), { x: 0, y: -500, touch: true });
  await expect(people(leader).first()).not.toBeInViewport();
});

test('people are edited, searched, sorted, merged and forgotten', async ({ leader, page }) => {
  await leader.startWith(await yogaWith(() => crowd(10)), '/course/yoga');
  await leader.press(/^Jörg Müller/);
  await page.reload();
  await expect(leader.input('Email')).toHaveValue('jörg1@example.org');
  await leader.fill({ Name: 'Aaron Müller' });
  await leader.press('Save', 'Sort by');
  await leader.answer('A–Z');
  await expect(people(leader).first()).toContainText('Aaron Müller');

  await leader.addPerson('ann lee');
  await leader.fill({ Search: 'LEE ann' });
  await expect(leader.text('Same person?')).toHaveCount(2);
  await leader.button('Merge').first().click();
  await expect(people(leader)).toHaveText([/ann@example.org/]);

  await leader.press(/^ann lee/i, 'Forget this person');
  await leader.sees(/These 2 rows are erased/);
  await leader.answer('Forget this person');
  await leader.sees('9 participants');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/ann lee/i);
});

test("the browser's Back asks before it drops what was typed", async ({ leader, page }) => {
  await leader.startYoga();
  await leader.press('Add person');
  await leader.fill({ Name: 'Half typ' });
  await expect(page.goBack({ timeout: 1000 })).rejects.toThrow();
  await leader.answer('Cancel');
  await expect(leader.input('Name')).toHaveValue('Half typ');
  await leader.press('Save');
  await leader.sees('1 participant');
});

test('a course is edited, duplicated as a one-off event, and deleted', async ({ leader, page }) => {
  await leader.startYoga({
    Trainer: 'Mara',
    fields: [
      ['Age', 'Number'],
      ['Mat', 'Yes/no'],
    ],
  });
  await leader.press('Edit course', 'Move up: Mat', 'Remove field: Age', 'Move up: Mat');
  await leader.fill({ Duration: '301' });
  await leader.press('Save');
  await leader.sees('Enter 15 to 300 minutes.');
  await leader.fill({ Duration: '90' });
  await leader.press('Duplicate course');
  await expect(leader.role('heading', 'New course')).toBeVisible();
  await leader.choose('One-off');
  await leader.fill({ 'Course name': 'Retreat', Date: '2027-01-13' });
  await leader.press('Save');

  await leader.open('Yoga');
  await leader.press('Edit course', 'Delete course');
  await leader.answer('Delete');
  await expect(leader.button(/Mara/)).toHaveText([/Retreat.*13 Jan 2027 18:00–19:30/]);
  await page.clock.setSystemTime('2027-01-13T17:45+01:00');
  await leader.press('Add person');
  await expect(leader.text(/^(Name|Age|Mat)$/)).toHaveText(['Mat', 'Name']);
});

test('after a mistaken ending, another list takes the people, and can be deleted', async ({
  leader,
}) => {
  await leader.startYoga();
  await leader.addPerson('Ann');
  await leader.endCourse('Not yet');
  await leader.press('More actions', 'Start another list');
  await leader.sees(/moves to the new one/);
  await leader.answer('Start another list');
  await leader.sees('Open');
  await leader.sees('Ann');
  await leader.press('More actions', 'Delete session', 'Delete');
  await leader.open('Yoga');
  await leader.sees('Nobody here yet');
});

test('the export format and the default recipient are used', async ({ leader, page }) => {
  await page.addInitScript(() => (window.open = (url) => (window.opened = url)));
  await leader.startWith(await yogaWith(() => crowd(2)), '/settings');
  await leader.fill({ 'Default recipient': 'office@example.org' });
  await leader.choose('XLSX');
  await leader.press('Back');
  await leader.open('Yoga');
  await leader.press('End course');
  const file = await leader.download(() => leader.answer('Email to office@example.org'));
  expect(file.name).toBe(`Yoga_${MONDAY}.xlsx`);
  expect((await readSheet(file.bytes)).map(([name]) => name)).toEqual([
    'Name',
    'Ann Lee',
    'Jörg Müller',
  ]);
  expect(await page.evaluate(() => window.opened)).toMatch(
    /^mailto:office@example.org\?subject=Participants%3A%20Yoga/,
  );
});

test('an import refuses what is too large, and lets columns be matched by hand', async ({
  leader,
}) => {
  await leader.startWith(await yogaWith(() => []), '/course/yoga/import');
  await leader.upload('Choose a CSV file', 'big.csv', 'a\n'.repeat(1_100_000));
  await leader.sees(/larger than 2 MB/);
  await leader.fill({ 'Or paste a list': 'Ort\tWer\nUlm\tAnn Lee' });
  await leader.role('switch', 'The first row is a header').check();
  await leader.sees('Not imported: Wer');
  await leader.role('radiogroup', 'Ort').getByRole('radio', { name: 'Leave out' }).click();
  await leader.role('radiogroup', 'Wer').getByRole('radio', { name: 'Name' }).click();
  await leader.press('Import 1 person');
  await expect(leader.button(/^Ann Lee, Imported/)).toBeVisible();
});

test('reordering, switching, adding and removing work by keyboard alone', async ({
  leader,
  page,
}) => {
  async function reach(target, key = 'Enter') {
    await expect(target).toBeVisible();
    for (
      let tabs = 0;
      tabs < 60 && !(await target.evaluate((node) => node === document.activeElement));
      tabs += 1
    ) {
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
    await page.keyboard.press(key);
  }
  await leader.startWith(await sampleClub(MONDAY));
  await reach(leader.button('Reorder'));
  await reach(leader.button('Move up: Aqua Fit'));
  await expect(leader.role('status')).toHaveText('Aqua Fit is now number 2 of 3');
  await page.keyboard.press('Enter');
  await expect(leader.role('status')).toHaveText('Aqua Fit is now number 1 of 3');

  await reach(leader.button('Settings'));
  await reach(leader.role('switch', 'Safe mode'), 'Space');
  await expect(leader.role('switch', 'Safe mode')).not.toBeChecked();
  await reach(leader.button('Back'));

  await reach(leader.button('Add person'));
  await expect(leader.input('Name')).toBeFocused();
  await page.keyboard.type('Key Board\n');
  await expect(leader.input('Email')).toBeFocused();
  await reach(leader.button('Save'));
  await leader.sees('6 participants');
  await reach(leader.button('Remove').first());
  await expect(leader.role('status').filter({ hasText: '5 participants' })).toBeVisible();
  await reach(leader.button('End course'));
  await expect(leader.role('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(leader.button('End course')).toBeFocused();
});

test('the app and the page follow the browser, and Settings overrides it', async ({ device }) => {
  const user = await device({ locale: 'de-AT' });
  await user.page.goto('/j/closed');
  await user.sees('Anmeldung geschlossen');
  await user.startWith(await yogaWith(() => crowd(1)), '/settings');
  await user.sees('Einstellungen');
  await user.choose('Français');
  await user.choose('Sombre');
  await expect(user.role('radio', 'Sombre')).toBeChecked();
  await user.page.goto(`/course/yoga?date=${MONDAY}`);
  await user.sees('lundi 11 janvier 2027');
  await expect(user.page.locator('html')).toHaveAttribute('lang', 'fr');
  await expect(user.page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('on a tablet, the list stays beside the session', async ({ leader, page }) => {
  await page.setViewportSize({ width: 1180, height: 800 });
  await leader.startWith(await sampleClub(MONDAY));
  await leader.open('Yoga');
  await leader.press('Add person');
  await leader.fill({ Name: 'Half typ' });
  await leader.open('Aqua Fit');
  await leader.answer('Discard');
  await expect(leader.role('heading', 'Aqua Fit')).toBeVisible();
  await leader.press('Settings');
  await leader.open('Yoga');
  await leader.sees('Ann Lee');
  await leader.showCode();
  await expect(leader.text('All courses')).toBeHidden();
});
