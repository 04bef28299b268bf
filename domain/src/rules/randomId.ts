/** A version 4 UUID. Browsers withhold their own `randomUUID` from plain HTTP, as on a LAN. */
export function randomId(source: { getRandomValues(bytes: Uint8Array<ArrayBuffer>): Uint8Array }): string {
  const nibbles = source.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, at: number) => {
    const nibble = (nibbles[at] ?? 0) % 16;
    return (slot === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
