import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { LIGHT } from '@rel/domain/palette';
import type { InvoiceSheet } from '@rel/domain/rules/invoiceSheet';
import PDFDocument from 'pdfkit';

type Pdf = PDFKit.PDFDocument;

interface Box {
  x: number;
  width: number;
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'right';
}

const MARGIN = 48;
const WIDTH = 499;
const GAP = 16;
const HALF = (WIDTH - GAP) / 2;
const LABEL_WIDTH = 170;
const FIGURE_WIDTH = 150;
const FULL: Box = { x: MARGIN, width: WIDTH };
const KANNADA_RUN = /(\p{Script=Kannada}[\p{Script=Kannada}\u200c\u200d]*)/u;
const NEEDS_SHAPING = /[\p{M}\p{Script=Kannada}\p{Script=Devanagari}]/u;

const { resolve } = createRequire(import.meta.url);

/** The PDF's built-in fonts lack ₹, and Noto Sans has Latin and Devanagari but no Kannada. */
function fontFor(run: string, bold: boolean): string {
  const weight = bold ? '700Bold' : '400Regular';
  return KANNADA_RUN.test(run)
    ? resolve(`@expo-google-fonts/noto-sans-kannada/${weight}/NotoSansKannada_${weight}.ttf`)
    : resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`);
}

/** Reading the font's shaping tables is two thirds of the work, during which the process answers nobody. */
function featuresFor(run: string): PDFKit.Mixins.TextOptions['features'] {
  if (NEEDS_SHAPING.test(run)) return undefined;
  // Only this form turns a feature off; pdfkit hands it to fontkit, though its types list just the array.
  const off: unknown = { kern: false, mark: false, mkmk: false, liga: false, ccmp: false, locl: false };
  return off as PDFKit.Mixins.OpenTypeFeatures[];
}

/** Writes wrapped text whose first baseline is `y`, and returns the baseline of the line after it. */
function write(pdf: Pdf, text: string, y: number, box: Box): number {
  const { x, width, align, size = 11, bold = false, color = LIGHT.text } = box;
  const runs = text
    .replace(/\s*\n\s*/g, ', ')
    .replace(/\s+/g, ' ')
    .split(KANNADA_RUN)
    .filter(Boolean);
  pdf.fontSize(size).fillColor(color);
  [pdf.x, pdf.y] = [x, y];
  runs.forEach((run, index) => {
    const continued = index < runs.length - 1;
    pdf
      .font(fontFor(run, bold))
      .text(run, { width, align, continued, features: featuresFor(run), baseline: 'alphabetic', lineGap: 2 });
  });
  return pdf.y;
}

function rule(pdf: Pdf, baseline: number): number {
  const y = baseline - 4;
  pdf
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + WIDTH, y)
    .stroke(LIGHT.outline);
  return baseline + GAP;
}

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
