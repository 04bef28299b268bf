import type { PlatformSettings } from '@rel/domain/api/staff';
import { invalid } from '@rel/domain/failure';
import type { BankField } from '@rel/domain/rules/bankFile';
import type { SheetProblem } from '@rel/domain/schemas/project';
import { readTable, type TableRow } from '../../uploads/table';

/** Banks may send back a whole day's transfers. */
const MAX_ROWS = 20_000;
const HEADINGS = {
  reference: [
    'Reference',
    'Ref',
    'Ref no',
    'Reference no',
    'Reference number',
    'Customer reference',
    'Customer reference no',
    'Customer reference number',
    'Customer ref no',
    'Payment reference',
    'Payment ref no',
  ],
  amount: [
    'Amount',
    'Net',
    'Net amount',
    'Transaction amount',
    'Txn amount',
    'Payment amount',
    'Amount paid',
  ],
  status: ['Status', 'Transaction status', 'Txn status', 'Payment status'],
  utr: ['UTR', 'UTR no', 'UTR number', 'Bank reference', 'Bank reference no', 'Bank ref no'],
  date: ['Date', 'Value date', 'Payment date', 'Transaction date', 'Txn date', 'Paid on'],
} as const;

export type ReplyRow = TableRow<keyof typeof HEADINGS>;

/** `sent` are the columns of the file that went to the bank, which may use the same headings in its reply. */
export async function readBankReply(
  path: string,
  sent: PlatformSettings['bank_columns'],
): Promise<{ rows: ReplyRow[]; problems: SheetProblem[] }> {
  const headingOf = (wanted: BankField): string[] =>
    sent.flatMap(({ field, heading }) => (field === wanted && /[a-z]/i.test(heading) ? [heading] : []));
  const { reference, amount } = HEADINGS;
  const headings = {
    ...HEADINGS,
    reference: [...reference, ...headingOf('reference')],
    amount: [...amount, ...headingOf('net')],
  } as const;
  const table = await readTable(path, headings, MAX_ROWS);
  // Of several date columns, the value date is the one that counts.
  const { rows, problems } = table.rows.length
    ? table
    : await readTable(path, { ...headings, date: ['Value date'] }, MAX_ROWS);
  if (!rows.length)
    throw invalid(
      'file',
      table.problems
        .slice(0, 5)
        .map(({ row, message }) => `Row ${row}: ${message}`)
        .join('. '),
    );
  return { rows, problems };
}
