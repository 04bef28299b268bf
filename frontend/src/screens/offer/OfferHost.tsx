/** Mounted once while an agent is signed in, above the navigator and its dialogs. */
export function OfferHost(): null {
  return null;
}
