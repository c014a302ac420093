import Papa from 'papaparse';

const FORMULA_START = /^[=+\-@\t\r]/;
const SPACED_DIGITS = /\d \d/;
export const PLAIN_NUMBER = /^[+-]?\d*\.?\d+$/;

const asText = (cell) => (FORMULA_START.test(cell) ? `'${cell}` : cell);

/** Spreadsheets drop a phone's leading zero or sum its parts, unless two digits have a space. */
function asPhone(cell) {
  let phone = cell;
  if (!SPACED_DIGITS.test(phone) && /^(\d+$|\+)/.test(phone)) {
    phone = phone.replace(/[ -]+/g, ' ');
    if (!SPACED_DIGITS.test(phone)) phone = phone.replace(/(\d)(\d{4})$/, '$1 $2');
  }
  return /^\+[\d +-]+$/.test(phone) && SPACED_DIGITS.test(phone) ? phone : asText(phone);
}

/** UTF-8 text with a BOM, CRLF and every cell quoted. */
export function toCsv({ columns, rows }, { delimiter, decimal }) {
  const asNumber = (cell) => (PLAIN_NUMBER.test(cell) ? cell.replace('.', decimal) : asText(cell));
  const writers = columns.map(({ type }) => ({ number: asNumber, phone: asPhone })[type] ?? asText);
  const records = [
    columns.map(({ label }) => asText(label)),
    ...rows.map((row) => row.map((cell, index) => writers[index](cell))),
  ];
  return `\ufeff${Papa.unparse(records, { quotes: true, delimiter, newline: '\r\n' })}\r\n`;
}
