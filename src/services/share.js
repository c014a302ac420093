import { Directory, File, Paths } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform, Share } from 'react-native';

const outbox = () => new Directory(Paths.cache, 'outbox');

function write({ name, content }) {
  outbox().create({ idempotent: true });
  const file = new File(outbox(), name);
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

/** Run at start and not after sharing, because the receiving app may read its file late. */
export function clearSharedFiles() {
  try {
    if (outbox().exists) outbox().delete();
  } catch {
    // The system clears its caches too, and the next start tries again.
  }
}

/** Gives `sent`, `cancelled` or `unknown`. The share sheet answers alike whatever was chosen. */
export async function shareFile(file) {
  const { width, height } = Dimensions.get('window');
  await shareAsync(write(file), {
    mimeType: file.mimeType,
    UTI: file.uti,
    dialogTitle: file.name,
    anchor: { x: width / 2, y: height / 2, width: 1, height: 1 },
  });
  return 'unknown';
}

export const canMail = () => MailComposer.isAvailableAsync();

export async function mailFile(file, { recipient, subject }) {
  const { status } = await MailComposer.composeAsync({
    recipients: [recipient],
    subject,
    attachments: [write(file)],
  });
  // Android says "sent" whatever happened.
  if (Platform.OS !== 'ios') return 'unknown';
  return status === 'sent' || status === 'cancelled' ? status : 'unknown';
}

/** Gives `shared`, `copied` or `unable`. */
export async function shareLink(url) {
  await Share.share({ message: url });
  return 'shared';
}
