// "Remember me" lives in a cookie, so it works with scripts off and the server stores nothing.
const NAME = 'hallroll_me';
const OPTIONS = { httpOnly: true, sameSite: 'lax', secure: 'auto', path: '/j' };
const YEAR_SECONDS = 365 * 24 * 60 * 60;
// Browsers drop a cookie over 4,096 bytes, and base64 adds a third.
const MAX_BYTES = 3000;

export function readMemory(request) {
  const text = Buffer.from(request.cookies[NAME] ?? '', 'base64url').toString();
  return Object.fromEntries(new URLSearchParams(text));
}

export function writeMemory(reply, memory) {
  const kept = new URLSearchParams();
  for (const [key, value] of Object.entries(memory)) {
    if (value) kept.set(key, value);
    if (kept.toString().length > MAX_BYTES) kept.delete(key);
  }
  const text = Buffer.from(kept.toString()).toString('base64url');
  return reply.setCookie(NAME, text, { ...OPTIONS, maxAge: YEAR_SECONDS });
}

export const forgetMemory = (reply) => reply.clearCookie(NAME, OPTIONS);
