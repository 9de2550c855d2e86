import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { Row, Sheet } from '@muster/domain/imports/sheet/cells';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { createTooLargeError, createUnreadableError } from './file-errors';
import { appendRow, normalizeCellText } from './rows';

// A polyfill for the parser process: Node 20 decodes Windows-1252
// as ISO-8859-1, which turns €, – and ’ into control characters.
Object.assign(globalThis, { TextDecoder });

/** Parsing in chunks lets a limit stop it before the whole text is split. */
const CHUNK_LENGTH = 256 * 1024;
/** Counts empty lines too, of which a spreadsheet can save a whole sheet. */
const MAX_LINE_COUNT = 2 ** 20;
const OVERLONG_LINE = /^.{100000}/m;

export function readCsv(file: Uint8Array): Sheet {
  const text = ensureString(file);
  if (text.includes('\0')) {
    throw createUnreadableError(
      'The file is neither a workbook nor text in a known encoding.',
    );
  }
  if (OVERLONG_LINE.test(text)) {
    throw createTooLargeError('The file has a line that is too long.');
  }

  const rows: Row[] = [];
  let rowNumber = 0;
  let misquotedRowNumber: number | undefined;
  const config: Papa.ParseConfig<string[]> & { chunkSize: number } = {
    chunkSize: CHUNK_LENGTH,
    step({ data, errors }, parser) {
      rowNumber++;
      if (rowNumber > MAX_LINE_COUNT) {
        throw createTooLargeError(`The file has over ${MAX_LINE_COUNT} lines.`);
      }
      if (errors.some(error => error.type === 'Quotes')) {
        misquotedRowNumber = rowNumber;
        parser.abort();
      } else {
        appendRow(rows, rowNumber, data.map(normalizeCellText));
      }
    },
  };
  Papa.parse(text.replace(/\r\n?/g, '\n').replace(/\n$/, ''), config);
  return { name: null, isHidden: false, rows, misquotedRowNumber };
}
