// `npm run screenshots` runs this on every display and saves pictures in .cache/screens.
import { AxeBuilder } from '@axe-core/playwright';
import { expect, START_TIME, test } from './support/fixtures.js';
import { TOURS } from './support/tour.js';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const takesPictures = process.env.npm_lifecycle_event === 'screenshots';

const DISPLAYS = {
  phone: { width: 360, height: 740 },
  ...(takesPictures && {
    'large-text': { width: 360, height: 740, textSize: 32 },
    tablet: { width: 800, height: 1180 },
    landscape: { width: 1180, height: 800 },
  }),
};

/** Text that sticks out at the side of the screen. */
function overflowing() {
  const sticksOut = (element) => element.getBoundingClientRect().right > window.innerWidth + 1;
  return [...document.querySelectorAll('[dir=auto], label, p')]
    .filter(sticksOut)
    .map(({ textContent }) => textContent);
}

for (const [display, { textSize = 16, ...viewport }] of Object.entries(DISPLAYS)) {
  for (const colorScheme of ['light', 'dark']) {
    for (const [name, tour] of Object.entries(TOURS)) {
      test(`WCAG 2.2 AA on ${display}, ${colorScheme}: ${name}`, async ({ server, device }) => {
        test.slow();
        const options = { viewport, colorScheme, reducedMotion: 'reduce' };
        const leader = await device(options);
        await leader.page.clock.setSystemTime(START_TIME);
        const devtools = await leader.page.context().newCDPSession(leader.page);
        await devtools.send('Page.setFontSizes', { fontSizes: { standard: textSize } });

        async function stop(screen, text, user = leader) {
          const { page } = user;
          if (text) await user.sees(text);
          // A pressed button and a toast take a moment to reach their final colour.
          await page.waitForTimeout(350);
          if (takesPictures)
            await page.screenshot({
              path: `.cache/screens/${display}-${colorScheme}/${screen}.png`,
            });
          const { violations } = await new AxeBuilder({ page })
            .setLegacyMode()
            .withTags(WCAG_22_AA)
            .analyze();
          const found = violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
          );
          expect.soft([...found, ...(await page.evaluate(overflowing))], screen).toEqual([]);
        }

        await tour({ leader, server, device, options, stop });
      });
    }
  }
}
