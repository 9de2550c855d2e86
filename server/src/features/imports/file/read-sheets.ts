import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { getYear } from '@muster/domain/time/calendar';
import { fileTypeFromBuffer } from 'file-type';
import { ServiceError } from '../../../core/errors';
import { listTexts, quoteCell, type Sheet } from '../sheet/cells';
import type { IssueLog } from '../sheet/issue-log';
import { createUnreadableError } from './file-errors';
import { readCalendar } from './read-calendar';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';

/** file-type answers `zip` for a workbook whose parts are in an unusual order. */
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'xltx', 'zip'];

/** The other formats in which people save a table. */
const REFUSED_FORMATS: Record<string, string> = {
  cfb: 'an old .xls workbook, or a workbook with a password',
  ods: 'an OpenDocument spreadsheet',
  docx: 'a Word document',
  pdf: 'a PDF',
  xml: 'an XML document',
};

/** Any single-byte encoding decodes as Windows-1252, so only a reader can tell. */
function reportEncoding({ rows }: Sheet, log: IssueLog): void {
  const isNonAscii = (text: string) => /\P{ASCII}/u.test(text);
  const row = rows.find(item => listTexts(item).some(isNonAscii));
  const sample = listTexts(row).find(isNonAscii);
  if (row && sample) {
    log.addNotice(
      `The file is not UTF-8, so it was read as Windows-1252. If ${quoteCell(sample)} looks wrong, save it as "CSV UTF-8" and import it again.`,
      { row: row.number },
    );
  }
}

function readText(file: Buffer, today: string, log: IssueLog): Sheet {
  // A byte order mark overrides `encoding`.
  const encoding = isUtf8(file) ? 'utf-8' : 'windows-1252';
  const text = legacyHookDecode(file, encoding);
  if (text.includes('\0')) {
    throw createUnreadableError('The file is not text in a known encoding.');
  }
  const sheet = /^\s*BEGIN:VCALENDAR/i.test(text)
    ? readCalendar(text.trim(), getYear(today))
    : readCsv(text, log);
  if (encoding !== 'utf-8' && text.length === file.length) {
    reportEncoding(sheet, log);
  }
  return sheet;
}

export async function readSheets(file: Buffer, today: string, log: IssueLog) {
  try {
    const extension = (await fileTypeFromBuffer(file))?.ext ?? '';
    if (extension in REFUSED_FORMATS) {
      throw createUnreadableError(`The file is ${REFUSED_FORMATS[extension]}.`);
    }
    return WORKBOOK_EXTENSIONS.includes(extension)
      ? await readWorkbook(file)
      : [readText(file, today, log)];
  } catch (error) {
    throw error instanceof ServiceError
      ? error
      : createUnreadableError('The file is damaged, or holds no table.');
  }
}
