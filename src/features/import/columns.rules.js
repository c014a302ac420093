import { foldText } from '@/validation/text';
import { checkValue } from '@/validation/values';

const simple = (text) =>
  foldText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s\-_.:*?'’()]/g, '');

// What headers in Hallroll's languages call the usual columns, as `simple` spells them.
const MEANINGS = Object.entries({
  email: /^(e?mail(address|adresse)?|adresse(e?mail)|courriel|correo(electronico)?)$/,
  phone:
    /^((tele|mobile|cell)?phone(number|no)?|mobile?|tel|(telefon|handy)(nummer)?|portable|telefono|movil)$/,
  first: /^(firstname|givenname|vorname|prenom)$/,
  last: /^(lastname|surname|familyname|nachname|nomdefamille|apellidos?)$/,
  name: /^((full)?names?|namen|participants?|members?|teilnehmer|nom(complet)?|nombre(completo)?)$/,
});

const YES = /^(yes|y|true|1|x|✓|ja|j|wahr|oui|vrai|si|verdadero)$/;
const NO = /^(no|n|false|0|nein|falsch|non|faux|falso)$/;

// 1 250 or 1.250,75, but not 1.250 alone, which could be a decimal.
const GROUPED_NUMBER = /^[+-]?(?!\d+[.,]\d+$)\d{1,3}([ .,'])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

const meaningOf = (text) => MEANINGS.find(([, pattern]) => pattern.test(simple(text)))?.[0];
const meaningOfField = ({ type, label }) => (type === 'text' ? meaningOf(label) : type);

/** A cell as it would be typed into `field`. */
export function typedValue(field, cell) {
  if (field.type === 'bool' && YES.test(simple(cell))) return 'true';
  if (field.type === 'bool' && NO.test(simple(cell))) return 'false';
  const thousands = field.type === 'number' && GROUPED_NUMBER.exec(cell)?.[1];
  if (thousands) return cell.split(thousands).join('');
  // The apostrophe with which spreadsheets, and Hallroll's own CSV, mark a cell as text.
  return cell.replace(/^'(?=[=+\-@\d])/, '');
}

/** The field id for each header cell, or null, and a `score` for how much like a header it is. */
export function matchHeader(cells, fields) {
  const free = new Set(fields);
  const columns = cells.map(() => null);
  let score = 0;
  function claim(points, matches) {
    cells.forEach((cell, index) => {
      const field =
        cell && !columns[index] && [...free].find((candidate) => matches(cell, candidate));
      if (!field) return;
      free.delete(field);
      columns[index] = field.id;
      score += points;
    });
  }
  claim(3, (cell, field) => simple(cell) === simple(field.label));
  claim(2, (cell, field) => meaningOf(cell) && meaningOf(cell) === meaningOfField(field));

  // "First name" and "Last name" go together into a course's one "Name".
  const name = fields.find((field) => meaningOfField(field) === 'name');
  cells.forEach((cell, index) => {
    if (!name || columns[index] || !['first', 'last'].includes(meaningOf(cell))) return;
    columns[index] = name.id;
    score += 2;
  });
  return { columns, score };
}

/** The order in which cells that share a field are joined: a first name before the rest. */
export function joiningOrder(width, header = []) {
  const rank = (index) => Number(meaningOf(header[index] ?? '') !== 'first');
  return Array.from({ length: width }, (_cell, index) => index).sort((a, b) => rank(a) - rank(b));
}

const STRICTEST_FIRST = ['email', 'phone', 'bool', 'number', 'text'];

/** With no header, gives each field the first free column whose cells mostly fit it. */
export function matchContent(rows, width, fields) {
  const columns = Array.from({ length: width }, () => null);
  const byStrictness = STRICTEST_FIRST.flatMap((type) => fields.filter((f) => f.type === type));
  for (const field of byStrictness) {
    const index = columns.findIndex((taken, column) => {
      const cells = taken ? [] : rows.map((row) => row.cells[column]).filter(Boolean);
      const fitting = cells.filter((cell) => !checkValue(field, typedValue(field, cell)).error);
      return fitting.length > 0 && fitting.length * 2 >= cells.length;
    });
    if (index >= 0) columns[index] = field.id;
  }
  return columns;
}
