import { createIds } from '../../src/lib/ids.js';

export const ids = createIds((bytes) => crypto.getRandomValues(bytes));

export const field = (label, type = 'text', required = false) => ({
  id: label.toLowerCase().replace(/\W/g, '_'),
  label,
  type,
  required,
});

export const NAME = field('Name', 'text', true);
export const EMAIL = field('Email', 'email');
export const EVERY_TYPE = [
  NAME,
  EMAIL,
  field('Phone', 'phone'),
  field('Weight', 'number'),
  field('Member', 'bool'),
];
export const COURSE = { name: 'Yoga', date: '2027-01-11', startTime: '18:00', durationMin: 60 };

/** Publishes a new session through `api`, and gives the five calls bound to it. */
export async function publishOn(api, changes) {
  const secrets = { token: ids.token(), leaderKey: ids.leaderKey() };
  const form = { course: COURSE, fields: [NAME, EMAIL], ...changes };
  const { token } = secrets;
  const session = {
    ...secrets,
    publish: (more) => api.publish({ ...secrets, ...form, ...more }),
    form: () => api.form({ token }),
    register: (values, submissionId) => api.register({ token, values, submissionId }),
    rows: (more) => api.rows({ ...secrets, ...more }),
    names: async () => (await session.rows()).rows.map((row) => row.values.name),
    close: (more) => api.close({ ...secrets, ...more }),
  };
  const published = await session.publish();
  if (!published.ok) throw new Error(`Publishing failed: ${published.error}`);
  return session;
}
