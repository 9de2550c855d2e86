import { isUtf8 } from 'node:buffer';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { Sheet } from '@muster/domain/imports/sheet/cells';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { createTooLargeError, createUnreadableError } from './file-errors';
import { createRowCollector, createTextNormalizer } from './rows';

// A polyfill for the parser process: Node 20 decodes Windows-1252
// as ISO-8859-1, which turns €, – and ’ into control characters.
Object.assign(globalThis, { TextDecoder });

/** Parsing in chunks lets a limit stop it before the whole text is split. */
const CHUNK_LENGTH = 256 * 1024;
/** Counts empty lines too, of which a spreadsheet can save a whole sheet. */
const MAX_LINE_COUNT = 2 ** 20;
const MAX_LINE_LENGTH = 100_000;

/** Throws a 413 beyond the limits on lines. */
function normalizeLineEnds(text: string): string {
  const lines = text
    .replace(/(\r\n?|\n)$/, '')
    .split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) {
    throw createTooLargeError(`The file has over ${MAX_LINE_COUNT} lines.`);
  }
  if (lines.some(line => line.length > MAX_LINE_LENGTH)) {
    throw createTooLargeError('The file has a line that is too long.');
  }
  return lines.join('\n');
}

function splitRows(text: string): Pick<Sheet, 'rows' | 'misquotedRowNumber'> {
  const { rows, appendRow } = createRowCollector();
  const normalizeText = createTextNormalizer();
  let rowNumber = 1;
  let misquotedRowNumber: number | undefined;

  function readChunk(
    { data, errors }: Papa.ParseResult<string[]>,
    parser: Papa.Parser,
  ) {
    const errorIndex = errors.find(error => error.type === 'Quotes')?.row;
    const validRows = data.slice(0, errorIndex);
    validRows.forEach(cells =>
      appendRow(rowNumber++, cells.map(normalizeText)),
    );
    // Lines are shorter than a chunk, so only an open quote leaves one without a row.
    const isQuoteOpen = data.length === 0 && text.length > CHUNK_LENGTH;
    if (isQuoteOpen || validRows.length < data.length) {
      misquotedRowNumber = rowNumber;
      parser.abort();
    }
    // Papa Parse recurses into the next chunk, so its stack would retain these rows.
    data.length = 0;
  }

  // Papa Parse's types allow `chunk` only for a file or a stream.
  const config: Papa.ParseConfig<string[]> &
    Record<'chunk' | 'chunkSize', unknown> = {
    chunkSize: CHUNK_LENGTH,
    chunk: readChunk,
  };
  Papa.parse(text, config);
  return { rows, misquotedRowNumber };
}

export function readCsv(file: Uint8Array): Sheet {
  const text = ensureString(file);
  if (text.includes('\0')) {
    throw createUnreadableError(
      'The file is neither a workbook nor text in a known encoding.',
    );
  }
  const isSingleByte = !isUtf8(file) && text.length === file.length;
  return {
    name: null,
    isHidden: false,
    assumedEncoding: isSingleByte ? 'Windows-1252' : undefined,
    ...splitRows(normalizeLineEnds(text)),
  };
}
