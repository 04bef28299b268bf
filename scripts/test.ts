import fs from 'node:fs';
import os from 'node:os';
import { findPostgres, startScratchPostgres } from './postgres';
import { findChromium, findProgram } from './programs';
import { runSideBySide, type Step } from './steps';

const CORES = os.availableParallelism();
const HALF = Math.max(1, Math.floor(CORES / 2));
const TELEPHONY = ['bearerbox', 'smsbox', 'kamailio', 'sipp'];

const backendTests = fs
  .readdirSync('backend/src', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.test.ts'))
  .map((file) => `backend/src/${file}`);
const named = (ending: string): string[] => backendTests.filter((file) => file.endsWith(`${ending}.test.ts`));
const [pgliteOnly, postgresOnly, serverTests] = [named('embedded'), named('.postgres'), named('.servers')];
const eitherEngine = backendTests.filter(
  (file) => ![...pgliteOnly, ...postgresOnly, ...serverTests].includes(file),
);
/** These run on both engines: `world` goes through every subject, and `processes` starts the built command. */
const bothEngines = eitherEngine.filter((file) =>
  /testing\/(world|processes)'/.test(fs.readFileSync(file, 'utf8')),
);

// Exiting, unlike dying of the signal, removes the scratch server.
for (const name of ['SIGINT', 'SIGTERM']) process.once(name, () => process.exit(1));
const postgres = findPostgres() ? await startScratchPostgres(['fsync=off']) : undefined;
const database = { TEST_DATABASE_URL: postgres?.url };

const build: Step = { name: 'Build', command: 'tsx scripts/build.ts', cores: HALF };

function backend(name: string, files: string[], cores: number): Step {
  const command = `npm run --silent jest -- --maxWorkers ${cores} --runTestsByPath ${files.join(' ')}`;
  return { name, command, cores, after: build, env: database };
}

// The longest come first, so that the short ones fill the gaps at the end.
const steps: Step[] = [
  build,
  {
    name: 'Browser',
    command: `npm run --silent e2e -- --workers ${HALF}`,
    cores: HALF,
    after: build,
    env: database,
    missing: findChromium() ? undefined : 'Chromium',
  },
  {
    ...backend('Backend on PostgreSQL', [...eitherEngine, ...postgresOnly], HALF),
    missing: postgres ? undefined : 'PostgreSQL',
  },
  {
    ...backend('Backend on PGlite', [...(postgres ? bothEngines : eitherEngine), ...pgliteOnly], HALF),
    env: { TEST_DATABASE_URL: undefined },
  },
  { name: 'Lint', command: 'eslint --max-warnings 0 .', cores: 1 },
  { name: 'Types', command: 'tsc -p . && tsc -p frontend && tsc -p console', cores: 1 },
  {
    name: 'App on the phone presets',
    command: `jest -c frontend/jest.config.js --maxWorkers ${HALF}`,
    cores: HALF,
  },
  {
    ...backend('SMS and calls through real servers', serverTests, 1),
    missing: TELEPHONY.find((program) => !findProgram([program])),
  },
  { name: 'Format', command: 'prettier --check --log-level warn .', cores: 1 },
  { name: 'Unused files and exports', command: 'knip', cores: 1 },
  { name: 'Domain', command: 'npm run --silent jest -- --maxWorkers 1 --selectProjects domain', cores: 1 },
];

const results = await runSideBySide(steps, CORES);
postgres?.remove();

const count = (wanted: string): number =>
  [...results.values()].filter(({ outcome }) => outcome === wanted).length;
for (const [{ name }, { outcome, note }] of results) console.log(`${outcome.padEnd(8)} ${name} (${note})`);
console.log(
  `steps: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped, in ${Math.round(process.uptime())} s`,
);
process.exitCode = count('failed') ? 1 : 0;
