import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts Expo's command line so that it needs no internet and reports to nobody. */
export function startExpo(args, { env, ...options } = {}) {
  return spawn(process.execPath, [CLI, ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
    ...options,
  });
}

export async function runExpo(args, options) {
  const [code] = await once(startExpo(args, options), 'exit');
  if (code !== 0) throw new Error(`expo ${args[0]} failed`);
}
