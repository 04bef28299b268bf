import { isDeepStrictEqual } from 'node:util';
import type { PayoutRun, RunResults } from '@rel/domain/api/payouts';
import { readDays, readTransferStatus } from '@rel/domain/rules/bankReply';
import { formatIstDate, istDay } from '@rel/domain/rules/ist';
import { parseRupees, rupees } from '@rel/domain/rules/money';
import { referenceKey } from '../../models/billing/payouts';
import type { LineRow } from '../../models/billing/runs';
import { valueDateProblem } from './payouts';
import type { ReplyRow } from './replyRows';

const UTR = /^(?=.*\d)[A-Z\d][A-Z\d /-]{3,99}$/i;

type Unmatched = RunResults['unmatched'][number];

/** What one row of the bank's reply says of its line. */
type Verdict =
  { status: 'paid'; utr: string; paid_on: string } | { status: 'failed' | 'pending' } | { problem: string };

interface Match {
  row: number;
  line: LineRow;
}

export interface Matches {
  paid: (Match & { utr: string; paid_on: string })[];
  failed: Match[];
  unchanged: number;
  unmatched: Unmatched[];
}

/** The run's own days settle whether 01/02 is in January or February. */
function readValueDate(
  text: string,
  line: LineRow,
  run: PayoutRun,
  now: string,
): { paid_on: string } | { problem: string } {
  const days = readDays(text);
  const [paid_on = days[0], another] = days.filter(
    (day) => day >= istDay(run.created_at) && day <= istDay(now),
  );
  if (!paid_on) return { problem: `“${text}” is not a date. Write it as 2027-01-31` };
  if (another)
    return {
      problem: `“${text}” could be ${formatIstDate(paid_on)} or ${formatIstDate(another)}. Write it as ${paid_on}`,
    };
  const problem = valueDateProblem(paid_on, line, now);
  return problem ? { problem } : { paid_on };
}

function readVerdict({ cells }: ReplyRow, line: LineRow, run: PayoutRun, now: string): Verdict {
  const status = readTransferStatus(cells.status);
  if (!status) return { problem: `The status “${cells.status}” is not known. Use Paid, Failed or Pending` };
  const amount = parseRupees(cells.amount);
  const nothingSent = status !== 'paid' && (!cells.amount || amount === 0);
  if (amount !== line.net && !nothingSent)
    return { problem: `The amount is “${cells.amount}”, but this line is for ${rupees(line.net)}` };
  if (status !== 'paid') return { status };
  // Also refuses 7.00712E+11, which a spreadsheet makes of a long number.
  if (!UTR.test(cells.utr))
    return { problem: `A paid row needs the bank's UTR in full, and this has “${cells.utr}”` };
  const date = readValueDate(cells.date, line, run, now);
  return 'problem' in date ? date : { status, utr: cells.utr, ...date };
}

/** A line is settled once, so a later reply can only agree with it or be reported. */
function contradiction(line: LineRow, verdict: Exclude<Verdict, { problem: string }>): string | null {
  if (line.state === 'paid' && verdict.status === 'failed')
    return `Invoice ${line.number} is recorded as paid. Ask the bank which is right`;
  if (verdict.status !== 'paid') return null;
  if (line.state === 'failed')
    return `This was recorded as failed. If it was paid after all, record the payout on invoice ${line.number}`;
  const another = line.utr !== null && referenceKey(line.utr) !== referenceKey(verdict.utr);
  return another
    ? `Invoice ${line.number} was paid with UTR ${line.utr}. Ask the bank whether it paid twice`
    : null;
}

/** Sorts a reply's rows by what they do. A row that is in any doubt changes nothing. */
export function matchReply(rows: ReplyRow[], lines: LineRow[], run: PayoutRun, now: string): Matches {
  const matches: Matches = { paid: [], failed: [], unchanged: 0, unmatched: [] };
  const report = ({ row, cells }: ReplyRow, message: string): number =>
    matches.unmatched.push({ row, reference: cells.reference, code: 'UNMATCHED', message });
  const byReference = new Map(lines.map((line) => [line.reference, { line, rows: [] as ReplyRow[] }]));
  for (const row of rows) {
    const entry = byReference.get(referenceKey(row.cells.reference));
    if (entry) entry.rows.push(row);
    else report(row, 'No line of this run has this reference');
  }
  for (const {
    line,
    rows: [first, ...repeats],
  } of byReference.values()) {
    if (!first) continue;
    const verdict = readVerdict(first, line, run, now);
    const disputed = repeats.some((row) => !isDeepStrictEqual(readVerdict(row, line, run, now), verdict));
    const reportAll = (message: string): void => [first, ...repeats].forEach((row) => report(row, message));
    if (disputed) reportAll('Rows with this reference disagree. Keep the right one');
    else if ('problem' in verdict) reportAll(verdict.problem);
    else if (line.state === 'pending' && verdict.status !== 'pending') {
      matches.unchanged += repeats.length;
      if (verdict.status === 'paid') matches.paid.push({ row: first.row, line, ...verdict });
      else matches.failed.push({ row: first.row, line });
    } else {
      const problem = contradiction(line, verdict);
      if (problem) reportAll(problem);
      else matches.unchanged += 1 + repeats.length;
    }
  }
  return matches;
}
