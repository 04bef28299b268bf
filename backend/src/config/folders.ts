import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const here = path.dirname(fileURLToPath(import.meta.url));
// Built, this file is in dist/server; as a source it is one folder deeper.
const builtRoot = path.resolve(here, '../..');
export const PACKAGE_ROOT = existsSync(path.join(builtRoot, 'dist/server'))
  ? builtRoot
  : path.dirname(builtRoot);

export const APP_BUILD = path.join(PACKAGE_ROOT, 'dist/app');
export const CONSOLE_BUILD = path.join(PACKAGE_ROOT, 'dist/console');
export const PDF_VIEWER = path.join(PACKAGE_ROOT, 'dist/server/pdf-viewer');
export const MIGRATIONS = path.join(PACKAGE_ROOT, 'backend/src/migrations');
