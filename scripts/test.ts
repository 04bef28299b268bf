import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { findPostgres, startScratchPostgres } from './postgres';
import { findChromium, findProgram } from './programs';

// Jest would leave a core idle, which is half of a small machine.
const EVERY_CORE = '--maxWorkers 100%';
const JEST = `npm run --silent jest -- ${EVERY_CORE}`;
const PGLITE_TESTS = 'embedded.test.ts';
const POSTGRES_TESTS = '.postgres.test.ts';
const SERVER_TESTS = '.servers.test.ts';
const TELEPHONY = ['bearerbox', 'smsbox', 'kamailio', 'sipp'];

const outcomes: { name: string; outcome: 'passed' | 'failed' | 'skipped'; note: string }[] = [];

async function step(name: string, command: string, env: Record<string, string> = {}): Promise<void> {
  console.log(`\n── ${name}`);
  const started = Date.now();
  const [exitCode] = await once(
    spawn(command, { shell: true, stdio: 'inherit', env: { ...process.env, ...env } }),
    'close',
  );
  outcomes.push({
    name,
    outcome: exitCode === 0 ? 'passed' : 'failed',
    note: `${Math.round((Date.now() - started) / 1000)} s`,
  });
}

/** A missing program is said plainly on a developer's machine, and is a failure in CI. */
function has(program: string, found: unknown, suite: string): boolean {
  if (!found)
    outcomes.push({
      name: suite,
      outcome: process.env.CI === 'true' ? 'failed' : 'skipped',
      note: `${program} was not found`,
    });
  return Boolean(found);
}

async function checkStyle(): Promise<void> {
  await step('Format', 'prettier --check --log-level warn .');
  await step('Lint', 'eslint --max-warnings 0 .');
  await step('Unused files and exports', 'knip');
}

// Each of these uses one core.
await Promise.all([checkStyle(), step('Types', 'tsc -p . && tsc -p frontend && tsc -p console')]);
await step('Build', 'tsx scripts/build.ts');
await step(
  'Domain, and the backend on PGlite',
  `${JEST} --testPathIgnorePatterns ${POSTGRES_TESTS} ${SERVER_TESTS}`,
);
await step('App on the ios and android presets', `jest -c frontend/jest.config.js ${EVERY_CORE}`);

const postgres = has('PostgreSQL', findPostgres(), 'Backend on PostgreSQL')
  ? await startScratchPostgres(['fsync=off'])
  : undefined;
const database: Record<string, string> = postgres ? { TEST_DATABASE_URL: postgres.url } : {};
if (postgres)
  await step(
    'Backend on PostgreSQL',
    `${JEST} --selectProjects backend --testPathIgnorePatterns ${PGLITE_TESTS} ${SERVER_TESTS}`,
    database,
  );
if (
  has(
    'Kannel, Kamailio or sipp',
    TELEPHONY.every((name) => findProgram([name])),
    'SMS and calls through real servers',
  )
) {
  await step('SMS and calls through real servers', `${JEST} ${SERVER_TESTS}`, database);
}
if (has('Chromium', findChromium(), 'Browser')) await step('Browser', 'npm run --silent e2e', database);
postgres?.remove();

const count = (wanted: string): number => outcomes.filter(({ outcome }) => outcome === wanted).length;
console.log();
for (const { name, outcome, note } of outcomes) console.log(`${outcome.padEnd(8)} ${name} (${note})`);
console.log(`steps: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`);
process.exitCode = count('failed') ? 1 : 0;
