import { randomUUID } from 'node:crypto';
import { ROUTES } from '@rel/domain/api/contract';
import { PATH_PARAMETER, splitRoute } from '@rel/domain/api/paths';
import { routeUrl } from '@rel/domain/client/http';
import { addDays, DAY, HOUR, istDay, istMonth, later } from '@rel/domain/rules/ist';
import { z } from 'zod';
import { PLATFORM } from './bookings';
import { freshPhone, ONBOARDING, WHITEFIELD } from './fixtures';

/** Values for the fields whose schema asks for more than a type. */
function namedValues({ ids, now }) {
  return {
    ...ONBOARDING,
    ...PLATFORM,
    ...WHITEFIELD,
    phone: freshPhone(),
    buyer_phone: freshPhone(),
    code: '123456',
    gst_number: '',
    regulator_id: 'PRM/KA/RERA/1251/446/PR/010125/999999',
    config_wanted: '2 BHK',
    type: '2 BHK',
    config: ['2 BHK'],
    commission_pct: 2,
    carpet_sqft: 900,
    amount: 70_000,
    ...Object.fromEntries(
      ['price_min', 'price_max', 'budget_max', 'unit_value'].map((name) => [name, 9_000_000]),
    ),
    possession: '2028-12-31',
    month: istMonth(now),
    expected_visit: addDays(istDay(now), 3),
    visit_slot_start: later(now, 3 * DAY),
    visit_slot_end: later(now, 3 * DAY + HOUR),
    project_id: ids.projects,
    buyer_id: ids.buyers,
    lead_id: ids.leads,
    answer: 0,
    done: true,
    video_id: ids.videos,
  };
}

function sampleOf(schema, named, now) {
  if (schema.anyOf ?? schema.oneOf) return sampleOf((schema.anyOf ?? schema.oneOf)[0], named, now);
  if ('const' in schema || schema.enum) return schema.const ?? schema.enum[0];
  if (schema.properties) {
    const fields = Object.entries(schema.properties).filter(
      ([name]) => schema.required?.includes(name) || name in named,
    );
    return Object.fromEntries(
      fields.map(([name, field]) => [
        name,
        name in named && !field.enum ? named[name] : sampleOf(field, named, now),
      ]),
    );
  }
  if (schema.type === 'array')
    return Array.from({ length: schema.minItems ?? 1 }, () => sampleOf(schema.items, named, now));
  if (schema.type === 'boolean') return true;
  if (schema.type !== 'string') return Math.max(1, schema.minimum ?? 1);
  return (
    { uuid: randomUUID(), guid: randomUUID(), 'date-time': later(now, DAY), date: istDay(later(now, DAY)) }[
      schema.format
    ] ?? 'Sample'
  );
}

/** A well-formed call to a route. `world.ids` holds a real id for each kind of thing, by its name in paths. */
export function sampleCall(key, world) {
  const named = namedValues(world);
  const sample = (schema) =>
    schema && sampleOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), named, world.now);
  const { path } = splitRoute(key);
  const params = [...path.matchAll(PATH_PARAMETER)].map(({ 1: name, index }) => {
    const kind = path.slice(0, index).split('/').at(-2);
    return [name, world.ids[kind] ?? (/id$/.test(name) ? randomUUID() : 'sample.webp')];
  });
  return {
    params: Object.fromEntries(params),
    query: sample(ROUTES[key].query),
    body: sample(ROUTES[key].body),
  };
}

/** Sends exactly what it is given: `rawBody` need not be JSON. */
export async function send(url, key, { bearer = null, rawBody = undefined, ...input }) {
  const response = await fetch(routeUrl(url, key, input), {
    method: splitRoute(key).method,
    headers: bearer ? { Authorization: `Bearer ${bearer}` } : {},
    body: rawBody ?? JSON.stringify(input.body),
  });
  return { status: response.status, text: await response.text() };
}
