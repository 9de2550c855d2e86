import { stringify, type Options } from 'csv-stringify/sync';
import type { Sheet } from './sheet';

const CSV_OPTIONS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // Also quotes what only some spreadsheets take for the end of a cell or row.
  quoted_match: /[;\t\r\n]/,
};

export async function* encodeCsv({
  columns,
  rowBatches,
}: Sheet): AsyncGenerator<string> {
  // Without a byte order mark, Excel does not read the file as UTF-8.
  yield stringify([columns.map(column => column.heading)], {
    ...CSV_OPTIONS,
    bom: true,
  });
  for await (const rows of rowBatches) {
    yield stringify(rows, CSV_OPTIONS);
  }
}
