// Walks through every screen and state, calling `stop(name, user)` at each.
import { sampleClub, sampleCourse } from '../../../dev/sampleData.js';
import { FIELD_TYPES } from '../../../src/validation/values.js';
import { EVERY_TYPE, ids, publishOn } from '../../support/sessions.js';
import { drawCode } from './codes.js';
import { MONDAY } from './fixtures.js';

const LONG_NAME = 'Wirbelsäulengymnastik und Rückenschule für Fortgeschrittene';
const THIRTY_FIELDS = Array.from({ length: 30 }, (_, at) => ({
  id: `f${at}`,
  label: `Question ${at + 1}, which is worded at such length that it fills it`,
  type: FIELD_TYPES[at % FIELD_TYPES.length],
  required: at === 0,
}));

async function firstEvening({ leader, server, stop }) {
  const { page } = leader;
  await page.goto('/');
  await stop('empty', 'No courses yet');
  await leader.press('New course', 'Save');
  await stop('editor-error', 'This is required.');
  await leader.press('Back');
  await leader.createCourse('Yoga', {
    Recipient: 'office@example.org',
    fields: [['Email', 'Email']],
  });
  await leader.open('Yoga');
  await stop('session-empty', 'Nobody here yet');
  await leader.press('Add regulars');
  await stop('regulars-empty', 'No regulars yet');
  await leader.press('Back');
  await leader.addPerson('Ann Lee');
  await leader.addPerson('Ann Lee');
  await stop('duplicate', 'Already registered');
  await leader.fill({ Email: 'ann@example.org' });
  await leader.press('Save');
  await stop('twins', 'Same person?');
  await leader.button('Remove').first().focus();
  await stop('swiped');
  await page.keyboard.press('Enter');
  await stop('undo', 'Undo');

  const token = await leader.showCode();
  await page.context().setOffline(true);
  await stop('qr-offline', /needs internet/);
  await server.register(token, 'Late Comer');
  await leader.press('Close');
  await stop('session-offline', /You're offline/);
  await leader.press('End course');
  await stop('end-dialog', 'End this course?');
  await leader.answer('End course');
  await stop('waiting', 'Send anyway');
  await leader.press('Send anyway');
  await leader.answer('Send anyway');
  await stop('was-it-sent', 'Was the list sent?');
  await leader.answer('Yes, sent');
  await page.context().setOffline(false);
  await stop('late', 'Show their list');
}

async function midTerm({ leader, stop }) {
  await leader.startWith(await sampleClub(MONDAY));
  await stop('courses', 'Current course');
  await leader.press('Reorder');
  await stop('reorder');
  await leader.press('Done');
  await leader.open('Yoga');
  await stop('session', 'Ann Lee');
  await leader.showCode();
  await leader.role('tab', 'Any phone').click();
  await stop('qr', /No app needed/);
  await leader.press('Close', 'Add person');
  await leader.fill({ Name: 'to' });
  await stop('add-person', 'Been here before');
  await leader.press('Back');
  await stop('discard', 'Discard changes?');
  await leader.answer('Discard');
  await leader.press('Add regulars', 'Same as last time');
  await stop('add-regulars');
  await leader.press('Save');
  await stop('long-list', '12 participants');
  await leader.press(/^Ann Lee/);
  await stop('edit-person', 'Edit person');
  await leader.press('Forget this person');
  await stop('forget', /rows are erased/);
  await leader.answer('Cancel');
  await leader.press('Back', 'More actions');
  await stop('menu', 'Delete session');
  await leader.answer('Cancel');
  await leader.press('History');
  await stop('history', 'Add session');
  await leader.press('Add session');
  await stop('add-session', 'Which day?');
  await leader.answer('Cancel');
  await leader.press('Attendance');
  await stop('attendance', 'People per session');
  await leader.choose('Choose dates');
  await leader.fill({ From: '2030-01-01' });
  await stop('attendance-empty', 'No sessions in this period');
  await leader.press('Back', 'Regulars');
  await stop('regulars', 'Import people');
  await leader.press('Import people');
  await stop('import', 'Or paste a list');
  await leader.upload(
    'Choose a CSV file',
    'members.csv',
    'Members 2027\nName;Email;Town\nNora Falk;nora@example.org;Ulm\nPia Holm;pia;Ulm',
  );
  await stop('import-preview', 'Preview');
}

async function extremes({ leader, stop }) {
  const { page } = leader;
  const club = await sampleClub(MONDAY);
  await club.device.courses.save(
    'long',
    sampleCourse({ name: LONG_NAME, trainer: 'W'.repeat(60), fields: THIRTY_FIELDS }),
  );
  club.disk.values.set('hallroll:settings:device', '{');
  await leader.startWith(club);
  await stop('unreadable', /could not be read/);
  await leader.open(LONG_NAME);
  await leader.press('Add person');
  await leader.fill({ [THIRTY_FIELDS[0].label]: 'W'.repeat(60), [THIRTY_FIELDS[1].label]: '72,5' });
  await stop('thirty-fields');
  await leader.press('Save');
  await stop('long-names', '1 participant');
  await leader.showCode();
  await stop('long-qr');
  await leader.press('Close', 'Edit course');
  await leader.button('Delete course').scrollIntoViewIfNeeded();
  await stop('editor-fields');
  await leader.press('Delete course');
  await stop('delete', /can't be undone/);
  await page.goto('/settings');
  await stop('settings', 'Safe mode');
  await leader.upload('Restore', 'other.json', '{}');
  await stop('settings-end', /not a Hallroll backup/);
  await page.goto('/nowhere');
  await stop('not-found', 'Nothing here');
  await page.addInitScript(() => void delete Intl.DateTimeFormat);
  await page.goto('/course/yoga');
  await stop('crash', 'Restart');
  await page.evaluate(() => localStorage.setItem('hallroll:settings:device', '{"format":2}'));
  await page.goto('/');
  await stop('newer-data', /newer version/);
}

async function participants({ leader: user, server, device, options, stop }) {
  const { page } = user;
  await page.goto('/scan');
  await stop('camera-denied', 'Camera access is off');
  const scanner = await device({ ...options, sees: await drawCode('Something else') });
  await scanner.page.goto('/scan');
  await stop('scan', 'Not a course code', scanner);

  for (const [name, path] of Object.entries({ join: '/join?t=', page: '/j/' })) {
    const { token } = await publishOn(server.store, { fields: EVERY_TYPE });
    await page.goto(path + token);
    await stop(name, 'Register');
    await user.register('Ann Lee', { Email: 'ann' });
    await stop(`${name}-error`, /valid email/);
    await user.register('Ann Lee', { Email: '' });
    await stop(`${name}-done`, "You're registered");
    await page.goto(path + ids.token());
    await stop(`${name}-closed`, 'Registration closed');
  }
}

export const TOURS = { firstEvening, midTerm, extremes, participants };
