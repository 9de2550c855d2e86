import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { ExportKind, ExportQuery } from '@muster/domain/exports/schemas';
import { SPREADSHEET_MIME_TYPES } from '@muster/domain/imports/admin-endpoints';
import { getMonthRange } from '@muster/domain/time/calendar';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { runLongRead } from '../../core/db/long-read';
import type { Database } from '../../core/db/query';
import { createAdvanceSheet, createClaimSheet } from './approval-sheets';
import { createAttendanceSheet } from './attendance-sheet';
import { encodeCsv } from './encode-csv';
import { encodeXlsx } from './encode-xlsx';
import { createInstalmentSheet } from './instalment-sheet';
import { createLeaveBalanceSheet } from './leave-balance-sheet';
import { createSiteDutySheet } from './site-duty-sheet';
import { createTimesheetSheet } from './timesheet-sheet';

/** Holds a month of 10,000 people, so that a slow reader delays no other export. */
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;

const SHEET_FACTORIES = {
  attendance: createAttendanceSheet,
  timesheets: createTimesheetSheet,
  'leave-balances': createLeaveBalanceSheet,
  'expense-claims': createClaimSheet,
  advances: createAdvanceSheet,
  'advance-instalments': createInstalmentSheet,
  'site-duties': createSiteDutySheet,
};

const ENCODERS = { csv: encodeCsv, xlsx: encodeXlsx };

interface ExportRequest extends ExportQuery {
  kind: ExportKind;
  onProgress?(rowCount: number): void;
}

async function* generateContent(
  context: Context,
  db: Database,
  actor: AdminActor,
  { kind, month, format, onProgress }: ExportRequest,
) {
  const { columns, rowBatches } = await SHEET_FACTORIES[kind](
    { db, clock: context.clock },
    actor,
    getMonthRange(month),
  );

  async function* countRows() {
    let rowCount = 0;
    for await (const rows of rowBatches) {
      rowCount += rows.length;
      onProgress?.(rowCount);
      yield rows;
    }
  }

  const sheet = { columns, rowBatches: countRows() };
  yield* ENCODERS[format](sheet, `${kind}-${month}`);
}

/**
 * Resolves with the first bytes, and computes the rest from the same snapshot.
 * On a later failure, `content` emits `error`, and never `end`.
 */
export async function createExport(
  context: Context,
  actor: AdminActor,
  request: ExportRequest,
) {
  const content = new PassThrough({
    readableHighWaterMark: MAX_BUFFERED_BYTES,
  });
  runLongRead(context, actor.companyId, db =>
    pipeline(generateContent(context, db, actor, request), content),
  ).catch(error => content.destroy(error));
  await once(content, 'readable');

  const { kind, month, format } = request;
  return {
    mime: SPREADSHEET_MIME_TYPES[format],
    fileName: `${kind}-${month}.${format}`,
    content,
  };
}
