/** Hides all but the last characters, and the length too. */
export function maskAllBut(secret: string, shown: number): string {
  return `••••••${secret.slice(-shown)}`;
}

export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function demoCodeNote(code: string | null): string {
  return code ? `Demo: your code is ${code}` : 'Demo: your code is in the terminal that runs it';
}
