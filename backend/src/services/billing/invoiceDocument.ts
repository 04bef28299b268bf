import type { Payee } from '@rel/domain/api/billing';
import { orNotFound } from '@rel/domain/failure';
import { paiseInRupees } from '@rel/domain/rules/gst';
import { formatIstDate } from '@rel/domain/rules/ist';
import { rupees } from '@rel/domain/rules/money';
import { maskAllBut } from '@rel/domain/rules/text';
import type { Context } from '../../context';
import { findInvoice, type InvoiceRow } from '../../models/billing/invoices';
import { openPayee } from './bookingViews';
import type { InvoiceSheet } from './invoicePdf';

const SAC = '997222';
const SHOWN_CHARACTERS = 4;

/** The PAN and account are masked, since staff can open the PDF before they approve it. */
function supplierLines(payee: Payee | null, city: string): string[] {
  if (!payee) return ['Details removed', 'The supplier deleted their account.'];
  return [
    payee.name,
    payee.address ?? city,
    payee.gst_number ? `GSTIN ${payee.gst_number}` : `PAN ${maskAllBut(payee.pan, SHOWN_CHARACTERS)}`,
    `Account ${maskAllBut(payee.bank_account, SHOWN_CHARACTERS)}`,
  ];
}

function amountLines({ amount, taxes, total }: InvoiceRow): [string, string][] {
  const rounding = taxes.reduce((rest, { paise }) => rest - paise, (total - amount) * 100);
  const lines: [string, number][] = [
    [`Commission on the sale of a home (SAC ${SAC})`, amount * 100],
    ...taxes.map(({ name, pct, paise }): [string, number] => [`${name} at ${pct}%`, paise]),
  ];
  if (rounding) lines.push(['Rounding', rounding]);
  return lines.map(([label, paise]) => [label, paiseInRupees(paise)]);
}

function wordInvoice(invoice: InvoiceRow, payee: Payee | null): InvoiceSheet {
  const { particulars: sale } = invoice;
  const taxed = invoice.taxes.length > 0;
  return {
    title: taxed ? 'Tax invoice' : 'Invoice',
    number: invoice.number,
    issuedAt: invoice.created_at,
    stamp: invoice.state === 'rejected' ? 'Rejected: not payable' : null,
    supplier: supplierLines(payee, sale.city),
    recipient: [sale.legal_name, sale.address, `GSTIN ${sale.gstin}`],
    facts: [
      ['Invoice number', invoice.number],
      ['Date', formatIstDate(invoice.created_at)],
      ['Place of supply', `${sale.city}, state code ${sale.state_code}`],
      ['Project', sale.project],
      ['Project RERA number', sale.project_regulator_id],
      ['Platform RERA agent number', sale.regulator_agent_id],
      ['Buyer reference', sale.buyer_ref],
      ['Unit value', rupees(sale.unit_value)],
    ],
    amounts: amountLines(invoice),
    total: paiseInRupees(invoice.total * 100),
    footnote: `${taxed ? 'Tax is not payable on reverse charge. ' : ''}Raised by the supplier in the Real Estate Lead app.`,
  };
}

/** Drawn from the invoice's row on every request, so no file holds a payee after their deletion. */
export async function renderInvoice(ctx: Context, id: string): Promise<{ number: string; pdf: Buffer }> {
  const invoice = orNotFound(await findInvoice(ctx.db, id), 'Invoice');
  // Loaded on first use, since pdfkit would slow every start.
  const { drawInvoice } = await import('./invoicePdf');
  return { number: invoice.number, pdf: await drawInvoice(wordInvoice(invoice, openPayee(ctx, invoice))) };
}
