import { addDays } from './ist';

const STATUS_WORDS = {
  paid: ['paid', 'success', 'successful', 'processed', 'completed', 'executed', 'credited', 'settled'],
  failed: ['failed', 'failure', 'rejected', 'returned', 'reversed', 'cancelled', 'declined', 'bounced'],
  pending: ['pending', 'processing', 'in process', 'in progress', 'initiated', 'queued'],
};
export type TransferStatus = keyof typeof STATUS_WORDS;

/** Only a whole, known word counts: "not paid" must never pass for "paid". */
export function readTransferStatus(text: string): TransferStatus | undefined {
  return (Object.keys(STATUS_WORDS) as TransferStatus[]).find((status) =>
    STATUS_WORDS[status].includes(text.toLowerCase()),
  );
}

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const TIME_OF_DAY = /(?:t|,? )\d{1,2}:\d\d.*$/;
const EXCEL_DAY_ZERO = '1899-12-30';

function toDay(year: string, month: string, day: string): string[] {
  const number = /^[a-z]{3}/.test(month) ? MONTHS.findIndex((name) => name.startsWith(month)) + 1 : month;
  const iso = `${year.length === 2 ? `20${year}` : year}-${String(number).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return /^20\d\d-\d\d-\d\d$/.test(iso) && new Date(iso).toJSON()?.startsWith(iso) ? [iso] : [];
}

/** The days that a date may mean. One such as 01/02/2027 has two, of which the Indian reading is first. */
export function readDays(text: string): string[] {
  const date = text.toLowerCase().replace(TIME_OF_DAY, '');
  if (/^\d{5}(\.\d+)?$/.test(date)) return [addDays(EXCEL_DAY_ZERO, parseInt(date, 10))];
  const parts = /^(20\d\d)(\d\d)(\d\d)$/.exec(date)?.slice(1) ?? date.split(/[\s,./-]+/);
  const [first = '', second = '', third = ''] = parts;
  if (parts.length !== 3) return [];
  if (/^\d{4}$/.test(first)) return toDay(first, second, third);
  return [...new Set([...toDay(third, second, first), ...toDay(third, first, second)])];
}
