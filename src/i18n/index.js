import { createInstance } from 'i18next';
import de from './locales/de.json' with { type: 'json' };
import en from './locales/en.json' with { type: 'json' };
import es from './locales/es.json' with { type: 'json' };
import fr from './locales/fr.json' with { type: 'json' };

export const TEXTS = { en, de, fr, es };

export const LANGUAGES = Object.keys(TEXTS);

/** The first of someone's language tags that Hallroll speaks, with its region for dates: "en-GB". */
export function pickLanguage(tags) {
  const parsed = tags.map((tag) => /^([a-z]{2})(-[A-Z]{2})?\b/.exec(tag));
  return parsed.find((match) => LANGUAGES.includes(match?.[1]))?.[0] ?? 'en';
}

export const i18n = createInstance();

i18n.init({
  resources: Object.fromEntries(LANGUAGES.map((code) => [code, { translation: TEXTS[code] }])),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React and the page's templates escape for themselves.
  interpolation: { escapeValue: false },
});
