import { z } from 'zod';
import { newcomersAmong } from '@/features/sessions/people.rules';
import { publishedLinks } from '@/features/sessions/sessions.rules';
import { refuse } from '@/lib/results';
import { dateOf } from '@/lib/time/calendar';
import { personSchema, RECORD_SCHEMAS, STATUSES, timestamp } from '@/validation/records';

const APP = 'hallroll';
const BACKUP_FORMAT = 1;

const isWhole = ({ count, people, fieldSnapshot }) =>
  count === people.length &&
  people.every(({ values }) => fieldSnapshot.every(({ id }) => id in values));

const withPeople = (list) =>
  z.array(list.extend({ people: z.array(personSchema) }).refine(isWhole));

const backupSchema = z
  .object({
    format: z.literal(BACKUP_FORMAT),
    createdAt: timestamp,
    settings: RECORD_SCHEMAS.settings.optional(),
    courses: z.array(RECORD_SCHEMAS.course),
    sessions: withPeople(RECORD_SCHEMAS.session),
    rosters: withPeople(RECORD_SCHEMAS.roster),
  })
  .refine(({ courses, sessions, rosters }) => {
    const courseIds = new Set(courses.map(({ id }) => id));
    const lists = [...sessions, ...rosters];
    return (
      new Set(lists.map(({ id }) => id)).size === lists.length &&
      lists.every((list) => courseIds.has(list.courseId))
    );
  });

export function backupFile(contents, now) {
  const backup = { app: APP, format: BACKUP_FORMAT, createdAt: now.toISOString(), ...contents };
  return {
    name: `Hallroll_backup_${dateOf(now)}.json`,
    content: JSON.stringify(backup),
    mimeType: 'application/json',
    uti: 'public.json',
  };
}

/** Checks a whole backup before any of it is used. */
export function readBackup(text) {
  let parsed;
  try {
    parsed = JSON.parse(text.trim());
  } catch {
    return refuse(text.includes(`"${APP}"`) ? 'backup_damaged' : 'backup_foreign');
  }
  if (parsed?.app !== APP) return refuse('backup_foreign');
  if (parsed.format > BACKUP_FORMAT) return refuse('backup_newer');
  const backup = backupSchema.safeParse(parsed).data;
  return backup ? { ok: true, backup } : refuse('backup_damaged');
}

/** The later edit of a course, with every field that the device has. */
export function mergeCourse(mine, theirs) {
  if (!mine) return theirs;
  if (mine.updatedAt >= theirs.updatedAt) return mine;
  const onlyMine = mine.fields.filter(({ id }) => !theirs.fields.some((field) => field.id === id));
  const merged = { ...theirs, fields: [...theirs.fields, ...onlyMine] };
  return RECORD_SCHEMAS.course.safeParse(merged).success ? merged : mine;
}

function mergeLinks(mine, theirs) {
  const links = new Map(theirs.map((link) => [link.token, link]));
  for (const link of mine) {
    if (link.accepted || !links.get(link.token)?.server) links.set(link.token, link);
  }
  return [...links.values()];
}

/**
 * Two copies of one list, each `{ session, people }`. The one that has come further leads. If only
 * one was sent, whoever it lacks is `late` and still has to be sent.
 */
export function mergeSession(mine, theirs) {
  const progress = ({ session }) =>
    session.replaces.length * STATUSES.length + STATUSES.indexOf(session.status);
  const [lead, other] = progress(theirs) > progress(mine) ? [theirs, mine] : [mine, theirs];
  const links = mergeLinks(mine.session.links, theirs.session.links);
  const session = {
    ...lead.session,
    published: mine.session.published || theirs.session.published,
    links: lead.session.status === 'open' ? links : publishedLinks(links),
  };
  const isOut = ({ session: { status, sending } }) => status === 'sent' || sending;
  const late =
    isOut(lead) && other.session.status !== 'sent'
      ? newcomersAmong(other.people, lead.people, session)
      : [];
  const everyone = [...mine.people, ...newcomersAmong(theirs.people, mine.people, session)];
  const isLate = new Set(late);
  return { session, people: everyone.filter((person) => !isLate.has(person)), late };
}
