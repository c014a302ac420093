// What the app's form and the registration page both know about an input.
import { foldText } from './text.js';
import { fieldKey } from './values.js';

const AUTOFILL_BY_LABEL = [
  [/^(first name|given name|vorname|prénom)$/, 'given-name'],
  [/^(last name|family name|surname|nachname|nom de famille|apellidos?)$/, 'family-name'],
  [/^((full |your )?name|nom( complet)?|nombre( completo)?)$/, 'name'],
];

/** The keyboard and autofill for a field, in the words that HTML and React Native share. */
export function inputHints({ type, label }) {
  if (type === 'email')
    return { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none' };
  if (type === 'phone') return { inputMode: 'tel', autoComplete: 'tel', autoCapitalize: 'none' };
  if (type === 'number')
    return { inputMode: 'decimal', autoComplete: 'off', autoCapitalize: 'none' };
  const name = AUTOFILL_BY_LABEL.find(([pattern]) => pattern.test(foldText(label)))?.[1];
  return {
    inputMode: 'text',
    autoComplete: name ?? 'off',
    autoCapitalize: name ? 'words' : 'sentences',
  };
}

/** Pairs each field with its label and type, numbered so that two "Phone" fields stay apart. */
function keyed(fields) {
  const seen = new Map();
  return fields.map((field) => {
    const key = fieldKey(field);
    seen.set(key, (seen.get(key) ?? 0) + 1);
    return [`${seen.get(key)}:${key}`, field];
  });
}

/** Adds a registration to what "Remember me" holds, newest answers first. */
export function remember(memory, fields, values) {
  const answers = Object.fromEntries(keyed(fields).map(([key, { id }]) => [key, values[id]]));
  return { ...answers, ...memory, ...answers };
}

/** The remembered values that fit `fields`, by field id. */
export function recall(memory, fields) {
  return Object.fromEntries(keyed(fields).map(([key, { id }]) => [id, memory[key] ?? '']));
}
