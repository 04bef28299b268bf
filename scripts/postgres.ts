import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { findProgram } from './programs';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface ScratchPostgres {
  url: string;
  /** `immediate` is a crash: the next start recovers from the log. */
  stop(mode?: 'fast' | 'immediate'): void;
  start(): void;
  remove(): void;
}

export function findPostgres(): string | undefined {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS) : [];
  const initdb = findProgram(
    ['initdb'],
    versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
  );
  return initdb && path.dirname(initdb);
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): { uid?: number; gid?: number } {
  if (process.getuid?.() !== 0) return {};
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A throwaway server on loopback, for tests and benchmarks. `settings` are such as `fsync=off`. */
export async function startScratchPostgres(settings: string[] = []): Promise<ScratchPostgres> {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed');
  const owner = unprivileged();
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'rel-postgres-'));
  if (owner.uid && owner.gid) fs.chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(path.join(programs, program), ['-D', 'data', ...args], {
      ...owner,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    'max_connections=200',
    ...settings,
  ];
  let running = false;
  const server: ScratchPostgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start(): void {
      run('pg_ctl', 'start', '--wait', '-l', 'log', '-o', options.map((option) => `-c ${option}`).join(' '));
      running = true;
    },
    stop(mode = 'fast'): void {
      run('pg_ctl', 'stop', '--wait', '-m', mode);
      running = false;
    },
    remove(): void {
      if (running) server.stop('immediate');
      process.off('exit', server.remove);
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
  process.once('exit', server.remove);
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  server.start();
  return server;
}
