import type { ImportContext } from '@muster/domain/imports/kinds/definition';
import {
  parseSheets,
  type ParsedImport,
} from '@muster/domain/imports/parse-sheets';
import type { ImportKind } from '@muster/domain/imports/schemas';
import { ServiceError } from '../../errors';
import { serializeBatches } from './batches';
import { readSheets } from './read-sheets';

export interface ParseTask {
  kind: ImportKind;
  file: Uint8Array;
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
  file,
  context,
}: ParseTask): Promise<ParseResult> {
  try {
    const { records, log, summary } = parseSheets(
      kind,
      await readSheets(file),
      context,
    );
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
process.on('message', async (task: ParseTask) => {
  process.send?.(await parseFile(task));
});
