import type { Sheet } from '../sheet/cells';
import { fileTypeFromBuffer } from 'file-type';
import { createUnreadableError } from './file-errors';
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

export async function readSheets(file: Buffer): Promise<Sheet[]> {
  const fileType = await fileTypeFromBuffer(file).catch(() => {
    throw createUnreadableError('The file is damaged.');
  });
  const extension = fileType?.ext ?? '';
  if (extension in REFUSED_FORMATS) {
    throw createUnreadableError(`The file is ${REFUSED_FORMATS[extension]}.`);
  }
  return WORKBOOK_EXTENSIONS.includes(extension)
    ? readWorkbook(file)
    : [await readCsv(file)];
}
