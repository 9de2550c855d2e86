import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { Row, Sheet } from '@muster/domain/imports/sheet/cells';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { createUnreadableError } from './file-errors';
import { appendRow, normalizeCellText } from './rows';

// A polyfill for the import worker's own globals: Node 20 decodes Windows-1252
// as ISO-8859-1, which turns €, – and ’ into control characters.
Object.assign(globalThis, { TextDecoder });

export function readCsv(file: Uint8Array): Sheet {
  const text = ensureString(file);
  if (text.includes('\0')) {
    throw createUnreadableError(
      'The file is neither a workbook nor text in a known encoding.',
    );
  }

  const rows: Row[] = [];
  let rowNumber = 0;
  let misquotedRowNumber: number | undefined;
  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n').replace(/\n$/, ''), {
    step({ data, errors }, parser) {
      rowNumber++;
      if (errors.some(error => error.type === 'Quotes')) {
        misquotedRowNumber = rowNumber;
        parser.abort();
      } else {
        appendRow(rows, rowNumber, data.map(normalizeCellText));
      }
    },
  });
  return { name: null, isHidden: false, rows, misquotedRowNumber };
}
