import type { ImportKind } from '@muster/domain/imports/schemas';
import type { Sheet } from './sheet/cells';
import { listBestHeaders, type Header } from './sheet/header';
import { addError, type IssueLog } from './sheet/issue-log';
import type { Synonyms } from './sheet/synonyms';
import { listTemplateRows } from './templates';

interface HeaderCriteria {
  kind: ImportKind;
  headings: Synonyms<string>;
  /** Without it, every visible sheet is considered. */
  sheetName?: string;
}

function formatNames(sheets: Sheet[]): string {
  return sheets.flatMap(({ name }) => (name ? `"${name}"` : [])).join(', ');
}

/** Logs an error, and returns undefined, unless exactly one sheet fits best. */
export function selectHeader(
  sheets: Sheet[],
  { kind, headings, sheetName }: HeaderCriteria,
  log: IssueLog,
): Header<string> | undefined {
  const candidates = sheets.filter(({ name, isHidden }) =>
    sheetName
      ? name?.trim().toLowerCase() === sheetName.trim().toLowerCase()
      : !isHidden,
  );
  if (sheetName && candidates.length === 0) {
    addError(
      log,
      {},
      `There is no sheet named "${sheetName}". The file has ${formatNames(sheets) || 'no sheets'}.`,
    );
    return undefined;
  }

  const headers = listBestHeaders(candidates, headings);
  if (headers.length === 1) {
    return headers[0];
  }
  const [templateHeadings = []] = listTemplateRows(kind);
  addError(
    log,
    {},
    headers.length === 0
      ? `No row of headings was found. Expected separate columns named: ${templateHeadings.join(', ')}.`
      : `The sheets ${formatNames(headers.map(header => header.sheet))} fit equally well. Name the one to import in the sheet option.`,
  );
  return undefined;
}
