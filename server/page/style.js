import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { palettes, radius, size } from '../../src/theme/tokens.js';

/** `{ accent: { ink } }` becomes `--accent-ink`. */
function variables(tokens, prefix = '-') {
  return Object.entries(tokens)
    .map(([name, value]) => {
      if (typeof value === 'object') return variables(value, `${prefix}-${name}`);
      return `${prefix}-${name}:${value}${typeof value === 'number' ? 'px' : ''};`;
    })
    .join('');
}

export const style = [
  `:root{${variables({ ...palettes.light, radius, size })}}`,
  `@media (prefers-color-scheme:dark){:root{${variables(palettes.dark)}}}`,
  readFileSync(new URL('./page.css', import.meta.url), 'utf8').replace(/\s+/g, ' '),
].join('');

export const styleHash = `'sha256-${hash('sha256', style, 'base64')}'`;
