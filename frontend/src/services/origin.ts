/** The backend's address: set when a phone build is made, and the page's own on the web. */
export const ORIGIN: string = (
  process.env.EXPO_PUBLIC_SERVER_URL ??
  globalThis.location?.origin ??
  ''
).replace(/\/+$/, '');

export function serverUrl(path: string): string {
  return ORIGIN + path;
}
