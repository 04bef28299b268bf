import fs from 'node:fs';
import path from 'node:path';

/** The first of `names` that is on the PATH or in `extraFolders`. */
export function findProgram(names: string[], extraFolders: string[] = []): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(path.delimiter), '/usr/sbin', ...extraFolders];
  return folders.flatMap((folder) => names.map((name) => path.join(folder, name))).find(fs.existsSync);
}

export function findChromium(): string | undefined {
  const names = ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'];
  return process.env.CHROMIUM ?? findProgram(names, ['/Applications/Google Chrome.app/Contents/MacOS']);
}
