import { DAY, HOUR, later } from '@rel/domain/rules/ist';
import { transact } from '../database';
import { openLead } from '../services/leads/transitions';

export const WHITEFIELD = { lat: 12.9698, lng: 77.75 };

let serial = 0;

export function freshPhone() {
  return `+9198450${String(++serial).padStart(5, '0')}`;
}

export const ONBOARDING = {
  name: 'Sample Agent',
  city: 'Bengaluru',
  pan: 'ABCPE1234F',
  bank_ifsc: 'HDFC0001234',
  bank_account: '001234567890',
  areas: [],
};

/** A signed-in, onboarded agent who is not yet taking leads. */
export async function addAgent(service, { phone = freshPhone(), ...form } = {}) {
  const user = await service.signedIn(phone);
  const { id, name } = await user.api('POST /me', { body: { ...ONBOARDING, ...form } });
  return { ...user, id, name };
}

/** A verified project in Whitefield whose 2 BHK earns ₹1,19,000. `columns` replace the row's own. */
export async function addProject(service, { configurations = null, ...columns } = {}) {
  return service.db
    .insertInto('projects')
    .values({
      city: 'Bengaluru',
      name: 'Sample Heights',
      developer: 'Sample Builders',
      regulator_id: `PRM/KA/RERA/1251/446/PR/010125/${String(++serial).padStart(6, '0')}`,
      verified: true,
      score: 84,
      locality: 'Whitefield',
      ...WHITEFIELD,
      possession: '2028-12-31',
      commission_bp: 200,
      configurations: JSON.stringify(
        (
          configurations ?? [
            { type: '2 BHK', carpet_sqft: 900, price_min: 8_000_000, price_max: 9_000_000, sold_out: false },
            {
              type: '3 BHK',
              carpet_sqft: 1300,
              price_min: 12_000_000,
              price_max: 14_000_000,
              sold_out: false,
            },
          ]
        ).map((unit) => ({ label: unit.type, ...unit })),
      ),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** A qualified platform buyer who wants a 2 BHK. */
export async function addBuyer(service, { phone = freshPhone(), ...columns } = {}) {
  const { vault } = service.ctx;
  const buyer = await service.db
    .insertInto('buyers')
    .values({
      first_name: 'Sample',
      phone_sealed: vault.seal(phone),
      phone_digest: vault.digest(phone),
      budget_max: 9_500_000,
      config_wanted: '2 BHK',
      source: 'platform',
      qualified_at: await service.clock.now(),
      ...columns,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...buyer, phone };
}

/** An hour, starting this long from now. */
export async function slotIn(service, ms = DAY) {
  const visit_slot_start = later(await service.clock.now(), ms);
  return { visit_slot_start, visit_slot_end: later(visit_slot_start, HOUR) };
}

/** A visit booked by staff, which goes through the queue. */
export async function addVisit(service, { project = null, buyer = null, slot = null } = {}) {
  const project_id = (project ?? (await addProject(service))).id;
  const buyer_id = (buyer ?? (await addBuyer(service))).id;
  return service.admin.api('POST /ops/leads', {
    body: { buyer_id, project_id, ...(slot ?? (await slotIn(service))) },
  });
}

/** A lead that the agent already holds, without the queue. */
export async function addLockedLead(service, agent, { project = null, buyer = null, ...columns } = {}) {
  project ??= await addProject(service);
  buyer ??= await addBuyer(service);
  const draft = {
    buyer_id: buyer.id,
    project_id: project.id,
    agent_id: agent.id,
    phone_digest: buyer.phone_digest,
    source: buyer.source,
    est_earning: 119_000,
    earning_basis: JSON.stringify({
      type: '2 BHK',
      price_min: 8_000_000,
      price_max: 9_000_000,
      commission_bp: 200,
    }),
    stage: 'locked',
    ...(await slotIn(service)),
    ...columns,
  };
  return { ...(await transact(service.ctx, (trx) => openLead(trx, draft))), project, buyer };
}
