import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { API_PREFIX, SOCKET_PATH } from '@rel/domain/api/paths';
import { sql } from 'kysely';
import { WebSocket } from 'ws';
import { createLog } from '../config/log';
import { readSettings } from '../config/settings';
import { createVault } from '../config/vault';
import { openPostgres } from '../database/postgres';
import { insertSession } from '../models/accounts/sessions';
import { issueTokens } from '../services/accounts/tokens';
import { ADMIN_PHONE } from './harness';

/** The same numbers for the same seed (mulberry32). */
export function seededRandom(seed) {
  let state = seed;
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  return Object.assign(next, { pick: (items) => items[Math.floor(next() * items.length)] });
}

/** Fills the database of an installation that runs in other processes. */
export function seederFor(env) {
  const engine = openPostgres(env.DATABASE_URL, createLog('silent'));
  const { db } = engine;
  const ctx = { db, vault: createVault(readSettings(env)) };
  const tokenOf = (session) => issueTokens(ctx, session).access_token;
  return {
    db,
    ctx,
    close: () => engine.close(),
    adminToken: async () => tokenOf(await insertSession(db, ADMIN_PHONE)),

    /** Puts an agent in the queue at each place, in order. The first `signedIn` come back, with tokens. */
    async queueAgents(places, signedIn = places.length) {
      await sql`
        insert into agents (phone, name, city, pan_sealed, bank_ifsc, bank_account_sealed, areas,
          taking_leads, queue_joined_at, last_lat, last_lng, last_located_at)
        select '+9170' || lpad(n::text, 8, '0'), 'Sample Agent ' || n, 'Bengaluru', ${ctx.vault.seal('ABCPE1234F')},
          'HDFC0001234', ${ctx.vault.seal('001234567890')}, '{}',
          true, now - interval '1 hour' + n * interval '1 millisecond', lat, lng, now
        from app_now() as now, rows from (json_to_recordset(${JSON.stringify(places)}::json) as (lat float8, lng float8))
          with ordinality as place (lat, lng, n)`.execute(db);
      const { rows } = await sql`
        with opened as (insert into sessions (phone) select phone from agents order by phone limit ${signedIn} returning *)
        select opened.*, agents.id as agent_id from opened join agents using (phone) order by phone`.execute(
        db,
      );
      return rows.map((session, index) => ({
        id: session.agent_id,
        token: tokenOf(session),
        at: places[index],
      }));
    },

    /** Returns the ids of qualified buyers who want a 2 BHK. */
    async addBuyers(count) {
      const { rows } = await sql`
        insert into buyers (first_name, phone_sealed, phone_digest, budget_max, config_wanted, source, qualified_at)
        select 'Sample', ${ctx.vault.seal('+919845099999')}, gen_random_uuid(), 9500000, '2 BHK', 'platform', app_now()
        from generate_series(1, ${count}::int) returning id`.execute(db);
      return rows.map(({ id }) => id);
    },
  };
}

const connections = new Agent({ keepAlive: true });

/** Lighter than the app's client, so that thousands of agents fit in one process. Status 0 is no reply. */
export function send(url, token, route, body = {}) {
  const [method, path] = route.split(' ');
  return new Promise((resolve) => {
    const noReply = () => resolve({ status: 0 });
    const options = { method, agent: connections, headers: { Authorization: `Bearer ${token}` } };
    request(url + API_PREFIX + path, options, (response) => {
      let text = '';
      response.on('data', (chunk) => (text += chunk)).on('error', noReply);
      response.on('end', () => resolve({ status: response.statusCode, ...JSON.parse(text) }));
    })
      .on('error', noReply)
      .end(method === 'GET' ? undefined : JSON.stringify(body));
  });
}

export async function listenAs(url, token, onEvent) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await once(socket, 'message');
  return socket.on('error', () => undefined).on('message', (raw) => onEvent(JSON.parse(String(raw))));
}

export async function inParallel(items, atOnce, work) {
  const remaining = items.entries();
  const worker = async () => {
    for (const [index, item] of remaining) await work(item, index);
  };
  await Promise.all(Array.from({ length: atOnce }, worker));
}
