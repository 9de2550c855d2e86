import { Readable } from 'node:stream';
import type { ExportKind, ExportQuery } from '@muster/domain/exports/schemas';
import { SPREADSHEET_MIME_TYPES } from '@muster/domain/imports/admin-endpoints';
import { getMonthRange } from '@muster/domain/time/calendar';
import type { AdminActor } from '../../core/auth/actors';
import type { Context } from '../../core/context';
import { createAdvanceSheet, createClaimSheet } from './approval-sheets';
import { createAttendanceSheet } from './attendance-sheet';
import { encodeCsv } from './encode-csv';
import { encodeXlsx } from './encode-xlsx';
import { createInstalmentSheet } from './instalment-sheet';
import { createLeaveBalanceSheet } from './leave-balance-sheet';
import { createTimesheetSheet } from './timesheet-sheet';

const SHEET_FACTORIES = {
  attendance: createAttendanceSheet,
  timesheets: createTimesheetSheet,
  'leave-balances': createLeaveBalanceSheet,
  'expense-claims': createClaimSheet,
  advances: createAdvanceSheet,
  'advance-instalments': createInstalmentSheet,
};

const ENCODERS = { csv: encodeCsv, xlsx: encodeXlsx };

interface ExportRequest extends ExportQuery {
  kind: ExportKind;
  onProgress?(rowCount: number): void;
}

/** `content` is computed as it is read. On a failure it emits `error`, and never `end`. */
export async function createExport(
  context: Context,
  actor: AdminActor,
  { kind, month, format, onProgress }: ExportRequest,
) {
  const { columns, rowBatches } = await SHEET_FACTORIES[kind](
    context,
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

  const name = `${kind}-${month}`;
  const chunks = ENCODERS[format]({ columns, rowBatches: countRows() }, name);
  return {
    mime: SPREADSHEET_MIME_TYPES[format],
    fileName: `${name}.${format}`,
    content: Readable.from(chunks),
  };
}
