// Lets Node import the app's source, which uses `@/` and leaves out `.js`: node --import this file.
import { register } from 'node:module';
import { isMainThread } from 'node:worker_threads';

const SOURCE = new URL('../src/', import.meta.url).href;

export function resolve(specifier, context, next) {
  const path = specifier.replace(/^@\//, SOURCE);
  const isOurs =
    path !== specifier || (path.startsWith('.') && context.parentURL?.startsWith(SOURCE));
  return next(isOurs && !/\.js(on)?$/.test(path) ? `${path}.js` : path, context);
}

if (isMainThread) register(import.meta.url);
