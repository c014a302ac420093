import Papa from 'papaparse';

export const parseCsv = (text, delimiter = ',') =>
  Papa.parse(text, { delimiter, skipEmptyLines: true }).data;

/** The first column of an exported CSV, without its header. */
export const namesIn = (text) =>
  parseCsv(text)
    .slice(1)
    .map(([name]) => name);
