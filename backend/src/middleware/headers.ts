import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from '../context';

/** All that guards a JSON reply. A page's headers would outweigh most replies, on every call of every phone. */
export const JSON_HEADERS = {
  'Content-Type': 'application/json; charset=utf-8',
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
};

/** For whatever a browser may show: pages, scripts, pictures and documents. */
export function guardPages({ publicUrl, settings }: Context): RequestHandler {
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
  return helmet({ contentSecurityPolicy: { directives } });
}
