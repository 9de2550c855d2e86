import type { ReadOptions } from './kinds/definition';
import { MAX_IMPORT_BYTES, MEGABYTE } from '@muster/domain/imports/limits';
import type { ImportKind, ImportReport } from '@muster/domain/imports/schemas';
import { sortByRow } from './sheet/issue-log';
import { toLocalDate } from '@muster/domain/time/zone';
import pLimit from 'p-limit';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { ServiceError } from '../../core/errors';
import {
  readUploadedFile,
  type UploadedFile,
} from '../../core/http/uploaded-file';
import { runLongWrite, type Write } from '../../core/writes/run-write';
import { deserializeBatch } from './file/batches';
import { createTooLargeError } from './file/file-errors';
import type { ParsedFile } from './file/parse-file';
import { parseFileInChildProcess } from './file/parser-process';
import { getCompanyData } from './queries';
import { RECORD_STORES } from './stores';

export interface ImportRequest {
  kind: ImportKind;
  /** CSV or XLSX, as judged by its bytes. */
  file: UploadedFile;
  isDryRun?: boolean;
  readOptions?: ReadOptions;
  /** Called once the file has been read, and after each batch of records. */
  onProgress?(savedCount: number, recordCount: number): void;
}

type RecordCounts = Pick<ImportReport, 'created' | 'updated' | 'unchanged'>;

const ZERO_COUNTS: RecordCounts = { created: 0, updated: 0, unchanged: 0 };

/** All the contexts of a process share one parser. */
const runExclusively = pLimit(1);

function buildReport(
  { kind, isDryRun = false }: ImportRequest,
  { summary, log }: ParsedFile,
  counts: RecordCounts,
): ImportReport {
  return {
    kind,
    dry_run: isDryRun,
    ...counts,
    ...summary,
    ...log,
    errors: sortByRow(log.errors),
    notices: sortByRow(log.notices),
  };
}

function createImportError(report: ImportReport): ServiceError {
  const { error_count, errors } = report;
  const introduction =
    error_count === 1 ? '1 error' : `${error_count} errors. The first`;
  const location = errors[0]?.row ? `, in row ${errors[0].row}` : '';
  return new ServiceError(
    422,
    'import_invalid',
    `Nothing was imported: the file has ${introduction}${location}: ${errors[0]?.message}`,
    { details: report },
  );
}

async function storeRecords<Kind extends ImportKind>(
  write: Write,
  { kind, readOptions = {}, onProgress }: ImportRequest & { kind: Kind },
  { batches, recordCount, log }: ParsedFile,
): Promise<RecordCounts> {
  const store: (typeof RECORD_STORES)[Kind] = RECORD_STORES[kind];
  for (const batch of batches) {
    await store.checkRecords?.(
      write,
      deserializeBatch<Kind>(batch),
      log,
      readOptions,
    );
  }
  if (log.error_count > 0) {
    return ZERO_COUNTS;
  }

  const counts = { ...ZERO_COUNTS };
  onProgress?.(0, recordCount);
  for (const batch of batches) {
    const records = deserializeBatch<Kind>(batch);
    const changes = await store.saveRecords(write, records, log, readOptions);
    await write.flushLogs();
    const createdCount = changes.filter(change => change.is_new).length;
    counts.created += createdCount;
    counts.updated += changes.length - createdCount;
    counts.unchanged += records.length - changes.length;
    onProgress?.(
      counts.created + counts.updated + counts.unchanged,
      recordCount,
    );
  }
  return counts;
}

async function runImport(
  context: Context,
  actor: AdminActor,
  request: ImportRequest,
): Promise<ImportReport> {
  const { kind, file, readOptions, isDryRun } = request;
  const companyData = await getCompanyData(context.db, actor.companyId);
  const today = toLocalDate(context.clock.now(), actor.timeZone);
  // Parsing precedes the transaction, whose idle timeout it could outlast. If
  // the company's data changes meanwhile, the tables' constraints still hold.
  const parsedFile = await parseFileInChildProcess(
    await readUploadedFile(file),
    {
      kind,
      context: { ...companyData, ...readOptions, today },
    },
  );
  const counts = await runLongWrite(
    context,
    actor,
    write => storeRecords(write, request, parsedFile),
    { isDryRun },
  );
  const report = buildReport(request, parsedFile, counts);
  if (report.error_count > 0) {
    throw createImportError(report);
  }
  return report;
}

/**
 * Stores all of a file's records, or none. Throws a `ServiceError`: 422 with the
 * report as its `details`, 413 beyond a limit, or 415 for another type of file.
 */
export async function importSpreadsheet(
  context: Context,
  actor: AdminActor,
  request: ImportRequest,
): Promise<ImportReport> {
  if (request.file.length > MAX_IMPORT_BYTES) {
    throw createTooLargeError(
      `The file is over ${MAX_IMPORT_BYTES / MEGABYTE} MB.`,
    );
  }
  return context.queues.imports.runTask(actor.companyId, () =>
    runExclusively(runImport, context, actor, request),
  );
}
