import Papa from 'papaparse';
import { refuse } from '@/lib/results';
import { LIMITS } from '@/validation/limits';
import { cleanText } from '@/validation/text';
import { matchContent, matchHeader } from './columns.rules';

// The last one is in no text, so each line is one cell, as in a list of names from a chat.
const NO_SEPARATOR = '\u001f';
const SEPARATORS = ['\t', ';', ',', NO_SEPARATOR];
const SAMPLE_ROWS = 50;
const MAX_TITLE_ROWS = 10;
const RULER = /^[-–—=_*`~|. ]*$/;
const LIST_MARK = /^(\d{1,4}[.)]\s*(?=\D)|[-–•*]\s+)/;

const filled = ({ cells }) => cells.filter(Boolean).length;
const widthOf = ({ cells }) => cells.findLastIndex(Boolean) + 1;

/** The first `limit` rows that are not empty, each with its `number` in the file. */
function parse(text, delimiter, limit) {
  const rows = [];
  let number = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      number += 1;
      const cells = data.map((cell) => cell && cleanText(cell));
      if (!cells.every((cell) => RULER.test(cell)))
        rows.push({ number, cells, broken: errors.length > 0 });
      if (rows.length >= limit) parser.abort();
    },
  });
  return rows;
}

/** The row that names most fields. Only rows with fewer cells, or with one, may stand above it. */
function findHeader(rows, fields) {
  let best = null;
  let fullestAbove = 0;
  rows.slice(0, MAX_TITLE_ROWS + 1).forEach((row, index) => {
    const match = matchHeader(row.cells.slice(0, LIMITS.importColumns), fields);
    const underTitles = fullestAbove <= 1 || fullestAbove < filled(row) || match.score > 3;
    const isData = row.cells.some((cell, column) => !match.columns[column] && cell.includes('@'));
    if (underTitles && !isData && match.score > (best?.score ?? 0)) best = { ...match, index };
    fullestAbove = Math.max(fullestAbove, filled(row));
  });
  return best;
}

function trySeparator(text, delimiter, fields) {
  const rows = parse(text, delimiter, SAMPLE_ROWS);
  const header = findHeader(rows, fields);
  const splits = ({ cells, broken }) => !broken && cells.length > 1;
  const fits = header ? splits(rows[header.index]) : rows.filter(splits).length * 2 > rows.length;
  // A tab or semicolon is no part of a name, nor is a comma before an address or number.
  const isMeant = ({ cells }) =>
    cells.slice(1).some((cell) => delimiter !== ',' || /[@\d]/.test(cell));
  const usable =
    delimiter === NO_SEPARATOR || fits || (!header && rows.filter(splits).some(isMeant));
  return usable ? [{ delimiter, header, score: header?.score ?? 0 }] : [];
}

/**
 * Reads a CSV file's text or a paste. Gives its `rows`, the `header` and `titles` above them if
 * it has any, and in `columns` the field that each column seems to hold.
 */
export function readSheet(source, fields) {
  if (source.length > LIMITS.importBytes) return refuse('import_too_large');
  if (source.includes('\0')) return refuse('import_not_text');
  const text = source.replace(/\r\n?/g, '\n');

  const { delimiter, header } = SEPARATORS.flatMap((mark) =>
    trySeparator(text, mark, fields),
  ).reduce((best, next) => (next.score > best.score ? next : best));
  const start = header ? header.index + 1 : 0;
  const all = parse(text, delimiter, start + LIMITS.importRows + 1);
  const rows = all.slice(start);
  const broken = all.find((row) => row.broken);
  if (broken) return refuse('import_quotes', { row: broken.number });
  if (rows.length === 0) return refuse('import_empty');
  if (rows.length > LIMITS.importRows) return refuse('import_too_many');
  if (delimiter === NO_SEPARATOR) {
    rows.forEach(({ cells }) => (cells[0] = cells[0].replace(LIST_MARK, '')));
  }

  const headerRow = header && all[header.index];
  const used = Math.max(...all.slice(header?.index).map(widthOf));
  const width = header ? Math.min(headerRow.cells.length, used) : used;
  if (width > LIMITS.importColumns) return refuse('import_too_wide');
  return {
    ok: true,
    rows,
    header: headerRow?.cells.slice(0, width),
    titles: all.slice(0, header?.index ?? 0).map(({ cells }) => cells.filter(Boolean).join(' ')),
    columns:
      header?.columns.slice(0, width) ?? matchContent(rows.slice(0, SAMPLE_ROWS), width, fields),
    // Files with semicolons or tabs may come from a place where 1.234 is a thousand and more.
    pointIsDecimal: delimiter === ',',
  };
}
