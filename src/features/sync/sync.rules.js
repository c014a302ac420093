import { publishedLinks } from '@/features/sessions/sessions.rules';

export const linkOf = (session, token) => session?.links.find((link) => link.token === token);

/** The link whose code is shown. Every other link of a session is being closed. */
export const liveLink = (session) =>
  session?.status === 'open' ? linkOf(session, session.joinToken) : undefined;

export const closingLinks = (session) =>
  publishedLinks(session?.links ?? []).filter((link) => link !== liveLink(session));

/** Changes one link of a record, or with null drops it. */
export function withLink(record, token, changes) {
  const links = record.links.flatMap((link) => {
    if (link.token !== token) return [link];
    return changes ? [{ ...link, ...changes }] : [];
  });
  return { ...record, links };
}

/** What the server has yet to be told. It follows from the records, so it outlives a restart. */
export function errandsIn(tables) {
  const errands = [];
  const add = (kind, { id }, links) =>
    links.forEach(({ token }) => errands.push({ kind, id, token }));
  for (const session of tables.session.values()) {
    if (session.links.length === 0) continue;
    // Where a late row belongs depends on whether the file was sent, so it waits for the answer.
    if (!session.sending) add('close', session, closingLinks(session));
    if (liveLink(session)?.removed.length > 0) add('remove', session, [liveLink(session)]);
  }
  for (const discard of tables.discard.values()) add('discard', discard, discard.links);
  return errands;
}
