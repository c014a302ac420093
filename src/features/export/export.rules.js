import { toCsv } from './csv.rules';
import { toXlsx } from './xlsx.rules';

const csv = (options) => ({
  extension: 'csv',
  mimeType: 'text/csv',
  uti: 'public.comma-separated-values-text',
  write: (table) => toCsv(table, options),
});

const FORMATS = {
  csv: csv({ delimiter: ',', decimal: '.' }),
  semicolon: csv({ delimiter: ';', decimal: ',' }),
  xlsx: {
    extension: 'xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    uti: 'org.openxmlformats.spreadsheetml.sheet',
    write: toXlsx,
  },
};

/** A table as a file that the share service takes. */
export async function exportFile(table, stem, format) {
  const { extension, write, ...type } = FORMATS[format];
  return { name: `${stem}.${extension}`, content: await write(table), ...type };
}
