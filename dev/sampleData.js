// Made-up courses and people, for trying the app, for screenshots and for benchmarks.
import { addDays, dateOf, momentOf, weekdayOf } from '@/lib/time/calendar';
import { memoryDisk, nodeDevice } from './nodeDevice.js';

const FIRST = 'Ann Jörg Zoë Malik Sofia Tom Priya Lukas Inès Kenji Olga Mateo Hana'.split(' ');
const LAST = "Lee Müller O'Neil Diallo Rossi Berg Nair Novák Roux Sato Ivanova".split(' ');

export const SAMPLE_FIELDS = [
  { id: 'name', label: 'Name', type: 'text', required: true },
  { id: 'email', label: 'Email', type: 'email', required: false },
  { id: 'member', label: 'Club member', type: 'bool', required: false },
];

/** A different person for each number. */
export function samplePerson(number) {
  const round = Math.floor(number / (FIRST.length * LAST.length));
  const first = FIRST[number % FIRST.length];
  return {
    name: `${first} ${LAST[number % LAST.length]}${round > 0 ? ` ${round}` : ''}`,
    email: `${first.toLowerCase()}${number || ''}@example.org`,
    member: ['true', '', 'false'][number % 3],
  };
}

export const sampleCourse = (changes) => ({
  name: 'Yoga',
  trainer: '',
  weekday: 1,
  date: null,
  startTime: '18:00',
  durationMin: 60,
  recipient: null,
  fields: SAMPLE_FIELDS,
  ...changes,
});

/**
 * Plays `courses` through the app's stores, up to `today`. Each has an `id`, a number of `weeks`,
 * and `attend(weeksAgo)`, which gives that week's people. Today's session stays open.
 */
export async function sampleDevice(courses, today = dateOf(new Date())) {
  const disk = memoryDisk();
  let now = momentOf(addDays(today, -3650));
  const device = nodeDevice({ disk, now: () => now });
  await device.start();
  for (const { id, weeks = 0, attend, ...settings } of courses) {
    const course = sampleCourse(settings);
    await device.courses.save(id, course);
    const latest = addDays(today, -((weekdayOf(today) - course.weekday + 7) % 7));
    for (let ago = weeks - 1; ago >= 0; ago -= 1) {
      const date = addDays(latest, -7 * ago);
      now = new Date(momentOf(date, course.startTime) - 8 * 60_000);
      const session = await device.sessions.start(id, date);
      await device.people.add(session.id, attend(ago));
      if (date < today) await device.sender.endAndSend(session.id, async () => 'sent');
    }
  }
  return { device, disk };
}

/** `size` people, counting from the person numbered `from`. */
export const crowd = (size, from = 0) =>
  Array.from({ length: size }, (_, at) => samplePerson(from + at));

/** A small club twelve weeks into its term, with Yoga on `today`. */
export function sampleClub(today) {
  const most = (group) => (ago) => group.filter((_, at) => (at * at + ago * (at + 2)) % 7 !== 3);
  return sampleDevice(
    [
      {
        id: 'yoga',
        trainer: 'Mara',
        weekday: weekdayOf(today),
        weeks: 12,
        attend: (ago) => (ago ? most(crowd(12))(ago) : crowd(5)),
      },
      {
        id: 'judo',
        name: 'Judo U10/U12',
        trainer: 'Ben',
        weekday: 3,
        startTime: '16:30',
        weeks: 12,
        attend: most(crowd(18, 20)),
      },
      { id: 'swim', name: 'Aqua Fit', weekday: 6, startTime: '09:00', durationMin: 45 },
    ],
    today,
  );
}
