/** The path in the text that tells an agent of an offer. */
export const OPEN_PATH = /^\/open\/?(\?|$)/;

const agent = globalThis.navigator?.userAgent ?? '';
const onAndroid = agent.includes('Android');
const fromText = OPEN_PATH.test(globalThis.location?.pathname ?? '');

/** The installed app's address, if this is a phone's browser that came by that link. The scheme is in app.config.ts. */
export const APP_LINK = fromText && (onAndroid || agent.includes('iPhone')) ? 'realestatelead://open' : null;

export function openInstalledApp(): void {
  if (APP_LINK) globalThis.location.assign(APP_LINK);
}

/** An iPhone without the app shows an error, so there a signed-in browser shows the offer itself. */
export function handOverToApp(signedIn: boolean): void {
  if (!APP_LINK || (signedIn && !onAndroid)) return;
  // Leaving any sooner would stop the page from loading, and it is all there is on a phone without the app.
  globalThis.addEventListener('load', () => setTimeout(openInstalledApp));
}
