import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { Sheet } from '../sheet/cells';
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

/** Does not split `text`, because a large file's lines would double its memory. */
function assertLineLimits(text: string): void {
  let lineCount = 0;
  for (const [line] of text.matchAll(/[^\n]*\n|[^\n]+/g)) {
    if (++lineCount > MAX_LINE_COUNT) {
      throw createTooLargeError(`The file has over ${MAX_LINE_COUNT} lines.`);
    }
    if (line.length > MAX_LINE_LENGTH) {
      throw createTooLargeError('The file has a line that is too long.');
    }
  }
}

function* sliceChunks(text: string): Generator<string> {
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    yield text.slice(start, start + CHUNK_LENGTH);
  }
}

async function splitRows(
  text: string,
): Promise<Pick<Sheet, 'rows' | 'misquotedRowNumber'>> {
  const { rows, appendRow } = createRowCollector();
  const normalizeText = createTextNormalizer();
  let rowNumber = 1;
  let misquotedRowNumber: number | undefined;

  function readChunk(
    { data, errors, meta }: Papa.ParseResult<string[]>,
    parser: Papa.Parser,
  ) {
    const errorIndex = errors.find(error => error.type === 'Quotes')?.row;
    const validRows = data.slice(0, errorIndex);
    validRows.forEach(cells =>
      appendRow(rowNumber++, cells.map(normalizeText)),
    );
    // Lines are shorter than a chunk, so only an open quote leaves one without a row.
    const isQuoteOpen =
      data.length === 0 && text.length - meta.cursor > CHUNK_LENGTH;
    if (isQuoteOpen || validRows.length < data.length) {
      misquotedRowNumber = rowNumber;
      parser.abort();
    }
  }

  // Given a string, Papa Parse would recurse through the chunks and retain them all.
  await new Promise((resolve, reject) =>
    Papa.parse<string[]>(Readable.from(sliceChunks(text)), {
      // The "\r" of a "\r\n" is trimmed with the last cell's white space.
      newline: '\n',
      chunk: readChunk,
      complete: resolve,
      error: reject,
    }),
  );
  return { rows, misquotedRowNumber };
}

export async function readCsv(file: Uint8Array): Promise<Sheet> {
  const text = ensureString(file).replace(/\r(?!\n)/g, '\n');
  if (text.includes('\0')) {
    throw createUnreadableError(
      'The file is neither a workbook nor text in a known encoding.',
    );
  }
  assertLineLimits(text);
  const isSingleByte = !isUtf8(file) && text.length === file.length;
  return {
    name: null,
    isHidden: false,
    assumedEncoding: isSingleByte ? 'Windows-1252' : undefined,
    // An empty last line would count against the right separator in a short file.
    ...(await splitRows(text.trimEnd())),
  };
}
