import { conflict, forbidden, invalid, notFound } from '@rel/domain/failure';
import { maskAllBut } from '@rel/domain/rules/text';
import type { Agent, Onboarding } from '@rel/domain/schemas/agent';
import type { Context } from '../../context';
import { advisoryLock, transact } from '../../database';
import { emit } from '../../events';
import { findAgent, findAgentByPhone, insertAgent } from '../../models/accounts/agents';
import { isActiveStaff, listOpenCities } from '../../models/accounts/installation';

const SHOWN_CHARACTERS = 4;

export async function describeAgent(ctx: Context, id: string): Promise<Agent> {
  const agent = await findAgent(ctx.db, id);
  if (!agent?.phone) throw notFound('Agent');
  const { last_lat: lat, last_lng: lng, last_located_at: at } = agent;
  return {
    id,
    phone: agent.phone,
    name: agent.name,
    city: agent.city,
    agency_id: agent.agency_id,
    agency_name: agent.agency_name,
    agency_admin: agent.agency_admin,
    pan: maskAllBut(ctx.vault.open(agent.pan_sealed), SHOWN_CHARACTERS),
    bank_ifsc: agent.bank_ifsc,
    bank_account: maskAllBut(ctx.vault.open(agent.bank_account_sealed), SHOWN_CHARACTERS),
    areas: agent.areas,
    muted_kinds: agent.muted_kinds,
    offer_hours: agent.offer_hours,
    taking_leads: agent.taking_leads,
    queue_joined_at: agent.queue_joined_at,
    last_location: lat !== null && lng !== null && at ? { lat, lng, at } : null,
    status: agent.status,
    created_at: agent.created_at,
  };
}

export async function onboardAgent(ctx: Context, phone: string, form: Onboarding): Promise<Agent> {
  const cities = (await listOpenCities(ctx.db)).map(({ name }) => name);
  const city = cities.find((name) => name.toLowerCase() === form.city.toLowerCase());
  if (!city) throw invalid('city', `The service is open only in ${cities.join(', ')}`);
  const { id } = await transact(ctx, async (trx) => {
    await advisoryLock(trx, 'phone', phone);
    if (await isActiveStaff(trx, phone)) throw forbidden('A staff phone cannot also be an agent');
    if (await findAgentByPhone(trx, phone))
      throw conflict('ALREADY_ONBOARDED', 'This phone already has an agent record');
    const agent = await insertAgent(trx, {
      phone,
      city,
      name: form.name,
      agency_name: form.agency_name || null,
      pan_sealed: ctx.vault.seal(form.pan),
      bank_ifsc: form.bank_ifsc,
      bank_account_sealed: ctx.vault.seal(form.bank_account),
      areas: [...new Set(form.areas)],
    });
    await emit(trx, 'agent.onboarded', { agent_id: agent.id });
    return agent;
  });
  return describeAgent(ctx, id);
}
