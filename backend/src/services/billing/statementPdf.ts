import { buffer } from 'node:stream/consumers';
import type { Statement } from '@rel/domain/api/payouts';
import { LIGHT } from '@rel/domain/palette';
import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { countOf } from '@rel/domain/rules/text';
import { formatFinancialYear } from '@rel/domain/rules/withholding';
import PDFDocument from 'pdfkit';
import { FULL, GAP, MARGIN, type Pdf, rule, WIDTH, write } from './pdfLayout';

const TEXT_WIDTH = 203;
const FIGURE_WIDTH = (WIDTH - TEXT_WIDTH) / 4;
const LINE_HEIGHT = 15;
/** Even of the widest letters. */
const LETTERS_PER_LINE = 20;
const SIZE = 9;

/** The first of `texts` is level with the figures, and the rest go under it. */
function row(pdf: Pdf, top: number, texts: string[], figures: string[], bold = false): number {
  figures.forEach((figure, index) =>
    write(pdf, figure, top, {
      x: MARGIN + TEXT_WIDTH + index * FIGURE_WIDTH,
      width: FIGURE_WIDTH,
      size: SIZE,
      align: 'right',
      bold,
    }),
  );
  const box = { x: MARGIN, width: TEXT_WIDTH, size: SIZE, bold };
  return rule(
    pdf,
    texts.reduce((y, text) => write(pdf, text, y, box), top),
  );
}

const figuresOf = ({ amount, gst, tax_withheld, net }: Statement['totals']): string[] =>
  [amount, gst, tax_withheld, net].map(rupees);

const headings = (pdf: Pdf, top: number): number =>
  row(pdf, top, ['Invoice'], ['Amount', 'GST', 'Tax withheld', 'Net paid'], true);

/** Starts a new page if a row of these texts might not fit, so that none is split. */
function makeRoom(pdf: Pdf, top: number, texts: string[]): number {
  const lines = texts.reduce((sum, text) => sum + Math.ceil(text.length / LETTERS_PER_LINE), 1);
  return top + lines * LINE_HEIGHT > pdf.page.height - MARGIN ? headings(pdf.addPage(), MARGIN + GAP) : top;
}

export function drawStatement(
  { year, lines, totals }: Statement,
  { payee, payer }: { payee: string; payer?: string },
): Promise<Buffer> {
  const title = `Statement for ${formatFinancialYear(year)}`;
  const pdf = new PDFDocument({ size: 'A4', margin: MARGIN, info: { Title: title }, lang: 'en-IN' });
  let y = write(pdf, title, MARGIN + GAP, { ...FULL, size: 22, bold: true, color: LIGHT.primaryText });
  y = write(pdf, payee, y, { ...FULL, bold: true });
  y = write(
    pdf,
    `Payouts${payer ? ` by ${payer}` : ''} from 1 April ${year} to 31 March ${year + 1}`,
    y,
    FULL,
  );
  y = headings(pdf, y + GAP);
  for (const line of lines) {
    const texts = [
      line.number,
      line.project,
      `Paid ${formatIstDate(line.paid_on)}, reference ${line.paid_ref}`,
    ];
    y = row(pdf, makeRoom(pdf, y, texts), texts, figuresOf(line));
  }
  const total = [`Total of ${countOf(lines.length, 'invoice')}`];
  row(pdf, makeRoom(pdf, y, total), total, figuresOf(totals), true);
  pdf.end();
  return buffer(pdf);
}
