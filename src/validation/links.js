import { tokenSchema } from './protocol.js';
import { cleanText } from './text.js';

/** A server's address in the one spelling that is stored and compared, or null if it is none. */
export function serverAddress(typed) {
  const text = cleanText(typed);
  if (/\s/.test(text)) return null;
  try {
    const url = new URL(text.includes('://') ? text : `https://${text}`);
    if (!/^https?:$/.test(url.protocol) || url.username || url.password || url.search) return null;
    return url.origin + url.pathname.replace(/\/+$/, '');
  } catch {
    return null;
  }
}

/** The link that opens the app. With `server`, the app asks before it contacts that address. */
export function appLink(token, server) {
  return `courselist://join?t=${token}${server ? `&s=${encodeURIComponent(server)}` : ''}`;
}

export const pageLink = (token, server) => `${server}/j/${token}`;

/** Checks the `t` and `s` of a join link. Gives `{ token, server }` or null. */
export function joinTarget({ t, s }) {
  const server = typeof s === 'string' ? serverAddress(s) : null;
  return tokenSchema.safeParse(t).success && (server || !s) ? { token: t, server } : null;
}

/** Reads either kind of course code. Gives `{ token, server }` or null. */
export function readCode(text) {
  const app = /^courselist:\/\/\/?join\/?\?([^#]*)/i.exec(text.trim());
  if (app) return joinTarget(Object.fromEntries(new URLSearchParams(app[1])));
  const page = /^(https?:\/\/[^?#]+)\/j\/([^/?#]+)\/?([?#].*)?$/i.exec(text.trim());
  return page && joinTarget({ t: page[2], s: page[1] });
}
