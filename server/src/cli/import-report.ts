import type { ImportIssue, ImportReport } from '@muster/domain/imports/schemas';
import { formatFields, indentLines } from './format';

function formatIssue({ row, column, message }: ImportIssue): string {
  const location = [row && `row ${row}`, column && `column "${column}"`]
    .filter(Boolean)
    .join(', ');
  return location ? `${location}: ${message}` : message;
}

/** `issues` is capped, and `totalCount` is not. */
function formatIssues(
  heading: string,
  issues: ImportIssue[],
  totalCount: number,
): string {
  if (totalCount === 0) {
    return '';
  }
  const lines = [`${heading} (${totalCount}):`, ...issues.map(formatIssue)];
  if (totalCount > issues.length) {
    lines.push(`and ${totalCount - issues.length} more`);
  }
  return indentLines(lines.join('\n'), 2);
}

function describeOutcome({
  error_count,
  dry_run,
  created,
  updated,
  unchanged,
}: ImportReport): string {
  if (error_count > 0) {
    return 'Nothing was imported.';
  }
  const counts = `${created} new, ${updated} changed, ${unchanged} unchanged`;
  return dry_run
    ? `Dry run, nothing was saved: ${counts}.`
    : `Imported: ${counts}.`;
}

export function formatImportReport(report: ImportReport): string {
  const sections = [
    describeOutcome(report),
    formatFields({
      'Rows read': report.row_count,
      Sheet: report.sheet,
      'Ignored columns': report.ignored_columns.join(', '),
      'Ignored sheets': report.ignored_sheets.join(', '),
    }),
    formatIssues('Notices', report.notices, report.notice_count),
    formatIssues('Errors', report.errors, report.error_count),
  ];
  return sections.filter(Boolean).join('\n');
}
