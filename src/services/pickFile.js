import { getDocumentAsync } from 'expo-document-picker';
import { refuse } from '@/lib/results';
import { discardPicked, readPicked } from './pickedFile';

/** Lets the user choose a file. Gives its `name` and `text`, a refusal, or null if they cancel. */
export async function pickTextFile({ maxBytes, tooLarge }) {
  // Apps label a CSV in many ways, so filtering by type would hide some.
  const { assets } = await getDocumentAsync({ base64: false });
  const picked = assets?.[0];
  if (!picked) return null;
  try {
    if (picked.size > maxBytes) return refuse(tooLarge);
    return { ok: true, name: picked.name, text: await readPicked(picked) };
  } catch {
    return refuse('file_unreadable');
  } finally {
    discardPicked(picked);
  }
}
