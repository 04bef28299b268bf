import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import { buildApp } from './app';
import { createLog, type Log } from './config/log';
import { createMetrics } from './config/metrics';
import { type Settings, StartupError } from './config/settings';
import { createVault } from './config/vault';
import type { Context, Gateways } from './context';
import type { Engine } from './database/engine';
import { migrate } from './database/migrate';
import { openEngine } from './database/open';
import { fileStore } from './gateways/files';
import { pushSender } from './gateways/push';
import { routingGateway } from './gateways/routing';
import { allJobs } from './jobs';
import { type Job, startLoop } from './jobs/loop';
import { startRelay } from './jobs/relay';
import { Hub } from './realtime/hub';
import { serveSockets } from './realtime/sockets';
import { checkDataKey } from './services/accounts';
import { fillPayeeDigests } from './services/billing';
import { AnswersUnderWay } from './services/queue';
import { appointFirstAdmin } from './services/staff';
import { SUBSCRIBERS } from './subscribers';

const DRAIN_MS = 10_000;

export interface Assembly {
  settings: Settings;
  gateways: Pick<Gateways, 'sms'> & Partial<Gateways>;
  engine?: Engine;
  jobs?: Job[];
  log?: Log;
  /** Adds sample data before the service listens, and returns the demo's routes. */
  demo?: (ctx: Context) => Promise<RequestHandler>;
}

export interface Service {
  ctx: Context;
  url: string;
  /** Lets requests under way finish, then closes everything. */
  stop(): Promise<void>;
}

async function listen(server: Server, { HOST, PORT }: Settings): Promise<string> {
  await once(server.listen({ port: PORT, host: HOST, backlog: 4096 }), 'listening').catch(
    (error: NodeJS.ErrnoException) => {
      throw new StartupError(`Cannot listen on ${HOST}:${PORT} (${error.code}). Set another PORT or HOST.`);
    },
  );
  return `http://${HOST.includes(':') ? `[${HOST}]` : HOST}:${(server.address() as AddressInfo).port}`;
}

async function drain(server: Server): Promise<void> {
  const closed = new Promise((resolve) => server.close(resolve));
  const idleSweep = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
  await closed;
  clearInterval(idleSweep);
  clearTimeout(deadline);
}

export async function startService(assembly: Assembly): Promise<Service> {
  const { settings, gateways, demo, jobs = allJobs(), log = createLog(settings.LOG_LEVEL) } = assembly;
  const engine = assembly.engine ?? (await openEngine(settings, log));
  const teardown: (() => unknown)[] = [() => engine.close()];
  const stop = async (): Promise<void> => {
    while (teardown.length) await teardown.pop()?.();
  };

  try {
    const ctx: Context = {
      db: engine.db,
      settings,
      publicUrl: settings.PUBLIC_URL ?? '',
      demo: Boolean(demo),
      vault: createVault(settings),
      files: fileStore(settings.DATA_DIR),
      hub: new Hub(),
      log,
      metrics: createMetrics(),
      subscribers: SUBSCRIBERS,
      answers: new AnswersUnderWay(),
      push: pushSender(settings, log),
      routing: routingGateway(settings, log),
      ...gateways,
    };
    await migrate(ctx.db);
    await checkDataKey(ctx);
    await fillPayeeDigests(ctx);
    await appointFirstAdmin(ctx);
    const extraRoutes = demo ? [await demo(ctx)] : [];

    const loops = [await startRelay(ctx, engine), ...jobs.map((job) => startLoop(ctx, job))];
    teardown.push(() => Promise.all(loops.map((loop) => loop.stop())));

    // Longer than a proxy's or a phone's own idle time, so that neither reuses a closing connection.
    const server = createServer({ keepAliveTimeout: 75_000 });
    const url = await listen(server, settings);
    ctx.publicUrl ||= url;
    teardown.push(() => drain(server), serveSockets(ctx, server));
    server.on('request', buildApp(ctx, loops, extraRoutes));
    return { ctx, url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
