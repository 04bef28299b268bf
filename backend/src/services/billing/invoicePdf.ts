import { buffer } from 'node:stream/consumers';
import { LIGHT } from '@rel/domain/palette';
import type { InvoiceSheet } from '@rel/domain/rules/invoiceSheet';
import PDFDocument from 'pdfkit';
import { type Box, FULL, GAP, MARGIN, type Pdf, rule, WIDTH, write } from './pdfLayout';

const HALF = (WIDTH - GAP) / 2;
const LABEL_WIDTH = 170;
const FIGURE_WIDTH = 150;

function party(pdf: Pdf, heading: string, lines: string[], x: number, top: number): number {
  const box = { x, width: HALF };
  const start = write(pdf, heading, top, { ...box, size: 9, color: LIGHT.quietText }) + 4;
  return lines.reduce((y, line, index) => write(pdf, line, y, { ...box, bold: index === 0 }), start);
}

function fact(pdf: Pdf, [label, value]: [string, string], y: number): number {
  write(pdf, label, y, { x: MARGIN, width: LABEL_WIDTH, color: LIGHT.quietText });
  return write(pdf, value, y, { x: MARGIN + LABEL_WIDTH, width: WIDTH - LABEL_WIDTH });
}

function figure(pdf: Pdf, [label, value]: [string, string], y: number, style: Partial<Box> = {}): number {
  write(pdf, label, y, { ...style, x: MARGIN, width: WIDTH - FIGURE_WIDTH });
  return write(pdf, value, y, {
    ...style,
    x: MARGIN + WIDTH - FIGURE_WIDTH,
    width: FIGURE_WIDTH,
    align: 'right',
  });
}

export function drawInvoice(sheet: InvoiceSheet): Promise<Buffer> {
  const info = { Title: `${sheet.title} ${sheet.number}`, CreationDate: new Date(sheet.issuedAt) };
  const pdf = new PDFDocument({ size: 'A4', margin: MARGIN, info, lang: 'en-IN' });
  let y = MARGIN + GAP;
  if (sheet.stamp) write(pdf, sheet.stamp, y, { ...FULL, align: 'right', bold: true, color: LIGHT.error });
  y = write(pdf, sheet.title, y, { ...FULL, size: 22, bold: true, color: LIGHT.primaryText });
  y = Math.max(
    party(pdf, 'SUPPLIER', sheet.supplier, MARGIN, y),
    party(pdf, 'RECIPIENT', sheet.recipient, MARGIN + HALF + GAP, y),
  );
  y = sheet.facts.reduce((top, line) => fact(pdf, line, top), rule(pdf, y));
  y = sheet.amounts.reduce((top, line) => figure(pdf, line, top), rule(pdf, y));
  y = figure(pdf, ['Total', sheet.total], rule(pdf, y) + 2, { size: 14, bold: true });
  write(pdf, sheet.footnote, y + GAP, { ...FULL, size: 9, color: LIGHT.quietText });
  pdf.end();
  return buffer(pdf);
}
