import Papa from 'papaparse';
import type { Sheet } from '../sheet/cells';
import type { IssueLog } from '../sheet/issue-log';
import { createRowCollector, normalizeText } from './rows';

export function readCsv(text: string, log: IssueLog): Sheet {
  const { rows, appendRow } = createRowCollector();
  let rowNumber = 1;
  // An empty last line would count against the right separator in a short file.
  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').trimEnd(), {
    step({ data, errors }, parser) {
      if (errors.some(error => error.type === 'Quotes')) {
        log.addError(
          'A quote (") is not closed properly, so the file cannot be read from this row on.',
          { row: rowNumber },
        );
        parser.abort();
      } else {
        appendRow(rowNumber++, data.map(normalizeText));
      }
    },
  });
  return { name: null, rows };
}
