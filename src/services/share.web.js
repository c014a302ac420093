const asFile = ({ name, content, mimeType }) => new File([content], name, { type: mimeType });

function download(file) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(asFile(file));
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
  return 'unknown';
}

/** A browser keeps no copy of what it shared. */
export function clearSharedFiles() {}

export async function shareFile(file) {
  const shared = { files: [asFile(file)] };
  if (!navigator.canShare?.(shared)) return download(file);
  // A slow final fetch outlasts the tap that allows sharing, and the browser then refuses.
  return navigator.share(shared).then(
    () => 'sent',
    (error) => (error.name === 'AbortError' ? 'cancelled' : download(file)),
  );
}

export const canMail = async () => true;

/** A mailto link cannot carry a file, so the file is downloaded and the draft says so. */
export async function mailFile(file, { recipient, subject, attachHint }) {
  const outcome = download(file);
  const [to, title, body] = [recipient, subject, attachHint].map(encodeURIComponent);
  window.open(`mailto:${to.replace('%40', '@')}?subject=${title}&body=${body}`);
  return outcome;
}

export async function shareLink(url) {
  try {
    await (navigator.share ? navigator.share({ url }) : navigator.clipboard.writeText(url));
    return navigator.share ? 'shared' : 'copied';
  } catch (error) {
    return error.name === 'AbortError' ? 'shared' : 'unable';
  }
}
