import { parseCsv } from '../support/files.js';
import { drawCode } from './support/codes.js';
import { expect, MONDAY, test } from './support/fixtures.js';

test('1. Create a course', async ({ leader, page }) => {
  await page.goto('/');
  await leader.sees('No courses yet');
  await page.clock.setSystemTime(`${MONDAY}T09:00+01:00`);
  await leader.createCourse('Yoga');
  await expect(leader.button(/^Yoga, Mon 18:00–19:00/)).toHaveCount(1);
  await expect(leader.text('No courses yet')).toBeHidden();
});

test('2. Current course window', async ({ leader, page }) => {
  await page.clock.setFixedTime(`${MONDAY}T17:44+01:00`);
  await page.goto('/');
  await leader.createCourse('Yoga');
  const current = leader.role('region', 'Current course');
  await expect(current).not.toContainText('Yoga');
  await page.clock.setFixedTime(`${MONDAY}T17:45+01:00`);
  await expect(current).toContainText('Yoga');
});

test('3. Required field', async ({ leader }) => {
  await leader.startYoga({ fields: [['Email', 'Email']] });
  await leader.addPerson('', { Email: 'ann@example.org' });
  await leader.sees('This is required.');
  await leader.press('Back');
  await leader.answer('Discard');
  await leader.sees('0 participants');
});

test('4. Field edits', async ({ leader }) => {
  await leader.startYoga();
  await leader.press('Edit course');
  await leader.sees(/Field changes apply from the next one/);
  await leader.addField('Phone', 'Phone');
  await leader.press('Save');

  await leader.open('Yoga');
  await leader.press('Add person');
  await expect(leader.role('textbox')).toHaveCount(1);
  await leader.press('Back', 'Next session');
  await leader.sees('Not started');
  await leader.press('Add person');
  await expect(leader.input('Phone')).toBeVisible();
});

test('5. QR registration', async ({ leader, device }) => {
  await leader.startYoga();
  await leader.press('Show QR');
  const participant = await device({ sees: await leader.codePicture() });
  await leader.sees('0 participants');
  await participant.page.goto('/');
  await participant.press('Scan');
  await participant.sees('Yoga');
  await participant.sees('18:00–19:00');
  await participant.register('Ann Lee');
  await participant.sees("You're registered");
  await expect(leader.text('1 participant')).toBeVisible({ timeout: 10_000 });
});

test('6. Unrelated code', async ({ device }) => {
  const participant = await device({ sees: await drawCode('https://example.org/menu') });
  await participant.page.goto('/scan');
  await participant.sees('Not a course code');
});

test('7. Camera permission', async ({ leader, page }) => {
  await page.goto('/');
  await leader.press('Scan');
  await leader.sees(/needs camera permission/);
  await leader.press('Open settings');
  await leader.sees('Allow the camera for this site');
});

test('8. End course and CSV', async ({ leader, server }) => {
  await leader.startYoga();
  await leader.addPerson('Jörg Müller');
  const token = await leader.showCode();
  await leader.press('Close');
  await server.register(token, 'Check Eight', '=1+1');

  const file = await leader.endCourse();
  const stamp = expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/);
  expect(file.name).toBe(`Yoga_${MONDAY}.csv`);
  expect(file.bytes.subarray(0, 4).toString('hex')).toBe('efbbbf22');
  expect(parseCsv(file.text)).toEqual([
    ['Name', 'Registered at', 'Source'],
    ['Jörg Müller', stamp, 'manual'],
    ['Check Eight', stamp, 'qr'],
    ["'=1+1", stamp, 'qr'],
  ]);
  await leader.sees('Sent');
  expect((await server.store.form({ token })).error).toBe('closed');
  if (server.schema) expect(await server.schema.dump()).not.toContain('Check Eight');
});

test('9. Safe mode blocks resending', async ({ leader }) => {
  await leader.startYoga();
  await leader.endCourse();
  await leader.sees('Sent');
  await leader.press('More actions');
  await expect(leader.button(/send|end course|email/i)).toHaveCount(0);
});

test('10. Safe mode off', async ({ leader, page }) => {
  await leader.startYoga();
  const first = await leader.endCourse();
  await leader.press('Back', 'Settings');
  await leader.role('switch', 'Safe mode').uncheck();
  await leader.press('Back');
  await leader.open('Yoga');

  let downloads = 0;
  page.on('download', () => (downloads += 1));
  await leader.press('Send again');
  await leader.answer('Cancel');
  await leader.press('Send again');
  expect(await leader.download(() => leader.answer('Send again'))).toEqual(first);
  expect(downloads).toBe(1);
});

for (const touch of [false, true]) {
  test(`11. Reorder, by ${touch ? 'touch' : 'mouse'}`, async ({ device }) => {
    const leader = await device({ hasTouch: touch });
    await leader.page.clock.setSystemTime(`${MONDAY}T09:00+01:00`);
    await leader.page.goto('/');
    for (const name of ['Yoga', 'Judo', 'Swim']) await leader.createCourse(name);
    const rows = leader.button(/, Mon/);
    await leader.dragOnto(rows.nth(2), rows.first(), touch);
    await expect(rows).toContainText(['Swim', 'Yoga', 'Judo']);
    await leader.page.reload();
    await expect(rows).toContainText(['Swim', 'Yoga', 'Judo']);
  });
}

test('12. Offline QR', async ({ leader, context }) => {
  await leader.startYoga();
  await context.setOffline(true);
  await leader.press('Show QR');
  await leader.sees('Self-registration needs internet; add people by hand');
  await expect(leader.role('img', 'QR code')).toBeHidden();
  await leader.press('Close');
  await leader.addPerson('Ann Lee');
  await leader.sees('1 participant');
});
