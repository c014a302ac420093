// The other entry points start a Worker for large sheets, and Hermes has none.
import writeXlsxFile from 'write-excel-file/universal-single-thread';
import { PLAIN_NUMBER } from './csv.rules';

const text = (value) => ({ type: String, value, format: '@' });

// A leading zero, or a sixteenth digit, would not survive as a number.
const survivesAsNumber = (cell) =>
  PLAIN_NUMBER.test(cell) && !/^[+-]?0\d/.test(cell) && cell.replace(/\D/g, '').length <= 15;

const CELL_BY_TYPE = {
  number: (cell) => (survivesAsNumber(cell) ? { type: Number, value: Number(cell) } : text(cell)),
  // A sheet has no time zone, and the library writes a Date's UTC reading.
  moment: (cell) => ({
    type: Date,
    value: new Date(`${cell.replace(' ', 'T')}Z`),
    format: 'yyyy-mm-dd hh:mm:ss',
  }),
};

export async function toXlsx({ columns, rows }) {
  const writers = columns.map(({ type }) => CELL_BY_TYPE[type] ?? text);
  const widths = columns.map(({ label }, index) =>
    rows.reduce((widest, row) => Math.max(widest, row[index].length), label.length),
  );
  const sheet = [
    columns.map(({ label }) => ({ ...text(label), fontWeight: 'bold' })),
    ...rows.map((row) => row.map((cell, index) => (cell ? writers[index](cell) : null))),
  ];
  const file = writeXlsxFile(sheet, {
    stickyRowsCount: 1,
    columns: widths.map((width) => ({ width: Math.min(width + 2, 50) })),
  });
  return new Uint8Array(await file.toArrayBuffer());
}
