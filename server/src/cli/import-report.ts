import type { ImportIssue, ImportReport } from '@muster/domain/imports/schemas';
import { formatFields, indentLines } from './format';

const MAX_UNABRIDGED_COUNT = 30;
const MAX_REPEAT_COUNT = 3;
/** For messages that differ only in the value that they quote. */
const MAX_SIMILAR_COUNT = 20;

const QUOTED_VALUE = /".*"/;

function formatIssue({
  row,
  other_rows,
  column,
  message,
}: ImportIssue): string {
  const rows = other_rows ? `${row} and ${other_rows.length} more` : row;
  const location = [rows && `row ${rows}`, column && `column "${column}"`]
    .filter(Boolean)
    .join(', ');
  return location ? `${location}: ${message}` : message;
}

/** Keeps the first `maxCount` issues of each key, in their order. */
function limitGroups(
  issues: ImportIssue[],
  getKey: (issue: ImportIssue) => string,
  maxCount: number,
): ImportIssue[] {
  const countsByKey = new Map<string, number>();
  return issues.filter(issue => {
    const key = getKey(issue);
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    return count <= maxCount;
  });
}

/** One cause, such as a missing site, must not bury the other issues. */
function dropRepeats(issues: ImportIssue[]): ImportIssue[] {
  const getTemplate = ({ message }: ImportIssue) =>
    message.replace(QUOTED_VALUE, '');
  const variedIssues = limitGroups(
    issues,
    issue => issue.message,
    MAX_REPEAT_COUNT,
  );
  return limitGroups(variedIssues, getTemplate, MAX_SIMILAR_COUNT);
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
  const shownIssues =
    issues.length > MAX_UNABRIDGED_COUNT ? dropRepeats(issues) : issues;
  const lines = [
    `${heading} (${totalCount}):`,
    ...shownIssues.map(formatIssue),
  ];
  if (totalCount > shownIssues.length) {
    lines.push(
      `and ${totalCount - shownIssues.length} more like these, which --json lists`,
    );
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
    report.error_count > 0 &&
      report.ignored_sheets.length > 0 &&
      'To read another sheet, name it with --sheet.',
  ];
  return sections.filter(Boolean).join('\n');
}
