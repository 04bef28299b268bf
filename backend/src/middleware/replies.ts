import compression from 'compression';
import type { RequestHandler, Response } from 'express';
import helmet from 'helmet';
import type { Context } from '../context';

const WORTH_COMPRESSING = 1024;
const compress = compression({ threshold: WORTH_COMPRESSING });

/** All that guards a JSON reply. A page's headers would outweigh most replies, on every call of every phone. */
const JSON_HEADERS = {
  'Content-Type': 'application/json; charset=utf-8',
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
};

export function sendJson(response: Response, status: number, reply: object): void {
  const body = JSON.stringify(reply);
  const size = Buffer.byteLength(body);
  const send = (): void =>
    void response.writeHead(status, { ...JSON_HEADERS, 'Content-Length': size }).end(body);
  if (size < WORTH_COMPRESSING) send();
  else void compress(response.req, response, send);
}

/** Goes before whatever a browser may show: pages, scripts, pictures and documents. */
export function forBrowsers({ publicUrl, settings }: Context): RequestHandler[] {
  const own = ["'self'", new URL(publicUrl).origin];
  const directives = {
    imgSrc: [...own, 'data:', 'blob:', ...(settings.MAPBOX_TOKEN ? ['https://api.mapbox.com'] : [])],
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'", 'data:'],
    frameSrc: own,
    mediaSrc: own,
    // It would break plain HTTP on a LAN.
    upgradeInsecureRequests: null,
  };
  return [helmet({ contentSecurityPolicy: { directives } }), compress];
}
