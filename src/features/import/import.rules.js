import { checkValues, duplicateKey } from '@/validation/values';
import { joiningOrder, typedValue } from './columns.rules';

// What is left of a letter that was saved in another encoding, or decoded twice.
const GARBLED = /\ufffd|[ÂÃ][\u00a1-\u00bf]/;
const TOTALS = /^((grand )?totals?|summe|gesamt)(:.*)?$/i;
const POINT_OR_THOUSANDS = /^[+-]?[1-9]\d{0,2}\.\d{3}$/;

function readRow({ cells }, { header, columns, pointIsDecimal }, sources) {
  if (header && cells.slice(columns.length).some(Boolean)) return { error: 'import_extra_cells' };
  if (TOTALS.test(cells.find(Boolean))) return { error: 'import_totals' };
  const typed = {};
  for (const [field, indexes] of sources) {
    const cell = indexes
      .map((index) => cells[index])
      .filter(Boolean)
      .join(' ');
    if (GARBLED.test(cell)) return { error: 'import_garbled', field };
    if (field.type === 'number' && !pointIsDecimal && POINT_OR_THOUSANDS.test(cell)) {
      return { error: 'import_ambiguous_number', field };
    }
    typed[field.id] = typedValue(field, cell);
  }
  const fields = [...sources.keys()];
  const checked = checkValues(fields, typed);
  const field = !checked.ok && fields.find(({ id }) => checked.fields[id]);
  return field ? { error: checked.fields[field.id], field } : { values: checked.values };
}

/**
 * What importing a sheet would do: the `people` to add, how many are `known` already or repeated,
 * and the `failures`, each with its row and reason.
 */
export function previewImport(sheet, fields, regulars) {
  const order = joiningOrder(sheet.columns.length, sheet.header);
  const sources = new Map(
    fields.map((field) => [field, order.filter((index) => sheet.columns[index] === field.id)]),
  );
  const seen = new Set(regulars.map(({ values }) => duplicateKey(fields, values)));
  const preview = { people: [], failures: [], known: 0 };
  for (const row of sheet.rows) {
    if (sheet.header?.every((cell, index) => cell === (row.cells[index] ?? ''))) continue;
    const { values, error, field } = readRow(row, sheet, sources);
    const key = values && duplicateKey(fields, values);
    if (error || !key.trim()) {
      const text = row.cells.filter(Boolean).join(', ');
      preview.failures.push({
        number: row.number,
        text,
        label: field?.label,
        error: error ?? 'import_no_values',
      });
    } else if (seen.has(key)) {
      preview.known += 1;
    } else {
      seen.add(key);
      preview.people.push(values);
    }
  }
  return preview;
}

/** The sheet with its first row taken as a header that named no field. */
export function withFirstRowAsHeader(sheet) {
  const [first, ...rows] = sheet.rows;
  return { ...sheet, rows, header: sheet.columns.map((_id, index) => first.cells[index] ?? '') };
}
