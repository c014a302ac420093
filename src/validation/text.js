// Controls and the direction marks that Contacts wraps around a phone number. The joiners
// U+200C and U+200D stay: Persian, Indic scripts and emoji need them.
const INVISIBLE =
  /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const ODD_SPACE = /[\t\u00a0\u2000-\u200a\u202f]/g;
const SURROGATE = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Text as it is stored: trimmed, in NFC, with nothing that PostgreSQL or XLSX would refuse. */
export function cleanText(text) {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(SURROGATE, (units) => (units.length === 2 ? units : '\ufffd'))
    .replace(INVISIBLE, '')
    .replace(ODD_SPACE, ' ')
    .normalize('NFC')
    .trim();
}

export const oneLine = (text) => cleanText(text).replace(/\s+/g, ' ');

/** Cleaned text as it is compared. Passing through upper case also folds ß and ς. */
export function foldText(text) {
  return text.replace(/\s+/g, ' ').toLowerCase().toUpperCase().toLowerCase().normalize('NFC');
}

/** Counts characters, so that 李 and 😀 are one each. */
export const fitsLength = (text, max) => text.length <= max || Array.from(text).length <= max;
