/** Hides all but the last characters, and the length too. */
export function maskAllBut(secret: string, shown: number): string {
  return `••••••${secret.slice(-shown)}`;
}

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
