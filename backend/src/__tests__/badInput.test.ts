import { ROUTES } from '@rel/domain/api/contract';
import { routeUrl } from '@rel/domain/client/http';
import fc from 'fast-check';
import { encodeCursor } from '../database';
import { startTestService } from '../testing/harness';
import { CALL_SETTINGS } from '../testing/leads';
import { sampleCall, send } from '../testing/sampleCalls';
import { everyRow, populate } from '../testing/world';

const RUNS_PER_ROUTE = Number(process.env.BAD_INPUT_RUNS ?? 20);
const NIL_ID = '00000000-0000-0000-0000-000000000000';
const DEEP = '<deep>';

const nasty = fc.constantFrom(
  ...[null, true, [], {}, [[]], [null], { length: 1 }, ['a', 'b'], DEEP],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, -1e308, 1e308, 5e-324],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '%',
    '_\\',
    "'; --",
    '<b>',
    '😀'.repeat(40),
    'x'.repeat(6000),
    'NaN',
    '1e999',
    '__proto__',
    'constructor',
    NIL_ID,
  ],
  ...[
    '0000-00-00',
    '2027-02-30',
    '9999-12-31',
    '9999-12-31T23:59:59Z',
    '1990-01-01T00:00:00Z',
    '2199-12-31T23:59:59Z',
    '0000-01',
  ],
);
const staleCursor = fc
  .oneof(
    nasty,
    fc.array(fc.oneof(nasty, fc.constantFrom('1', '2027-01-01', NIL_ID, '9'.repeat(30))), {
      minLength: 1,
      maxLength: 3,
    }),
  )
  .map(encodeCursor);

function placesIn(value, path) {
  const inner = value && typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...inner.flatMap(([name, part]) => placesIn(part, [...path, name]))];
}

/** A well-formed call with one part of it replaced. */
function spoiled(key, call) {
  const { query, body } = ROUTES[key];
  const fields = (part, schema) => Object.keys(schema?.shape ?? {}).map((name) => [part, name]);
  const places = [
    ...placesIn(call.params, ['params']).slice(1),
    ...fields('query', query),
    ...fields('body', body),
    ...(body ? placesIn(call.body, ['body']) : []),
  ];
  if (!places.length) return null;
  const anyPlace = fc.tuple(fc.constantFrom(...places), nasty);
  const cursor = fc.tuple(fc.constant(['query', 'cursor']), staleCursor);
  return (query?.shape.cursor ? fc.oneof(anyPlace, cursor) : anyPlace).map(([path, value]) => {
    const copy = JSON.parse(JSON.stringify(call));
    path.slice(0, -1).reduce((holder, name) => holder[name], copy)[path.at(-1)] = value;
    return {
      ...copy,
      rawBody: JSON.stringify(copy.body)?.replace(`"${DEEP}"`, '['.repeat(20_000) + ']'.repeat(20_000)),
    };
  });
}

let service, world;
beforeAll(async () => {
  service = await startTestService({ env: CALL_SETTINGS, jobs: [] });
  world = await populate(service);
});
afterAll(() => service.stop());

async function bearerFor(access) {
  if (access === 'buyer') return world.buyerToken;
  if (access === 'switch') return CALL_SETTINGS.CALL_SECRET;
  const user =
    { agent: world.owner, signed_in: world.owner, agency_admin: world.agencyAdmin }[access] ?? service.admin;
  return user.tokens().access_token;
}

// A wrong try at a code is kept on purpose.
const stored = () => everyRow(service.db, ['sign_in_codes', 'wrong_guesses']);
// Reads first, while the world is whole.
const KEYS = Object.keys(ROUTES).sort((a, b) => Number(!a.startsWith('GET')) - Number(!b.startsWith('GET')));

test('no spoiled call to any route gets a 500, and a refused one writes nothing', async () => {
  const faults = [];
  for (const [seed, key] of KEYS.entries()) {
    const calls = spoiled(key, sampleCall(key, world));
    const bearer = await bearerFor(ROUTES[key].access);
    const writes = !key.startsWith('GET');
    let before = writes && (await stored());
    let refused = false;
    for (const call of calls ? fc.sample(calls, { seed, numRuns: RUNS_PER_ROUTE }) : []) {
      const { status, text } = await send(service.url, key, { ...call, bearer });
      if (status >= 500) faults.push(`${key} ${JSON.stringify(call).slice(0, 300)} ${text}`);
      refused = status >= 400;
      if (writes && !refused) before = await stored();
    }
    if (writes && refused) expect([key, await stored()]).toEqual([key, before]);
  }
  expect(faults).toEqual([]);
}, 600_000);

test('no upload route gets a 500 from a file of the wrong kind, and none keeps it', async () => {
  const before = await stored();
  const contents = ['', '\0\0\0\0', 'PK\x03\x04broken', '\xff\xd8\xff', '"unclosed,quote\n'];
  for (const key of KEYS.filter((route) => ROUTES[route].uploadMb)) {
    for (const content of contents) {
      const body = new FormData();
      body.append('file', new Blob([content]), 'sample');
      const headers = { Authorization: `Bearer ${await bearerFor('admin')}` };
      const reply = await fetch(routeUrl(service.url, key, { params: sampleCall(key, world).params }), {
        method: key.split(' ')[0],
        headers,
        body,
      });
      expect([key, content, reply.status < 500]).toEqual([key, content, true]);
    }
  }
  expect({ ...(await stored()), staff_log: null }).toEqual({ ...before, staff_log: null });
});
