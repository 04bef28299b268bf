import { routeUrl } from '@rel/domain/client/http';
import { istDay } from '@rel/domain/rules/ist';
import { addAgent } from './fixtures';

let serial = 0;

/** An agent whose PAN and account are nobody else's. */
export function addPayee(service, form = {}) {
  const digits = String(++serial).padStart(4, '0');
  return addAgent(service, { pan: `ABCPS${digits}F`, bank_account: `00555000${digits}`, ...form });
}

export const startRun = (service, invoices) =>
  service.admin.api('POST /ops/payout-runs', { body: { invoice_ids: invoices.map(({ id }) => id) } });

/** A row of the bank's reply in which the line is paid on the day of `now`. */
export const paidRow = ({ reference, net }, now, cells = {}) =>
  Object.values({
    reference,
    amount: net,
    status: 'Paid',
    utr: `UTR9${reference}`,
    date: istDay(now),
    ...cells,
  });

export const replyCsv = (rows) =>
  ['Reference,Amount,Status,UTR,Date', ...rows.map((row) => row.map((cell) => `"${cell}"`).join())].join(
    '\r\n',
  );

export const sendReply = (service, { id }, content, query = {}) =>
  service.admin.api('POST /ops/payout-runs/{id}/results', {
    params: { id },
    query,
    file: new Blob([Array.isArray(content) ? replyCsv(content) : content]),
  });

/** A file that the admin downloads. Unlike `response.text()`, this keeps a byte order mark. */
export async function download(service, key, input) {
  await service.admin.api('GET /auth/session');
  const headers = { Authorization: `Bearer ${service.admin.tokens().access_token}` };
  const response = await fetch(routeUrl(service.url, key, input), { headers });
  return { status: response.status, text: Buffer.from(await response.arrayBuffer()).toString() };
}
