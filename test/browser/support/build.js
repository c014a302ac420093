import { execFileSync } from 'node:child_process';

export const BUILD = `${process.cwd()}/.cache/build`;

/** Runs `npm run build` into a folder of its own, so that a served dist/ is left alone. */
export function build(platform) {
  execFileSync(process.execPath, ['scripts/build.js', platform, BUILD], {
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: '' },
  });
}

export default () => process.env.REUSE_BUILD || build('all');
