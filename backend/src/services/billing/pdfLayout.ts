import { createRequire } from 'node:module';
import { LIGHT } from '@rel/domain/palette';

export type Pdf = PDFKit.PDFDocument;

export interface Box {
  x: number;
  width: number;
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'right';
}

export const MARGIN = 48;
export const WIDTH = 499;
export const GAP = 16;
export const FULL: Box = { x: MARGIN, width: WIDTH };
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
export function write(pdf: Pdf, text: string, y: number, box: Box): number {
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

export function rule(pdf: Pdf, baseline: number): number {
  const y = baseline - 4;
  pdf
    .moveTo(MARGIN, y)
    .lineTo(MARGIN + WIDTH, y)
    .stroke(LIGHT.outline);
  return baseline + GAP;
}
