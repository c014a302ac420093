import punycode from 'punycode.js';
import { z } from 'zod';
import { LIMITS } from './limits.js';
import { cleanText, fitsLength, foldText } from './text.js';

export const FIELD_TYPES = ['text', 'number', 'email', 'phone', 'bool'];

// zod's own e-mail check refuses jörg@müller.de.
const MAILBOX_WORD = '[^\\s@".,:;<>()[\\]\\\\]+';
const HOST_LETTER = 'a-z0-9\\u00a1-\\uffff';
const HOST_LABEL = `[${HOST_LETTER}](?:[${HOST_LETTER}-]*[${HOST_LETTER}])?`;
const EMAIL = new RegExp(
  `^${MAILBOX_WORD}(?:\\.${MAILBOX_WORD})*@(?:${HOST_LABEL}\\.)+(?=\\D.)${HOST_LABEL}$`,
  'i',
);
const NUMBER = /^[+-]?(\d+([.,]\d+)?|[.,]\d+)$/;
const COMMA_OR_THOUSANDS = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const PHONE = /^(?=.*\d)[\d +-]{6,20}$/;

// Full-width digits, and the dashes that word processors put in.
const plainDigits = (text) => text.normalize('NFKC').replace(/[\u2010-\u2015\u2212]/g, '-');

// Chromium's e-mail inputs hand over müller.de as xn--mller-kva.de.
function decodeEmailDomain(address) {
  if (!address.includes('xn--') || !EMAIL.test(address)) return address;
  try {
    // eslint-disable-next-line import/no-named-as-default-member -- Node sees no named exports.
    return cleanText(punycode.toUnicode(address));
  } catch {
    return address;
  }
}

// Every message is an error code; `errorText` turns it into words.
const VALUE_BY_TYPE = {
  text: z.string(),
  number: z
    .string()
    .overwrite(plainDigits)
    .regex(NUMBER, 'invalid_number')
    .refine((text) => !COMMA_OR_THOUSANDS.test(text), 'ambiguous_number')
    .overwrite((text) => text.replace(',', '.')),
  email: z.string().overwrite(decodeEmailDomain).regex(EMAIL, 'invalid_email'),
  phone: z.string().overwrite(plainDigits).regex(PHONE, 'invalid_phone'),
  bool: z.enum(['true', 'false'], 'invalid_bool'),
};

/** Values that were checked before, as a server or a backup hands them back. */
export const storedValuesSchema = z.record(
  z.string(),
  z
    .string()
    .overwrite(cleanText)
    .refine((value) => fitsLength(value, LIMITS.value)),
);

/** Checks one typed value. Gives `{ value }` or `{ error }`. */
export function checkValue({ type, required }, typed) {
  const given = typed ?? '';
  if (typeof given !== 'string') return { error: 'invalid' };
  const text = cleanText(given);
  if (/^[\s\u200c\u200d]*$/.test(text)) return required ? { error: 'required' } : { value: '' };
  if (!fitsLength(text, LIMITS.value)) return { error: 'too_long' };
  const parsed = VALUE_BY_TYPE[type].safeParse(text);
  return parsed.success ? { value: parsed.data } : { error: parsed.error.issues[0].message };
}

/** The one validator for a person, in the app, on the page and on the server. */
export function checkValues(fields, typed) {
  const values = {};
  let problems = null;
  for (const field of fields) {
    const { value, error } = checkValue(field, typed[field.id]);
    if (error) problems = { ...problems, [field.id]: error };
    else values[field.id] = value;
  }
  return problems ? { ok: false, error: 'invalid_values', fields: problems } : { ok: true, values };
}

/** Equal for two people exactly when they are duplicates in `fields`. Takes checked values. */
export function duplicateKey(fields, values) {
  return fields.map((field) => foldText(values[field.id] ?? '')).join('\n');
}

/** Names a field across courses, where its id means nothing. */
export const fieldKey = ({ type, label }) => `${type}:${foldText(label)}`;

export const blankValues = (fields) => Object.fromEntries(fields.map(({ id }) => [id, '']));
