/** Ids and secrets from `getRandomValues`, which unlike `randomUUID` also exists on plain http. */
export function createIds(getRandomValues) {
  const bytes = (count) => getRandomValues(new Uint8Array(count));

  const base64url = (count) =>
    btoa(String.fromCharCode(...bytes(count)))
      .replace(/\+/g, '-')
      .replace(/\//g, '_')
      .replace(/=/g, '');

  function uuid() {
    const random = bytes(16);
    random[6] = (random[6] & 0x0f) | 0x40;
    random[8] = (random[8] & 0x3f) | 0x80;
    const hex = Array.from(random, (byte) => byte.toString(16).padStart(2, '0')).join('');
    return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  return {
    uuid,
    token: () => base64url(16),
    leaderKey: () => base64url(32),
    short: () => base64url(6),
  };
}
