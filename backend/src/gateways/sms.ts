const TIMEOUT_MS = 5000;
const UCS2 = '2';

export interface SmsGateway {
  /** Throws unless the message was taken for delivery. */
  send(to: string, text: string): Promise<void>;
}

export function kannelGateway(sendsmsUrl: string): SmsGateway {
  return {
    async send(to, text): Promise<void> {
      const url = new URL(sendsmsUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      // Kannel's default 7-bit alphabet would turn Kannada or ₹ into question marks.
      if (/[^ -~\n]/.test(text)) {
        url.searchParams.set('coding', UCS2);
        url.searchParams.set('charset', 'UTF-8');
      }
      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`Kannel answered ${response.status}`);
    },
  };
}
