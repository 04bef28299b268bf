import type { Invoice, Payee } from '../api/billing';
import { invoiceStatus } from './bookingStages';
import { paiseInRupees } from './gst';
import { formatIstDate } from './ist';
import { rupees } from './money';
import { maskAllBut } from './text';

/** What an invoice says of the platform and of the sale. */
export interface Particulars {
  legal_name: string;
  address: string;
  gstin: string;
  regulator_agent_id: string;
  project: string;
  project_regulator_id: string;
  city: string;
  state_code: string;
  buyer_ref: string;
  unit_value: number;
  /** An invoice from 0.1.0 has neither of these, and keeps its wording. */
  state_name?: string;
  sold?: keyof typeof SAC;
}

type StoredInvoice = Pick<
  Invoice,
  'number' | 'state' | 'amount' | 'taxes' | 'total' | 'created_at' | 'withdrawn'
> & {
  particulars: Particulars;
};

/** An invoice in words, ready to be laid out. */
export interface InvoiceSheet {
  title: string;
  number: string;
  issuedAt: string;
  stamp: string | null;
  /** A name, then the lines under it. */
  supplier: string[];
  recipient: string[];
  facts: [string, string][];
  amounts: [string, string][];
  total: string;
  footnote: string;
}

/** Brokerage on a building, and on land. */
const SAC = { home: '997222', plot: '997223' };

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

function amountLines({ amount, taxes, total, particulars }: StoredInvoice): [string, string][] {
  const { sold = 'home' } = particulars;
  const rounding = taxes.reduce((rest, { paise }) => rest - paise, (total - amount) * 100);
  const lines: [string, number][] = [
    [`Commission on the sale of a ${sold} (SAC ${SAC[sold]})`, amount * 100],
    ...taxes.map(({ name, pct, paise }): [string, number] => [`${name} at ${pct}%`, paise]),
  ];
  if (rounding) lines.push(['Rounding', rounding]);
  return lines.map(([label, paise]) => [label, paiseInRupees(paise)]);
}

export function wordInvoice(invoice: StoredInvoice, payee: Payee | null): InvoiceSheet {
  const { particulars: sale } = invoice;
  const taxed = invoice.taxes.length > 0;
  return {
    title: taxed ? 'Tax invoice' : 'Invoice',
    number: invoice.number,
    issuedAt: invoice.created_at,
    stamp: invoice.state === 'rejected' ? `${invoiceStatus(invoice).label}: not payable` : null,
    supplier: supplierLines(payee, sale.city),
    recipient: [sale.legal_name, sale.address, `GSTIN ${sale.gstin}`],
    facts: [
      ['Invoice number', invoice.number],
      ['Date', formatIstDate(invoice.created_at)],
      [
        'Place of supply',
        [sale.city, sale.state_name, `state code ${sale.state_code}`].filter(Boolean).join(', '),
      ],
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
