import { listTexts, type SheetRow } from './cells';
import type { Header } from './header';
import type { IssueLog } from './issue-log';

const TOTAL_LABEL =
  /^((grand|sub)[ -]?)?(totals?|sum)( (general|employees|staff|rows|records))?( ?:( ?\d+)?)? ?(\(.*\))?$/i;

/** An amount with its currency, a count such as "12 employees", or nothing. */
const TOTAL_VALUE = /^([^\d\s]{0,4}\s?-?\d[\d.,' ]*\D{0,10}|[-–—]?)$/;

const FOOTNOTE =
  /^((notes?|legend) ?:|(prepared|checked|verified|approved) by\b|authori[sz]ed signatory|\*|[^\p{L}\p{N}]+$)/iu;

/** Fields in which "Total" cannot be a real value. */
const KEY_FIELDS = ['employee', 'code', 'email', 'date'];

function isTotalRow(texts: string[], { columns }: Header): boolean {
  const labelIndex = texts.findIndex(text => TOTAL_LABEL.test(text));
  const isTotal = (text: string, index: number) =>
    index === labelIndex || TOTAL_VALUE.test(text);
  const isKey = KEY_FIELDS.includes(columns[labelIndex]?.field ?? '');
  return labelIndex >= 0 && (isKey || texts.every(isTotal));
}

/** Leaves out titles, repeated headings, totals and footnotes. */
export function listDataRows(header: Header, log: IssueLog): SheetRow[] {
  const tiers = header.tiers.map(listTexts);
  const headingCount = Math.max(...tiers.map(tier => tier.length));
  const isCsv = header.sheet.name === null;

  return header.sheet.rows.filter(row => {
    const texts = listTexts(row);
    const isHeader = tiers.some(tier =>
      tier.every((heading, index) => heading === (texts[index] ?? '')),
    );
    if (isHeader || row.number < header.row.number) {
      return false;
    }
    const address = { row: row.number };
    const isFootnote = texts.every(text => !text || FOOTNOTE.test(text));
    if (isFootnote || isTotalRow(texts, header)) {
      log.addNotice('A row of totals or notes was skipped.', address);
      return false;
    }
    if (isCsv && texts.slice(headingCount).some(Boolean)) {
      log.addError(
        'The row has more values than there are headings. Put quotes around any value that contains the separator.',
        address,
      );
      return false;
    }
    return true;
  });
}
