import http from 'node:http';
import https from 'node:https';
import { MINUTE } from '@rel/domain/rules/ist';
import type { TextKind } from '@rel/domain/rules/texts';
import type { Settings } from '../config/settings';

const TIMEOUT_MS = 5000;
const UCS2 = '2';
const GATEWAY_TIMEOUT = 504;
/** The bits of Kannel's dlr-mask, and of the status that it reports. */
const [DELIVERED, UNDELIVERED, REJECTED] = [1, 2, 16];

export interface SmsTerms {
  /** A text that 0.1.0 queued has no kind, and gets no report. */
  kind?: TextKind;
  /** A URL that already has a query. */
  reportUrl?: string;
  validityMs: number;
}

export interface SmsGateway {
  /** Throws unless the message was taken for delivery: `SmsUnconfirmed` when it may have been. */
  send(to: string, text: string, terms: SmsTerms): Promise<void>;
}

export class SmsUnconfirmed extends Error {}

/**
 * Not fetch, which cannot tell a request that never left from one that got no answer. The connection stays
 * open for `lingerMs` after the timeout, since a stalled Kannel drops the request of a caller who has hung up.
 */
function statusOf(url: URL, lingerMs: number): Promise<number | undefined> {
  const secure = url.protocol === 'https:';
  return new Promise((resolve, reject) => {
    let connected = false;
    const fail = (cause?: string): void => reject(connected ? new SmsUnconfirmed(cause) : new Error(cause));
    // A connection of its own, since a kept one can die in the same doubtful way.
    const request = (secure ? https : http)
      .get(url, { agent: false, signal: AbortSignal.timeout(TIMEOUT_MS + lingerMs) }, (response) =>
        resolve(response.resume().statusCode),
      )
      .on('socket', (socket) => socket.once(secure ? 'secureConnect' : 'connect', () => (connected = true)))
      .on('error', ({ code }: NodeJS.ErrnoException) => fail(code))
      .on('close', () => clearTimeout(timeout));
    const timeout = setTimeout(() => {
      fail('ETIMEDOUT');
      if (!connected) request.destroy();
    }, TIMEOUT_MS);
  });
}

export function kannelGateway(settings: Settings & { SMS_URL: string }): SmsGateway {
  return {
    async send(to, text, { kind, reportUrl, validityMs }): Promise<void> {
      const url = new URL(settings.SMS_URL);
      const query = url.searchParams;
      query.set('to', to);
      query.set('text', text);
      // In whole minutes, and 0 would expire at once.
      query.set('validity', String(Math.max(1, Math.floor(validityMs / MINUTE))));
      // Kannel's default 7-bit alphabet would turn Kannada or ₹ into question marks.
      if (/[^ -~\n]/.test(text)) {
        query.set('coding', UCS2);
        query.set('charset', 'UTF-8');
      }
      // These names are those of the smpp-tlv groups in deploy/kannel.conf.
      const ids = { PE_ID: settings.SMS_ENTITY_ID, TEMPLATE_ID: kind && settings.SMS_TEMPLATE_IDS[kind] };
      const tlvs = Object.entries(ids).flatMap(([name, id]) => (id ? [`${name}=${id}`] : []));
      if (tlvs.length) query.set('meta-data', `?smpp?${tlvs.join('&')}`);
      if (reportUrl) {
        query.set('dlr-mask', String(DELIVERED | UNDELIVERED | REJECTED));
        query.set('dlr-url', `${reportUrl}&status=%d&reply=%A`);
      }
      const status = await statusOf(url, Math.min(MINUTE, Math.floor(validityMs / 4)));
      if (status === GATEWAY_TIMEOUT) throw new SmsUnconfirmed(`HTTP ${status}`);
      if (!status || status >= 300) throw new Error(`HTTP ${status}`);
    },
  };
}

export interface KannelReport {
  status: number;
  reply: string;
}

/** A receipt quotes the text's first words, which may be a code, so only its error fields are read. */
function reasonIn(reply: string): string | null {
  const refusal = /^NACK\/([\w /.-]{1,100})/.exec(reply)?.[1];
  return refusal ?? /\bstat:\w{1,12}( err:\w{1,12})?/.exec(reply)?.[0] ?? null;
}

/** Nothing for a report that is not final. */
export function readReport({
  status,
  reply,
}: KannelReport): { state: 'delivered' | 'undelivered' | 'rejected'; reason?: string | null } | undefined {
  if (status & DELIVERED) return { state: 'delivered' };
  if (status & REJECTED) return { state: 'rejected', reason: reasonIn(reply) };
  return status & UNDELIVERED ? { state: 'undelivered', reason: reasonIn(reply) } : undefined;
}
