import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

export interface DemoReceipt {
  merchant: string;
  date: string;
  /** Amounts in INR, by label. */
  items: Record<string, string>;
  total: string;
}

const ROW_HEIGHT = 48;

function drawRow(label: string, value: string, y: number): string {
  return `<text x="150" y="${y}">${label}</text><text x="570" y="${y}" text-anchor="end">${value}</text>`;
}

/** A JPEG of a till receipt on a table. */
export function drawReceiptPhoto({
  merchant,
  date,
  items,
  total,
}: DemoReceipt): Promise<Buffer> {
  const rows = Object.entries(items).map(([label, amount], index) =>
    drawRow(label, amount, 370 + index * ROW_HEIGHT),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="960">
    <rect width="100%" height="100%" fill="#6B5644"/>
    <g transform="rotate(-2 360 480)" font-family="monospace" font-size="24" fill="#222222">
      <path d="M110 100H610V840${'l-12.5 14l-12.5 -14'.repeat(20)}Z" fill="#FAF8F2"/>
      <text x="360" y="205" text-anchor="middle" font-size="34" font-weight="bold">${merchant}</text>
      <text x="360" y="255" text-anchor="middle">${date}</text>
      <path d="M150 305H570M150 560H570" stroke="#222222" stroke-width="2" stroke-dasharray="8"/>
      ${rows.join('')}
      <g font-size="30" font-weight="bold">${drawRow('TOTAL INR', total, 620)}</g>
      <text x="360" y="760" text-anchor="middle">Sample receipt</text>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function drawInvoicePdf({
  merchant,
  date,
  items,
  total,
}: DemoReceipt): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A5', margin: 40 });
  pdf.fontSize(22).text(merchant);
  pdf.fontSize(12).text(`Sample invoice, ${date}`).moveDown(2);
  pdf.table({
    defaultStyle: { padding: 8 },
    columnStyles: ['*', { align: { x: 'right' } }],
    data: [...Object.entries(items), ['Total INR', total]],
  });
  pdf.end();
  return buffer(pdf);
}
