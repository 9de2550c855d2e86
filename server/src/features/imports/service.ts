import { MAX_IMPORT_BYTES } from '@muster/domain/imports/limits';
import type {
  ImportIssue,
  ImportKind,
  ImportReport,
  ReadOptions,
} from '@muster/domain/imports/schemas';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { AdminActor } from '../../core/auth/actors';
import { getToday, type Context } from '../../core/context';
import { ServiceError } from '../../core/errors';
import { readUploadedFile } from '../../core/http/uploaded-file';
import type { UploadedFile } from '../../core/http/uploaded-file';
import { parseInput } from '../../core/parse-input';
import { runLongWrite, type Write } from '../../core/writes/run-write';
import { deserializeBatch } from './file/batches';
import { assertWithinLimit } from './file/file-errors';
import type { ParsedFile } from './file/parse-file';
import { parseInChildProcess } from './file/parser-pool';
import type { RecordByKind } from './parse-sheets';
import { getCompanyData, upsertAnswer } from './queries';
import { answersSchema } from './sheet/answers';
import { IssueLog } from './sheet/issue-log';
import { RECORD_STORES } from './stores';
import { namedShiftsSchema } from './values/named-shifts';

interface ImportRequest {
  kind: ImportKind;
  /** CSV, XLSX or iCalendar, as judged by its bytes. */
  file: UploadedFile;
  isDryRun?: boolean;
  readOptions?: ReadOptions;
  /** Called once the file has been read, and after each batch of records. */
  onProgress?(savedCount: number, recordCount: number): void;
}

const listOptionsSchema = z.object({
  columns: answersSchema.optional(),
  shifts: namedShiftsSchema.optional(),
});

/** All the contexts of a process share one parser. */
const runExclusively = pLimit(1);

function compareRows(left: ImportIssue, right: ImportIssue): number {
  return (left.row ?? 0) - (right.row ?? 0);
}

function createImportError(report: ImportReport): ServiceError {
  const { error_count, errors } = report;
  const introduction =
    error_count === 1 ? '1 error' : `${error_count} errors. The first`;
  const location = errors[0]?.row ? `, in row ${errors[0].row}` : '';
  const message = `Nothing was imported: the file has ${introduction}${location}: ${errors[0]?.message}`;
  const details = { ...report, created: 0, updated: 0, unchanged: 0 };
  return new ServiceError(422, 'import_invalid', message, { details });
}

/** Throws if the file or any batch has an error, which rolls the write back. */
async function storeFile<Kind extends ImportKind>(
  write: Write,
  { kind, isDryRun, readOptions, onProgress }: ImportRequest & { kind: Kind },
  { batches, recordCount, issues, summary, columns, answers }: ParsedFile,
): Promise<ImportReport> {
  const log = new IssueLog(issues);
  const storeContext = { log, columns, existing: readOptions?.existing };
  const counts = { created: 0, updated: 0, unchanged: 0 };
  let savedCount = 0;
  onProgress?.(savedCount, recordCount);
  for (const batch of batches) {
    const records = deserializeBatch<RecordByKind[Kind]>(batch);
    const changes = await RECORD_STORES[kind](write, records, storeContext);
    await write.flushLogs();
    const createdCount = changes.filter(change => change.is_new).length;
    counts.created += createdCount;
    counts.updated += changes.length - createdCount;
    counts.unchanged += records.length - changes.length;
    savedCount += records.length;
    onProgress?.(savedCount, recordCount);
  }
  for (const answer of answers) {
    await upsertAnswer(write.db, write.actor.companyId, { kind, ...answer });
  }

  issues.errors.sort(compareRows);
  issues.notices.sort(compareRows);
  const dry_run = isDryRun ?? false;
  const report = { kind, dry_run, ...counts, ...summary, ...issues };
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
  const { kind, file, isDryRun, readOptions = {} } = request;
  assertWithinLimit(file.length, MAX_IMPORT_BYTES, 'bytes');
  const { columns, shifts } = parseInput(listOptionsSchema, readOptions);

  async function runImport(): Promise<ImportReport> {
    const companyData = await getCompanyData(context.db, actor.companyId, kind);
    const today = getToday(context, actor);
    // Parsing precedes the transaction, whose idle timeout it could outlast. If
    // the company's data changes meanwhile, the tables' constraints still hold.
    const parsedFile = await parseInChildProcess({
      kind,
      file: await readUploadedFile(file),
      context: { ...companyData, ...readOptions, columns, shifts, today },
    });
    const storeRecords = (write: Write) =>
      storeFile(write, request, parsedFile);
    return runLongWrite(context, actor, storeRecords, { isDryRun });
  }

  return context.queues.imports.runTask(actor.companyId, () =>
    runExclusively(runImport),
  );
}
