import type { ImportKind } from '@muster/domain/imports/schemas';
import type { ImportContext } from '../import-context';
import { parseSheets } from '../parse-sheets';
import { IssueLog } from '../sheet/issue-log';
import { serializeBatches } from './batches';
import { readSheets } from './read-sheets';

export interface ParseTask {
  kind: ImportKind;
  file: Uint8Array;
  context: ImportContext;
}

export type ParsedFile = Awaited<ReturnType<typeof parseFile>>;

export async function parseFile({ kind, file, context }: ParseTask) {
  const log = new IssueLog();
  const sheets = await readSheets(Buffer.from(file), context.today, log);
  const { records, ...result } = parseSheets(kind, sheets, context, log);
  const batches = serializeBatches(kind, records);
  return { ...result, batches, recordCount: records.length };
}
