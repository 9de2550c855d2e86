import { MAX_ISSUE_COUNT } from '@muster/domain/imports/limits';
import type { ImportIssue, ImportReport } from '@muster/domain/imports/schemas';
import { getColumnName, type Column, type Row } from './cells';

export type IssueLog = Pick<
  ImportReport,
  'errors' | 'error_count' | 'notices' | 'notice_count'
>;

export interface CellAddress {
  row?: Pick<Row, 'number'>;
  column?: Column;
}

export function createIssueLog(): IssueLog {
  return { errors: [], error_count: 0, notices: [], notice_count: 0 };
}

function appendIssue(
  issues: ImportIssue[],
  { row, column }: CellAddress,
  message: string,
): void {
  if (issues.length < MAX_ISSUE_COUNT) {
    issues.push({
      row: row?.number ?? null,
      column: column ? getColumnName(column) : null,
      message,
    });
  }
}

export function addError(
  log: IssueLog,
  address: CellAddress,
  message: string,
): void {
  log.error_count++;
  appendIssue(log.errors, address, message);
}

export function addNotice(
  log: IssueLog,
  address: CellAddress,
  message: string,
): void {
  log.notice_count++;
  appendIssue(log.notices, address, message);
}

export function sortByRow(issues: ImportIssue[]): ImportIssue[] {
  return [...issues].sort((left, right) => (left.row ?? 0) - (right.row ?? 0));
}
