import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { formatDate } from './formats';
import { i18n, LANGUAGES, pickLanguage, TEXTS } from './index';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

const placeholders = (entries) =>
  Object.fromEntries(entries.map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]));

test.each(LANGUAGES)('%s has every key, plural form and placeholder', (language) => {
  const forms = new Intl.PluralRules(language)
    .resolvedOptions()
    .pluralCategories.filter((form) => form !== 'one');
  const needed = flatten(TEXTS.en).flatMap(([key, text]) =>
    forms.map((form) => [key.replace(/_other$/, `_${form}`), text]),
  );
  expect(placeholders(flatten(TEXTS[language]))).toEqual(placeholders(needed));
});

test('every key that the code names exists', () => {
  const source = ['app', 'src', 'server']
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
    )
    .filter((file) => /\.(jsx?|eta)$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  const keys = [
    ...[
      ...source.matchAll(new RegExp(`'((?:${Object.keys(TEXTS.en).join('|')})\\.[\\w.]+)'`, 'g')),
    ].map(([, key]) => key),
    ...[...source.matchAll(/'((?:import|backup)_\w+)'/g)].map(([, code]) => `errors.${code}`),
  ];
  expect(keys.length).toBeGreaterThan(200);
  expect(
    keys.filter(
      (key) => !i18n.getResource('en', 'translation', key) && !i18n.exists(key, { count: 2 }),
    ),
  ).toEqual([]);
});

test('languages, plurals and dates follow the device', () => {
  expect([pickLanguage(['it-IT', 'de-AT']), pickLanguage(['it'])]).toEqual(['de-AT', 'en']);
  expect(['en', 'fr'].map((lng) => i18n.t('common.sessions', { count: 0, lng }))).toEqual([
    '0 sessions',
    '0 séance',
  ]);
  expect(formatDate('2027-01-11', 'de', 'long')).toBe('Montag, 11. Januar 2027');
});
