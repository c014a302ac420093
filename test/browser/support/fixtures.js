import { writeFile } from 'node:fs/promises';
import { test as base, chromium, expect } from '@playwright/test';
import { serve } from '../../support/servers.js';
import { BUILD } from './build.js';
import { launchOptions, PHONE } from './chromium.js';
import { asVideo } from './codes.js';
import { drive } from './driver.js';

export { expect };

/** Monday, five minutes after a course at 18:00 has become current. */
export const MONDAY = '2027-01-11';
export const START_TIME = `${MONDAY}T17:50+01:00`;

export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await serve({ webRoot: BUILD });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  /** Every test fails on an uncaught error in any of its pages. */
  async watched({}, provide) {
    const errors = [];
    await provide((page) => drive(page.on('pageerror', (error) => errors.push(error.stack))));
    expect(errors).toEqual([]);
  },

  async leader({ page, watched }, provide) {
    await page.clock.setSystemTime(START_TIME);
    await provide(watched(page));
  },

  /** Opens another device. With `sees`, a picture, its camera shows that. */
  async device({ browser, baseURL, watched }, provide, testInfo) {
    const opened = [];
    await provide(async ({ sees, ...options } = {}) => {
      let own = browser;
      if (sees) {
        const video = testInfo.outputPath(`camera-${opened.length}.y4m`);
        await writeFile(video, asVideo(sees));
        own = await chromium.launch(launchOptions(`--use-file-for-fake-video-capture=${video}`));
      }
      const context = await own.newContext({
        ...PHONE,
        baseURL,
        permissions: sees && ['camera'],
        ...options,
      });
      opened.push(sees ? own : context);
      return watched(await context.newPage());
    });
    await Promise.all(opened.map((one) => one.close()));
  },
});
