import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { composeAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { namesIn } from '../support/files.js';
import { pressButton } from './support/events';
import { renderApp, TODAY } from './support/renderApp';

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);
const readSharedBytes = async () => Buffer.from(await getSharedFile().bytes());

async function endCourse(confirmLabel = 'End course') {
  await pressButton('End course');
  await screen.findByText('End this course?');
  await pressButton(confirmLabel);
}

/** Picks a file with `bytes` on the import screen. Returns the picker's copy in the cache. */
async function pickImportFile(bytes) {
  const file = new File(Paths.cache, 'members.csv');
  file.create();
  file.write(new Uint8Array(bytes));
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: file.uri, name: file.name, size: file.size }],
  });
  await renderApp({ initialUrl: 'courselist://course/yoga/import' });
  await pressButton('Choose a CSV file');
  await screen.findByText('Preview');
  return file;
}

describe('share sheet', () => {
  test('receives a file in the cache directory and an anchor for the iPad', async () => {
    await renderApp({ course: { name: 'U10/U12' } });

    await endCourse();

    expect(shareAsync).toHaveBeenCalledWith(
      `${Paths.cache.uri}outbox/U10-U12_${TODAY}.csv`,
      expect.objectContaining({ mimeType: 'text/csv', anchor: expect.any(Object) }),
    );
  });

  test('receives the CSV as UTF-8 with one BOM', async () => {
    await renderApp();

    await endCourse();

    const bytes = await readSharedBytes();
    expect(bytes.toString('hex')).toMatch(/^efbbbf22/);
    expect(namesIn(bytes.toString())).toEqual(['Ann Lee', 'Jörg Müller']);
  });

  test('receives an XLSX file as a ZIP archive', async () => {
    await renderApp({ settings: { exportFormat: 'xlsx' } });

    await endCourse();

    await screen.findByText('Was the list sent?');
    expect((await readSharedBytes()).toString('hex')).toMatch(/^504b0304/);
  });

  test.each([
    ['Yes, sent', 'Sent'],
    ['Not yet', 'Ended'],
  ])('is followed by a question: "%s" sets the status "%s"', async (answer, expectedStatus) => {
    await renderApp();
    await endCourse();

    await pressButton(answer);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  });

  test('can be retried with "Send" after it throws', async () => {
    await renderApp();
    shareAsync.mockRejectedValueOnce(new Error('No activity found'));
    await endCourse();
    await screen.findByText(/could not be shared/);

    await pressButton('Send');

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });

  test('has its file deleted at the next start', async () => {
    await renderApp();
    await endCourse();
    expect(getSharedFile().exists).toBe(true);

    screen.unmount();
    await renderApp();

    expect(getSharedFile().exists).toBe(false);
  });
});

describe('mail composer', () => {
  beforeEach(async () => {
    composeAsync.mockResolvedValue({ status: 'sent' });
    await renderApp({
      course: { recipient: 'yoga@example.org' },
      settings: { defaultRecipient: 'club@example.org' },
    });
    await endCourse('Email to yoga@example.org');
  });

  test("receives the course's recipient, a subject and the file", () => {
    expect(composeAsync).toHaveBeenCalledWith({
      recipients: ['yoga@example.org'],
      subject: expect.stringContaining('Yoga'),
      attachments: [expect.stringContaining(`Yoga_${TODAY}.csv`)],
    });
  });

  test('has its "sent" result trusted only on iOS', async () => {
    const expectedText = Platform.OS === 'ios' ? 'Sent' : 'Was the list sent?';

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('document picker', () => {
  test('a Latin-1 file fails only in the row that is not valid UTF-8', async () => {
    await pickImportFile(Buffer.from('Name\nNora Falk\nJörg Falk', 'latin1'));

    expect(screen.getByText(/CSV UTF-8/)).toBeOnTheScreen();
    expect(screen.getByText('Import 1 person')).toBeOnTheScreen();
  });

  test("the picker's copy is deleted once it is read", async () => {
    const file = await pickImportFile(Buffer.from('Name\nNora Falk'));

    expect(file.exists).toBe(false);
  });
});
