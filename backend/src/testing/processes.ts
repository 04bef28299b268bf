import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { PACKAGE_ROOT } from '../config/folders';
import { createPostgresDatabase, POSTGRES_URL } from './databases';
import { ADMIN_PHONE, eventually, TEST_SECRETS, userAt } from './harness';

const CLI = path.join(PACKAGE_ROOT, 'dist/server/cli.js');

export const scratchFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'rel-test-'));

const launched = [];

export function launch(program, args, options) {
  const child = spawn(program, args, options);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  launched.push({
    pid: child.pid,
    output: () => output,
    ended,
    kill: (signal = 'SIGTERM') => (child.kill(signal), ended),
  });
  return launched.at(-1);
}

/** The built command, with no settings but `env`. */
export function runCommand(args, env, cwd = os.tmpdir()) {
  // Optimising PGlite's WebAssembly costs more than a process this short gets back.
  return launch(process.execPath, ['--liftoff-only', CLI, ...args], { cwd, env });
}

export async function startServe(env) {
  const running = runCommand(['serve'], env);
  const url = await eventually(() => /"url":"(.*?)"/.exec(running.output())?.[1], 50_000).catch(async () => {
    throw new Error((await running.kill()).output);
  });
  return { ...running, url };
}

/** Settings for `serve` on a fresh database of the engine under test, with a stand-in for Kannel. */
export async function freshInstallation({ postgres = Boolean(POSTGRES_URL) } = {}) {
  const folder = scratchFolder();
  const database = postgres ? await createPostgresDatabase() : null;
  const texts = [];
  const kannel = createServer((request, response) => {
    texts.push(new URL(request.url, 'http://kannel').searchParams.get('text'));
    response.writeHead(202).end();
  }).listen(0, '127.0.0.1');
  await once(kannel, 'listening');
  return {
    folder,
    env: {
      ...TEST_SECRETS,
      ADMIN_PHONE,
      PORT: '0',
      USER_REQUESTS_PER_MINUTE: '100000000',
      PUBLIC_URL: 'http://127.0.0.1',
      SMS_URL: `http://127.0.0.1:${kannel.address().port}/cgi-bin/sendsms`,
      DATA_DIR: path.join(folder, 'data'),
      DATABASE_URL: database?.url,
    },
    /** Returns the tokens. */
    async signIn(url, phone) {
      await userAt(url).api('POST /auth/otp', { body: { phone } });
      return userAt(url).api('POST /auth/verify', { body: { phone, code: texts.at(-1).slice(0, 6) } });
    },
    /** Also ends whatever a failed test left running. */
    async remove() {
      await Promise.all(launched.splice(0).map((program) => program.kill('SIGKILL')));
      kannel.close();
      await database?.drop();
      fs.rmSync(folder, { recursive: true });
    },
  };
}
