// Draws every icon from the mark in src/theme. Run it with `npm run icons` after changing that.
import { chromium } from '@playwright/test';
import { MARK } from '../src/theme/mark.js';
import { palettes } from '../src/theme/tokens.js';
import { findChromium } from './chromium.js';

const { accent, onAccent } = palettes.dark;

// Launchers crop icons to their own shape, so those have square corners and a smaller mark.
const ICONS = [
  { path: 'assets/icon.png', side: 1024, corner: 0, scale: 0.9 },
  { path: 'assets/adaptive-icon.png', side: 1024, scale: 0.62 },
  { path: 'assets/splash.png', side: 512, corner: MARK.cornerRadius, scale: 1 },
  { path: 'assets/favicon.png', side: 96, corner: MARK.cornerRadius, scale: 1.1 },
  { path: 'public/icon-192.png', side: 192, corner: 0, scale: 0.85 },
  { path: 'public/icon-512.png', side: 512, corner: 0, scale: 0.85 },
];

const drawing = ({ corner, scale }) => `
  <body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">
    ${corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="${accent.hue}"/>`}
    <path d="${MARK.path}" transform="translate(50 50) scale(${scale}) translate(-50 -50)"
      fill="none" stroke="${onAccent}" stroke-width="${MARK.strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
  </svg></body>`;

const browser = await chromium.launch({ executablePath: findChromium() });
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.side, height: icon.side } });
  await page.setContent(drawing(icon));
  await page.screenshot({ path: icon.path, omitBackground: icon.corner !== 0 });
}
await browser.close();
