import { findChromium } from '../../../scripts/chromium.js';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  serviceWorkers: 'block',
};

/** A name for this machine that, unlike localhost, is no secure context. */
export const INSECURE_HOST = 'hall.test';

export const launchOptions = (...args) => ({
  executablePath: findChromium(),
  args: [
    '--disable-quic',
    '--use-fake-device-for-media-stream',
    `--host-resolver-rules=MAP ${INSECURE_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
    '--no-proxy-server',
    ...args,
  ],
});
