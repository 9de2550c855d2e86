import { text } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import { openWorkbook, sumBytes, type WorkbookPart } from './workbook-parts';
import { patchXml } from './workbook-xml';

// SheetJS cannot stream, and needs about five times a sheet's unpacked size in
// memory. It is therefore given pages: copies of the workbook that each hold one
// range of every sheet's rows.

const ROW_END_TAG = /<\/(?:\w+:)?row>/;
const SHEET_DATA_END_TAG = /<\/(?:\w+:)?sheetData>/;
const SHEET_START = '<worksheet><sheetData>';
const SHEET_END = '</sheetData></worksheet>';

/**
 * Yields the sheet's XML as several sheets, cut after a row once one exceeds
 * `minLength`. Only the last has what follows the rows, such as merged ranges.
 */
async function* splitSheet(
  part: WorkbookPart,
  minLength: number,
): AsyncGenerator<string, undefined> {
  let xml = '';
  let rowCount = 0;
  let sheetStart = '';
  for await (const chunk of part.readChunks()) {
    const rowEnd = xml.length > minLength && ROW_END_TAG.exec(chunk);
    // A drawing's anchor after the rows has a "row" element too.
    if (!rowEnd || SHEET_DATA_END_TAG.test(xml + chunk)) {
      xml += chunk;
      continue;
    }
    const cutIndex = rowEnd.index + rowEnd[0].length;
    xml += chunk.slice(0, cutIndex);
    yield sheetStart + xml + SHEET_END;
    rowCount += xml.split(ROW_END_TAG).length - 1;
    // A row may omit its number, and then continues from the previous row's.
    sheetStart = `${SHEET_START}<row r="${rowCount}"></row>`;
    xml = chunk.slice(cutIndex);
  }
  // SheetJS would skip the rows of this page, after accepting the earlier ones.
  if (rowCount > 0 && !SHEET_DATA_END_TAG.test(xml)) {
    throw new Error(`${part.path} ends inside its rows.`);
  }
  yield sheetStart + xml;
}

function encodePart(xml: string): Buffer {
  return Buffer.from(patchXml(xml), 'latin1');
}

/** A workbook whose sheets unpack to at most `minPageBytes` is its own only page. */
export async function* splitWorkbook(
  file: Buffer,
  minPageBytes: number,
): AsyncGenerator<Buffer> {
  const { sheetParts, sharedParts } = await openWorkbook(file);
  // Every page repeats the shared parts, so smaller pages would take quadratic time.
  const pageBytes = Math.max(minPageBytes, sumBytes(sharedParts));
  const pageCount = Math.ceil(sumBytes(sheetParts) / pageBytes);
  const sheets = sheetParts.map(part => ({
    path: part.path,
    pages: splitSheet(part, part.byteCount / pageCount),
  }));

  const contentsByPath: Record<string, Buffer> = {};
  for (const { path, readChunks } of sharedParts) {
    contentsByPath[path] = encodePart(await text(readChunks()));
  }

  /** Returns false when no sheet has a page left. */
  async function loadNextPage(): Promise<boolean> {
    let hasPage = false;
    for (const { path, pages } of sheets) {
      const { done, value: xml = SHEET_START + SHEET_END } = await pages.next();
      contentsByPath[path] = encodePart(xml);
      hasPage ||= !done;
    }
    return hasPage;
  }

  await loadNextPage();
  do {
    yield Buffer.from(zipSync(contentsByPath, { level: 0 }).buffer);
  } while (await loadNextPage());
}
