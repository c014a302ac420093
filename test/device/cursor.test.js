import { expect, test } from 'vitest';
import { createLinkStore } from '@/features/sync/links.store';
import { setup } from '../support/phone.js';

const createRow = (id, name) => ({ id, values: { name }, createdAt: '2027-01-11T17:00:00.000Z' });
const FIRST_ROW = createRow('1', 'Ann');
const SECOND_ROW = createRow('2', 'Bo');

/** Returns a published session that has merged FIRST_ROW. */
async function setupSession() {
  const { phone, id } = await setup();
  const token = await phone.showCode(id);
  const { db, ids, people } = phone.device;
  const linkStore = createLinkStore({ db, ids, now: () => new Date() });
  const mergeResponse = (response) => linkStore.merge(id, token, response);
  await mergeResponse({ after: '0', rows: [FIRST_ROW] });

  return {
    mergeResponse,
    readNames: () => phone.names(id),
    waitForPendingRequests: phone.errandsDone,
    async removeFirstPerson() {
      const [person] = await phone.people(id);
      return people.remove(id, person.id);
    },
    // The app resets the cursor when it finds a corrupt chunk.
    resetCursor() {
      const session = phone.session(id);
      const links = [{ ...session.links[0], cursor: '0' }];
      return db.transact((tx) => tx.put('session', { ...session, links }));
    },
  };
}

test('a repeated response does not restore a person whose removal is complete', async () => {
  const session = await setupSession();
  const removal = await session.removeFirstPerson();
  await removal.confirm();
  await session.waitForPendingRequests();

  await session.mergeResponse({ after: '0', rows: [FIRST_ROW, SECOND_ROW] });

  expect(await session.readNames()).toEqual(['Bo']);
});

test('a cursor reset does not restore a person whose removal is pending', async () => {
  const session = await setupSession();
  await session.removeFirstPerson();
  await session.resetCursor();

  await session.mergeResponse({ after: '0', rows: [FIRST_ROW, SECOND_ROW] });

  expect(await session.readNames()).toEqual(['Bo']);
});

test('a response requested before a cursor reset is ignored', async () => {
  const session = await setupSession();
  await session.resetCursor();

  await session.mergeResponse({ after: FIRST_ROW.id, rows: [SECOND_ROW] });

  expect(await session.readNames()).toEqual(['Ann']);
});
