import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { build as bundle } from 'esbuild';

const workspace = (name: string, ...others: string[]): string[] =>
  ['src', 'package.json', 'tsconfig.json', ...others].map((source) => `${name}/${source}`);

const SHARED_SOURCES = [
  ...workspace('domain'),
  'package-lock.json',
  'tsconfig.base.json',
  'scripts/build.ts',
];
const NOT_SOURCE = /(^|[\\/])(__tests__|testing)[\\/]/;
// On two cores Metro would use only one.
const METRO_WORKERS = Math.min(os.availableParallelism(), 8);
// The legacy build runs in the older webviews of cheap phones.
const PDFJS_FILES = ['legacy/build/pdf.min.mjs', 'legacy/build/pdf.worker.min.mjs', 'LICENSE'];

interface Part {
  sources: string[];
  make(output: string): Promise<unknown>;
}

async function npx(cwd: string, command: string): Promise<void> {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_ENV: 'production',
    // A phone build's address must not reach the web app, which calls its own origin.
    EXPO_PUBLIC_SERVER_URL: undefined,
    EXPO_NO_DOTENV: '1',
  };
  const child = spawn(`npx ${command}`, { cwd, env, shell: true });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) throw new Error(`${command} failed:\n${output}`);
}

const PARTS: Record<string, Part> = {
  server: {
    sources: workspace('backend', 'pdf-viewer'),
    async make(outdir): Promise<void> {
      await bundle({
        entryPoints: ['backend/src/cli.ts', 'backend/src/fileReader.ts'],
        outdir,
        bundle: true,
        splitting: true,
        format: 'esm',
        platform: 'node',
        packages: 'external',
        alias: { '@rel/domain': './domain/src' },
      });
      fs.cpSync('backend/pdf-viewer', path.join(outdir, 'pdf-viewer'), { recursive: true });
      for (const file of PDFJS_FILES)
        fs.cpSync(`node_modules/pdfjs-dist/${file}`, path.join(outdir, 'pdf-viewer', path.basename(file)));
    },
  },
  console: {
    sources: workspace('console', 'index.html', 'buyer.html', 'vite.config.ts'),
    make: (output) => npx('console', `vite build --outDir ../${output}`),
  },
  app: {
    sources: workspace(
      'frontend',
      'assets',
      'public',
      'index.ts',
      'App.tsx',
      'app.config.ts',
      'babel.config.js',
      'metro.config.js',
    ),
    make: (output) =>
      npx(
        'frontend',
        `expo export --platform web --max-workers ${METRO_WORKERS} --output-dir .expo/web`,
      ).then(() => fs.renameSync('frontend/.expo/web', output)),
  },
};

function fingerprint(sources: string[]): string {
  const hash = createHash('sha1');
  for (const source of sources.filter(fs.existsSync)) {
    const entries = fs.statSync(source).isDirectory()
      ? fs.readdirSync(source, { recursive: true, encoding: 'utf8' }).sort()
      : [''];
    for (const file of entries.map((entry) => path.join(source, entry))) {
      if (!NOT_SOURCE.test(file) && fs.statSync(file).isFile())
        hash.update(file).update(fs.readFileSync(file));
    }
  }
  return hash.digest('hex');
}

async function buildIfStale(name: string, { sources, make }: Part): Promise<void> {
  const [output, stamp] = [`dist/${name}`, `dist/${name}.stamp`];
  const wanted = fingerprint([...SHARED_SOURCES, ...sources]);
  if (fs.existsSync(output) && fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === wanted) return;
  console.log(`Building the ${name}…`);
  for (const outdated of [stamp, output]) fs.rmSync(outdated, { recursive: true, force: true });
  await make(output);
  fs.writeFileSync(stamp, wanted);
}

const chosen = process.argv.slice(2);
fs.mkdirSync('dist', { recursive: true });
await Promise.all(
  Object.entries(PARTS)
    .filter(([name]) => !chosen.length || chosen.includes(name))
    .map(([name, part]) => buildIfStale(name, part)),
);
