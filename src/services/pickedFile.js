import { File } from 'expo-file-system';

// On iOS `File.text()` refuses a whole file for one bad byte; the decoder marks just that letter.
export const readPicked = async ({ uri }) => new TextDecoder().decode(await new File(uri).bytes());

/** Removes the picker's copy in the cache, which holds personal data. */
export function discardPicked({ uri }) {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
