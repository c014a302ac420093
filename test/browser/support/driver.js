import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { readCode } from '../../../src/validation/links.js';
import { decodeCode } from './codes.js';

async function centreOf(locator) {
  await locator.hover({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function pointerOf(page, touch) {
  if (!touch) {
    const move = ({ x, y }) => page.mouse.move(x, y);
    return {
      down: (at) => move(at).then(() => page.mouse.down()),
      move,
      up: () => page.mouse.up(),
    };
  }
  const devtools = await page.context().newCDPSession(page);
  const send = (type) => (at) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints: at ? [at] : [] });
  return { down: send('touchStart'), move: send('touchMove'), up: send('touchEnd') };
}

async function gesture(page, { from, to, hold = 0, touch }) {
  const pointer = await pointerOf(page, touch);
  await pointer.down(from);
  await page.waitForTimeout(hold);
  for (let step = 1; step <= 12; step += 1) {
    await pointer.move({
      x: from.x + ((to.x - from.x) * step) / 12,
      y: from.y + ((to.y - from.y) * step) / 12,
    });
  }
  await pointer.up();
}

/** Works a page as a user does: by the names on screen. */
export function drive(page) {
  const user = {
    page,
    role: (role, name) => page.getByRole(role, { name, exact: true }),
    button: (name) => user.role('button', name),
    input: (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }),
    text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    sees: (text) => expect(user.text(text).first()).toBeVisible(),
    answer: (name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    choose: (name) => user.role('radio', name).last().click(),

    async press(...names) {
      for (const name of names) await user.button(name).click();
    },

    async fill(values) {
      for (const [label, value] of Object.entries(values))
        await user.input(label).last().fill(value);
    },

    async addField(label, type, required) {
      await user.press('Add field');
      await user.fill({ 'Field label': label });
      await user.choose(type);
      if (required) await user.role('switch', 'Required').last().click();
    },

    async createCourse(name, { day = 'Mon', fields = [], ...inputs } = {}) {
      await user.press('New course');
      await user.fill({ 'Course name': name, 'Start time': '18:00', Duration: '60', ...inputs });
      await user.choose(day);
      for (const field of fields) await user.addField(...field);
      await user.press('Save');
    },

    open: (course) =>
      user
        .button(new RegExp(`^${course},`))
        .first()
        .click(),

    /** From a fresh install to the open session of "Yoga". */
    async startYoga(options) {
      await page.goto('/');
      await user.createCourse('Yoga', options);
      await user.open('Yoga');
    },

    async addPerson(name, more) {
      await user.press('Add person');
      await user.fill({ Name: name, ...more });
      await user.press('Save');
    },

    codePicture: () => user.role('img', 'QR code').screenshot(),

    /** Opens the QR screen and reads the token from its picture. */
    async showCode() {
      await user.press('Show QR');
      return readCode(await decodeCode(await user.codePicture())).token;
    },

    async register(name, more) {
      await user.fill({ Name: name, ...more });
      await user.press('Register');
    },

    async download(action) {
      const [download] = await Promise.all([page.waitForEvent('download'), action()]);
      const bytes = await readFile(await download.path());
      return { name: download.suggestedFilename(), bytes, text: bytes.toString() };
    },

    async upload(button, name, content) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), user.press(button)]);
      await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
    },

    async endCourse(answer = 'Yes, sent') {
      await user.press('End course');
      const file = await user.download(() => user.answer('End course'));
      if (answer) await user.answer(answer);
      return file;
    },

    /** Starts the app on what a device from dev/sampleData.js has stored. */
    async startWith({ disk }, path = '/') {
      await page.goto('/health');
      await page.evaluate(
        (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
        [...disk.values],
      );
      await page.goto(path);
    },

    async dragOnto(row, target, touch) {
      const [to, from] = [await centreOf(target), await centreOf(row)];
      await gesture(page, { from, to: { ...to, y: to.y - 10 }, hold: 700, touch });
    },

    async swipe(row, { x = -200, y = 0, touch } = {}) {
      const centre = await centreOf(row);
      const from = { x: centre.x - x / 2, y: centre.y };
      await gesture(page, { from, to: { x: from.x + x, y: from.y + y }, touch });
    },
  };
  return user;
}
