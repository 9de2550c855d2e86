import { setImmediate } from 'node:timers/promises';
import { inflateSync } from 'node:zlib';
import type { ImportContext } from '../kinds/definition';
import { MAX_IMPORT_BYTES } from '@muster/domain/imports/limits';
import { parseSheets, type ParsedImport } from '../parse-sheets';
import type { ImportKind } from '@muster/domain/imports/schemas';
import { ServiceError } from '../../../core/errors';
import { serializeBatches } from './batches';
import { readSheets } from './read-sheets';

export interface ParseMessage {
  kind: ImportKind;
  /** Deflated, because both processes copy the whole message. */
  compressedFile: Uint8Array;
  context: ImportContext;
}

export interface ParsedFile extends Omit<ParsedImport<ImportKind>, 'records'> {
  batches: Uint8Array[];
  recordCount: number;
}

/** A thrown `ServiceError` would lose its class and fields between processes. */
export type ParseResult =
  ParsedFile | { error: Pick<ServiceError, 'status' | 'code' | 'message'> };

async function parseFile({
  kind,
  compressedFile,
  context,
}: ParseMessage): Promise<ParseResult> {
  try {
    const sheets = await readSheets(
      // One chunk, because joining several would copy the file.
      inflateSync(compressedFile, { chunkSize: MAX_IMPORT_BYTES }),
    );
    // Lets the readers' streams close, which releases the file's text.
    await setImmediate();
    const { records, log, summary } = parseSheets(kind, sheets, context);
    return {
      log,
      summary,
      batches: serializeBatches(records),
      recordCount: records.length,
    };
  } catch (error) {
    if (!(error instanceof ServiceError)) {
      throw error;
    }
    const { status, code, message } = error;
    return { error: { status, code, message } };
  }
}

// This module is the parser process's main module.
process.on('message', async (message: ParseMessage) => {
  process.send?.(await parseFile(message));
});
