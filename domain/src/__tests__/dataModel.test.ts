import { z } from 'zod';
import { ROUTES } from '../api/contract';

const [uuid, string, int, number, bool, datetime, date] = [
  'uuid',
  'string',
  'integer',
  'number',
  'boolean',
  'date-time',
  'date',
];
const oneOf = (values) => values.split(' ').sort().join('|');

/**
 * The product's data model: each record, the reply that carries it, and its fields. `list[].field` is a
 * field of a list's items. The backend's tests hold every reply to its declaration.
 */
const RECORDS = {
  Agent: [
    'GET /me',
    '',
    {
      id: uuid,
      phone: string,
      name: string,
      city: string,
      agency_id: uuid,
      agency_admin: bool,
      pan: string,
      bank_ifsc: string,
      bank_account: string,
      'areas[]': string,
      taking_leads: bool,
      queue_joined_at: datetime,
      'last_location.lat': number,
      'last_location.lng': number,
      'last_location.at': datetime,
      status: oneOf('active suspended deleted'),
      created_at: datetime,
    },
  ],
  Agency: ['GET /agency', '', { id: uuid, name: string, admin_agent_id: uuid }],
  Project: [
    'GET /projects/{id}',
    '',
    {
      id: uuid,
      name: string,
      developer: string,
      regulator_id: string,
      verified: bool,
      score: int,
      locality: string,
      lat: number,
      lng: number,
      'configurations[].type': string,
      'configurations[].carpet_sqft': int,
      'configurations[].price_min': int,
      'configurations[].price_max': int,
      possession: date,
      commission_pct: number,
      'photos[]': string,
    },
  ],
  Buyer: [
    'GET /leads/{id}',
    'buyer.',
    {
      id: uuid,
      first_name: string,
      masked_ref: string,
      budget_max: int,
      config_wanted: string,
      source: oneOf('platform agent_own'),
    },
  ],
  Lead: [
    'GET /leads/{id}',
    '',
    {
      id: uuid,
      buyer_id: uuid,
      project_id: uuid,
      agent_id: uuid,
      visit_slot_start: datetime,
      visit_slot_end: datetime,
      est_earning: int,
      stage: oneOf('offered locked visit_done follow_up booked lost'),
      created_at: datetime,
    },
  ],
  Offer: [
    'GET /offers',
    'items[].',
    {
      id: uuid,
      lead_id: uuid,
      agent_id: uuid,
      sent_at: datetime,
      expires_at: datetime,
      drive_minutes: int,
      state: oneOf('pending accepted declined expired withdrawn'),
    },
  ],
  Note: [
    'GET /leads/{id}/notes',
    'items[].',
    {
      id: uuid,
      lead_id: uuid,
      author_id: uuid,
      kind: oneOf('visit call general'),
      text: string,
      created_at: datetime,
    },
  ],
  FollowUp: [
    'GET /leads/{id}/follow-ups',
    'items[].',
    { id: uuid, lead_id: uuid, due_at: datetime, done: bool },
  ],
  CallLog: [
    'GET /leads/{id}/calls',
    'items[].',
    {
      id: uuid,
      lead_id: uuid,
      started_at: datetime,
      duration_s: int,
      outcome: oneOf('answered missed failed'),
    },
  ],
  ClientRegistration: [
    'GET /registrations',
    'items[].',
    {
      id: uuid,
      agent_id: uuid,
      buyer_name: string,
      buyer_phone: string,
      project_id: uuid,
      expected_visit: date,
      state: oneOf('pending accepted rejected_duplicate expired'),
      valid_until: date,
    },
  ],
  Booking: [
    'GET /bookings',
    'items[].',
    {
      id: uuid,
      lead_id: uuid,
      unit_value: int,
      stage: oneOf('booked agreement_signed invoiced invoice_approved paid cancelled'),
      updated_at: datetime,
    },
  ],
  Invoice: [
    'GET /invoices/{id}',
    '',
    {
      id: uuid,
      booking_id: uuid,
      number: string,
      amount: int,
      gst_number: string,
      pdf_url: string,
      state: oneOf('submitted approved rejected paid'),
      paid_ref: string,
    },
  ],
  TrainingModule: [
    'GET /training/{id}',
    '',
    {
      id: uuid,
      title: string,
      topic: oneOf('project location pitch closing'),
      video_id: string,
      'quiz[].q': string,
      'quiz[].options[]': string,
      'quiz[].answer': int,
    },
  ],
  TrainingProgress: [
    'GET /training/{id}',
    'progress.',
    { agent_id: uuid, module_id: uuid, percent: int, passed: bool },
  ],
  Score: ['GET /leaderboard', 'items[].', { agent_id: uuid, month: string, points: int, closings: int }],
  Milestone: [
    'GET /ops/milestones/{id}',
    '',
    { id: uuid, closings_needed: int, reward: string, 'unlocked_by[]': uuid },
  ],
};

/** Every leaf of a JSON Schema, as its path and its kind. */
function leaves(schema, path = '') {
  if (schema.anyOf) return schema.anyOf.flatMap((option) => leaves(option, path));
  if (schema.items) return leaves(schema.items, `${path}[]`);
  if (schema.properties)
    return Object.entries(schema.properties).flatMap(([name, field]) =>
      leaves(field, path ? `${path}.${name}` : name),
    );
  const type = [schema.type].flat().find((one) => one !== 'null');
  return type ? [[path, schema.enum?.toSorted().join('|') ?? schema.format ?? type]] : [];
}

test.each(Object.entries(RECORDS))(
  '%s has every field of the data model',
  (_record, [route, prefix, fields]) => {
    const declared = new Map(leaves(z.toJSONSchema(ROUTES[route].reply, { unrepresentable: 'any' })));
    expect(
      Object.fromEntries(Object.keys(fields).map((name) => [name, declared.get(prefix + name)])),
    ).toEqual(fields);
  },
);
