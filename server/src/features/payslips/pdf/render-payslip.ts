import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { buildContent, type PayslipSource } from './content';
import { GAP, MARGIN, PAGE_HEIGHT, PAGE_WIDTH } from './page';
import {
  drawGrid,
  drawHeadersAndFooters,
  drawLetterhead,
  drawNetPay,
  drawYearToDate,
} from './sections';
import { drawTable } from './table';

/** CPU-bound. The server calls it through `renderPayslipInWorker`. */
export function renderPayslip(source: PayslipSource): Promise<Buffer> {
  const content = buildContent(source);
  const document = new PDFDocument({
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    bufferPages: true,
    pdfVersion: '1.7',
    lang: 'en',
    displayTitle: true,
    info: {
      Title: content.title,
      Author: content.companyName,
      Creator: 'Muster',
      CreationDate: new Date(source.payslip.published_at),
    },
  });

  let y = drawLetterhead(document, content, MARGIN);
  y = drawGrid(document, content.details, y + GAP);
  for (const table of content.tables) {
    y = drawTable(document, table, y + GAP);
  }
  y = drawNetPay(document, content, y + GAP);
  drawYearToDate(document, content, y + GAP);
  drawHeadersAndFooters(document, content);

  document.end();
  return buffer(document);
}
